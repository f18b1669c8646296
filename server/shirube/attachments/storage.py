"""The files in the upload directory."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from shirube.settings import Settings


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
