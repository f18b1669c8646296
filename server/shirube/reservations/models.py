from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, CreatedAt, PrimaryKey


class ReservationStatus(StrEnum):
    CONFIRMED = "confirmed"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"
    ATTENDED = "attended"
    NO_SHOW = "no_show"


class Reservation(Base):
    __tablename__ = "reservations"
    __table_args__ = (
        Index(
            "uq_reservations_event_id_user_id",
            "event_id",
            "user_id",
            unique=True,
            postgresql_where=text("status <> 'cancelled'"),
        ),
        CheckConstraint(
            "(status = 'waitlisted') = (position IS NOT NULL)", name="position_only_when_waitlisted"
        ),
    )

    # Random, and known only to the holder and the console, so it is also the ticket.
    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    # Null once the account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    contact_phone: Mapped[str | None]
    note: Mapped[str]
    status: Mapped[ReservationStatus]
    # The current rank in the waitlist: 1-based and without gaps.
    position: Mapped[int | None]
    checked_in_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def is_attendance_marked(self) -> bool:
        return self.status in (ReservationStatus.ATTENDED, ReservationStatus.NO_SHOW)


# The condition of the unique index: a user holds at most one such reservation for an event.
IS_RESERVATION_HELD = Reservation.status != ReservationStatus.CANCELLED
