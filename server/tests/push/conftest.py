import asyncio
import json

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from dev.settings import create_dev_settings
from shirube.push.configuration import create_push_gateway
from tests.support.push_servers import (
    MockApnsProtocol,
    MockFcmServer,
    MockServer,
    encode_private_key,
)
from tests.support.servers import serve_app


@pytest.fixture(scope="session")
def fcm_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture(scope="session")
def apns_private_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
async def fcm():
    server = MockFcmServer()
    async with serve_app(server.app) as address:
        server.url = f"http://{address}"
        yield server


@pytest.fixture
async def apns():
    server = MockServer()
    loop = asyncio.get_running_loop()
    listener = await loop.create_server(lambda: MockApnsProtocol(server), "127.0.0.1", 0)
    server.url = f"http://127.0.0.1:{listener.sockets[0].getsockname()[1]}"
    yield server
    listener.close()


@pytest.fixture
def fcm_settings(fcm, fcm_private_key, tmp_path):
    account = {
        "project_id": "campus",
        "client_email": "push@campus.example",
        "private_key": encode_private_key(fcm_private_key),
        "token_uri": f"{fcm.url}/token",
    }
    account_file = tmp_path / "service-account.json"
    account_file.write_text(json.dumps(account))
    return {"fcm_service_account_file": account_file, "fcm_url": fcm.url}


@pytest.fixture
def apns_settings(apns, apns_private_key, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text(encode_private_key(apns_private_key))
    return {
        "apns_key_file": key_file,
        "apns_key_id": "KEY1234567",
        "apple_team_id": "TEAM123456",
        "ios_bundle_id": "jp.ac.example.shirube",
        "apns_url": apns.url,
    }


@pytest.fixture
async def create_gateway(database, database_url):
    """Return a function that builds the production gateway from settings overrides."""
    providers = []

    def create_configured_gateway(**overrides):
        settings = create_dev_settings(database_url, "https://shirube.example.ac.jp", **overrides)
        gateway = create_push_gateway(settings, database)
        providers.extend(gateway.providers.values())
        return gateway

    yield create_configured_gateway
    for provider in providers:
        await provider.client.aclose()
