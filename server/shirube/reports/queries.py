"""Loading reports with their steps."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from shirube.reports.errors import ReportNotFoundError
from shirube.reports.models import Report, ReportStatus


def build_status_condition(status: ReportStatus) -> ColumnElement[bool]:
    """Inline `status`, because a generic plan cannot match a parameter to a partial index."""
    return Report.status == literal(status.value, literal_execute=True)


async def fetch_reports(session: AsyncSession, statement: Select[Report]) -> Sequence[Report]:
    # One statement, so one snapshot: a second query could read steps edited after a withdrawal.
    reports = await session.scalars(statement.options(joinedload(Report.steps)))
    return reports.unique().all()


async def fetch_report(
    session: AsyncSession, report_id: UUID, condition: ColumnElement[bool]
) -> Report:
    reports = await fetch_reports(session, select(Report).where(Report.id == report_id, condition))
    if not reports:
        raise ReportNotFoundError(report_id)
    return reports[0]


async def lock_report(
    session: AsyncSession, report_id: UUID, *conditions: ColumnElement[bool]
) -> Report:
    """Take the row lock that every change needs, and read the steps after it is granted."""
    report = await session.scalar(
        select(Report)
        .where(Report.id == report_id, *conditions)
        .options(selectinload(Report.steps))
        .with_for_update()
    )
    if report is None:
        raise ReportNotFoundError(report_id)
    return report
