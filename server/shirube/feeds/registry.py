"""The feeds that the operator has registered."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.errors import ConflictError, NotFoundError
from shirube.events.models import HostBody
from shirube.feeds.models import Feed


class FeedNotFoundError(NotFoundError):
    code = "feed_not_found"


class FeedHostConflictError(ConflictError):
    code = "feed_host_conflict"


async def get_or_create_feed(session: AsyncSession, source: str, host_body: HostBody) -> Feed:
    await session.execute(
        insert(Feed).values(source=source, host_body=host_body).on_conflict_do_nothing()
    )
    feed = (await session.scalars(select(Feed).where(Feed.source == source))).one()
    if feed.is_registered and feed.host_body is not host_body:
        raise FeedHostConflictError(
            f"feed is registered with host_body={feed.host_body}; remove it first to change that"
        )
    feed.host_body = host_body
    return feed


async def register_feed(session: AsyncSession, url: str, host_body: HostBody) -> Feed:
    feed = await get_or_create_feed(session, url, host_body)
    feed.is_registered = True
    feed.next_poll_at = datetime.now(UTC)
    # Another source may have taken over items since this one was last imported.
    feed.conditional_headers = {}
    await session.commit()
    return feed


async def list_feeds(session: AsyncSession) -> Sequence[Feed]:
    statement = select(Feed).where(Feed.is_registered).order_by(Feed.created_at)
    return (await session.scalars(statement)).all()


async def get_feed(session: AsyncSession, id_or_url: UUID | str) -> Feed:
    column = Feed.id if isinstance(id_or_url, UUID) else Feed.source
    feed = await session.scalar(select(Feed).where(Feed.is_registered, column == id_or_url))
    if feed is None:
        raise FeedNotFoundError(f"feed={id_or_url} is not registered")
    return feed


async def unregister_feed(session: AsyncSession, id_or_url: UUID | str) -> Feed:
    feed = await get_feed(session, id_or_url)
    feed.is_registered = False
    await session.commit()
    return feed
