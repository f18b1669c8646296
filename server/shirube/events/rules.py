"""Invariants of an event that span several fields or depend on its reservations."""

from shirube.errors import ConflictError, InvalidFieldError
from shirube.events.models import RESERVABLE_HOSTS, Event, EventStatus
from shirube.periods import validate_period


class CapacityBelowOccupiedError(ConflictError):
    code = "capacity_below_occupied"


class EventHasReservationsError(ConflictError):
    code = "event_has_reservations"


class DraftCancellationError(ConflictError):
    code = "draft_not_cancellable"


def has_reservations(event: Event) -> bool:
    return event.occupied_count + event.waitlist_count > 0


def validate_event(event: Event) -> None:
    validate_period(event.starts_at, event.ends_at)
    if event.reserve_deadline > event.starts_at:
        raise InvalidFieldError(
            "reserveDeadline", "deadline_after_start", "reserveDeadline must not follow startsAt"
        )
    if event.reservable and event.host_body not in RESERVABLE_HOSTS:
        raise InvalidFieldError(
            "reservable", "host_not_reservable", f"hostBody={event.host_body} cannot be reservable"
        )
    if event.capacity is not None and event.capacity < event.occupied_count:
        raise CapacityBelowOccupiedError(
            f"capacity={event.capacity} is below occupied_count={event.occupied_count}",
            {"occupiedCount": event.occupied_count},
        )
    if event.status is EventStatus.DRAFT and has_reservations(event):
        raise EventHasReservationsError("an event with reservations cannot have status=draft")


def validate_status_change(previous_status: EventStatus, status: EventStatus) -> None:
    # Students see cancelled events, so cancelling a draft would disclose it.
    if previous_status is EventStatus.DRAFT and status is EventStatus.CANCELLED:
        raise DraftCancellationError("status=draft cannot change to status=cancelled")


def is_deletable(event: Event) -> bool:
    # A device that has cached an event learns of its withdrawal from its row.
    return event.published_at is None
