"""Applying a feed's articles. One that leaves its feed stays, as feeds list only the latest."""

from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shirube.articles.models import Article
from shirube.feeds.duplicates import find_duplicate_article_keys
from shirube.feeds.items import ArticleItem
from shirube.feeds.matching import ARTICLE_SIGNATURES, Identity, build_candidate_filter, match_links
from shirube.feeds.models import ArticleLink, Feed
from shirube.feeds.schemas import ImportResult


def build_identity(key: str, article: Article | ArticleItem) -> Identity:
    return Identity(key, article.title, article.published_at, article.source_url)


async def load_links(
    session: AsyncSession, feed: Feed, items: list[ArticleItem]
) -> dict[str, ArticleLink]:
    links = await session.scalars(
        select(ArticleLink)
        .options(joinedload(ArticleLink.article))
        .where(build_candidate_filter(ArticleLink, feed, [item.key for item in items]))
    )
    return match_links(
        feed,
        [build_identity(item.key, item) for item in items],
        {link: build_identity(link.key, link.article) for link in links},
        ARTICLE_SIGNATURES,
    )


def assign_fields(article: Article, item: ArticleItem) -> None:
    article.title = item.title
    article.body = item.body
    article.source_url = item.source_url
    article.published_at = item.published_at or article.published_at


async def import_articles(
    session: AsyncSession, feed: Feed, items: list[ArticleItem], result: ImportResult
) -> None:
    links = await load_links(session, feed, items)
    new_items = [item for item in items if item.key not in links]
    duplicate_keys = await find_duplicate_article_keys(session, feed, new_items)
    for item in items:
        if item.key in duplicate_keys:
            result.unchanged_count += 1
            continue
        if item.key not in links:
            article = Article(host_body=feed.host_body, published_at=datetime.now(UTC))
            assign_fields(article, item)
            session.add(ArticleLink(feed_id=feed.id, key=item.key, article=article))
            result.created_count += 1
            continue
        article = links[item.key].article
        assign_fields(article, item)
        if session.is_modified(article):
            result.updated_count += 1
        else:
            result.unchanged_count += 1
