from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, UpdatedAt
from shirube.step_kind import StepKind


class ScheduleItem(Base):
    __tablename__ = "schedule_items"
    __table_args__ = (
        CheckConstraint("ends_at >= starts_at", name="end_not_before_start"),
        CheckConstraint("NOT is_deadline OR ends_at = starts_at", name="deadline_is_instant"),
    )

    # The app chooses `id`, so it is scoped to its user and cannot address another user's row.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    title: Mapped[str]
    kind: Mapped[StepKind]
    company: Mapped[str | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    is_deadline: Mapped[bool]
    is_done: Mapped[bool]
    place: Mapped[str | None]
    memo: Mapped[str | None]
    # Nothing is copied from the event, so the item cannot disclose the content of a draft.
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    # Counts edits, for the SEQUENCE property of the calendar subscription.
    version: Mapped[int] = mapped_column(server_default="1")
    updated_at: Mapped[UpdatedAt]
