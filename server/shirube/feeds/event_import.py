"""Applying a feed's events, through the same service as an edit by staff."""

from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shirube.events.models import Event, EventStatus
from shirube.events.queries import lock_event
from shirube.events.schemas import EventCreate, EventUpdate
from shirube.events.service import apply_event_changes, build_event
from shirube.feeds.duplicates import find_duplicate_event_links, is_listed_by_registered_feed
from shirube.feeds.items import (
    EventContent,
    EventItem,
    ParsedFeed,
    SkipCode,
    SkippedItem,
)
from shirube.feeds.matching import (
    Identity,
    build_candidate_filter,
    build_event_signatures,
    match_links,
)
from shirube.feeds.missing_events import handle_missing_events
from shirube.feeds.models import EventLink, Feed, ListingState
from shirube.feeds.schemas import ImportResult

# Each flush returns control to the event loop during a large first import.
INSERT_BATCH_SIZE = 100


def build_identity(key: str, event: Event | EventContent) -> Identity:
    url = str(event.source_url) if event.source_url else None
    return Identity(key, event.title, event.starts_at, url)


async def load_links(
    session: AsyncSession, feed: Feed, items: list[EventItem], time_zone: ZoneInfo
) -> dict[str, EventLink]:
    links = await session.scalars(
        select(EventLink)
        .options(joinedload(EventLink.event))
        .where(build_candidate_filter(EventLink, feed, [item.key for item in items]))
    )
    return match_links(
        feed,
        [build_identity(item.key, item.content) for item in items],
        {link: build_identity(link.key, link.event) for link in links},
        build_event_signatures(time_zone),
    )


def build_link_values(item: EventItem) -> dict[str, Any]:
    return {
        "content_digest": item.content.compute_digest(),
        "online_url": str(item.online_url) if item.online_url else None,
        "is_item_cancelled": item.is_cancelled,
        "state": ListingState.LISTED,
        "missing_since": None,
    }


def build_linked_event(feed: Feed, item: EventItem) -> EventLink:
    fields = EventCreate(
        **item.content.model_dump(),
        online_url=item.online_url,
        capacity=item.capacity,
        host_body=feed.host_body,
        status=EventStatus.PUBLISHED,
    )
    return EventLink(
        feed_id=feed.id,
        key=item.key,
        event=build_event(fields),
        **build_link_values(item),
    )


def get_next_status(event: Event, link: EventLink, item: EventItem) -> EventStatus:
    if item.is_cancelled and not link.is_item_cancelled and event.status is EventStatus.PUBLISHED:
        return EventStatus.CANCELLED
    if link.is_cancelled_by_import and not item.is_cancelled:
        return EventStatus.PUBLISHED
    return event.status


async def update_linked_event(session: AsyncSession, link: EventLink, item: EventItem) -> bool:
    """Return whether the event changed."""
    link_values = build_link_values(item)
    changed_names = {name for name, value in link_values.items() if getattr(link, name) != value}
    if not changed_names:
        return False

    event = await lock_event(session, link.event_id)
    status = get_next_status(event, link, item)
    changes: dict[str, Any] = {"status": status}
    if "content_digest" in changed_names:
        changes |= item.content.model_dump()
        # A deadline must not follow the start, and the new start must reach the students.
        if event.has_custom_deadline and event.reserve_deadline > item.content.starts_at:
            changes["reserve_deadline"] = item.content.starts_at
    if "online_url" in changed_names:
        changes["online_url"] = item.online_url

    is_status_set_by_import = status is not event.status or link.is_cancelled_by_import
    previous_version = event.version
    await apply_event_changes(session, event, EventUpdate(**changes))
    if is_status_set_by_import and status is EventStatus.CANCELLED:
        link.cancelled_version = event.version
    for name in changed_names:
        setattr(link, name, link_values[name])
    return event.version != previous_version


async def import_events(
    session: AsyncSession,
    feed: Feed,
    parsed_feed: ParsedFeed,
    time_zone: ZoneInfo,
    result: ImportResult,
) -> None:
    unmatched_links = await load_links(session, feed, parsed_feed.events, time_zone)
    new_items = [item for item in parsed_feed.events if item.key not in unmatched_links]
    duplicate_links = await find_duplicate_event_links(session, feed, new_items)
    for key, duplicate_link in duplicate_links.items():
        if duplicate_link.feed_id != feed.id and not await is_listed_by_registered_feed(
            session, duplicate_link
        ):
            duplicate_link.feed_id, duplicate_link.key = feed.id, key
            unmatched_links[key] = duplicate_link

    for item in parsed_feed.events:
        if link := unmatched_links.pop(item.key, None):
            if await update_linked_event(session, link, item):
                result.updated_count += 1
            else:
                result.unchanged_count += 1
        elif item.key in duplicate_links:
            result.unchanged_count += 1
        elif item.is_cancelled:
            detail = "cancelled before its first import"
            result.add_skipped_item(
                SkippedItem(item.content.title, SkipCode.ALREADY_CANCELLED, detail)
            )
        else:
            session.add(build_linked_event(feed, item))
            result.created_count += 1
            if result.created_count % INSERT_BATCH_SIZE == 0:
                await session.flush()
    await handle_missing_events(session, list(unmatched_links.values()), parsed_feed, result)
