"""Reading a feed's dates and times. A value without a zone is in the campus time zone."""

import re
import unicodedata
from datetime import date, datetime, time, timedelta
from email.utils import parsedate_to_datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)
SINGLE_DIGIT = re.compile(r"(?<![\d.])\d(?!\d)")


class TimeSpan(NamedTuple):
    starts_at: datetime
    ends_at: datetime
    all_day: bool


def parse_time(text: str) -> date | datetime:
    """Parse ISO 8601, also with slashes or unpadded numbers, or RFC 5322."""
    text = unicodedata.normalize("NFKC", text).strip()
    try:
        if not re.match(r"\d{4}", text):
            # The parser returns a naive value for "-0000", which means UTC.
            return parsedate_to_datetime(text.replace("-0000", "+0000"))
        iso_text = SINGLE_DIGIT.sub(r"0\g<0>", text.replace("/", "-")).upper()
        has_time = "T" in iso_text or ":" in iso_text
        return datetime.fromisoformat(iso_text) if has_time else date.fromisoformat(iso_text)
    except ValueError as error:
        raise ValueError(f"date={text!r} is not a valid ISO 8601 or RFC 5322 date") from error


def convert_to_instant(value: date | datetime, time_zone: ZoneInfo) -> datetime:
    if not isinstance(value, datetime):
        return datetime.combine(value, time.min, time_zone)
    return value.astimezone(time_zone) if value.tzinfo else value.replace(tzinfo=time_zone)


def build_time_span(start: date | datetime, end: date | datetime, time_zone: ZoneInfo) -> TimeSpan:
    """`end` is exclusive. A span from midnight to midnight, or to 23:59, is all-day."""
    starts_at = convert_to_instant(start, time_zone)
    ends_at = convert_to_instant(end, time_zone)
    if starts_at.time() != time.min:
        return TimeSpan(starts_at, ends_at, all_day=False)
    is_empty_date_range = not isinstance(start, datetime) and ends_at == starts_at
    if is_empty_date_range or ends_at.time() >= time(23, 59):
        ends_at = convert_to_instant(ends_at.date() + ONE_DAY, time_zone)
    return TimeSpan(starts_at, ends_at, all_day=ends_at > starts_at and ends_at.time() == time.min)
