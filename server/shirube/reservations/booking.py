"""Creating reservations.

Requests for one event that reach a process together share one transaction, so a rush costs one
row lock and one commit per batch. Each request is answered only after that commit.
"""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.batching import Batcher
from shirube.database import Database
from shirube.errors import AppError, UnauthorizedError
from shirube.events.models import Event, EventStatus
from shirube.events.queries import EventNotFoundError, lock_event
from shirube.reservations import errors
from shirube.reservations.models import Reservation, ReservationStatus
from shirube.reservations.schemas import ReservationCreate, ReservationRead
from shirube.users.models import User
from shirube.users.schemas import UserRead

Outcome = ReservationRead | AppError


@dataclass(frozen=True)
class BookingRequest:
    user_id: UUID
    fields: ReservationCreate
    received_at: datetime


async def lock_users(
    session: AsyncSession, event_id: UUID, user_ids: list[UUID]
) -> dict[UUID, bool]:
    """Keep the users from being deleted, and return whether each already holds a reservation."""
    holds_reservation = exists().where(
        Reservation.event_id == event_id,
        Reservation.user_id == User.id,
        Reservation.status != ReservationStatus.CANCELLED,
    )
    rows = await session.execute(
        select(User.id, holds_reservation)
        .where(User.id.in_(user_ids))
        .with_for_update(read=True, key_share=True)
    )
    return dict(rows.all())


def find_refusal(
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
    """Take a free place of the locked event, or the next position of its waitlist."""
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


async def apply_requests(
    session: AsyncSession, event_id: UUID, requests: list[BookingRequest]
) -> list[Outcome]:
    """Decide `requests` in order and insert the accepted ones, in the open transaction."""
    event = await lock_event(session, event_id)
    user_ids = [request.user_id for request in requests]
    is_holder_by_user_id = await lock_users(session, event_id, user_ids)

    outcomes: list[Outcome] = []
    rows = []
    for request in requests:
        if refusal := find_refusal(event, request, is_holder_by_user_id):
            outcomes.append(refusal)
        else:
            reservation = allocate_reservation(event, request)
            is_holder_by_user_id[request.user_id] = True
            outcomes.append(reservation)
            rows.append({**reservation.model_dump(), "user_id": request.user_id})
    if rows:
        await session.execute(insert(Reservation).execution_options(render_nulls=True), rows)
    return outcomes


async def commit_requests(
    target: tuple[Database, UUID], requests: list[BookingRequest]
) -> list[Outcome]:
    database, event_id = target
    async with database.create_session.begin() as session:
        return await apply_requests(session, event_id, requests)


batcher = Batcher(commit_requests)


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
