from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, CreatedAt, PrimaryKey

# The byte_count of a row whose file is still being written; no valid upload is empty.
PENDING_BYTE_COUNT = 0


class MediaType(StrEnum):
    JPEG = "image/jpeg"
    PNG = "image/png"
    WEBP = "image/webp"
    PDF = "application/pdf"


class Attachment(Base):
    """A file of an event or of an advisor message.

    Deleting the parent leaves the row as an orphan, which records that its file must be purged.
    """

    __tablename__ = "attachments"
    __table_args__ = (
        CheckConstraint("event_id IS NULL OR advisor_message_id IS NULL", name="single_parent"),
    )

    # Also the name of the file in the upload directory.
    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    advisor_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("advisor_messages.id", ondelete="SET NULL"), index=True
    )
    # For display and download only.
    file_name: Mapped[str]
    media_type: Mapped[MediaType]
    byte_count: Mapped[int]
    # SHA-256 in hexadecimal. Null for a file stored under a revision before 0009.
    content_digest: Mapped[str | None]
    created_at: Mapped[CreatedAt]
