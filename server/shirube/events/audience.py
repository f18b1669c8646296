"""Who is notified when an event changes, and of what."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Self
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.models import Event, EventStatus
from shirube.favorites.models import Favorite
from shirube.notifications.models import NotificationKind
from shirube.notifications.service import notify_about_event
from shirube.reservations.models import IS_RESERVATION_HELD, Reservation
from shirube.schedule.models import ScheduleItem
from shirube.users.models import User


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


def is_reservation_holder(event_id: UUID) -> ColumnElement[bool]:
    return User.id.in_(select_holder_ids(event_id))


def is_audience_member(event_id: UUID) -> ColumnElement[bool]:
    """Match the users who favourited the event, reserved it or linked a schedule item to it."""
    favoriting_user_ids = select(Favorite.user_id).where(Favorite.event_id == event_id)
    linking_user_ids = select(ScheduleItem.user_id).where(ScheduleItem.event_id == event_id)
    return User.id.in_(union(favoriting_user_ids, linking_user_ids, select_holder_ids(event_id)))


def select_holder_ids(event_id: UUID) -> Select[UUID | None]:
    return select(Reservation.user_id).where(Reservation.event_id == event_id, IS_RESERVATION_HELD)


async def notify_matching_users(
    session: AsyncSession,
    condition: ColumnElement[bool],
    kind: NotificationKind,
    event: Event,
    message: str | None,
    idempotency_key: str | None = None,
) -> int:
    """Notify the users who match `condition` and return their count."""
    user_ids = (await session.scalars(select(User.id).where(condition))).all()
    await notify_about_event(session, user_ids, kind, event, message, idempotency_key)
    return len(user_ids)


def get_notification_kind(before: EventSnapshot, after: EventSnapshot) -> NotificationKind | None:
    has_ended = max(before.ends_at, after.ends_at) < datetime.now(UTC)
    if before == after or has_ended or after.status is EventStatus.DRAFT:
        return None
    if before.status is EventStatus.CANCELLED and after.status is EventStatus.PUBLISHED:
        return NotificationKind.EVENT_REINSTATED
    if after.status is EventStatus.PUBLISHED:
        return NotificationKind.EVENT_CHANGED
    return NotificationKind.EVENT_CANCELLED if before.status is EventStatus.PUBLISHED else None


async def notify_audience(session: AsyncSession, event: Event, before: EventSnapshot) -> None:
    kind = get_notification_kind(before, EventSnapshot.from_event(event))
    if kind is not None:
        audience = is_audience_member(event.id)
        await notify_matching_users(session, audience, kind, event, event.cancel_reason)


async def count_notified_users(session: AsyncSession, event: Event, before: EventSnapshot) -> int:
    """Count the users whom `notify_audience` would notify."""
    if get_notification_kind(before, EventSnapshot.from_event(event)) is None:
        return 0
    statement = select(func.count(User.id)).where(is_audience_member(event.id))
    return (await session.scalars(statement)).one()
