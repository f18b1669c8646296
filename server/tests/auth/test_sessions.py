from sqlalchemy import update

from shirube.auth.models import UserSession
from shirube.users.models import Role
from shirube.users.roles import grant_role
from tests.support.factories import get_future_instant
from tests.support.requests import get_error


async def test_sign_out_ends_the_session(student):
    await student.delete("/auth/session")

    assert get_error(await student.get("/me")) == (401, "unauthorized")


async def test_expired_session_is_refused(student, session):
    await session.execute(update(UserSession).values(expires_at=get_future_instant(seconds=-1)))
    await session.commit()

    assert (await student.get("/me")).status_code == 401


async def test_malformed_token_is_refused(anonymous):
    response = await anonymous.get("/me", headers={"Authorization": "Bearer malformed"})

    assert response.status_code == 401


async def test_role_change_applies_to_an_existing_session(student, session):
    await grant_role(session, student.user.email, Role.STAFF)

    assert (await student.get("/me")).json()["role"] == "staff"
