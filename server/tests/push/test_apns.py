from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine

from shirube.push.gateway import PushDeliveryError
from tests.support.devices import IOS_TOKEN, list_device_tokens, register_device
from tests.support.push_servers import MockResponse


@pytest.fixture
async def send_push(create_gateway, apns_settings, student):
    gateway = create_gateway(**apns_settings)
    await register_device(student, IOS_TOKEN, "ios")
    return lambda body="Main Hall": gateway.send(student.user.id, "Title", body, {"eventId": "1"})


def count_provider_tokens(apns):
    return len({request.headers["authorization"] for request in apns.requests})


async def test_payload_has_the_alert_and_the_data_under_body(send_push, apns):
    await send_push()

    assert apns.requests[0].payload == {
        "aps": {"alert": {"title": "Title", "body": "Main Hall"}, "sound": "default"},
        "body": {"eventId": "1"},
    }


async def test_request_names_the_device_and_the_app(send_push, apns):
    await send_push()

    [request] = apns.requests
    assert (request.token, request.headers["apns-topic"]) == (IOS_TOKEN, "jp.ac.example.shirube")


async def test_provider_token_is_signed_with_the_team_key(send_push, apns, apns_private_key):
    await send_push()

    token = apns.requests[0].headers["authorization"].removeprefix("bearer ")
    decoded = jwt.decode_complete(token, jwt.Key.load(apns_private_key.public_key(), "ES256"))
    assert (decoded["header"]["kid"], decoded["payload"]["iss"]) == ("KEY1234567", "TEAM123456")


@pytest.mark.parametrize(("minutes", "expected_count"), [(20, 1), (59, 2)])
async def test_provider_token_is_renewed_between_20_and_60_minutes(
    send_push, apns, minutes, expected_count
):
    await send_push()

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes)):
        await send_push()

    assert count_provider_tokens(apns) == expected_count


async def test_expired_provider_token_is_renewed_for_the_retry(send_push, apns):
    apns.responses = [MockResponse(403, {"reason": "ExpiredProviderToken"})]
    with pytest.raises(PushDeliveryError):
        await send_push()

    with time_machine.travel(datetime.now(UTC) + timedelta(seconds=1)):
        await send_push()

    assert count_provider_tokens(apns) == 2


async def test_long_body_is_truncated_to_the_payload_limit(send_push, apns):
    await send_push('"面接"\n' * 2000)

    assert 4090 < len(apns.requests[0].content) <= 4096


@pytest.mark.parametrize("reason", ["Unregistered", "ExpiredToken"])
async def test_unregistered_token_is_deleted(send_push, apns, session, reason):
    apns.responses = [MockResponse(410, {"reason": reason})]

    await send_push()

    assert await list_device_tokens(session) == []


@pytest.mark.parametrize("reason", ["BadDeviceToken", "DeviceTokenNotForTopic"])
async def test_rejection_keeps_the_token_and_asks_for_no_retry(send_push, apns, session, reason):
    apns.responses = [MockResponse(400, {"reason": reason})]

    await send_push()

    assert await list_device_tokens(session) == [IOS_TOKEN]


@pytest.mark.parametrize("status", [429, 500, 503])
async def test_transient_failure_asks_for_a_delayed_retry(send_push, apns, status):
    apns.responses = [MockResponse(status)]

    with pytest.raises(PushDeliveryError) as raised:
        await send_push()

    assert raised.value.retry_delay == timedelta(seconds=10)
