from uuid import UUID

from fastapi import APIRouter

from shirube.articles import service
from shirube.articles.schemas import ArticleRead
from shirube.auth.dependencies import require_feature
from shirube.context import Session
from shirube.flags.models import Feature
from shirube.pagination import Page, PageNumber

router = APIRouter(tags=["articles"], dependencies=[require_feature(Feature.ARTICLES)])


@router.get("/articles")
async def list_articles(session: Session, page: PageNumber = 1) -> Page[ArticleRead]:
    return await service.list_articles(session, page)


@router.get("/articles/{article_id}")
async def get_article(article_id: UUID, session: Session) -> ArticleRead:
    return ArticleRead.model_validate(await service.get_article(session, article_id))
