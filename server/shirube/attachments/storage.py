"""The files in the upload directory."""

import asyncio
import os
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from sqlalchemy import delete

from shirube.attachments.models import Attachment
from shirube.context import AppContext
from shirube.settings import Settings

# The byte_count of a row whose file is still being written; no valid upload is empty.
PENDING_BYTE_COUNT = 0
PENDING_UPLOAD_TIMEOUT = timedelta(hours=1)


def get_file_path(settings: Settings, attachment_id: UUID) -> Path:
    return settings.upload_directory / str(attachment_id)


async def write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "xb") as file:
        await file.write(content)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())


async def remove_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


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
