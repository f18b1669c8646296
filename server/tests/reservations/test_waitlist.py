import pytest
import time_machine

from shirube.events.queries import lock_event
from shirube.reservations.service import find_held_reservation
from shirube.reservations.waitlist import release_reservation
from tests.support.factories import create_event
from tests.support.requests import (
    cancel_reservation,
    fetch_reservation_state,
    get_error,
    reserve_event,
)


@pytest.fixture
async def event(session):
    return await create_event(session, capacity=1)


@pytest.fixture
async def holder(create_client, event):
    client = await create_client()
    await reserve_event(client, event)
    return client


@pytest.fixture
async def waitlist(create_client, event, holder):
    clients = [await create_client() for _ in range(3)]
    for client in clients:
        await reserve_event(client, event)
    return clients


async def fetch_states(clients):
    return [await fetch_reservation_state(client) for client in clients]


async def test_cancellation_promotes_first_waitlisted_reservation(event, holder, waitlist):
    await cancel_reservation(holder, event)

    assert await fetch_states(waitlist) == [
        ("confirmed", None),
        ("waitlisted", 1),
        ("waitlisted", 2),
    ]


async def test_promoted_user_receives_a_push(event, holder, waitlist, push_gateway):
    await cancel_reservation(holder, event)

    [push] = push_gateway.sent
    assert (push.user_id, push.data) == (waitlist[0].user.id, {"eventId": str(event.id)})


async def test_leaving_the_waitlist_closes_the_gap(event, waitlist):
    await cancel_reservation(waitlist[1], event)

    assert await fetch_states(waitlist) == [
        ("waitlisted", 1),
        ("cancelled", None),
        ("waitlisted", 2),
    ]


async def test_promoted_user_who_cancels_rejoins_last(event, holder, waitlist):
    await cancel_reservation(holder, event)
    await cancel_reservation(waitlist[0], event)

    await reserve_event(waitlist[0], event)

    assert await fetch_states(waitlist) == [
        ("waitlisted", 2),
        ("confirmed", None),
        ("waitlisted", 1),
    ]


async def test_nobody_is_promoted_on_a_cancelled_event(event, holder, waitlist, staff):
    await staff.patch(f"/events/{event.id}", json={"status": "cancelled"})

    await cancel_reservation(holder, event)

    assert await fetch_reservation_state(waitlist[0]) == ("waitlisted", 1)


async def test_reinstating_an_event_fills_its_remaining_capacity(event, holder, waitlist, staff):
    await staff.patch(f"/events/{event.id}", json={"status": "cancelled"})
    await cancel_reservation(holder, event)

    await staff.patch(f"/events/{event.id}", json={"status": "published"})

    assert await fetch_reservation_state(waitlist[0]) == ("confirmed", None)


async def test_nobody_is_promoted_on_a_started_event(event, holder, waitlist, session):
    locked_event = await lock_event(session, event.id)
    reservation = await find_held_reservation(session, holder.user.id, event.id)

    with time_machine.travel(event.starts_at):
        await release_reservation(session, locked_event, reservation)
    await session.commit()

    assert await fetch_reservation_state(waitlist[0]) == ("waitlisted", 1)


async def test_cancellation_is_allowed_after_the_deadline(event, holder):
    with time_machine.travel(event.reserve_deadline):
        response = await cancel_reservation(holder, event)

    assert response.json()["status"] == "cancelled"


async def test_cancellation_is_refused_after_the_start(event, holder):
    with time_machine.travel(event.starts_at):
        response = await cancel_reservation(holder, event)

    assert get_error(response) == (409, "cancellation_closed")


async def test_repeated_cancellation_promotes_one_reservation(event, holder, waitlist):
    await cancel_reservation(holder, event)

    await cancel_reservation(holder, event)

    assert await fetch_reservation_state(waitlist[1]) == ("waitlisted", 1)
