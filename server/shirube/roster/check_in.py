"""Check-in by the text of a scanned QR code."""

import re
import unicodedata
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.models import Event
from shirube.events.queries import get_event, lock_event
from shirube.events.schemas import EventRead
from shirube.reservations.models import Reservation, ReservationStatus
from shirube.roster.attendance import mark_attendance, validate_event_not_cancelled
from shirube.roster.queries import count_reservations, get_entry
from shirube.roster.schemas import CheckInOutcome, CheckInResult

TICKET_PATTERN = re.compile(r"shirube:ticket:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")
OUTCOME_BY_STATUS = {
    ReservationStatus.CONFIRMED: CheckInOutcome.CHECKED_IN,
    # A late arrival.
    ReservationStatus.NO_SHOW: CheckInOutcome.CHECKED_IN,
    ReservationStatus.ATTENDED: CheckInOutcome.ALREADY_CHECKED_IN,
    ReservationStatus.WAITLISTED: CheckInOutcome.WAITLISTED,
    ReservationStatus.CANCELLED: CheckInOutcome.CANCELLED,
}


async def find_ticket(session: AsyncSession, scanned_text: str) -> Reservation | None:
    match = TICKET_PATTERN.fullmatch(unicodedata.normalize("NFKC", scanned_text).strip().lower())
    return await session.get(Reservation, UUID(match[1])) if match else None


def get_outcome(event: Event, reservation: Reservation | None) -> CheckInOutcome:
    if reservation is None:
        return CheckInOutcome.NOT_A_TICKET
    if reservation.event_id != event.id:
        return CheckInOutcome.OTHER_EVENT
    return OUTCOME_BY_STATUS[reservation.status]


async def check_in_ticket(
    session: AsyncSession, event_id: UUID, scanned_text: str
) -> CheckInResult:
    event = await lock_event(session, event_id)
    validate_event_not_cancelled(event)
    reservation = await find_ticket(session, scanned_text)
    outcome = get_outcome(event, reservation)
    other_event = None
    if reservation and outcome is CheckInOutcome.CHECKED_IN:
        mark_attendance(event, reservation, ReservationStatus.ATTENDED)
    if reservation and outcome is CheckInOutcome.OTHER_EVENT:
        other_event = EventRead.model_validate(await get_event(session, reservation.event_id))
    result = CheckInResult(
        outcome=outcome,
        entry=await get_entry(session, reservation.id) if reservation else None,
        other_event=other_event,
        counts=(await count_reservations(session, [event_id]))[event_id],
    )
    await session.commit()
    return result
