"""Recognizing the items that another feed has already imported."""

from collections.abc import Hashable
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from shirube.articles.models import Article
from shirube.events.models import Event
from shirube.feeds.items import ArticleItem, EventContent, EventItem
from shirube.feeds.models import ArticleLink, EventLink, Feed, ListingState


def build_other_feed_condition(feed: Feed) -> ColumnElement[bool]:
    """Two sources that were each imported once are independent of each other."""
    return (Feed.id != feed.id) & (true() if feed.is_registered else Feed.is_registered)


def list_fingerprints(key: str, content_digest: str, event: Event | EventContent) -> list[Hashable]:
    """Two listings that share a fingerprint are one event. A key alone can be as weak as "1"."""
    # An upcoming event may have moved in only one of the feeds so far.
    past_start = event.starts_at if event.starts_at <= datetime.now(UTC) else None
    fingerprints: list[Hashable] = [content_digest, (key, event.title, past_start)]
    if event.source_url:
        url = str(event.source_url)
        fingerprints += [(key, url, past_start), (url, event.title, event.starts_at)]
    return fingerprints


async def find_duplicate_event_links(
    session: AsyncSession, feed: Feed, items: list[EventItem]
) -> dict[str, EventLink]:
    """Return, by the key of each of `items` that has one, the link that another feed holds."""
    digest_by_key = {item.key: item.content.compute_digest() for item in items}
    urls = {str(item.content.source_url) for item in items if item.content.source_url}
    links = await session.scalars(
        select(EventLink)
        .join(EventLink.event)
        .join(Feed, Feed.id == EventLink.feed_id)
        .options(contains_eager(EventLink.event))
        .where(
            build_other_feed_condition(feed),
            or_(
                EventLink.key.in_(digest_by_key.keys()),
                EventLink.content_digest.in_(digest_by_key.values()),
                Event.source_url.in_(urls),
            ),
        )
    )
    link_by_fingerprint = {
        fingerprint: link
        for link in links
        for fingerprint in list_fingerprints(link.key, link.content_digest, link.event)
    }
    return {
        item.key: link_by_fingerprint[fingerprint]
        for item in items
        for fingerprint in list_fingerprints(item.key, digest_by_key[item.key], item.content)
        if fingerprint in link_by_fingerprint
    }


async def is_listed_by_registered_feed(session: AsyncSession, link: EventLink) -> bool:
    """Return whether a polled feed still lists the event of `link`."""
    owner = await session.get_one(Feed, link.feed_id)
    return owner.is_registered and link.state is ListingState.LISTED


async def find_duplicate_article_keys(
    session: AsyncSession, feed: Feed, items: list[ArticleItem]
) -> set[str]:
    """Return the keys of `items` that another feed lists with the same link, title and date."""
    rows = await session.execute(
        select(Article.source_url, Article.title, Article.published_at)
        .join(ArticleLink)
        .join(Feed)
        .where(
            build_other_feed_condition(feed),
            Article.source_url.in_({item.source_url for item in items if item.source_url}),
        )
    )
    # None matches an item without a date.
    fingerprints = {(url, title, date) for url, title, stored in rows for date in (stored, None)}
    return {
        item.key
        for item in items
        if (item.source_url, item.title, item.published_at) in fingerprints
    }
