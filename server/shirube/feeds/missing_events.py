"""Upcoming events that have left their feed: withdrawn, or referred to staff for a decision."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from shirube.errors import ConflictError
from shirube.events.models import Event, EventStatus
from shirube.events.queries import lock_event
from shirube.events.rules import has_reservations
from shirube.events.schemas import EventUpdate
from shirube.events.service import apply_event_changes
from shirube.feeds.items import ParsedFeed, SkippedItem
from shirube.feeds.models import EventLink, ListingState
from shirube.feeds.schemas import Decision, DecisionCreate, ImportResult


class DecisionNotPendingError(ConflictError):
    code = "decision_not_pending"


def is_withdrawable(link: EventLink) -> bool:
    return (
        link.state is not ListingState.RESOLVED
        and link.event.status is EventStatus.PUBLISHED
        and link.event.starts_at > datetime.now(UTC)
    )


def is_listed_as_invalid(link: EventLink, invalid_items: list[SkippedItem]) -> bool:
    return any(
        link.key.startswith(item.series_key) if item.series_key else item.title == link.event.title
        for item in invalid_items
    )


async def lock_link(session: AsyncSession, event_id: UUID) -> EventLink | None:
    """The event's row lock also guards the state of its link."""
    event = await lock_event(session, event_id)
    link = await session.get(EventLink, event_id, populate_existing=True)
    if link is not None:
        link.event = event
    return link


async def handle_missing_events(
    session: AsyncSession, links: list[EventLink], parsed_feed: ParsedFeed, result: ImportResult
) -> None:
    # A feed that lists only its next few events omits the later ones without removing them.
    last_listed_start = max(item.content.starts_at for item in parsed_feed.events)
    # An invalid item without an identifier or a title could be any of the missing events.
    is_listing_complete = all(item.series_key or item.title for item in parsed_feed.invalid_items)
    for candidate in filter(is_withdrawable, links):
        if is_listed_as_invalid(candidate, parsed_feed.invalid_items):
            continue
        link = await lock_link(session, candidate.event_id)
        if link is None or not is_withdrawable(link):
            continue
        event = link.event
        link.missing_since = link.missing_since or datetime.now(UTC)
        is_removed = is_listing_complete and event.starts_at < last_listed_start
        if is_removed and not has_reservations(event):
            link.state = ListingState.RESOLVED
            await apply_event_changes(session, event, EventUpdate(status=EventStatus.CANCELLED))
            link.cancelled_version = event.version
            result.withdrawn_count += 1
        else:
            link.state = ListingState.AWAITING_DECISION
            result.awaiting_decision_count += 1


async def list_awaiting_links(session: AsyncSession) -> Sequence[EventLink]:
    links = await session.scalars(
        select(EventLink)
        .join(EventLink.event)
        .options(contains_eager(EventLink.event))
        .where(EventLink.state == ListingState.AWAITING_DECISION)
        .order_by(Event.starts_at, Event.id)
    )
    return list(filter(is_withdrawable, links))


async def apply_decision(session: AsyncSession, event_id: UUID, body: DecisionCreate) -> Event:
    link = await lock_link(session, event_id)
    if not (link and link.state is ListingState.AWAITING_DECISION and is_withdrawable(link)):
        raise DecisionNotPendingError(f"event_id={event_id} does not await a decision")
    link.state = ListingState.RESOLVED
    if body.decision is Decision.CANCEL:
        cancellation = EventUpdate(status=EventStatus.CANCELLED, cancel_reason=body.cancel_reason)
        await apply_event_changes(session, link.event, cancellation)
    await session.commit()
    return link.event
