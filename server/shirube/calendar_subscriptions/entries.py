"""Converts a user's agenda into calendar entries, one for each event or unlinked item."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from icalendar import STATUS
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.auth.dependencies import FeatureDisabledError
from shirube.events.models import Event, EventStatus
from shirube.flags.models import Feature
from shirube.flags.service import get_flags
from shirube.localization import Locale
from shirube.reservations.models import ReservationStatus
from shirube.reservations.service import list_reservations
from shirube.schedule.agenda import list_agenda_events
from shirube.schedule.models import ScheduleItem
from shirube.schedule.service import list_items
from shirube.users.models import User


class TitlePrefixes(NamedTuple):
    """Calendar apps display STATUS inconsistently, so the title also carries the state."""

    cancelled: str
    waitlisted: str
    deadline: str
    done: str


TITLE_PREFIXES = {
    Locale.EN: TitlePrefixes("Cancelled: ", "Waitlisted: ", "Due: ", "Done: "),
    Locale.JA: TitlePrefixes("【中止】", "【キャンセル待ち】", "【締切】", "【完了】"),
}


@dataclass(frozen=True)
class CalendarEntry:
    uid: str
    sequence: int
    updated_at: datetime
    # Dates for an all-day entry; `end` is exclusive.
    start: date | datetime
    end: date | datetime
    status: STATUS
    summary: str
    location: str | None
    description: str | None


def get_event_period(event: Event, time_zone: ZoneInfo) -> tuple[date | datetime, date | datetime]:
    if not event.all_day:
        return event.starts_at, event.ends_at
    last_instant = max(event.starts_at, event.ends_at - timedelta.resolution)
    first_date = event.starts_at.astimezone(time_zone).date()
    last_date = last_instant.astimezone(time_zone).date()
    return first_date, last_date + timedelta(days=1)


def build_event_entry(
    event: Event,
    reservation_status: ReservationStatus | None,
    linked_items: Sequence[ScheduleItem],
    prefixes: TitlePrefixes,
    time_zone: ZoneInfo,
) -> CalendarEntry:
    if event.status is EventStatus.CANCELLED:
        status, prefix = STATUS.CANCELLED, prefixes.cancelled
    elif reservation_status is ReservationStatus.WAITLISTED:
        status, prefix = STATUS.TENTATIVE, prefixes.waitlisted
    elif reservation_status is not None or linked_items:
        status, prefix = STATUS.CONFIRMED, ""
    else:
        status, prefix = STATUS.TENTATIVE, ""
    start, end = get_event_period(event, time_zone)
    memos = [item.memo for item in linked_items]
    paragraphs = [event.cancel_reason, *memos, event.online_url, event.description]
    return CalendarEntry(
        uid=f"event-{event.id}@shirube",
        sequence=event.version,
        updated_at=max([event.updated_at, *(item.updated_at for item in linked_items)]),
        start=start,
        end=end,
        status=status,
        summary=prefix + event.title,
        location=event.venue,
        description="\n\n".join(filter(None, paragraphs)),
    )


def build_item_entry(item: ScheduleItem, prefixes: TitlePrefixes) -> CalendarEntry:
    if item.is_done:
        prefix = prefixes.done
    elif item.is_deadline:
        prefix = prefixes.deadline
    else:
        prefix = ""
    return CalendarEntry(
        uid=f"item-{item.id}@shirube",
        sequence=item.version,
        updated_at=item.updated_at,
        start=item.starts_at,
        end=item.ends_at,
        status=STATUS.CONFIRMED,
        summary=prefix + " · ".join(filter(None, [item.title, item.company])),
        location=item.place,
        description=item.memo,
    )


async def list_entries(
    session: AsyncSession, user: User, time_zone: ZoneInfo
) -> list[CalendarEntry]:
    flags = await get_flags(session)
    if not flags.schedule:
        raise FeatureDisabledError(f"feature={Feature.SCHEDULE} is disabled")
    events = await list_agenda_events(session, user.id) if flags.events else []
    items = await list_items(session, user.id)
    status_by_event_id = {
        reservation.event_id: reservation.status
        for reservation in await list_reservations(session, user.id)
        if reservation.status is not ReservationStatus.CANCELLED
    }
    items_by_event_id: dict[UUID | None, list[ScheduleItem]] = defaultdict(list)
    for item in items:
        items_by_event_id[item.event_id].append(item)

    prefixes = TITLE_PREFIXES[user.locale]
    event_entries = [
        build_event_entry(
            event,
            status_by_event_id.get(event.id),
            items_by_event_id[event.id],
            prefixes,
            time_zone,
        )
        for event in events
    ]
    visible_event_ids = {event.id for event in events}
    item_entries = [
        build_item_entry(item, prefixes) for item in items if item.event_id not in visible_event_ids
    ]
    return event_entries + item_entries
