"""Which events a user can see, and reading and locking one."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.errors import NotFoundError
from shirube.events.models import Event, EventStatus
from shirube.users.models import CONSOLE_ROLES, Role

# Students see cancelled events too.
IS_EVENT_VISIBLE = Event.status != EventStatus.DRAFT


class EventNotFoundError(NotFoundError):
    code = "event_not_found"

    def __init__(self, event_id: UUID) -> None:
        super().__init__(f"event_id={event_id} does not exist")


def build_upcoming_condition() -> ColumnElement[bool]:
    """Match the events that students can see and that have not ended."""
    return IS_EVENT_VISIBLE & (Event.ends_at > datetime.now(UTC))


async def get_event(session: AsyncSession, event_id: UUID) -> Event:
    event = await session.get(Event, event_id)
    if event is None:
        raise EventNotFoundError(event_id)
    return event


async def get_visible_event(session: AsyncSession, event_id: UUID, role: Role) -> Event:
    event = await get_event(session, event_id)
    if event.status is EventStatus.DRAFT and role not in CONSOLE_ROLES:
        raise EventNotFoundError(event_id)
    return event


async def lock_event(session: AsyncSession, event_id: UUID) -> Event:
    """Take the row lock that guards the event and all of its reservations."""
    # FOR NO KEY UPDATE, which does not block inserts of rows that reference the event.
    event = await session.get(
        Event, event_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if event is None:
        raise EventNotFoundError(event_id)
    return event
