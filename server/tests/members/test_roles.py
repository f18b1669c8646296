import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from shirube.users.models import Role, User
from tests.support.requests import fetch_items, get_error


async def change_role(client, user_id, role):
    return await client.put(f"/members/{user_id}/role", json={"role": role})


async def demote_self(client):
    return await change_role(client, client.user.id, "advisor")


async def delete_self(client):
    return await client.delete("/me")


async def test_members_are_the_staff_and_the_advisors(staff, advisor, student, offer_holder):
    members = await fetch_items(staff, "/members")

    assert [member["email"] for member in members] == [staff.user.email, advisor.user.email]


async def test_granted_role_applies_to_the_current_session(staff, student):
    await change_role(staff, student.user.id, "staff")

    assert (await student.get("/members")).status_code == 200


async def test_revoked_role_applies_to_the_current_session(staff, create_client):
    other_staff = await create_client(Role.STAFF)

    await change_role(staff, other_staff.user.id, "student")

    assert get_error(await other_staff.get("/members")) == (403, "forbidden")


@pytest.mark.parametrize("role", [Role.STUDENT, Role.OFFER_HOLDER, Role.ADVISOR])
async def test_only_staff_manage_members(create_client, role):
    client = await create_client(role)

    responses = [
        await client.get("/members"),
        await client.get("/members/search", params={"query": "user"}),
        await change_role(client, client.user.id, "staff"),
    ]

    assert [get_error(response) for response in responses] == [(403, "forbidden")] * 3


async def test_unknown_user_is_not_found(staff):
    assert get_error(await change_role(staff, uuid4(), "staff")) == (404, "user_not_found")


@pytest.mark.parametrize("remove_self", [demote_self, delete_self])
async def test_last_staff_user_cannot_be_removed(staff, advisor, remove_self):
    assert get_error(await remove_self(staff)) == (409, "last_staff")


async def test_last_staff_user_can_be_granted_the_same_role(staff):
    assert (await change_role(staff, staff.user.id, "staff")).status_code == 200


@pytest.mark.parametrize(
    "removals",
    [[demote_self] * 4, [delete_self] * 4, [demote_self, delete_self] * 2],
    ids=["demotions", "deletions", "mixed"],
)
async def test_concurrent_removals_leave_one_staff_user(create_client, session, removals):
    clients = [await create_client(Role.STAFF) for _ in removals]

    await asyncio.gather(
        *(remove(client) for remove, client in zip(removals, clients, strict=True))
    )

    assert await session.scalar(select(func.count()).where(User.role == Role.STAFF)) == 1
