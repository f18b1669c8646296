from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shirube.events.schemas import CancelReason, EventRead
from shirube.reservations.models import ReservationStatus
from shirube.schemas import MULTILINE, RETRY_ID_DESCRIPTION, ApiModel

# The capacity of the largest QR code.
MAX_SCANNED_TEXT_LENGTH = 7089


class RosterEntry(ApiModel):
    """A reservation with its holder. A deleted account has no personal fields."""

    id: UUID
    event_id: UUID
    status: ReservationStatus
    position: int | None
    checked_in_at: datetime | None
    created_at: datetime
    is_account_deleted: bool
    display_name: str | None
    student_no: str | None
    faculty: str | None
    contact_phone: str | None
    note: str


class RosterCounts(ApiModel):
    """The number of an event's reservations in each status."""

    confirmed: int = Field(description="Expected, and not yet marked attended or no_show.")
    attended: int
    no_show: int
    waitlisted: int
    cancelled: int


class Roster(ApiModel):
    event: EventRead
    counts: RosterCounts
    items: list[RosterEntry] = Field(
        description="By student number, followed by the waitlist by position."
    )


class ReservationUpdate(ApiModel):
    status: Literal[
        ReservationStatus.CONFIRMED,
        ReservationStatus.ATTENDED,
        ReservationStatus.NO_SHOW,
        ReservationStatus.CANCELLED,
    ]
    reason: CancelReason | None = Field(None, description="Sent with status=cancelled.")


class AnnouncementCreate(ApiModel):
    id: UUID | None = Field(None, description=RETRY_ID_DESCRIPTION)
    message: Annotated[str, Field(min_length=1, max_length=500), MULTILINE]


class AnnouncementResult(ApiModel):
    recipient_count: int


class CheckInCreate(ApiModel):
    scanned_text: str = Field(max_length=MAX_SCANNED_TEXT_LENGTH)


class CheckInOutcome(StrEnum):
    CHECKED_IN = "checked_in"
    ALREADY_CHECKED_IN = "already_checked_in"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"
    OTHER_EVENT = "other_event"
    NOT_A_TICKET = "not_a_ticket"


class CheckInResult(ApiModel):
    outcome: CheckInOutcome
    entry: RosterEntry | None = Field(description="Null for outcome=not_a_ticket.")
    other_event: EventRead | None = Field(description="Set for outcome=other_event.")
    counts: RosterCounts = Field(description="Of the event in the path, after the scan.")
