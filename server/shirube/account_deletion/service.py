"""Deletes an account in one transaction.

Other transactions lock an event, a report or a sign-in challenge and then reference the user.
Deletion needs those rows and the user, so a lock cycle is possible. It therefore waits for any
lock for less than PostgreSQL's deadlock_timeout (1 s by default), then rolls back and retries,
which lets the other transaction finish.
"""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from psycopg.errors import LockNotAvailable
from sqlalchemy import delete, func, select, union, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.advisor_messages.models import AdvisorMessage
from shirube.advisor_messages.queries import IS_MESSAGE_PUBLISHED
from shirube.auth.models import SignInChallenge
from shirube.errors import ServiceUnavailableError
from shirube.events.models import Event
from shirube.favorites.models import Favorite
from shirube.reports.models import Report, ReportStatus
from shirube.reservations.models import Reservation, ReservationStatus
from shirube.reservations.service import list_reservations
from shirube.reservations.waitlist import release_reservation
from shirube.users.models import User
from shirube.users.roles import reject_last_staff

LOCK_TIMEOUT = "250ms"
MAX_ATTEMPTS = 12


async def lock_related_events(session: AsyncSession, user_id: UUID) -> Sequence[Event]:
    """Lock the user's events; favourites count, because an edit notifies their users."""
    event_ids = union(
        select(Reservation.event_id).where(Reservation.user_id == user_id),
        select(Favorite.event_id).where(Favorite.user_id == user_id),
    )
    events = await session.scalars(
        select(Event)
        .where(Event.id.in_(event_ids))
        .order_by(Event.id)
        .with_for_update(key_share=True)
    )
    return events.all()


def is_attendance_history(reservation: Reservation, event: Event) -> bool:
    if reservation.status is ReservationStatus.WAITLISTED:
        return False
    return reservation.is_attendance_marked or event.starts_at <= datetime.now(UTC)


async def erase_reservations(session: AsyncSession, user_id: UUID, events: Sequence[Event]) -> None:
    """Release and delete the pending reservations, and anonymize the others."""
    event_by_id = {event.id: event for event in events}
    pending_reservations = [
        reservation
        for reservation in await list_reservations(session, user_id)
        if not is_attendance_history(reservation, event_by_id[reservation.event_id])
    ]
    for reservation in pending_reservations:
        if reservation.status is not ReservationStatus.CANCELLED:
            await release_reservation(session, event_by_id[reservation.event_id], reservation)
    pending_ids = [reservation.id for reservation in pending_reservations]
    await session.execute(delete(Reservation).where(Reservation.id.in_(pending_ids)))
    await session.execute(
        update(Reservation)
        .where(Reservation.user_id == user_id)
        .values(user_id=None, contact_phone=None, note="")
    )


async def erase_account(session: AsyncSession, user_id: UUID) -> None:
    # Events before the user, which is the order that a reservation uses.
    await lock_related_events(session, user_id)
    # FOR UPDATE, which blocks every further insert of a row that references the user.
    user = await session.get(User, user_id, with_for_update=True)
    if user is None:
        return
    await reject_last_staff(session, user)
    # A reservation may have committed between the two locks above.
    events = await lock_related_events(session, user_id)

    await erase_reservations(session, user_id, events)
    await session.execute(
        delete(Report).where(Report.author_id == user_id, Report.status != ReportStatus.PUBLISHED)
    )
    await session.execute(
        delete(AdvisorMessage).where(AdvisorMessage.author_id == user_id, ~IS_MESSAGE_PUBLISHED)
    )
    await session.execute(delete(SignInChallenge).where(SignInChallenge.email == user.email))
    # Foreign keys delete the user's other rows and clear the author of what stays published.
    await session.delete(user)


async def delete_account(session: AsyncSession, user_id: UUID) -> None:
    for _ in range(MAX_ATTEMPTS):
        try:
            async with session.begin():
                await session.execute(select(func.set_config("lock_timeout", LOCK_TIMEOUT, True)))
                await erase_account(session, user_id)
        except OperationalError as error:
            if not isinstance(error.orig, LockNotAvailable):
                raise
        else:
            return
    raise ServiceUnavailableError(
        f"rows of user_id={user_id} were locked in {MAX_ATTEMPTS} attempts"
    )
