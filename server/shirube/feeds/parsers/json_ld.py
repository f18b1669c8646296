"""Pages with schema.org Event data in JSON-LD."""

import json
import re
from collections.abc import Iterator
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from bs4 import BeautifulSoup
from pydantic import TypeAdapter, ValidationError

from shirube.events.schemas import Capacity
from shirube.feeds.errors import FeedUnparsableError
from shirube.feeds.items import (
    EventContent,
    EventItem,
    ParsedFeed,
    build_invalid_item,
    enforce_item_limit,
)
from shirube.feeds.parsers.text import clean_description, clean_line, resolve_url, unescape_entities
from shirube.feeds.parsers.times import ONE_DAY, TimeSpan, build_time_span, parse_time

Node = dict[str, Any]

EVENT_TYPE_SUFFIXES = ("Event", "EventSeries", "CourseInstance", "Festival", "Hackathon")
# A postponed event keeps its former date, on which it no longer takes place.
CANCELLED_STATUS_SUFFIXES = ("EventCancelled", "EventPostponed")
ADDRESS_PROPERTIES = ["streetAddress", "addressLocality", "addressRegion"]
CAPACITY_ADAPTER = TypeAdapter[int](Capacity)


def convert_to_list(value: object) -> list[Any]:
    if value is None:
        return []
    return value if isinstance(value, list) else [value]


def get_text(node: Node, name: str) -> str:
    """Return the first value of a property, which JSON-LD may wrap in an array or an object."""
    value = next(iter(convert_to_list(node.get(name))), None)
    if isinstance(value, dict):
        value = value.get("@value", value.get("@id"))
    # WordPress escapes the HTML inside the JSON strings.
    return "" if value is None else unescape_entities(str(value)).strip()


def has_type(node: Node, suffixes: str | tuple[str, ...]) -> bool:
    return any(str(name).endswith(suffixes) for name in convert_to_list(node.get("@type")))


def iterate_nodes(value: object) -> Iterator[Node]:
    for element in convert_to_list(value):
        if isinstance(element, dict):
            yield element
            for name, child in element.items():
                if name != "superEvent":
                    yield from iterate_nodes(child)


def read_locations(event: Node, node_by_id: dict[str, Node]) -> list[Node]:
    return [
        node_by_id.get(get_text(location, "@id"), location)
        if isinstance(location, dict)
        else {"name": location}
        for location in convert_to_list(event.get("location"))
    ]


def describe_place(place: Node) -> str:
    address = place.get("address")
    if isinstance(address, dict):
        parts = [get_text(address, name) for name in ADDRESS_PROPERTIES]
        return get_text(place, "name") or ", ".join(filter(None, parts))
    return get_text(place, "name") or get_text(place, "address")


def read_time_span(event: Node, time_zone: ZoneInfo) -> TimeSpan:
    if not get_text(event, "startDate"):
        raise ValueError("startDate is missing")
    start = parse_time(get_text(event, "startDate"))
    end = parse_time(get_text(event, "endDate")) if get_text(event, "endDate") else start
    # An endDate without a time includes that day.
    return build_time_span(start, end if isinstance(end, datetime) else end + ONE_DAY, time_zone)


def read_capacity(event: Node) -> int | None:
    try:
        return CAPACITY_ADAPTER.validate_python(get_text(event, "maximumAttendeeCapacity"))
    except ValidationError:  # Sites write 0 or nothing for an unlimited event.
        return None


def build_item(event: Node, locations: list[Node], base_url: str, time_zone: ZoneInfo) -> EventItem:
    places = [location for location in locations if not has_type(location, "VirtualLocation")]
    online_urls = [get_text(location, "url") for location in locations if location not in places]
    content = EventContent(
        title=clean_line(get_text(event, "name")),
        description=clean_description(get_text(event, "description"), base_url),
        venue=clean_line(" / ".join(filter(None, map(describe_place, places)))),
        source_url=resolve_url(get_text(event, "url") or base_url, base_url),
        **read_time_span(event, time_zone)._asdict(),
    )
    return EventItem(
        # Sites reuse one @id or url for every date of an event, so neither identifies it.
        key=content.derive_key(),
        content=content,
        is_cancelled=get_text(event, "eventStatus").endswith(CANCELLED_STATUS_SUFFIXES),
        online_url=resolve_url(next(iter(online_urls), ""), base_url),
        capacity=read_capacity(event),
    )


def parse_json_ld(text: str, base_url: str, time_zone: ZoneInfo) -> ParsedFeed:
    page = BeautifulSoup(text, "html.parser")
    feed = ParsedFeed(clean_line(page.title.get_text()) if page.title else "")
    nodes: list[Node] = []
    for script in page.find_all("script", type=re.compile(r"application/ld\+json", re.I)):
        try:
            # strict=False accepts the raw line breaks that templates leave in strings.
            nodes += iterate_nodes(json.loads(script.get_text(), strict=False))
        except ValueError as error:
            if "startDate" in script.get_text():
                feed.invalid_items.append(build_invalid_item("", ValueError(f"JSON-LD: {error}")))

    # An event with sub-events is represented by them.
    events = [
        node for node in nodes if has_type(node, EVENT_TYPE_SUFFIXES) and not node.get("subEvent")
    ]
    if not events and not feed.invalid_items:
        raise FeedUnparsableError("body is not iCalendar, RSS, Atom or a page with JSON-LD events")
    enforce_item_limit(len(events))
    node_by_id = {str(node["@id"]): node for node in nodes if node.get("@id") and len(node) > 1}
    for event in events:
        try:
            feed.events.append(
                build_item(event, read_locations(event, node_by_id), base_url, time_zone)
            )
        except (ValueError, OverflowError) as error:
            title = clean_line(get_text(event, "name"))
            feed.invalid_items.append(build_invalid_item(title, error))
    return feed
