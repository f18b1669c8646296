import socket
from dataclasses import replace

import pytest

from shirube.notifications.delivery import deliver_due_notifications
from shirube.push.configuration import create_push_gateway
from shirube.push.gateway import PushDeliveryError
from shirube.settings import ConfigurationError
from tests.support.devices import ANDROID_TOKEN, IOS_TOKEN, register_device
from tests.support.notifications import create_promotion_notification
from tests.support.push_servers import MockResponse
from tests.support.requests import get_invalid_fields


@pytest.fixture
async def device_owner(student):
    await register_device(student, ANDROID_TOKEN, "android")
    await register_device(student, IOS_TOKEN, "ios")
    return student


async def test_retry_goes_only_to_the_device_that_failed(
    context, session, device_owner, create_gateway, fcm_settings, apns_settings, fcm, apns
):
    gateway = create_gateway(**fcm_settings, **apns_settings)
    await create_promotion_notification(session, device_owner)
    fcm.responses = [MockResponse(503, headers={"Retry-After": "0"})]

    await deliver_due_notifications(replace(context, push_gateway=gateway))

    assert (len(fcm.requests), len(apns.requests)) == (2, 1)


async def test_device_of_an_unconfigured_platform_is_skipped(
    device_owner, create_gateway, apns_settings, apns
):
    await create_gateway(**apns_settings).send(device_owner.user.id, "Title", "Body", {})

    assert [request.token for request in apns.requests] == [IOS_TOKEN]


async def test_unreachable_provider_asks_for_a_retry(device_owner, create_gateway, apns_settings):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        apns_settings["apns_url"] = f"http://127.0.0.1:{refusing_socket.getsockname()[1]}"

        with pytest.raises(PushDeliveryError, match="ConnectError"):
            await create_gateway(**apns_settings).send(device_owner.user.id, "Title", "Body", {})


async def test_ios_token_must_be_hexadecimal(app, context, student, create_gateway, apns_settings):
    app.state.context = replace(context, push_gateway=create_gateway(**apns_settings))

    response = await register_device(student, ANDROID_TOKEN, "ios")

    assert get_invalid_fields(response) == ["token"]


async def test_missing_credentials_are_reported_once(settings, database, device_owner, caplog):
    gateway = create_push_gateway(settings, database)

    await gateway.send(device_owner.user.id, "Title", "Body", {})

    assert caplog.text.count("push delivery is off") == 1


@pytest.mark.parametrize("field_name", ["fcm_service_account_file", "apns_key_file"])
async def test_invalid_key_file_names_its_variable(
    create_gateway, fcm_settings, apns_settings, field_name
):
    overrides = fcm_settings | apns_settings
    overrides[field_name].write_text("not a key")

    with pytest.raises(ConfigurationError, match=f"SHIRUBE_{field_name.upper()}"):
        create_gateway(**overrides)
