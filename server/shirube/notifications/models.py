from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, CreatedAt, PrimaryKey


class NotificationKind(StrEnum):
    WAITLIST_PROMOTED = "waitlist_promoted"
    EVENT_CHANGED = "event_changed"
    EVENT_REINSTATED = "event_reinstated"
    EVENT_CANCELLED = "event_cancelled"
    RESERVATION_CANCELLED = "reservation_cancelled"
    ANNOUNCEMENT = "announcement"
    REPORT_APPROVED = "report_approved"
    REPORT_REJECTED = "report_rejected"


class Notification(Base):
    """A user's inbox entry, and the outbox entry for its push."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # No foreign keys: a notification outlives its subject.
    event_id: Mapped[UUID | None]
    report_id: Mapped[UUID | None]
    # The subject as it was when the notification was created.
    subject_title: Mapped[str]
    starts_at: Mapped[datetime | None]
    all_day: Mapped[bool] = mapped_column(server_default="false")
    venue: Mapped[str | None]
    # Text written by staff: a reason or an announcement.
    message: Mapped[str | None]
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    # Null once the push is delivered or abandoned.
    push_due_at: Mapped[datetime | None] = mapped_column(server_default=func.now())
    push_failure_count: Mapped[int] = mapped_column(server_default="0")
    # The device tokens that the retry is limited to. Null is every device.
    push_failed_tokens: Mapped[list[str] | None] = mapped_column(ARRAY(Text))


class NotificationMail(Base):
    """The outbox entry for the mail of a notification.

    It is a separate row, because SKIP LOCKED would otherwise skip a push while its mail is claimed.
    """

    __tablename__ = "notification_mails"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),)

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    # Null once the mail is delivered or abandoned.
    due_at: Mapped[datetime | None] = mapped_column(server_default=func.now())
    failure_count: Mapped[int] = mapped_column(server_default="0")
