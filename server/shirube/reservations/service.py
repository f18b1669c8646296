"""Reading and cancelling a student's own reservations."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.queries import lock_event
from shirube.reservations import errors
from shirube.reservations.models import IS_RESERVATION_HELD, Reservation
from shirube.reservations.waitlist import release_reservation


async def find_held_reservation(
    session: AsyncSession, user_id: UUID, event_id: UUID
) -> Reservation | None:
    return await session.scalar(
        select(Reservation).where(
            Reservation.event_id == event_id,
            Reservation.user_id == user_id,
            IS_RESERVATION_HELD,
        )
    )


async def cancel_reservation(session: AsyncSession, user_id: UUID, event_id: UUID) -> Reservation:
    event = await lock_event(session, event_id)
    reservation = await find_held_reservation(session, user_id, event_id)
    if reservation is None:
        raise errors.ReservationNotFoundError(f"no reservation is held for event_id={event_id}")
    if reservation.is_attendance_marked or event.starts_at <= datetime.now(UTC):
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
