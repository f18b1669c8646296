"""Published reports, as readers see them."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.errors import InvalidFieldError
from shirube.pagination import PAGE_SIZE
from shirube.reports.models import Report, ReportStatus
from shirube.reports.queries import ReportRow, build_status_condition, fetch_report, fetch_reports
from shirube.reports.request_schemas import ReportFilter, ReportPageQuery
from shirube.reports.schemas import ReportPage, ReportRead
from shirube.schemas import Instant

CURSOR_ADAPTER: TypeAdapter[tuple[datetime | None, UUID]] = TypeAdapter(tuple[Instant, UUID])


def encode_cursor(report: ReportRow) -> str:
    sort_key = (report["published_at"], report["id"])
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> tuple[datetime | None, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "invalid_cursor", "cursor is not a nextCursor") from error


def build_filter_conditions(report_filter: ReportFilter) -> list[ColumnElement[bool]]:
    conditions = [build_status_condition(ReportStatus.PUBLISHED)]
    if report_filter.industry is not None:
        conditions.append(Report.industry == report_filter.industry)
    if report_filter.grad_year is not None:
        conditions.append(Report.grad_year == report_filter.grad_year)
    return conditions


async def list_published_reports(session: AsyncSession, query: ReportPageQuery) -> ReportPage:
    statement = (
        select(Report)
        .where(*build_filter_conditions(query))
        .order_by(Report.published_at.desc(), Report.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if query.cursor is not None:
        sort_key = tuple_(Report.published_at, Report.id)
        statement = statement.where(sort_key < decode_cursor(query.cursor))
    reports = await fetch_reports(session, statement)
    return ReportPage(
        items=[ReportRead.model_validate(report) for report in reports[:PAGE_SIZE]],
        next_cursor=encode_cursor(reports[PAGE_SIZE - 1]) if len(reports) > PAGE_SIZE else None,
    )


async def get_published_report(session: AsyncSession, report_id: UUID) -> ReportRow:
    return await fetch_report(session, report_id, Report.status == ReportStatus.PUBLISHED)
