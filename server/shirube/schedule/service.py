"""A user's own schedule items. Writes are idempotent, because the app replays them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.errors import ConflictError, InvalidFieldError
from shirube.events.models import Event
from shirube.periods import validate_period
from shirube.schedule.models import ScheduleItem
from shirube.schedule.schemas import MAX_ITEMS_PER_USER, ScheduleItemWrite
from shirube.users.service import lock_caller

# Valid only together, so they are never taken from two versions of an item.
TIME_FIELDS = frozenset({"starts_at", "ends_at", "is_deadline"})


class ScheduleItemLimitError(ConflictError):
    code = "schedule_item_limit_reached"


async def list_items(session: AsyncSession, user_id: UUID) -> Sequence[ScheduleItem]:
    items = await session.scalars(
        select(ScheduleItem)
        .where(ScheduleItem.user_id == user_id)
        .order_by(ScheduleItem.starts_at, ScheduleItem.id)
    )
    return items.all()


def resolve_end(fields: ScheduleItemWrite) -> datetime:
    if fields.is_deadline:
        return fields.starts_at
    if fields.ends_at is None:
        raise InvalidFieldError("endsAt", "missing", "endsAt is required unless isDeadline=true")
    validate_period(fields.starts_at, fields.ends_at)
    return fields.ends_at


async def resolve_event_id(session: AsyncSession, event_id: UUID | None) -> UUID | None:
    """Return `event_id`, or None if students cannot know of that event.

    An unknown event is not an error: it may have been deleted while the item was queued offline.
    An event that was published and is a draft again keeps its links for its next publication.
    """
    if event_id is None:
        return None
    return await session.scalar(
        select(Event.id)
        .where(Event.id == event_id, Event.published_at.is_not(None))
        .with_for_update(read=True, key_share=True)
    )


async def enforce_item_limit(session: AsyncSession, user_id: UUID) -> None:
    statement = select(func.count()).where(ScheduleItem.user_id == user_id)
    if (await session.scalars(statement)).one() >= MAX_ITEMS_PER_USER:
        raise ScheduleItemLimitError(
            f"user_id={user_id} already has {MAX_ITEMS_PER_USER} schedule items",
            {"limit": MAX_ITEMS_PER_USER},
        )


def list_written_fields(fields: ScheduleItemWrite) -> set[str]:
    """The fields that replace those of an existing item; the rest keep another device's edits."""
    if fields.changed_fields is None:
        return set(ScheduleItemWrite.model_fields)
    names = {to_snake(name) for name in fields.changed_fields}
    return names | TIME_FIELDS if names & TIME_FIELDS else names


async def save_item(
    session: AsyncSession, user_id: UUID, item_id: UUID, fields: ScheduleItemWrite
) -> ScheduleItem:
    values = fields.model_dump() | {"ends_at": resolve_end(fields)}
    await lock_caller(session, user_id)  # Serializes the limit check and concurrent replays.
    values["event_id"] = await resolve_event_id(session, fields.event_id)
    item = await session.get(ScheduleItem, (user_id, item_id), with_for_update=True)
    if item is None:
        await enforce_item_limit(session, user_id)
        item = ScheduleItem(user_id=user_id, id=item_id, **values)
        session.add(item)
    else:
        for field_name in list_written_fields(fields) & values.keys():
            setattr(item, field_name, values[field_name])
        if session.is_modified(item):
            item.version += 1
    await session.commit()
    return item


async def delete_item(session: AsyncSession, user_id: UUID, item_id: UUID) -> None:
    await session.execute(
        delete(ScheduleItem).where(ScheduleItem.user_id == user_id, ScheduleItem.id == item_id)
    )
    await session.commit()
