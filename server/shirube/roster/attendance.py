"""Attendance rules. The caller holds the event's row lock."""

from datetime import UTC, datetime

from sqlalchemy import func

from shirube.errors import ConflictError
from shirube.events.models import Event, EventStatus
from shirube.reservations.errors import EventCancelledError
from shirube.reservations.models import Reservation, ReservationStatus


class ReservationWaitlistedError(ConflictError):
    code = "reservation_waitlisted"


class ReservationCancelledError(ConflictError):
    code = "reservation_cancelled"


def validate_event_not_cancelled(event: Event) -> None:
    if event.status is EventStatus.CANCELLED:
        raise EventCancelledError(f"event_id={event.id} is cancelled")


def touch_event(event: Event) -> None:
    """Advance `updated_at`, which tells devices that the event's reservations have changed."""
    event.updated_at = func.clock_timestamp()


def mark_attendance(event: Event, reservation: Reservation, status: ReservationStatus) -> None:
    """Set `status` to confirmed, attended or no_show, all of which count as occupied."""
    validate_event_not_cancelled(event)
    if reservation.status is ReservationStatus.WAITLISTED:
        raise ReservationWaitlistedError(f"reservation_id={reservation.id} is waitlisted")
    if reservation.status is ReservationStatus.CANCELLED:
        raise ReservationCancelledError(f"reservation_id={reservation.id} is cancelled")
    if reservation.status is status:
        return
    reservation.status = status
    reservation.checked_in_at = datetime.now(UTC) if status is ReservationStatus.ATTENDED else None
    touch_event(event)
