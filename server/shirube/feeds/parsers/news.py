"""RSS and Atom feeds."""

import html
import io
import re
import sys
from collections import Counter
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

import feedparser

from shirube.feeds.errors import FeedUnparsableError
from shirube.feeds.items import (
    ArticleItem,
    ParsedFeed,
    build_invalid_item,
    compute_digest,
    enforce_item_limit,
)
from shirube.feeds.parsers.text import clean_line, convert_to_markdown, resolve_url
from shirube.feeds.parsers.times import convert_to_instant, parse_time
from shirube.schemas import validate_instant_range

Entry = dict[str, Any]

ROOT_END_TAG = re.compile(r"</(\w+:)?(rss|feed|RDF)\s*>")
ENTRY_END_TAG = re.compile(r"</(\w+:)?(item|entry)\s*>")
NUMERIC_REFERENCE = re.compile(r"&#(?:([0-9]+)|[xX]([0-9a-fA-F]+));")
SURROGATES = range(0xD800, 0xE000)


def decode_surrogate_reference(reference: re.Match[str]) -> str:
    code_point = int(reference[1]) if reference[1] else int(reference[2], 16)
    if code_point in SURROGATES:
        return chr(code_point)
    return reference[0] if code_point <= sys.maxunicode else ""


def repair_references(text: str) -> str:
    """Join the surrogate pairs that sites write for an emoji, and drop other invalid code points.

    feedparser fails the whole document on a reference to either.
    """
    decoded_text = NUMERIC_REFERENCE.sub(decode_surrogate_reference, text)
    return decoded_text.encode("utf-16", "surrogatepass").decode("utf-16", "ignore")


def get_identifier(entry: Entry) -> str:
    return str(entry.get("id") or entry.get("link") or "").strip()


def get_body_markup(entry: Entry) -> str:
    for detail in [*entry.get("content", []), entry.get("summary_detail")]:
        if detail and detail["value"].strip():
            text: str = detail["value"]
            is_plain_text = detail["type"] == "text/plain"
            return html.escape(text).replace("\n", "<br>") if is_plain_text else text
    return ""


def read_publication_time(entry: Entry, time_zone: ZoneInfo) -> datetime | None:
    # feedparser's own parsed dates read "JST", and a missing zone, as UTC.
    text = entry.get("published") or ("updated" in entry and entry["updated"])
    if not text:
        return None
    return validate_instant_range(convert_to_instant(parse_time(text), time_zone))


def build_item(
    entry: Entry, has_unique_identifier: bool, base_url: str, time_zone: ZoneInfo
) -> ArticleItem:
    # feedparser copies a guid into `link` even if it is not a URL.
    source_url = resolve_url(entry.get("link", ""), "" if entry.get("guidislink") else base_url)
    markup = get_body_markup(entry)
    title = clean_line(entry.get("title", "")) or clean_line(markup)
    if not title:
        raise ValueError("entry has neither a title nor text")
    published_at = read_publication_time(entry, time_zone)
    distinguishing_parts = [] if has_unique_identifier else [title, published_at]
    return ArticleItem(
        key=compute_digest(get_identifier(entry), *distinguishing_parts),
        title=title,
        body=convert_to_markdown(markup, source_url or base_url),
        source_url=source_url,
        published_at=published_at,
    )


def parse_news(text: str, base_url: str, time_zone: ZoneInfo) -> ParsedFeed:
    # feedparser accepts a truncated document, whose last entry would lose its text.
    if not ROOT_END_TAG.search(text):
        raise FeedUnparsableError("feed is incomplete: the root element has no end tag")
    enforce_item_limit(len(ENTRY_END_TAG.findall(text)))
    # A stream, because feedparser opens a str or bytes argument as a path or a URL.
    result = feedparser.parse(
        io.BytesIO(repair_references(text).strip().encode()),
        response_headers={"content-type": "application/xml; charset=utf-8"},
    )
    base_url = base_url or result.feed.get("link", "")
    feed = ParsedFeed(clean_line(result.feed.get("title", "")))
    count_by_identifier = Counter(get_identifier(entry) for entry in result.entries)
    for entry in result.entries:
        identifier = get_identifier(entry)
        has_unique_identifier = bool(identifier) and count_by_identifier[identifier] == 1
        try:
            feed.articles.append(build_item(entry, has_unique_identifier, base_url, time_zone))
        except (ValueError, OverflowError) as error:
            title = clean_line(entry.get("title", ""))
            feed.invalid_items.append(build_invalid_item(title, error))
    return feed
