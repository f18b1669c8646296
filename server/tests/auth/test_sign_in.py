import asyncio
import re

import pytest
import time_machine
from sqlalchemy import select

from shirube.auth.models import SignInChallenge
from tests.support.factories import get_future_instant
from tests.support.requests import get_error, get_invalid_fields

EMAIL = "hana@example.ac.jp"


async def request_link(client, email=EMAIL, **body):
    return await client.post("/auth/link", json={"email": email, **body})


async def verify_credential(client, **body):
    return await client.post("/auth/verify", json=body)


def get_token(mail):
    return re.search(r"token=(\S+)", mail.text)[1]


def get_code(mail):
    return re.search(r"^\d{8}$", mail.text, re.MULTILINE)[0]


@pytest.fixture
async def mail(anonymous, mailer):
    (await request_link(anonymous)).raise_for_status()
    return mailer.sent[0]


@pytest.mark.parametrize(
    "email",
    [
        "hana@example.com",
        "hana@example.ac.jp.example.com",
        "hana@notexample.ac.jp",
        "hana@mail.example.ac.jp",
        "hana@ex\N{CYRILLIC SMALL LETTER A}mple.ac.jp",
    ],
)
async def test_address_outside_university_domain_gets_no_mail(anonymous, mailer, email):
    response = await request_link(anonymous, email)

    assert get_error(response) == (403, "domain_not_allowed")
    assert mailer.sent == []


@pytest.mark.parametrize(
    "email",
    [
        "a@example.com,b@example.ac.jp",
        "a@example.ac.jp b@example.ac.jp",
        "a@example.ac.jp\r\nBcc: b@example.com",
        "a%example.com@example.ac.jp",
        "+tag@example.ac.jp",
        "hana.+tag@example.ac.jp",
        "",
    ],
)
async def test_value_that_is_not_one_address_gets_no_mail(anonymous, mailer, email):
    response = await request_link(anonymous, email)

    assert get_invalid_fields(response) == ["email"]
    assert mailer.sent == []


@pytest.mark.parametrize(
    "email",
    [" Hana@Example.AC.JP ", "ｈａｎａ＠ｅｘａｍｐｌｅ．ａｃ．ｊｐ", "hana+jobs@example.ac.jp"],
)
async def test_address_is_normalized(anonymous, mailer, email):
    await request_link(anonymous, email)

    assert mailer.sent[0].recipient == EMAIL


async def test_link_token_yields_a_working_session(anonymous, mail):
    result = (await verify_credential(anonymous, token=get_token(mail))).json()

    headers = {"Authorization": f"Bearer {result['sessionToken']}"}
    assert (await anonymous.get("/me", headers=headers)).json()["email"] == EMAIL


async def test_new_user_has_an_incomplete_profile(anonymous, mail):
    response = await verify_credential(anonymous, token=get_token(mail))

    assert response.json()["user"]["isProfileComplete"] is False


async def test_code_typed_in_full_width_digits_signs_in(anonymous, mail):
    code = get_code(mail).translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    response = await verify_credential(anonymous, email=EMAIL, code=f"{code[:4]} {code[4:]}")

    assert response.status_code == 200


async def test_link_opened_by_a_mail_scanner_still_signs_in(anonymous, mail):
    page = await anonymous.get("/sign-in/verify", params={"token": get_token(mail)})

    response = await verify_credential(anonymous, token=get_token(mail))

    assert (page.status_code, response.status_code) == (200, 200)


async def test_link_page_escapes_the_token(anonymous):
    page = await anonymous.get("/sign-in/verify", params={"token": '"><script>'})

    assert "<script>" not in page.text


async def test_using_the_link_consumes_the_code(anonymous, mail):
    await verify_credential(anonymous, token=get_token(mail))

    response = await verify_credential(anonymous, email=EMAIL, code=get_code(mail))

    assert get_error(response) == (401, "invalid_credential")


async def test_concurrent_uses_of_one_link_create_one_session(anonymous, mail):
    responses = await asyncio.gather(
        *(verify_credential(anonymous, token=get_token(mail)) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_link_expires_after_15_minutes(anonymous, mail):
    with time_machine.travel(get_future_instant(minutes=15, seconds=2)):
        response = await verify_credential(anonymous, token=get_token(mail))

    assert response.status_code == 401


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_5_attempts(anonymous, mail, failure_count, expected_status):
    incorrect_code = f"{(int(get_code(mail)) + 1) % 10**8:08d}"
    for _ in range(failure_count):
        await verify_credential(anonymous, email=EMAIL, code=incorrect_code)

    response = await verify_credential(anonymous, email=EMAIL, code=get_code(mail))

    assert response.status_code == expected_status


async def test_first_code_remains_valid_after_a_resend(anonymous, mail):
    await request_link(anonymous)

    response = await verify_credential(anonymous, email=EMAIL, code=get_code(mail))

    assert response.status_code == 200


async def test_address_gets_5_mails_an_hour(anonymous, mailer):
    responses = await asyncio.gather(*(request_link(anonymous) for _ in range(7)))

    assert sorted(response.status_code for response in responses) == [202] * 5 + [429] * 2
    assert len(mailer.sent) == 5


async def test_smtp_outage_is_reported(anonymous, mailer):
    mailer.is_available = False

    assert get_error(await request_link(anonymous)) == (503, "mail_unavailable")


async def test_undelivered_mail_does_not_count_against_the_rate_limit(anonymous, mailer):
    mailer.is_available = False
    for _ in range(5):
        await request_link(anonymous)
    mailer.is_available = True

    assert (await request_link(anonymous)).status_code == 202


async def test_token_and_code_are_stored_as_hashes(session, mail):
    stored_values = (await session.execute(select(SignInChallenge.__table__))).one()

    assert {get_token(mail), get_code(mail)}.isdisjoint(stored_values)


async def test_mail_uses_the_requested_locale(anonymous, mailer):
    await request_link(anonymous, locale="ja")

    assert mailer.sent[0].subject == "Shirube にログイン"
