"""Finds the rows that contain every term; those with more terms in their title come first."""

from uuid import UUID

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, cast, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.advisor_messages.models import AdvisorMessage
from shirube.advisor_messages.queries import (
    IS_MESSAGE_PUBLISHED,
    NEWEST_MESSAGE_FIRST,
    fetch_messages,
    select_messages,
)
from shirube.advisor_messages.schemas import AdvisorMessageRead
from shirube.articles.models import Article
from shirube.articles.schemas import ArticleRead
from shirube.articles.service import NEWEST_ARTICLE_FIRST
from shirube.auth.sessions import Caller
from shirube.events.models import Event
from shirube.events.queries import build_upcoming_condition
from shirube.events.schemas import EventRead
from shirube.flags.models import Feature
from shirube.reports.models import Report, ReportStatus
from shirube.reports.queries import build_status_condition, fetch_reports
from shirube.reports.schemas import ReportRead
from shirube.search.matching import match_indexed_text, match_text
from shirube.search.schemas import MAX_GROUP_SIZE, SearchResults
from shirube.search.terms import parse_terms


def count_matches(search_title: SQLColumnExpression[str], terms: list[str]) -> ColumnElement[int]:
    return sum((cast(match_text(search_title, term), Integer) for term in terms), start=literal(0))


async def search_events(session: AsyncSession, terms: list[str]) -> list[EventRead]:
    # Events have no n-gram index: few are upcoming, and every reservation rewrites its event.
    events = await session.scalars(
        select(Event)
        .where(build_upcoming_condition())
        .where(*(match_text(Event.search_text, term) for term in terms))
        .order_by(count_matches(Event.search_title, terms).desc(), Event.starts_at, Event.id)
        .limit(MAX_GROUP_SIZE)
    )
    return [EventRead.model_validate(event) for event in events]


async def search_reports(session: AsyncSession, terms: list[str]) -> list[ReportRead]:
    rank = count_matches(Report.search_title, terms)
    statement = (
        select(Report)
        .where(build_status_condition(ReportStatus.PUBLISHED))
        .where(*(match_indexed_text(Report.search_text, term) for term in terms))
        .order_by(rank.desc(), Report.published_at.desc(), Report.id.desc())
        .limit(MAX_GROUP_SIZE)
    )
    return [ReportRead.model_validate(report) for report in await fetch_reports(session, statement)]


async def search_advisor_messages(
    session: AsyncSession, terms: list[str], reader_id: UUID
) -> list[AdvisorMessageRead]:
    statement = (
        select_messages(reader_id)
        .where(IS_MESSAGE_PUBLISHED)
        .where(*(match_indexed_text(AdvisorMessage.search_text, term) for term in terms))
        .order_by(count_matches(AdvisorMessage.search_title, terms).desc(), *NEWEST_MESSAGE_FIRST)
        .limit(MAX_GROUP_SIZE)
    )
    return await fetch_messages(session, statement)


async def search_articles(session: AsyncSession, terms: list[str]) -> list[ArticleRead]:
    articles = await session.scalars(
        select(Article)
        .where(*(match_indexed_text(Article.search_text, term) for term in terms))
        .order_by(count_matches(Article.search_title, terms).desc(), *NEWEST_ARTICLE_FIRST)
        .limit(MAX_GROUP_SIZE)
    )
    return [ArticleRead.model_validate(article) for article in articles]


async def search_content(session: AsyncSession, caller: Caller, query: str) -> SearchResults:
    results = SearchResults(events=[], reports=[], advisor_messages=[], articles=[])
    terms = await parse_terms(session, query)
    if not terms:
        return results
    if Feature.EVENTS not in caller.disabled_features:
        results.events = await search_events(session, terms)
    if Feature.REPORTS not in caller.disabled_features:
        results.reports = await search_reports(session, terms)
    if Feature.ADVISOR_MESSAGES not in caller.disabled_features:
        results.advisor_messages = await search_advisor_messages(session, terms, caller.user.id)
    if Feature.ARTICLES not in caller.disabled_features:
        results.articles = await search_articles(session, terms)
    return results
