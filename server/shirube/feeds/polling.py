"""Refreshing registered feeds. A lease on the feed's row gives each refresh to one process."""

import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.context import AppContext
from shirube.feeds.errors import FeedError
from shirube.feeds.fetching import NotModifiedError, fetch_url
from shirube.feeds.importing import import_items
from shirube.feeds.models import Feed
from shirube.feeds.parsing import parse_in_subprocess
from shirube.feeds.schemas import ImportOutcome, ImportResult

logger = logging.getLogger(__name__)

POLL_INTERVAL = timedelta(minutes=15)
LEASE_DURATION = timedelta(minutes=5)
# An unmodified calendar must still be read again, to extend its recurrences.
MAX_IMPORT_AGE = timedelta(days=1)


async def lease_feed(session: AsyncSession, condition: ColumnElement[bool]) -> Feed | None:
    """Lease one registered feed that meets `condition` and that no process is refreshing."""
    has_no_lease = or_(Feed.lease_expires_at.is_(None), Feed.lease_expires_at < func.now())
    feed = await session.scalar(
        select(Feed)
        .where(Feed.is_registered, has_no_lease, condition)
        .order_by(Feed.next_poll_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if feed is not None:
        now = datetime.now(UTC)
        feed.lease_expires_at = now + LEASE_DURATION
        feed.next_poll_at = now + POLL_INTERVAL
    await session.commit()
    return feed


async def release_feed(
    session: AsyncSession, feed: Feed, result: ImportResult, conditional_headers: dict[str, str]
) -> None:
    await session.execute(
        update(Feed)
        .where(Feed.id == feed.id)
        .values(
            lease_expires_at=None,
            last_result=result.model_dump(mode="json"),
            conditional_headers=conditional_headers,
        )
    )
    await session.commit()


async def fetch_and_import(context: AppContext, feed: Feed, is_conditional: bool) -> None:
    time_zone = context.settings.time_zone
    # The session takes a connection at its first statement, after fetching and parsing.
    async with context.database.create_session() as session:
        try:
            document = await fetch_url(
                feed.source, feed.conditional_headers if is_conditional else {}
            )
        except NotModifiedError:
            result = ImportResult(outcome=ImportOutcome.NOT_MODIFIED)
            await release_feed(session, feed, result, feed.conditional_headers)
            return
        parsed_feed = await parse_in_subprocess(document, time_zone)
        result = await import_items(session, feed.id, parsed_feed, time_zone)
        await release_feed(session, feed, result, document.conditional_headers)


async def record_failure(context: AppContext, feed: Feed, error: FeedError) -> None:
    result = ImportResult(
        outcome=ImportOutcome.FAILED, error_code=error.code, error_detail=str(error)
    )
    async with context.database.create_session() as session:
        await release_feed(session, feed, result, conditional_headers={})


async def refresh_feed(context: AppContext, feed: Feed, *, is_conditional: bool) -> None:
    """Refresh a leased feed, record the result and release the lease."""
    try:
        await fetch_and_import(context, feed, is_conditional)
    except FeedError as error:
        logger.warning("feed refresh failed: feed_id=%s: %s", feed.id, error)
        await record_failure(context, feed, error)
    except Exception as error:
        logger.exception("feed refresh failed: feed_id=%s", feed.id)
        await record_failure(context, feed, FeedError(f"unexpected {type(error).__name__}"))


async def poll_due_feeds(context: AppContext) -> None:
    while True:
        async with context.database.create_session() as session:
            feed = await lease_feed(session, Feed.next_poll_at <= func.now())
        if feed is None:
            return
        oldest_valid_import = datetime.now(UTC) - MAX_IMPORT_AGE
        is_recent = feed.imported_at is not None and feed.imported_at > oldest_valid_import
        await refresh_feed(context, feed, is_conditional=is_recent)
