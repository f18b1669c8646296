from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ColumnElement, Computed
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, PrimaryKey, UpdatedAt
from shirube.search.columns import create_search_column


class HostBody(StrEnum):
    CAREER_CENTER = "career_center"
    COOP = "coop"
    FACULTY_OFFICE = "faculty_office"
    OTHER = "other"


RESERVABLE_HOSTS = frozenset({HostBody.CAREER_CENTER, HostBody.COOP})


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("occupied_count >= 0 AND waitlist_count >= 0", name="counts_not_negative"),
        CheckConstraint("occupied_count <= capacity", name="within_capacity"),
        CheckConstraint(
            "NOT reservable OR host_body IN ('career_center', 'coop')", name="reservable_host"
        ),
    )

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    description: Mapped[str]
    host_body: Mapped[HostBody]
    venue: Mapped[str]
    online_url: Mapped[str | None]
    source_url: Mapped[str | None]
    starts_at: Mapped[datetime]
    # Exclusive: an all-day event ends at the next midnight in the campus time zone.
    ends_at: Mapped[datetime] = mapped_column(index=True)
    all_day: Mapped[bool]
    app_only: Mapped[bool]
    reservable: Mapped[bool]
    # Null is unlimited.
    capacity: Mapped[int | None]
    reserve_deadline: Mapped[datetime]
    # False while reserve_deadline is the default, which follows starts_at.
    has_custom_deadline: Mapped[bool] = mapped_column(server_default="false")
    status: Mapped[EventStatus] = mapped_column(index=True)
    cancel_reason: Mapped[str | None]
    # Null until students could first see the event.
    published_at: Mapped[datetime | None]
    # Reservations that are confirmed, attended or no_show. Written under the row lock.
    occupied_count: Mapped[int] = mapped_column(server_default="0")
    waitlist_count: Mapped[int] = mapped_column(server_default="0")
    # Counts edits, not reservations; a PATCH that names an older version is refused.
    version: Mapped[int] = mapped_column(server_default="1")
    # The database clock, which the sync cursor is compared with.
    updated_at: Mapped[UpdatedAt]
    # Indexed instead of updated_at. It changes once a day, so the updates of a rush write no
    # index entry while they hold the row lock.
    updated_on: Mapped[date] = mapped_column(
        Computed("(updated_at AT TIME ZONE 'UTC')::date", persisted=True), index=True, deferred=True
    )
    search_title: Mapped[str] = create_search_column("title")
    search_text: Mapped[str] = create_search_column("title", "venue", "description")

    @hybrid_property
    def remaining_capacity(self) -> int | None:
        return None if self.capacity is None else self.capacity - self.occupied_count

    @remaining_capacity.inplace.expression
    @classmethod
    def _build_remaining_capacity(cls) -> ColumnElement[int | None]:
        return cls.capacity - cls.occupied_count
