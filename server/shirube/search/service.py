"""Finds the rows that contain every term; those with more terms in their title come first."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable
from datetime import UTC, datetime
from functools import partial
from typing import TypeVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    cast,
    func,
    literal,
    select,
    text,
)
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
from shirube.database import Database
from shirube.events.models import Event, EventStatus
from shirube.events.schemas import EventRead
from shirube.flags.models import Feature
from shirube.reports.models import Report, ReportStatus, ReportStep
from shirube.reports.queries import build_status_condition, fetch_reports
from shirube.reports.schemas import ReportRead
from shirube.search.schemas import MAX_GROUP_SIZE, SearchResults
from shirube.search.terms import SearchTerm, parse_terms

T = TypeVar("T")
GroupSearch = Callable[[AsyncSession, list[SearchTerm]], Awaitable[list[T]]]

# The planner overestimates the step subqueries, and compiling them takes longer than running them.
DISABLE_JIT = text("SET LOCAL jit = off")


def match_text(search_text: SQLColumnExpression[str], term: SearchTerm) -> ColumnElement[bool]:
    # Unlike LIKE, strpos has no wildcard characters.
    return func.strpos(search_text, term.normalized_text) > 0


def match_title(search_text: SQLColumnExpression[str], term: SearchTerm) -> ColumnElement[bool]:
    return match_text(func.split_part(search_text, "\n", 1), term)


def count_matches(conditions: Iterable[ColumnElement[bool]]) -> ColumnElement[int]:
    return sum((cast(condition, Integer) for condition in conditions), start=literal(0))


async def search_events(session: AsyncSession, terms: list[SearchTerm]) -> list[EventRead]:
    rank = count_matches(match_title(Event.search_text, term) for term in terms)
    events = await session.scalars(
        select(Event)
        .where(Event.ends_at > datetime.now(UTC), Event.status != EventStatus.DRAFT)
        .where(*(match_text(Event.search_text, term) for term in terms))
        .order_by(rank.desc(), Event.starts_at, Event.id)
        .limit(MAX_GROUP_SIZE)
    )
    return [EventRead.model_validate(event) for event in events]


def match_report(term: SearchTerm) -> ColumnElement[bool]:
    return (
        Report.industry.in_(term.industries)
        | match_text(Report.search_text, term)
        | Report.steps.any(match_text(ReportStep.search_text, term))
    )


async def search_reports(session: AsyncSession, terms: list[SearchTerm]) -> list[ReportRead]:
    # The title that the app shows for a report is its industry and its company category.
    rank = count_matches(
        Report.industry.in_(term.industries) | match_title(Report.search_text, term)
        for term in terms
    )
    statement = (
        select(Report)
        .where(build_status_condition(ReportStatus.PUBLISHED))
        .where(*(match_report(term) for term in terms))
        .order_by(rank.desc(), Report.published_at.desc(), Report.id.desc())
        .limit(MAX_GROUP_SIZE)
    )
    await session.execute(DISABLE_JIT)
    return [ReportRead.model_validate(report) for report in await fetch_reports(session, statement)]


async def search_advisor_messages(
    reader_id: UUID, session: AsyncSession, terms: list[SearchTerm]
) -> list[AdvisorMessageRead]:
    rank = count_matches(match_title(AdvisorMessage.search_text, term) for term in terms)
    statement = (
        select_messages(reader_id)
        .where(IS_MESSAGE_PUBLISHED)
        .where(*(match_text(AdvisorMessage.search_text, term) for term in terms))
        .order_by(rank.desc(), *NEWEST_MESSAGE_FIRST)
        .limit(MAX_GROUP_SIZE)
    )
    return await fetch_messages(session, statement)


async def search_articles(session: AsyncSession, terms: list[SearchTerm]) -> list[ArticleRead]:
    rank = count_matches(match_title(Article.search_text, term) for term in terms)
    articles = await session.scalars(
        select(Article)
        .where(*(match_text(Article.search_text, term) for term in terms))
        .order_by(rank.desc(), *NEWEST_ARTICLE_FIRST)
        .limit(MAX_GROUP_SIZE)
    )
    return [ArticleRead.model_validate(article) for article in articles]


async def search_content(database: Database, caller: Caller, query: str) -> SearchResults:
    async with database.create_session() as session:
        terms = await parse_terms(session, query)

    async def search_group(feature: Feature, search: GroupSearch[T]) -> list[T]:
        if not terms or feature in caller.disabled_features:
            return []
        async with database.create_session() as group_session:
            return await search(group_session, terms)

    # No task holds one connection while it waits for another, so a full pool cannot deadlock.
    events, reports, messages, articles = await asyncio.gather(
        search_group(Feature.EVENTS, search_events),
        search_group(Feature.REPORTS, search_reports),
        search_group(Feature.ADVISOR_MESSAGES, partial(search_advisor_messages, caller.user.id)),
        search_group(Feature.ARTICLES, search_articles),
    )
    return SearchResults(
        events=events, reports=reports, advisor_messages=messages, articles=articles
    )
