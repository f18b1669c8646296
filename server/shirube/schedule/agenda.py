"""The events on a user's agenda: reserved, favourited or linked from a schedule item."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.models import Event
from shirube.events.queries import IS_EVENT_VISIBLE
from shirube.favorites.models import Favorite
from shirube.reservations.models import IS_RESERVATION_HELD, Reservation
from shirube.schedule.models import ScheduleItem


async def list_agenda_events(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[Event]:
    event_ids: CompoundSelect[UUID | None] = union(
        select(Reservation.event_id).where(Reservation.user_id == user_id, IS_RESERVATION_HELD),
        select(Favorite.event_id).where(Favorite.user_id == user_id),
        select(ScheduleItem.event_id).where(ScheduleItem.user_id == user_id),
    )
    events = await session.scalars(
        select(Event)
        .where(Event.id.in_(event_ids), IS_EVENT_VISIBLE, *conditions)
        .order_by(Event.starts_at, Event.id)
    )
    return events.all()


async def list_past_events(session: AsyncSession, user_id: UUID) -> Sequence[Event]:
    return await list_agenda_events(session, user_id, Event.ends_at <= datetime.now(UTC))
