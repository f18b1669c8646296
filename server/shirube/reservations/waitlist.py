"""Releasing reservations and promoting the waitlist. The caller holds the event's row lock."""

from datetime import UTC, datetime

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.models import Event, EventStatus
from shirube.notifications.models import NotificationKind
from shirube.notifications.service import notify_about_event
from shirube.reservations.models import Reservation, ReservationStatus


async def close_waitlist_gap(
    session: AsyncSession, event: Event, last_removed_position: int, removed_count: int
) -> None:
    await session.execute(
        update(Reservation)
        .where(Reservation.event_id == event.id, Reservation.position > last_removed_position)
        .values(position=Reservation.position - removed_count)
    )
    event.waitlist_count -= removed_count


def get_promotion_count(event: Event) -> int:
    if event.status is not EventStatus.PUBLISHED or event.starts_at <= datetime.now(UTC):
        return 0
    if event.remaining_capacity is None:
        return event.waitlist_count
    return min(event.waitlist_count, event.remaining_capacity)


async def promote_waitlist(session: AsyncSession, event: Event) -> None:
    """Confirm waitlisted reservations in order while capacity remains, and notify their users."""
    promotion_count = get_promotion_count(event)
    if promotion_count == 0:
        return

    promoted_user_ids = await session.scalars(
        update(Reservation)
        .where(Reservation.event_id == event.id, Reservation.position <= promotion_count)
        .values(status=ReservationStatus.CONFIRMED, position=None)
        .returning(Reservation.user_id)
    )
    user_ids = [user_id for user_id in promoted_user_ids if user_id is not None]
    await close_waitlist_gap(session, event, promotion_count, promotion_count)
    event.occupied_count += promotion_count
    await notify_about_event(session, user_ids, NotificationKind.WAITLIST_PROMOTED, event)


async def release_reservation(
    session: AsyncSession, event: Event, reservation: Reservation
) -> None:
    """Cancel `reservation`, which must not be cancelled yet, and promote the waitlist."""
    position = reservation.position
    reservation.status = ReservationStatus.CANCELLED
    reservation.position = None
    reservation.checked_in_at = None
    if position is None:
        event.occupied_count -= 1
    else:
        await close_waitlist_gap(session, event, position, 1)
    await promote_waitlist(session, event)
