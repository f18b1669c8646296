from datetime import datetime
from uuid import UUID

from pydantic import Field

from shirube.notifications.models import NotificationKind
from shirube.schemas import ApiModel

INBOX_SIZE = 100


class NotificationRead(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    event_id: UUID | None
    report_id: UUID | None
    read_at: datetime | None
    created_at: datetime


class ReadReceipt(ApiModel):
    ids: list[UUID] = Field(max_length=INBOX_SIZE)
