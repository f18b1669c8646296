"""Creating, editing and deleting events."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.errors import ConflictError
from shirube.events.audience import EventSnapshot, count_notified_users, notify_audience
from shirube.events.models import Event, EventStatus
from shirube.events.queries import get_event, lock_event
from shirube.events.rules import is_deletable, validate_event, validate_status_change
from shirube.events.schemas import EventChangePreview, EventCreate, EventCreateRequest, EventUpdate
from shirube.reservations.waitlist import get_promotion_count, promote_waitlist
from shirube.versioning import INITIAL_VERSION, validate_version

DEFAULT_DEADLINE_OFFSET = timedelta(hours=24)


class EventAlreadyPublishedError(ConflictError):
    code = "event_already_published"


def assign_fields(event: Event, values: dict[str, Any]) -> None:
    """Set `values` on `event`, derive the dependent columns and validate the result."""
    previous_status = event.status
    for field_name, value in values.items():
        setattr(event, field_name, value)
    if "reserve_deadline" in values:
        event.has_custom_deadline = values["reserve_deadline"] is not None
    if not event.has_custom_deadline:
        event.reserve_deadline = event.starts_at - DEFAULT_DEADLINE_OFFSET
    if event.status is EventStatus.PUBLISHED and event.published_at is None:
        event.published_at = datetime.now(UTC)
    if event.status is not EventStatus.CANCELLED:
        event.cancel_reason = None
    validate_status_change(previous_status, event.status)
    validate_event(event)


def build_event(fields: EventCreate) -> Event:
    event = Event(status=EventStatus.DRAFT, occupied_count=0, waitlist_count=0)
    assign_fields(event, fields.model_dump())
    return event


async def create_event(session: AsyncSession, fields: EventCreate) -> Event:
    event = build_event(fields)
    session.add(event)
    await session.commit()
    return event


async def create_event_once(session: AsyncSession, request: EventCreateRequest) -> Event:
    """Create the event, or treat a repeated `request.id` as an edit of its first version.

    The form may have changed between a timeout and its retry, so the retry's fields are applied.
    """
    try:
        return await create_event(session, request)
    except IntegrityError as error:
        if request.id is None or not isinstance(error.orig, UniqueViolation):
            raise
        await session.rollback()
        changes = EventUpdate(**request.model_dump(exclude={"id"}), version=INITIAL_VERSION)
        return await update_event(session, request.id, changes)


def assign_changes(event: Event, changes: EventUpdate) -> None:
    validate_version(changes.version, event.version)
    assign_fields(event, changes.model_dump(exclude_unset=True, exclude={"version"}))


async def apply_event_changes(session: AsyncSession, event: Event, changes: EventUpdate) -> None:
    """Edit a locked event in the open transaction, with its notifications and promotions."""
    before = EventSnapshot.from_event(event)
    assign_changes(event, changes)
    if session.is_modified(event):
        event.version += 1
    await notify_audience(session, event, before)
    await promote_waitlist(session, event)


async def update_event(session: AsyncSession, event_id: UUID, changes: EventUpdate) -> Event:
    event = await lock_event(session, event_id)
    await apply_event_changes(session, event, changes)
    await session.commit()
    return event


async def preview_event_changes(
    session: AsyncSession, event_id: UUID, changes: EventUpdate
) -> EventChangePreview:
    """Validate `changes` as `update_event` does and count whom they notify, saving nothing."""
    event = await get_event(session, event_id)
    session.expunge(event)
    before = EventSnapshot.from_event(event)
    assign_changes(event, changes)
    return EventChangePreview(
        notified_count=await count_notified_users(session, event, before),
        promoted_count=get_promotion_count(event),
    )


async def delete_draft(session: AsyncSession, event_id: UUID) -> None:
    event = await lock_event(session, event_id)
    if not is_deletable(event):
        raise EventAlreadyPublishedError(f"event_id={event_id} has been published")
    await session.delete(event)
    await session.commit()
