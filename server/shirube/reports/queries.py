"""Loading reports with their steps."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    func,
    inspect,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from shirube.reports.errors import ReportNotFoundError
from shirube.reports.models import Report, ReportStatus, ReportStep

# The attributes of a Report, with each step as a dictionary.
ReportRow = dict[str, Any]

REPORT_COLUMNS = [
    attribute.class_attribute
    for attribute in inspect(Report).column_attrs
    if not attribute.deferred
]
ORDERED_STEPS: aggregate_order_by[Any] = aggregate_order_by(
    literal_column(ReportStep.__tablename__), ReportStep.order
)
STEPS = (
    select(func.coalesce(func.json_agg(ORDERED_STEPS), func.json_build_array(), type_=JSON))
    .where(ReportStep.report_id == Report.id)
    .label("steps")
)


def build_status_condition(status: ReportStatus) -> ColumnElement[bool]:
    """Inline `status`, because a generic plan cannot match a parameter to a partial index."""
    return Report.status == literal(status.value, literal_execute=True)


async def fetch_reports(session: AsyncSession, statement: Select[Report]) -> Sequence[ReportRow]:
    """Read plain rows, because building an ORM object for each step dominates a list request."""
    # One statement, so one snapshot: a second query could read steps edited after a withdrawal.
    rows = await session.execute(statement.with_only_columns(*REPORT_COLUMNS, STEPS))
    return [row._asdict() for row in rows]


async def fetch_report(
    session: AsyncSession, report_id: UUID, condition: ColumnElement[bool]
) -> ReportRow:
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
