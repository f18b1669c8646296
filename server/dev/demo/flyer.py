"""Attaches `flyer.png` to one demo event."""

from hashlib import sha256
from pathlib import Path
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.attachments.models import Attachment, MediaType
from shirube.attachments.storage import get_file_path, write_file
from shirube.events.models import Event
from shirube.settings import Settings

FLYER_PATH = Path(__file__).with_name("flyer.png")
EVENT_TITLE = "Entry sheet clinic: bring your draft"


async def load_flyer(session: AsyncSession, settings: Settings) -> None:
    content = FLYER_PATH.read_bytes()
    event_ids = await session.scalars(select(Event.id).where(Event.title == EVENT_TITLE))
    attachment = Attachment(
        id=uuid4(),
        event_id=event_ids.one(),
        file_name="Entry sheet clinic.png",
        media_type=MediaType.PNG,
        byte_count=len(content),
        content_digest=sha256(content).hexdigest(),
    )
    await write_file(get_file_path(settings, attachment.id), content)
    session.add(attachment)
