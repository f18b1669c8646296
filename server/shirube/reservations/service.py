"""A student's own reservations."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select, text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.database import Database
from shirube.errors import AppError, UnauthorizedError
from shirube.events.models import EventStatus
from shirube.events.queries import get_visible_event, lock_event
from shirube.reservations import errors
from shirube.reservations.models import Reservation, ReservationStatus
from shirube.reservations.schemas import ReservationCreate, ReservationRead
from shirube.reservations.waitlist import release_reservation
from shirube.users.schemas import UserRead

# One statement in autocommit, so that no Python code runs while the event's row lock is held.
# A non-empty waitlist implies a full event, so waitlist_count = 0 afterwards means confirmed.
INSERT_RESERVATION = text("""
    WITH counted_event AS (
        UPDATE events
        SET occupied_count = occupied_count + (occupied_count IS DISTINCT FROM capacity)::int,
            waitlist_count = waitlist_count + (occupied_count IS NOT DISTINCT FROM capacity)::int,
            updated_at = clock_timestamp()
        WHERE id = :event_id AND status = 'published' AND reservable AND :now < reserve_deadline
        RETURNING id, waitlist_count
    )
    INSERT INTO reservations (event_id, user_id, contact_phone, note, status, position)
    SELECT id, :user_id, :contact_phone, :note,
           CASE WHEN waitlist_count = 0 THEN 'confirmed' ELSE 'waitlisted' END,
           nullif(waitlist_count, 0)
    FROM counted_event
    RETURNING id, event_id, status, position, contact_phone, note, created_at
""")


async def create_reservation(
    database: Database, user: UserRead, event_id: UUID, fields: ReservationCreate
) -> ReservationRead:
    if not user.is_profile_complete:
        raise errors.ProfileIncompleteError(f"user_id={user.id} has an incomplete profile")
    parameters = {"event_id": event_id, "user_id": user.id, "now": datetime.now(UTC)}
    try:
        async with database.autocommit_engine.connect() as connection:
            result = await connection.execute(INSERT_RESERVATION, parameters | fields.model_dump())
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise errors.AlreadyReservedError(f"event_id={event_id} is already held") from error
        raise UnauthorizedError(f"user_id={user.id} no longer exists") from error
    row = result.first()
    if row is None:
        async with database.create_session() as session:
            raise await get_refusal_error(session, user, event_id)
    return ReservationRead.model_validate(row._asdict())


async def get_refusal_error(session: AsyncSession, user: UserRead, event_id: UUID) -> AppError:
    """Determine why INSERT_RESERVATION matched no event."""
    event = await get_visible_event(session, event_id, user.role)
    if event.status is EventStatus.CANCELLED:
        return errors.EventCancelledError(f"event_id={event_id} is cancelled")
    # A retry that arrives after the deadline must still lead to the existing reservation.
    if await find_held_reservation(session, user.id, event_id):
        return errors.AlreadyReservedError(f"event_id={event_id} is already held")
    if event.status is EventStatus.DRAFT or not event.reservable:
        return errors.EventNotReservableError(f"event_id={event_id} is not reservable")
    return errors.ReservationClosedError(
        f"reserve_deadline={event.reserve_deadline.isoformat()} has passed for event_id={event_id}"
    )


async def find_held_reservation(
    session: AsyncSession, user_id: UUID, event_id: UUID
) -> Reservation | None:
    return await session.scalar(
        select(Reservation).where(
            Reservation.event_id == event_id,
            Reservation.user_id == user_id,
            Reservation.status != ReservationStatus.CANCELLED,
        )
    )


async def cancel_reservation(session: AsyncSession, user_id: UUID, event_id: UUID) -> Reservation:
    event = await lock_event(session, event_id)
    reservation = await find_held_reservation(session, user_id, event_id)
    if reservation is None:
        raise errors.ReservationNotFoundError(f"no reservation is held for event_id={event_id}")
    is_marked = reservation.status in (ReservationStatus.ATTENDED, ReservationStatus.NO_SHOW)
    if is_marked or event.starts_at <= datetime.now(UTC):
        raise errors.CancellationClosedError(
            f"event_id={event_id} has started or attendance is already marked"
        )
    await release_reservation(session, event, reservation)
    await session.commit()
    return reservation


async def list_reservations(session: AsyncSession, user_id: UUID) -> Sequence[Reservation]:
    statement = (
        select(Reservation).where(Reservation.user_id == user_id).order_by(Reservation.created_at)
    )
    return (await session.scalars(statement)).all()
