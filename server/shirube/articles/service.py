from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.articles.models import Article
from shirube.articles.schemas import ArticleRead
from shirube.errors import NotFoundError
from shirube.pagination import Page, build_page, limit_to_page

NEWEST_ARTICLE_FIRST = (Article.published_at.desc(), Article.id)


class ArticleNotFoundError(NotFoundError):
    code = "article_not_found"


async def list_articles(session: AsyncSession, page: int) -> Page[ArticleRead]:
    statement = select(Article).order_by(*NEWEST_ARTICLE_FIRST)
    articles = await session.scalars(limit_to_page(statement, page))
    return build_page([ArticleRead.model_validate(article) for article in articles], page)


async def get_article(session: AsyncSession, article_id: UUID) -> Article:
    article = await session.get(Article, article_id)
    if article is None:
        raise ArticleNotFoundError(f"article_id={article_id} does not exist")
    return article
