"""The console's lists of events."""

from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.console.schemas import ConsoleEvent, EventGroup
from shirube.events.models import Event, EventStatus
from shirube.events.queries import IS_EVENT_VISIBLE, build_upcoming_condition
from shirube.events.rules import is_deletable
from shirube.events.schemas import EventRead
from shirube.pagination import Page, build_page, limit_to_page
from shirube.roster.queries import count_reservations


async def build_console_events(
    session: AsyncSession, events: Sequence[Event]
) -> list[ConsoleEvent]:
    counts = await count_reservations(session, [event.id for event in events])
    return [
        ConsoleEvent(
            **dict(EventRead.model_validate(event)),
            counts=counts[event.id],
            is_deletable=is_deletable(event),
        )
        for event in events
    ]


def select_group(group: EventGroup) -> Select[Event]:
    match group:
        case EventGroup.UPCOMING:
            return (
                select(Event).where(build_upcoming_condition()).order_by(Event.starts_at, Event.id)
            )
        case EventGroup.DRAFTS:
            return (
                select(Event)
                .where(Event.status == EventStatus.DRAFT)
                .order_by(Event.updated_at.desc(), Event.id)
            )
        case EventGroup.PAST:
            has_ended = Event.ends_at <= datetime.now(UTC)
            return (
                select(Event)
                .where(IS_EVENT_VISIBLE, has_ended)
                .order_by(Event.ends_at.desc(), Event.id)
            )


async def list_events(session: AsyncSession, group: EventGroup, page: int) -> Page[ConsoleEvent]:
    events = await session.scalars(limit_to_page(select_group(group), page))
    return build_page(await build_console_events(session, events.all()), page)


async def list_today_events(session: AsyncSession, time_zone: ZoneInfo) -> list[ConsoleEvent]:
    """List the published events that overlap the current date in `time_zone`."""
    day_start = datetime.combine(datetime.now(time_zone).date(), time.min, time_zone)
    events = await session.scalars(
        select(Event)
        .where(
            Event.status == EventStatus.PUBLISHED,
            Event.starts_at < day_start + timedelta(days=1),
            Event.ends_at >= day_start,
            # ends_at is exclusive, except for an event without duration.
            (Event.ends_at > day_start) | (Event.starts_at == day_start),
        )
        .order_by(Event.starts_at, Event.id)
    )
    return await build_console_events(session, events.all())
