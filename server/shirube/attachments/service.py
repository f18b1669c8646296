"""Adding, reading and deleting the attachments of a parent."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.attachments.models import PENDING_BYTE_COUNT, Attachment
from shirube.attachments.parents import Parent
from shirube.attachments.schemas import MAX_ATTACHMENT_COUNT, AttachmentList, AttachmentRead
from shirube.attachments.storage import get_file_path, remove_file, write_file
from shirube.attachments.uploads import ValidUpload
from shirube.errors import AppError, ConflictError, NotFoundError
from shirube.settings import Settings
from shirube.users.schemas import UserRead


class AttachmentNotFoundError(NotFoundError):
    code = "attachment_not_found"

    def __init__(self, attachment_id: UUID) -> None:
        super().__init__(f"attachment_id={attachment_id} does not exist")


class AttachmentLimitError(ConflictError):
    code = "attachment_limit_reached"


async def find_attachment(
    session: AsyncSession, parent: Parent, condition: ColumnElement[bool]
) -> Attachment | None:
    return await session.scalar(select(Attachment).where(parent.build_condition(), condition))


async def enforce_attachment_limit(session: AsyncSession, parent: Parent) -> None:
    attachment_count = await session.scalars(select(func.count()).where(parent.build_condition()))
    if attachment_count.one() >= MAX_ATTACHMENT_COUNT:
        raise AttachmentLimitError(
            f"parent already has max_attachment_count={MAX_ATTACHMENT_COUNT} attachments",
            {"maxAttachmentCount": MAX_ATTACHMENT_COUNT},
        )


async def insert_pending_attachment(
    session: AsyncSession, attachment_id: UUID, upload: ValidUpload
) -> Attachment:
    """Commit a row before its file exists, so that the purge finds the file if the process dies."""
    statement = insert(Attachment).values(
        file_name=upload.file_name,
        media_type=upload.media_type,
        byte_count=PENDING_BYTE_COUNT,
        content_digest=upload.content_digest,
    )
    attachment = await session.scalar(
        statement.values(id=attachment_id).on_conflict_do_nothing().returning(Attachment)
    )
    if attachment is None:  # An earlier request holds attachment_id and its file.
        attachment = (await session.scalars(statement.returning(Attachment))).one()
    await session.commit()
    return attachment


async def link_attachment_once(
    session: AsyncSession, parent: Parent, pending: Attachment, upload: ValidUpload, retry_id: UUID
) -> Attachment:
    """Link `pending` to `parent`, or return the attachment that `upload` repeats."""
    await parent.lock_row(session)
    is_repeated = (Attachment.id == retry_id) | (Attachment.content_digest == upload.content_digest)
    attachment = await find_attachment(session, parent, is_repeated)
    if attachment is None:
        await enforce_attachment_limit(session, parent)
        attachment = pending
        parent.link_attachment(attachment)
        attachment.byte_count = len(upload.content)
    await session.commit()
    return attachment


async def create_attachment(
    session: AsyncSession,
    settings: Settings,
    parent: Parent,
    upload: ValidUpload,
    attachment_id: UUID | None,
) -> AttachmentRead:
    """Store `upload`, or return the parent's attachment with `attachment_id` or equal content."""
    attachment_id = attachment_id or uuid4()
    pending = await insert_pending_attachment(session, attachment_id, upload)
    path = get_file_path(settings, pending.id)
    # Written before the parent is locked, because reservations wait for an event's lock.
    await write_file(path, upload.content)
    try:
        attachment = await link_attachment_once(session, parent, pending, upload, attachment_id)
    except AppError:
        # Not on a database error, after which the commit may have succeeded.
        await remove_file(path)
        raise
    if attachment is not pending:
        await remove_file(path)
    return AttachmentRead.model_validate(attachment)


async def list_attachments(session: AsyncSession, parent: Parent, user: UserRead) -> AttachmentList:
    await parent.check_visibility(session, user)
    attachments = await session.scalars(
        select(Attachment).where(parent.build_condition()).order_by(Attachment.created_at)
    )
    return AttachmentList(items=[AttachmentRead.model_validate(item) for item in attachments])


async def get_attachment(
    session: AsyncSession, parent: Parent, attachment_id: UUID, user: UserRead
) -> Attachment:
    await parent.check_visibility(session, user)
    attachment = await find_attachment(session, parent, Attachment.id == attachment_id)
    if attachment is None:
        raise AttachmentNotFoundError(attachment_id)
    return attachment


async def orphan_attachment(session: AsyncSession, parent: Parent, attachment_id: UUID) -> None:
    """Unlink the attachment from `parent`; the next purge deletes its row and its file."""
    orphaned_id = await session.scalar(
        update(Attachment)
        .where(Attachment.id == attachment_id, parent.build_condition())
        .values(event_id=None, advisor_message_id=None)
        .returning(Attachment.id)
    )
    if orphaned_id is None:
        raise AttachmentNotFoundError(attachment_id)
    await session.commit()
