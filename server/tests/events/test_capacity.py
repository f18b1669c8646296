import pytest

from tests.support.factories import create_event
from tests.support.requests import fetch_reservation_state, get_error, reserve_event, update_event


@pytest.fixture
async def event(session):
    return await create_event(session, capacity=2)


@pytest.fixture
async def waitlist(create_client, event):
    clients = [await create_client() for _ in range(6)]
    for client in clients:
        await reserve_event(client, event)
    return clients[2:]


async def test_raising_the_capacity_by_three_promotes_the_first_three(staff, event, waitlist):
    await update_event(staff, event, capacity=5)

    states = [await fetch_reservation_state(client) for client in waitlist]
    assert states == [("confirmed", None)] * 3 + [("waitlisted", 1)]


async def test_raising_the_capacity_notifies_the_promoted(staff, event, waitlist, push_gateway):
    await update_event(staff, event, capacity=5)

    assert sorted((push.user_id, push.title) for push in push_gateway.sent) == sorted(
        (client.user.id, "You have a place") for client in waitlist[:3]
    )


async def test_removing_the_capacity_promotes_the_whole_waitlist(staff, event, waitlist):
    current_event = (await update_event(staff, event, capacity=None)).json()

    assert (current_event["occupiedCount"], current_event["waitlistCount"]) == (6, 0)


async def test_capacity_below_the_occupied_count_is_refused_with_it(staff, event, waitlist):
    response = await update_event(staff, event, capacity=1)

    assert get_error(response) == (409, "capacity_below_occupied")
    assert response.json()["params"] == {"occupiedCount": 2}
