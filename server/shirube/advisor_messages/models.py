from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, PrimaryKey, UpdatedAt
from shirube.search.columns import create_ngram_index, create_search_column


class AdvisorMessageTopic(StrEnum):
    ENTRY_SHEET = "entry_sheet"
    INTERVIEW = "interview"
    MANNERS = "manners"
    APTITUDE_TEST = "aptitude_test"
    OTHER = "other"


class AdvisorMessageStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class AdvisorMessage(Base):
    __tablename__ = "advisor_messages"
    __table_args__ = (
        CheckConstraint("status = 'draft' OR published_at IS NOT NULL", name="published_at_set"),
        Index(None, "updated_at", postgresql_where=text("status = 'draft'")),
        create_ngram_index("advisor_messages"),
    )

    id: Mapped[PrimaryKey]
    # Null once the author's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    # Markdown.
    body: Mapped[str]
    topic: Mapped[AdvisorMessageTopic]
    status: Mapped[AdvisorMessageStatus]
    # The first publication; unpublishing keeps it, so a corrected back issue keeps its month.
    published_at: Mapped[datetime | None] = mapped_column(index=True)
    # Counts edits; a PATCH that names an older version is refused.
    version: Mapped[int] = mapped_column(server_default="1")
    updated_at: Mapped[UpdatedAt]
    search_title: Mapped[str] = create_search_column("title")
    search_text: Mapped[str] = create_search_column("title", "strip_markdown(body)")


class AdvisorMessageReceipt(Base):
    """Records that a user has read a message."""

    __tablename__ = "advisor_message_receipts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("advisor_messages.id", ondelete="CASCADE"), primary_key=True, index=True
    )
