from sqlalchemy import select

from shirube.push.models import DeviceToken
from tests.support.devices import ANDROID_TOKEN, register_device


async def register_token(client):
    (await register_device(client, ANDROID_TOKEN, "android")).raise_for_status()


async def list_token_owner_ids(session):
    return (await session.scalars(select(DeviceToken.user_id))).all()


async def test_token_is_registered_with_the_gateway(student, push_gateway):
    await register_token(student)

    assert push_gateway.registered_tokens == [ANDROID_TOKEN]


async def test_token_moves_to_the_next_user_of_the_device(student, other_student, session):
    await register_token(student)

    await register_token(other_student)

    assert await list_token_owner_ids(session) == [other_student.user.id]


async def test_sign_out_deletes_the_token(student, session):
    await register_token(student)

    await student.delete("/auth/session")

    assert await list_token_owner_ids(session) == []


async def test_user_cannot_delete_the_token_of_another_user(student, other_student, session):
    await register_token(student)

    await other_student.delete(f"/device-tokens/{ANDROID_TOKEN}")

    assert await list_token_owner_ids(session) == [student.user.id]
