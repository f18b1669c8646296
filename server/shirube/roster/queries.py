"""Reading rosters."""

from collections import Counter
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.queries import get_event
from shirube.events.schemas import EventRead
from shirube.reservations.models import Reservation, ReservationStatus
from shirube.roster.schemas import Roster, RosterCounts, RosterEntry
from shirube.users.models import User

SELECT_ENTRIES = select(Reservation, User).outerjoin(User, User.id == Reservation.user_id)


def build_entry(reservation: Reservation, user: User | None) -> RosterEntry:
    return RosterEntry(
        id=reservation.id,
        event_id=reservation.event_id,
        status=reservation.status,
        position=reservation.position,
        checked_in_at=reservation.checked_in_at,
        created_at=reservation.created_at,
        is_account_deleted=user is None,
        display_name=user.display_name if user else None,
        student_no=user.student_no if user else None,
        faculty=user.faculty if user else None,
        contact_phone=reservation.contact_phone if user else None,
        note=reservation.note if user else "",
    )


def build_counts(status_counts: Iterable[tuple[ReservationStatus, int]]) -> RosterCounts:
    return RosterCounts.model_validate(dict.fromkeys(ReservationStatus, 0) | dict(status_counts))


async def get_entry(session: AsyncSession, reservation_id: UUID) -> RosterEntry:
    result = await session.execute(SELECT_ENTRIES.where(Reservation.id == reservation_id))
    return build_entry(*result.one())


async def get_roster(session: AsyncSession, event_id: UUID) -> Roster:
    event = await get_event(session, event_id)
    rows = await session.execute(
        SELECT_ENTRIES.where(Reservation.event_id == event_id).order_by(
            Reservation.position.nulls_first(), User.student_no, Reservation.created_at
        )
    )
    entries = [build_entry(reservation, user) for reservation, user in rows]
    counts = build_counts(Counter(entry.status for entry in entries).items())
    return Roster(event=EventRead.model_validate(event), counts=counts, items=entries)


async def count_reservations(
    session: AsyncSession, event_ids: Sequence[UUID]
) -> dict[UUID, RosterCounts]:
    rows = await session.execute(
        select(Reservation.event_id, Reservation.status, func.count())
        .where(Reservation.event_id.in_(event_ids))
        .group_by(Reservation.event_id, Reservation.status)
    )
    status_counts: dict[UUID, list[tuple[ReservationStatus, int]]] = {
        event_id: [] for event_id in event_ids
    }
    for event_id, status, row_count in rows:
        status_counts[event_id].append((status, row_count))
    return {event_id: build_counts(counts) for event_id, counts in status_counts.items()}
