import asyncio
import re

import pytest

from tests.support.requests import get_error


async def create_url(client):
    return (await client.put("/calendar-subscription")).raise_for_status().json()["url"]


async def test_no_address_exists_until_requested(student):
    response = await student.get("/calendar-subscription")

    assert response.json() == {"url": None}


async def test_address_is_on_the_public_url(student):
    url = await create_url(student)

    assert re.fullmatch(r"https://shirube\.example\.ac\.jp/calendar/[0-9a-f]{64}\.ics", url)


async def test_address_is_shown_again(student):
    url = await create_url(student)

    response = await student.get("/calendar-subscription")

    assert response.json() == {"url": url}


async def test_concurrent_requests_return_one_address(student):
    urls = await asyncio.gather(*(create_url(student) for _ in range(3)))

    assert len(set(urls)) == 1


async def test_address_serves_a_calendar_without_a_session(student, anonymous):
    response = await anonymous.get(await create_url(student))

    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"


async def test_refresh_interval_declares_its_value_type(student, anonymous):
    response = await anonymous.get(await create_url(student))

    assert "REFRESH-INTERVAL;VALUE=DURATION:PT1H" in response.text.splitlines()


async def test_revoked_address_stays_invalid_after_a_new_subscription(student, anonymous):
    revoked_url = await create_url(student)
    await student.delete("/calendar-subscription")
    await create_url(student)

    assert get_error(await anonymous.get(revoked_url)) == (404, "calendar_not_found")


async def test_revocation_leaves_other_users_subscribed(student, other_student, anonymous):
    url = await create_url(other_student)

    await student.delete("/calendar-subscription")

    assert (await anonymous.get(url)).status_code == 200


@pytest.mark.parametrize("signature", ["", "0" * 32, "あ" * 32], ids=["empty", "wrong", "not_hex"])
async def test_invalid_signature_is_refused(student, anonymous, signature):
    url = re.sub(r".{32}\.ics$", f"{signature}.ics", await create_url(student))

    assert get_error(await anonymous.get(url)) == (404, "calendar_not_found")


async def test_calendar_is_refused_while_the_feature_is_disabled(student, staff, anonymous):
    url = await create_url(student)
    await staff.put("/flags/schedule", json={"enabled": False})

    assert get_error(await anonymous.get(url)) == (403, "feature_disabled")
