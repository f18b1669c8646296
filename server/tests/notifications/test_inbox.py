import pytest

from tests.support.notifications import create_promotion_notification
from tests.support.requests import fetch_items


@pytest.mark.parametrize(
    ("locale", "expected_start"), [("en", "Mon 13 Jan, 12:20"), ("ja", "1月13日（月）12:20")]
)
async def test_text_uses_the_locale_and_campus_time_zone(session, student, locale, expected_start):
    await create_promotion_notification(session, student)
    await student.patch("/me", json={"locale": locale})

    [notification] = await fetch_items(student, "/notifications")

    assert notification["body"] == f"Mock interview\n{expected_start} · Main Hall"


async def test_receipt_marks_a_notification_read(session, student):
    await create_promotion_notification(session, student)
    [notification] = await fetch_items(student, "/notifications")

    await student.post("/notifications/read", json={"ids": [notification["id"]]})

    assert (await fetch_items(student, "/notifications"))[0]["readAt"] is not None


async def test_receipt_of_another_user_has_no_effect(session, student, other_student):
    await create_promotion_notification(session, student)
    [notification] = await fetch_items(student, "/notifications")

    await other_student.post("/notifications/read", json={"ids": [notification["id"]]})

    assert (await fetch_items(student, "/notifications"))[0]["readAt"] is None
