"""Loads `events.toml` with its reservations, favourites and notifications."""

import random
import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import DemoAccounts
from dev.demo.dates import get_relative_instant
from shirube.events.models import Event, EventStatus
from shirube.events.schemas import EventCreate, EventUpdate
from shirube.events.service import apply_event_changes, build_event
from shirube.favorites.models import Favorite
from shirube.notifications.models import NotificationKind
from shirube.notifications.service import notify_about_event
from shirube.reservations.models import Reservation, ReservationStatus
from shirube.users.models import User

EVENTS_PATH = Path(__file__).with_name("events.toml")
NOTES = [
    *[""] * 20,
    "I may be five minutes late after class.",
    "Could I sit near the front?",
    "I will bring my draft in English.",
    "車いすで参加します。",
    "ゼミのため途中で退出します。",
]


def build_reservation(event: Event, user: User, generator: random.Random) -> Reservation:
    reservation = Reservation(event_id=event.id, user_id=user.id, note=generator.choice(NOTES))
    if generator.random() < 0.3:
        reservation.contact_phone = f"090-0000-{generator.randrange(10_000):04d}"
    if event.remaining_capacity == 0:
        event.waitlist_count += 1
        reservation.status = ReservationStatus.WAITLISTED
        reservation.position = event.waitlist_count
        return reservation
    event.occupied_count += 1
    reservation.status = ReservationStatus.CONFIRMED
    if event.starts_at < get_relative_instant(1, "00:00") and generator.random() < 0.7:
        reservation.status = ReservationStatus.ATTENDED
        reservation.checked_in_at = event.starts_at - timedelta(minutes=generator.randrange(15))
    elif event.starts_at < get_relative_instant(0, "00:00"):
        reservation.status = ReservationStatus.NO_SHOW
    return reservation


async def load_event(session: AsyncSession, accounts: DemoAccounts, row: dict[str, Any]) -> Event:
    values = {
        **row,
        "starts_at": get_relative_instant(row["day_offset"], row["start"]),
        "ends_at": get_relative_instant(row["day_offset"], row["end"]),
        "reservable": "reservation_count" in row,
        "status": EventStatus.DRAFT if row.get("status") == "draft" else EventStatus.PUBLISHED,
    }
    event = build_event(EventCreate.model_validate(values))
    session.add(event)
    await session.flush()

    generator = random.Random(event.title)
    users = generator.sample(accounts.other_students, row.get("reservation_count", 0))
    if row.get("demo_student") == "reserved":
        users.append(accounts.student)
    if row.get("demo_student") == "favorite":
        session.add(Favorite(user_id=accounts.student.id, event_id=event.id))
    session.add_all([build_reservation(event, user, generator) for user in users])
    remaining_students = [user for user in accounts.other_students if user not in users]
    session.add_all(
        Reservation(event_id=event.id, user_id=user.id, note="", status=ReservationStatus.CANCELLED)
        for user in generator.sample(remaining_students, row.get("cancellation_count", 0))
    )

    if row.get("status") == "cancelled":
        cancellation = EventUpdate(status=EventStatus.CANCELLED, cancel_reason=row["cancel_reason"])
        await apply_event_changes(session, event, cancellation)
    return event


async def load_events(session: AsyncSession, accounts: DemoAccounts) -> None:
    rows = tomllib.loads(EVENTS_PATH.read_text(encoding="utf-8"))["events"]
    events = {row["title"]: await load_event(session, accounts, row) for row in rows}
    await notify_about_event(
        session,
        [accounts.student.id],
        NotificationKind.WAITLIST_PROMOTED,
        events["Mock group discussion"],
    )
