"""Who is notified when an event changes, and of what."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Self
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.models import Event, EventStatus
from shirube.favorites.models import Favorite
from shirube.notifications.models import NotificationKind
from shirube.notifications.service import notify_about_event
from shirube.reservations.models import Reservation, ReservationStatus


@dataclass(frozen=True)
class EventSnapshot:
    """The fields whose change is notified."""

    status: EventStatus
    starts_at: datetime
    ends_at: datetime
    venue: str
    online_url: str | None

    @classmethod
    def from_event(cls, event: Event) -> Self:
        return cls(event.status, event.starts_at, event.ends_at, event.venue, event.online_url)


async def list_audience_ids(session: AsyncSession, event_id: UUID) -> list[UUID]:
    """List the users who favourited the event or hold a reservation for it."""
    user_ids = await session.scalars(
        union(
            select(Favorite.user_id).where(Favorite.event_id == event_id),
            select(Reservation.user_id).where(
                Reservation.event_id == event_id,
                Reservation.status != ReservationStatus.CANCELLED,
                Reservation.user_id.is_not(None),
            ),
        )
    )
    return list(user_ids)


def get_notification_kind(before: EventSnapshot, after: EventSnapshot) -> NotificationKind | None:
    has_ended = max(before.ends_at, after.ends_at) < datetime.now(UTC)
    if before == after or has_ended or after.status is EventStatus.DRAFT:
        return None
    if after.status is EventStatus.PUBLISHED:
        return NotificationKind.EVENT_CHANGED
    return NotificationKind.EVENT_CANCELLED if before.status is EventStatus.PUBLISHED else None


async def notify_audience(session: AsyncSession, event: Event, before: EventSnapshot) -> None:
    kind = get_notification_kind(before, EventSnapshot.from_event(event))
    if kind is not None:
        user_ids = await list_audience_ids(session, event.id)
        await notify_about_event(session, user_ids, kind, event, event.cancel_reason)
