"""Deletes the attachments that have no parent, with their files."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from shirube.attachments.models import PENDING_BYTE_COUNT, Attachment
from shirube.attachments.storage import get_file_path, remove_file
from shirube.context import AppContext

PENDING_UPLOAD_TIMEOUT = timedelta(hours=1)


async def purge_orphaned_attachments(context: AppContext) -> None:
    """Remove the files before the commit, so that the next run repeats an interrupted one."""
    is_pending = (Attachment.byte_count == PENDING_BYTE_COUNT) & (
        Attachment.created_at > datetime.now(UTC) - PENDING_UPLOAD_TIMEOUT
    )
    async with context.database.create_session() as session:
        attachment_ids = await session.scalars(
            delete(Attachment)
            .where(Attachment.event_id.is_(None), Attachment.advisor_message_id.is_(None))
            .where(~is_pending)
            .returning(Attachment.id)
        )
        for attachment_id in attachment_ids:
            await remove_file(get_file_path(context.settings, attachment_id))
        await session.commit()
