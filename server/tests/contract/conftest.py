import pytest

from shirube.auth.sessions import create_session_token
from shirube.users.models import Role
from tests.support.route_table import ANYONE
from tests.support.sample_data import create_sample_data


@pytest.fixture
def settings(settings):
    """Configure the app-link files, which are otherwise not found."""
    app_links = {"apple_team_id": "TEAM123456", "android_certificate_fingerprints": ["AB:CD"]}
    return settings.model_copy(update=app_links)


@pytest.fixture(params=ANYONE, ids=lambda role: role or "no_session")
def role(request):
    return request.param


@pytest.fixture
async def user(role, create_client):
    return (await create_client(role or Role.STUDENT)).user


@pytest.fixture
async def sample_data(session, settings, create_client, user):
    return await create_sample_data(session, settings, create_client, user.id)


@pytest.fixture
def start_session(role, user, anonymous, session, settings):
    """Return a function that gives a client with `role` a new session, as a route may end one."""

    async def get_client_with_new_session():
        if role is not None:
            session_token = await create_session_token(session, settings, user.id)
            await session.commit()
            anonymous.headers["Authorization"] = f"Bearer {session_token}"
        return anonymous

    return get_client_with_new_session
