from datetime import datetime
from uuid import UUID

from pydantic import Field

from shirube.attachments.models import MediaType
from shirube.schemas import ApiModel

MAX_BYTE_COUNT = 10 * 1024 * 1024
MAX_ATTACHMENT_COUNT = 5


class AttachmentRead(ApiModel):
    id: UUID
    file_name: str
    media_type: MediaType
    byte_count: int = Field(le=MAX_BYTE_COUNT)
    created_at: datetime


class AttachmentList(ApiModel):
    items: list[AttachmentRead] = Field(max_length=MAX_ATTACHMENT_COUNT)
