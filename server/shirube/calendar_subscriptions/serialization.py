"""Writes calendar entries as iCalendar (RFC 5545)."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import icalendar

from shirube.calendar_subscriptions.entries import CalendarEntry

CALENDAR_NAME = "Shirube"
PRODUCT_ID = "-//Shirube//Schedule//EN"
REFRESH_INTERVAL = timedelta(hours=1)


class LiteralText(icalendar.vText):
    r"""Preserves a backslash before "N" (`C:\Notes`), which `vText` converts to a line end."""

    def to_ical(self) -> bytes:
        return rb"\\".join(icalendar.vText(segment).to_ical() for segment in self.split("\\"))


def build_component(entry: CalendarEntry) -> icalendar.Event:
    is_busy = entry.status is icalendar.STATUS.CONFIRMED
    component = icalendar.Event.new(
        uid=entry.uid,
        sequence=entry.sequence,
        stamp=entry.updated_at,
        last_modified=entry.updated_at,
        start=entry.start,
        # DTEND must be later than DTSTART; an entry without it is one instant.
        end=entry.end if entry.end > entry.start else None,
        status=entry.status,
        transparency=icalendar.TRANSP.OPAQUE if is_busy else icalendar.TRANSP.TRANSPARENT,
    )
    texts = {"summary": entry.summary, "location": entry.location, "description": entry.description}
    for property_name, text in texts.items():
        if text:
            component.add(property_name, LiteralText(text))
    return component


def serialize_calendar(calendar_id: UUID, entries: Sequence[CalendarEntry]) -> bytes:
    calendar = icalendar.Calendar.new(
        uid=calendar_id,
        name=CALENDAR_NAME,
        prodid=PRODUCT_ID,
        subcomponents=[build_component(entry) for entry in entries],
    )
    # RFC 7986 requires the VALUE parameter, which Calendar.new omits.
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    content: bytes = calendar.to_ical()
    return content
