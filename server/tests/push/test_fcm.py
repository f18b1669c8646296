from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine

from shirube.push.gateway import PushDeliveryError
from tests.support.devices import ANDROID_TOKEN, list_device_tokens, register_device
from tests.support.push_servers import MockResponse, build_fcm_error


@pytest.fixture
async def send_push(create_gateway, fcm_settings, student):
    gateway = create_gateway(**fcm_settings)
    await register_device(student, ANDROID_TOKEN, "android")
    return lambda body="Main Hall": gateway.send(student.user.id, "Title", body, {"eventId": "1"})


async def test_message_has_the_text_data_and_channel(send_push, fcm):
    await send_push()

    assert fcm.requests[0].payload["message"] == {
        "token": ANDROID_TOKEN,
        "notification": {"title": "Title", "body": "Main Hall"},
        "data": {"eventId": "1"},
        "android": {"priority": "HIGH", "notification": {"channel_id": "default"}},
    }


async def test_assertion_is_signed_by_the_service_account(send_push, fcm, fcm_private_key):
    await send_push()

    claims = jwt.decode(
        fcm.token_requests[0]["assertion"],
        jwt.Key.load(fcm_private_key.public_key(), "RS256"),
        audience=f"{fcm.url}/token",
        issuer="push@campus.example",
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


@pytest.mark.parametrize(("minutes", "expected_token"), [(50, "access-1"), (58, "access-2")])
async def test_access_token_is_reused_until_it_nears_expiry(
    send_push, fcm, minutes, expected_token
):
    await send_push()

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes)):
        await send_push()

    assert fcm.requests[1].headers["authorization"] == f"Bearer {expected_token}"


async def test_refused_access_token_is_renewed_for_the_retry(send_push, fcm):
    fcm.responses = [MockResponse(401)]
    with pytest.raises(PushDeliveryError):
        await send_push()

    await send_push()

    assert fcm.requests[1].headers["authorization"] == "Bearer access-2"


async def test_long_body_is_truncated_to_the_payload_limit(send_push, fcm):
    await send_push("面接" * 2000)

    assert 4090 < len(fcm.requests[0].content) <= 4096


async def test_unregistered_token_is_deleted(send_push, fcm, session):
    fcm.responses = [build_fcm_error(404, "UNREGISTERED")]

    await send_push()

    assert await list_device_tokens(session) == []


@pytest.mark.parametrize(
    "response",
    [
        build_fcm_error(400, "INVALID_ARGUMENT"),
        MockResponse(404, {"error": {"status": "NOT_FOUND"}}),
    ],
)
async def test_rejection_keeps_the_token_and_asks_for_no_retry(send_push, fcm, session, response):
    fcm.responses = [response]

    await send_push()

    assert await list_device_tokens(session) == [ANDROID_TOKEN]


@pytest.mark.parametrize(
    ("status", "headers", "expected_seconds"),
    [
        (429, {}, 60),
        (429, {"Retry-After": "120"}, 120),
        (500, {}, 10),
        (503, {"Retry-After": "30"}, 30),
        (503, {"Retry-After": "Wed, 21 Oct 2015 07:28:00 GMT"}, 0),
    ],
)
async def test_transient_failure_names_the_retry_delay(
    send_push, fcm, status, headers, expected_seconds
):
    fcm.responses = [MockResponse(status, headers=headers)]

    with pytest.raises(PushDeliveryError) as raised:
        await send_push()

    assert raised.value.retry_delay == timedelta(seconds=expected_seconds)
