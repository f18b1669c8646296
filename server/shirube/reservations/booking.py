"""Creating reservations.

Requests for one event that reach a process together share one transaction, so a rush costs one
row lock and one commit per batch. Each request is answered only after that commit.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, bindparam, exists, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.batching import Batcher
from shirube.database import Database
from shirube.errors import AppError, UnauthorizedError
from shirube.events.models import Event, EventStatus
from shirube.events.queries import EventNotFoundError, lock_event
from shirube.reservations import errors
from shirube.reservations.models import IS_RESERVATION_HELD, Reservation, ReservationStatus
from shirube.reservations.schemas import ReservationCreate, ReservationRead
from shirube.users.models import User
from shirube.users.schemas import UserRead

Outcome = ReservationRead | AppError

# Keeps the users from being deleted, and tells whether each already holds a reservation.
LOCK_USERS = (
    select(
        User.id,
        exists().where(
            Reservation.event_id == bindparam("event_id"),
            Reservation.user_id == User.id,
            IS_RESERVATION_HELD,
        ),
    )
    .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
    .with_for_update(read=True, key_share=True)
)


@dataclass(frozen=True)
class BookingRequest:
    user_id: UUID
    fields: ReservationCreate
    received_at: datetime


def find_booking_error(
    event: Event, request: BookingRequest, is_holder_by_user_id: dict[UUID, bool]
) -> AppError | None:
    if request.user_id not in is_holder_by_user_id:
        return UnauthorizedError(f"user_id={request.user_id} no longer exists")
    if event.status is EventStatus.DRAFT:
        return EventNotFoundError(event.id)
    if event.status is EventStatus.CANCELLED:
        return errors.EventCancelledError(f"event_id={event.id} is cancelled")
    # Before the deadline check, so that a late retry still leads to the existing reservation.
    if is_holder_by_user_id[request.user_id]:
        return errors.AlreadyReservedError(f"event_id={event.id} is already held")
    if not event.reservable:
        return errors.EventNotReservableError(f"event_id={event.id} is not reservable")
    if request.received_at >= event.reserve_deadline:
        return errors.ReservationClosedError(
            f"reserve_deadline={event.reserve_deadline} has passed for event_id={event.id}"
        )
    return None


def allocate_reservation(event: Event, request: BookingRequest) -> ReservationRead:
    """Confirm the request if the locked event has capacity left, or append it to the waitlist."""
    if event.remaining_capacity == 0:
        event.waitlist_count += 1
        status, position = ReservationStatus.WAITLISTED, event.waitlist_count
    else:
        event.occupied_count += 1
        status, position = ReservationStatus.CONFIRMED, None
    return ReservationRead(
        id=uuid4(),
        event_id=event.id,
        status=status,
        position=position,
        contact_phone=request.fields.contact_phone,
        note=request.fields.note,
        created_at=request.received_at,
    )


@asynccontextmanager
async def begin_booking(target: tuple[Database, UUID]) -> AsyncIterator[tuple[AsyncSession, Event]]:
    """Yield a transaction with its locked event, and commit on exit."""
    database, event_id = target
    async with database.create_session.begin() as session:
        yield session, await lock_event(session, event_id)


async def apply_requests(
    booking: tuple[AsyncSession, Event], requests: list[BookingRequest]
) -> list[Outcome]:
    """Decide `requests` in order and insert the accepted ones."""
    session, event = booking
    connection = await session.connection()
    user_ids = [request.user_id for request in requests]
    users = await connection.execute(LOCK_USERS, {"event_id": event.id, "user_ids": user_ids})
    is_holder_by_user_id = dict(users.all())

    outcomes: list[Outcome] = []
    rows = []
    for request in requests:
        if error := find_booking_error(event, request, is_holder_by_user_id):
            outcomes.append(error)
        else:
            reservation = allocate_reservation(event, request)
            is_holder_by_user_id[request.user_id] = True
            outcomes.append(reservation)
            rows.append({**reservation.model_dump(), "user_id": request.user_id})
    if rows:
        await connection.execute(insert(Reservation), rows)
    return outcomes


batcher = Batcher(begin_booking, apply_requests)


async def create_reservation(
    database: Database, user: UserRead, event_id: UUID, fields: ReservationCreate
) -> ReservationRead:
    if not user.is_profile_complete:
        raise errors.ProfileIncompleteError(f"user_id={user.id} has an incomplete profile")
    request = BookingRequest(user.id, fields, datetime.now(UTC))
    outcome = await batcher.submit((database, event_id), request)
    if isinstance(outcome, AppError):
        raise outcome
    return outcome
