"""Writing, publishing and deleting advisor messages, and marking them as read."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.advisor_messages.models import (
    AdvisorMessage,
    AdvisorMessageReceipt,
    AdvisorMessageStatus,
)
from shirube.advisor_messages.queries import (
    AdvisorMessageNotFoundError,
    build_visibility_condition,
    get_visible_message,
)
from shirube.advisor_messages.schemas import (
    AdvisorMessageCreate,
    AdvisorMessageRead,
    AdvisorMessageUpdate,
)
from shirube.errors import ConflictError
from shirube.users.schemas import UserRead
from shirube.users.service import lock_caller
from shirube.versioning import INITIAL_VERSION, validate_version


class AdvisorMessagePublishedError(ConflictError):
    code = "advisor_message_published"


def record_first_publication(message: AdvisorMessage) -> None:
    if message.status is AdvisorMessageStatus.PUBLISHED and message.published_at is None:
        message.published_at = datetime.now(UTC)


async def lock_message(session: AsyncSession, message_id: UUID) -> AdvisorMessage:
    message = await session.get(AdvisorMessage, message_id, with_for_update=True)
    if message is None:
        raise AdvisorMessageNotFoundError(message_id)
    return message


async def create_message(
    session: AsyncSession, author: UserRead, fields: AdvisorMessageCreate
) -> AdvisorMessageRead:
    """Create the message, or treat a repeated `fields.id` as an edit of its first version."""
    # The lock also serializes the author's retries.
    await lock_caller(session, author.id)
    if fields.id is not None and await session.scalar(
        select(exists().where(AdvisorMessage.id == fields.id))
    ):
        changes = AdvisorMessageUpdate(**fields.model_dump(exclude={"id"}), version=INITIAL_VERSION)
        return await update_message(session, author, fields.id, changes)

    message = AdvisorMessage(author_id=author.id, **fields.model_dump())
    record_first_publication(message)
    session.add(message)
    await session.flush()
    created_message = await get_visible_message(session, message.id, author)
    await session.commit()
    return created_message


async def update_message(
    session: AsyncSession, editor: UserRead, message_id: UUID, changes: AdvisorMessageUpdate
) -> AdvisorMessageRead:
    message = await lock_message(session, message_id)
    validate_version(changes.version, message.version)
    for field_name, value in changes.model_dump(exclude_unset=True, exclude={"version"}).items():
        setattr(message, field_name, value)
    record_first_publication(message)
    if session.is_modified(message):
        message.version += 1
    await session.flush()
    # Read under the row lock, so that the response holds this edit's version and not a later one.
    updated_message = await get_visible_message(session, message_id, editor)
    await session.commit()
    return updated_message


async def delete_draft(session: AsyncSession, message_id: UUID) -> None:
    message = await lock_message(session, message_id)
    if message.status is AdvisorMessageStatus.PUBLISHED:
        raise AdvisorMessagePublishedError(f"message_id={message_id} must have status=draft")
    await session.delete(message)
    await session.commit()


async def mark_message_read(session: AsyncSession, reader: UserRead, message_id: UUID) -> None:
    await lock_caller(session, reader.id)
    # FOR KEY SHARE keeps the message from being deleted before the receipt references it.
    visible_id = await session.scalar(
        select(AdvisorMessage.id)
        .where(AdvisorMessage.id == message_id, build_visibility_condition(reader.role))
        .with_for_update(read=True, key_share=True)
    )
    if visible_id is None:
        raise AdvisorMessageNotFoundError(message_id)
    await session.execute(
        insert(AdvisorMessageReceipt)
        .values(user_id=reader.id, message_id=message_id)
        .on_conflict_do_nothing()
    )
    await session.commit()
