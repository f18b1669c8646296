"""Changes that staff make to a roster."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.errors import ConflictError
from shirube.events.audience import is_reservation_holder, notify_matching_users
from shirube.events.models import Event
from shirube.events.queries import lock_event
from shirube.notifications.models import NotificationKind
from shirube.reservations.errors import ReservationNotFoundError
from shirube.reservations.models import Reservation, ReservationStatus
from shirube.reservations.waitlist import release_reservation
from shirube.roster.attendance import mark_attendance, touch_event, validate_event_not_cancelled
from shirube.roster.queries import get_entry
from shirube.roster.schemas import AnnouncementCreate, ReservationUpdate, RosterEntry
from shirube.users.models import User


class EventNotStartedError(ConflictError):
    code = "event_not_started"


async def lock_reservation(
    session: AsyncSession, reservation_id: UUID
) -> tuple[Event, Reservation]:
    """Lock the reservation's event, then read the reservation as it is under that lock."""
    event_id = await session.scalar(
        select(Reservation.event_id).where(Reservation.id == reservation_id)
    )
    if event_id is not None:
        event = await lock_event(session, event_id)
        # An account deletion may have removed the row before the lock was granted.
        if reservation := await session.get(Reservation, reservation_id):
            return event, reservation
    raise ReservationNotFoundError(f"reservation_id={reservation_id} does not exist")


async def cancel_for_holder(
    session: AsyncSession, event: Event, reservation: Reservation, reason: str | None
) -> None:
    if reservation.status is ReservationStatus.CANCELLED:
        return
    kind = NotificationKind.RESERVATION_CANCELLED
    await notify_matching_users(session, User.id == reservation.user_id, kind, event, reason)
    await release_reservation(session, event, reservation)


async def update_reservation(
    session: AsyncSession, reservation_id: UUID, changes: ReservationUpdate
) -> RosterEntry:
    event, reservation = await lock_reservation(session, reservation_id)
    if changes.status is ReservationStatus.CANCELLED:
        await cancel_for_holder(session, event, reservation, changes.reason)
    else:
        mark_attendance(event, reservation, changes.status)
    entry = await get_entry(session, reservation_id)
    await session.commit()
    return entry


async def mark_remaining_no_show(session: AsyncSession, event_id: UUID) -> None:
    event = await lock_event(session, event_id)
    validate_event_not_cancelled(event)
    if datetime.now(UTC) < event.starts_at:
        raise EventNotStartedError(
            f"starts_at={event.starts_at.isoformat()} is in the future for event_id={event_id}"
        )
    await session.execute(
        update(Reservation)
        .where(Reservation.event_id == event_id, Reservation.status == ReservationStatus.CONFIRMED)
        .values(status=ReservationStatus.NO_SHOW)
    )
    touch_event(event)
    await session.commit()


async def send_announcement(
    session: AsyncSession, event_id: UUID, announcement: AnnouncementCreate
) -> int:
    """Notify every holder of a reservation, waitlist included, and return their count."""
    event = await lock_event(session, event_id)
    message = announcement.message
    # The key includes the text, so that a correction made before the retry is delivered.
    idempotency_key = f"{announcement.id}:{event_id}:{message}" if announcement.id else None
    holders = is_reservation_holder(event_id)
    recipient_count = await notify_matching_users(
        session, holders, NotificationKind.ANNOUNCEMENT, event, message, idempotency_key
    )
    await session.commit()
    return recipient_count
