import asyncio
from datetime import UTC, datetime

from sqlalchemy import select

from shirube.events.queries import lock_event
from shirube.notifications.models import NotificationKind
from shirube.notifications.service import notify_about_event
from shirube.reservations.booking import BookingRequest, apply_requests
from shirube.reservations.models import Reservation
from shirube.reservations.schemas import ReservationCreate
from tests.support.factories import create_event
from tests.support.locks import start_blocked_task
from tests.support.requests import fetch_event, reserve_event


async def test_reservation_committed_during_the_deletion_is_released(
    student, other_student, session, database
):
    event = await create_event(session, capacity=1)
    request = BookingRequest(student.user.id, ReservationCreate(), datetime.now(UTC))
    await apply_requests((session, await lock_event(session, event.id)), [request])
    deletion = await start_blocked_task(student.delete("/me"), database)

    await session.commit()

    assert (await deletion).status_code == 204
    assert (await fetch_event(other_student, event))["remainingCapacity"] == 1


async def test_lock_cycle_fails_neither_transaction(student, session, database):
    reserved_event, other_event = await create_event(session), await create_event(session)
    await reserve_event(student, reserved_event)
    # The foreign key of the notification holds a key-share lock on the user.
    await notify_about_event(
        session, [student.user.id], NotificationKind.EVENT_CHANGED, other_event
    )
    deletion = await start_blocked_task(student.delete("/me"), database)

    await lock_event(session, reserved_event.id)
    await session.commit()

    assert (await deletion).status_code == 204


async def test_concurrent_deletions_and_reservations_leak_no_capacity(create_client, session):
    events = [await create_event(session, capacity=2) for _ in range(3)]
    deleted_clients = [await create_client() for _ in range(6)]
    remaining_clients = [await create_client() for _ in range(3)]
    for client in deleted_clients + remaining_clients:
        await reserve_event(client, events[0])
    requests = []
    for client in deleted_clients:
        requests += [reserve_event(client, events[1]), client.delete("/me")]
        requests += [reserve_event(client, events[2])]
    requests += [
        reserve_event(client, event) for client in remaining_clients for event in events[1:]
    ]

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} <= {201, 204, 401}
    for event in events:
        await session.refresh(event)
        positions = await session.scalars(
            select(Reservation.position)
            .where(Reservation.event_id == event.id)
            .order_by(Reservation.position)
        )
        assert (event.occupied_count, event.waitlist_count) == (2, 1)
        assert positions.all() == [1, None, None]
