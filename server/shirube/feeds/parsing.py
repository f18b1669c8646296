"""Decoding a document and passing it to the parser for its format."""

import re
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import anyio
import anyio.to_process
from w3lib.encoding import html_to_unicode

from shirube.feeds.errors import FeedError, FeedTimeoutError, FeedUnparsableError
from shirube.feeds.fetching import Document
from shirube.feeds.items import ParsedFeed, describe_error
from shirube.feeds.parsers.ical import parse_ical, unfold_lines
from shirube.feeds.parsers.json_ld import parse_json_ld
from shirube.feeds.parsers.news import parse_news
from shirube.feeds.parsers.recurrence import Window
from shirube.feeds.parsers.times import convert_to_instant

# Several times what a valid feed at the item limit needs.
PARSE_TIMEOUT_SECONDS = 40
RECURRENCE_HORIZON = timedelta(days=366)
CALENDAR_START = re.compile(r"\s*BEGIN:VCALENDAR", re.I)
NEWS_START = re.compile(r"(?>\s|<\?.*?\?>|<!--.*?-->|<![^>]*>)*+<(\w+:)?(rss|feed|RDF)[\s>]", re.S)


def get_recurrence_window(time_zone: ZoneInfo) -> Window:
    start = convert_to_instant(datetime.now(time_zone).date(), time_zone)
    return start, start + RECURRENCE_HORIZON


def parse_by_format(document: Document, time_zone: ZoneInfo, window: Window) -> ParsedFeed:
    # The content decides the format, because sites serve feeds under any media type.
    _, text = html_to_unicode(document.content_type, document.body)
    if not text.strip():
        raise FeedUnparsableError("body is empty")
    if CALENDAR_START.match(text):
        _, text = html_to_unicode(document.content_type, unfold_lines(document.body))
        return parse_ical(text, document.base_url, time_zone, window)
    if NEWS_START.match(text):
        return parse_news(text, document.base_url, time_zone)
    return parse_json_ld(text, document.base_url, time_zone)


def parse_document(document: Document, time_zone: ZoneInfo, window: Window) -> ParsedFeed:
    try:
        feed = parse_by_format(document, time_zone, window)
    except FeedError:
        raise
    except Exception as error:  # The libraries raise many types for a malformed document.
        raise FeedUnparsableError(f"body is malformed: {describe_error(error)!r:.300}") from error
    # A page can list an event twice, for example in a highlight and in the full list.
    feed.events = list({item.key: item for item in feed.events}.values())
    feed.articles = list({item.key: item for item in feed.articles}.values())
    return feed


async def parse_in_subprocess(document: Document, time_zone: ZoneInfo) -> ParsedFeed:
    """Unlike a thread, a process can be killed at the timeout and does not hold the GIL."""
    window = get_recurrence_window(time_zone)
    try:
        with anyio.fail_after(PARSE_TIMEOUT_SECONDS):
            return await anyio.to_process.run_sync(
                parse_document, document, time_zone, window, cancellable=True
            )
    except TimeoutError as error:
        raise FeedTimeoutError(
            f"parsing exceeded the limit of {PARSE_TIMEOUT_SECONDS} s"
        ) from error
