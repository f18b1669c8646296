"""Applying a parsed feed in one transaction."""

from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.database import acquire_advisory_lock
from shirube.feeds.article_import import import_articles
from shirube.feeds.event_import import import_events
from shirube.feeds.items import ParsedFeed
from shirube.feeds.models import Feed
from shirube.feeds.schemas import ImportOutcome, ImportResult

# Imports run one at a time, so that each finds the items that other feeds have created.
IMPORT_LOCK_NAME = "feed-import"
EXTEND_LOCK_TIMEOUT = text("SET LOCAL lock_timeout = '60s'")


async def import_items(
    session: AsyncSession, feed_id: UUID, parsed_feed: ParsedFeed, time_zone: ZoneInfo
) -> ImportResult:
    """Import `parsed_feed` in the open transaction, under the feed's row lock."""
    await session.execute(EXTEND_LOCK_TIMEOUT)
    await acquire_advisory_lock(session, IMPORT_LOCK_NAME)
    feed = await session.get_one(Feed, feed_id, with_for_update=True)
    result = ImportResult(outcome=ImportOutcome.IMPORTED)
    for item in parsed_feed.invalid_items:
        result.add_skipped_item(item)
    # A feed without events is more often a fault of the site than the end of every event.
    if parsed_feed.events:
        await import_events(session, feed, parsed_feed, time_zone, result)
    if parsed_feed.articles:
        await import_articles(session, feed, parsed_feed.articles, result)
    feed.title = parsed_feed.title
    feed.imported_at = datetime.now(UTC)
    feed.last_result = result.model_dump(mode="json")
    return result
