"""Grouping a calendar's VEVENTs into series and expanding each series into occurrences."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import icalendar
import recurring_ical_events

from shirube.feeds.items import compute_digest
from shirube.feeds.parsers.times import convert_to_instant

Window = tuple[datetime, datetime]

# Applies to events that do not repeat, which are imported regardless of their date.
UNRESTRICTED_WINDOW = (datetime(100, 1, 1, tzinfo=UTC), datetime(9000, 1, 1, tzinfo=UTC))
SUPPORTED_FREQUENCIES = {"DAILY", "WEEKLY", "MONTHLY", "YEARLY"}
TIME_PROPERTIES = {"DTSTART", "DTEND", "DURATION", "RRULE", "RDATE", "EXDATE", "RECURRENCE-ID"}


@dataclass(frozen=True)
class Series:
    """An event and the overrides of its occurrences."""

    # None if the feed gives no UID that identifies the series.
    key: str | None
    components: list[icalendar.Event]

    @property
    def is_recurring(self) -> bool:
        return any(
            name in component
            for component in self.components
            for name in ("RRULE", "RDATE", "RECURRENCE-ID")
        )

    @property
    def masters(self) -> list[icalendar.Event]:
        return [component for component in self.components if "RECURRENCE-ID" not in component]


def list_values(component: icalendar.Component, name: str) -> list[object]:
    value = component.get(name, [])
    return value if isinstance(value, list) else [value]


def get_time(component: icalendar.Component, name: str) -> date | datetime:
    value = getattr(component.get(name), "dt", None)
    if not isinstance(value, date):
        raise ValueError(f"{name} must be present once, as a date or a date-time")
    return value


def group_series(calendar: icalendar.Calendar) -> list[Series]:
    components_by_uid = defaultdict(list)
    for component in calendar.events:
        components_by_uid[str(component.get("UID", "")).strip()].append(component)
    series_list = []
    for uid, components in components_by_uid.items():
        series = Series(compute_digest(uid), components)
        revisions = {str(master.get("SEQUENCE")) for master in series.masters}
        # Some sites give different events one UID; revisions of one event differ in SEQUENCE.
        if uid and len(revisions) == len(series.masters):
            series_list.append(series)
        else:
            series_list += [Series(None, [component]) for component in components]
    return series_list


def validate_rule(rule: icalendar.vRecur) -> None:
    """Refuse the rules whose expansion is endless or yields many occurrences an hour."""
    repeats_within_hour = any(len(rule.get(part, [])) > 1 for part in ("BYMINUTE", "BYSECOND"))
    if rule.get("FREQ", [None])[0] not in SUPPORTED_FREQUENCIES or repeats_within_hour:
        raise ValueError(f"RRULE={rule.to_ical().decode()} must repeat daily or less often")
    if rule.get("INTERVAL", [1])[0] < 1:
        raise ValueError(f"RRULE={rule.to_ical().decode()} must have a positive INTERVAL")


def validate_component(component: icalendar.Event, time_zone: ZoneInfo) -> None:
    """Refuse the values that the expansion would silently misread."""
    for name, message in component.errors:
        if name in TIME_PROPERTIES:
            raise ValueError(f"{name} is invalid: {message}")
    start = get_time(component, "DTSTART")
    zone_name = component["DTSTART"].params.get("TZID")
    is_naive = isinstance(start, datetime) and start.tzinfo is None
    if is_naive and zone_name not in (None, convert_to_instant(start, time_zone).tzname()):
        raise ValueError(f"TZID={zone_name} is unknown and has no VTIMEZONE")
    end = get_time(component, "DTEND") if "DTEND" in component else start
    if convert_to_instant(end, time_zone) < convert_to_instant(start, time_zone):
        raise ValueError(f"DTEND={end} precedes DTSTART={start}")
    for rule in list_values(component, "RRULE"):
        validate_rule(icalendar.vRecur(rule))


def expand_series(
    series: Series, calendar: icalendar.Calendar, window: Window, time_zone: ZoneInfo
) -> list[icalendar.Component]:
    # One calendar for each series, so that an invalid series does not fail the others.
    series_calendar = icalendar.Calendar()
    if "X-WR-TIMEZONE" in calendar:
        series_calendar["X-WR-TIMEZONE"] = calendar["X-WR-TIMEZONE"]
    for component in series.components:
        validate_component(component, time_zone)
        series_calendar.add_component(component)
    query = recurring_ical_events.of(series_calendar)
    occurrences = query.between(*(window if series.is_recurring else UNRESTRICTED_WINDOW))
    return sorted(
        occurrences,
        key=lambda occurrence: convert_to_instant(get_time(occurrence, "RECURRENCE-ID"), time_zone),
    )


def get_original_date(occurrence: icalendar.Component, series: Series, time_zone: ZoneInfo) -> date:
    """Return the date that the rule gave the occurrence, before any override moved it."""
    recurrence_id = get_time(occurrence, "RECURRENCE-ID")
    if not isinstance(recurrence_id, datetime):
        return recurrence_id
    # Exchange names an occurrence of an all-day series by midnight in the organizer's zone.
    if any(not isinstance(get_time(master, "DTSTART"), datetime) for master in series.masters):
        return recurrence_id.date()
    return convert_to_instant(recurrence_id, time_zone).date()
