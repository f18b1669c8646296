"""iCalendar feeds."""

import re
from collections import Counter
from datetime import date
from urllib.parse import urljoin
from zoneinfo import ZoneInfo

import icalendar

from shirube.feeds.errors import FeedUnparsableError
from shirube.feeds.items import (
    EventContent,
    EventItem,
    ParsedFeed,
    build_invalid_item,
    enforce_item_limit,
)
from shirube.feeds.parsers.recurrence import (
    Series,
    Window,
    expand_series,
    get_original_date,
    get_time,
    group_series,
    list_values,
)
from shirube.feeds.parsers.text import clean_description, clean_line, resolve_url
from shirube.feeds.parsers.times import build_time_span

LINE_FOLD = re.compile(rb"(\r\n?|\n)[ \t]")
# A space before a fold belongs to the value.
TRAILING_SPACE = re.compile(r"[ \t]+(?=\n\S)")
# Excludes what follows the calendar, such as the comment that a page cache appends.
CALENDAR_BLOCK = re.compile(r"\s*(BEGIN:VCALENDAR.*\nEND:VCALENDAR)", re.I | re.S)
TIME_ZONE_BLOCK = re.compile(r"^BEGIN:VTIMEZONE$.*?^END:VTIMEZONE$", re.M | re.S)
TZID_LINE = re.compile(r"^TZID[:;].*\n", re.M)
NON_PUBLIC_CLASSES = {"PRIVATE", "CONFIDENTIAL"}


def unfold_lines(body: bytes) -> bytes:
    """Must precede decoding, because a fold can split a multibyte character."""
    return LINE_FOLD.sub(b"", body)


def remove_repeated_tzids(block: re.Match[str]) -> str:
    """icalendar fails on a VTIMEZONE with two TZID lines, which The Events Calendar emits."""
    first_lines = iter(TZID_LINE.findall(block.group())[:1])
    return TZID_LINE.sub(lambda _: next(first_lines, ""), block.group())


def read_calendars(text: str) -> list[icalendar.Calendar]:
    block = CALENDAR_BLOCK.match(TRAILING_SPACE.sub("", re.sub(r"\r\n?", "\n", text)))
    if block is None:
        raise FeedUnparsableError("calendar is incomplete: END:VCALENDAR is missing")
    enforce_item_limit(block[1].upper().count("\nBEGIN:VEVENT"))
    # Empties the process-wide cache, in which another feed may have defined the same TZID.
    icalendar.use_zoneinfo()
    calendars = icalendar.Calendar.from_ical(
        TIME_ZONE_BLOCK.sub(remove_repeated_tzids, block[1]), multiple=True
    )
    if not calendars:
        raise FeedUnparsableError("calendar is incomplete: a BEGIN has no END")
    return calendars


def get_text(component: icalendar.Component, name: str) -> str:
    return str(next(iter(list_values(component, name)), ""))


def build_content(
    occurrence: icalendar.Component, base_url: str, time_zone: ZoneInfo
) -> EventContent:
    span = build_time_span(
        get_time(occurrence, "DTSTART"), get_time(occurrence, "DTEND"), time_zone
    )
    return EventContent(
        title=clean_line(get_text(occurrence, "SUMMARY")),
        description=clean_description(get_text(occurrence, "DESCRIPTION"), base_url),
        venue=clean_line(get_text(occurrence, "LOCATION")),
        source_url=resolve_url(get_text(occurrence, "URL"), base_url),
        **span._asdict(),
    )


def build_items(
    series: Series, occurrences: list[icalendar.Component], base_url: str, time_zone: ZoneInfo
) -> list[EventItem]:
    items = []
    count_by_date = Counter[date]()
    for occurrence in occurrences:
        if get_text(occurrence, "CLASS").upper() in NON_PUBLIC_CLASSES:
            continue
        content = build_content(occurrence, base_url, time_zone)
        key = series.key or content.derive_key()
        if series.key and series.is_recurring:
            # Without the time of day, so that a series keeps its events when its time changes.
            original_date = get_original_date(occurrence, series, time_zone)
            key += f"/{original_date}/{count_by_date[original_date]}"
            count_by_date[original_date] += 1
        items.append(
            EventItem(
                key=key,
                content=content,
                is_cancelled=get_text(occurrence, "STATUS").upper() == "CANCELLED",
                online_url=resolve_url(get_text(occurrence, "CONFERENCE"), base_url),
            )
        )
    return items


def parse_ical(text: str, feed_url: str, time_zone: ZoneInfo, window: Window) -> ParsedFeed:
    # The path of a calendar's URL can be a secret, which a relative link must not inherit.
    base_url = urljoin(feed_url, "/")
    calendars = read_calendars(text)
    feed = ParsedFeed(clean_line(get_text(calendars[0], "X-WR-CALNAME")))
    for calendar in calendars:
        for series in group_series(calendar):
            try:
                occurrences = expand_series(series, calendar, window, time_zone)
                feed.events += build_items(series, occurrences, base_url, time_zone)
            except Exception as error:  # The libraries raise many types for a malformed VEVENT.
                title = clean_line(get_text(series.components[0], "SUMMARY"))
                feed.invalid_items.append(build_invalid_item(title, error, series.key))
            enforce_item_limit(len(feed.events))
    return feed
