"""Full and incremental listing of the events that students can see."""

from datetime import UTC, datetime

from sqlalchemy import and_, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.models import Event, EventStatus
from shirube.events.queries import build_upcoming_condition
from shirube.events.schemas import EventRead, EventSync

# A transaction can commit after a later updated_at was read. Nothing still uncommitted is older
# than the oldest open transaction, so its start is a cursor that skips no change.
SELECT_SYNC_CURSOR = text("""
    SELECT least(now(), min(xact_start)) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
""")
# Plain rows, because building an ORM object for each of hundreds of events dominates the request.
SELECT_EVENT_FIELDS = select(*(getattr(Event, name) for name in EventRead.model_fields)).order_by(
    Event.starts_at, Event.id
)


async def sync_events(session: AsyncSession, updated_since: datetime | None) -> EventSync:
    synced_at = (await session.scalars(SELECT_SYNC_CURSOR)).one()  # Must precede the rows.
    if updated_since is None:
        condition = build_upcoming_condition()
    else:
        condition = and_(
            Event.updated_on >= updated_since.astimezone(UTC).date(),
            Event.updated_at >= updated_since,
            Event.published_at.is_not(None),
        )
    rows = await session.execute(SELECT_EVENT_FIELDS.where(condition))
    events = [EventRead.model_validate(row._asdict()) for row in rows]
    return EventSync(
        items=[event for event in events if event.status is not EventStatus.DRAFT],
        removed_ids=[event.id for event in events if event.status is EventStatus.DRAFT],
        synced_at=synced_at,
    )
