"""When writers first took each kind of step, relative to their graduation."""

from datetime import date, datetime

from sqlalchemy import Integer, Select, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.reports.models import Report, ReportStep
from shirube.reports.reading import build_filter_conditions
from shirube.reports.request_schemas import ReportFilter
from shirube.reports.schemas import ReportTimeline, StepQuartiles
from shirube.settings import Settings
from shirube.step_kind import StepKind

MIN_WRITER_COUNT = 5
DAYS_PER_WEEK = 7


def round_to_week(day_offset: float) -> int:
    """A quartile can equal one writer's value, so the exact day is not returned."""
    return round(day_offset / DAYS_PER_WEEK) * DAYS_PER_WEEK


def select_quartiles(
    report_filter: ReportFilter, graduation_month: int
) -> Select[StepKind, int, list[float]]:
    day_offset = ReportStep.date - func.make_date(Report.grad_year, graduation_month, 1)
    # A writer counts once however many reports they wrote; an orphaned report is its own writer.
    writer_id = func.coalesce(Report.author_id, Report.id)
    first_steps = (
        select(ReportStep.kind, func.min(day_offset, type_=Integer).label("day_offset"))
        .join(Report)
        .where(*build_filter_conditions(report_filter))
        .group_by(writer_id, ReportStep.kind)
        .subquery()
    )
    quartiles = func.percentile_cont(array([0.25, 0.5, 0.75])).within_group(
        first_steps.c.day_offset
    )
    return (
        select(first_steps.c.kind, func.count(), quartiles)
        .group_by(first_steps.c.kind)
        .having(func.count() >= MIN_WRITER_COUNT)
    )


def get_reader_day_offset(grad_year: int | None, settings: Settings) -> int | None:
    if grad_year is None:
        return None
    today = datetime.now(settings.time_zone).date()
    return (today - date(grad_year, settings.graduation_month, 1)).days


async def get_report_timeline(
    session: AsyncSession,
    settings: Settings,
    report_filter: ReportFilter,
    reader_grad_year: int | None,
) -> ReportTimeline:
    count_statement = select(func.count(Report.id)).where(*build_filter_conditions(report_filter))
    report_count = (await session.scalars(count_statement)).one()
    rows = await session.execute(select_quartiles(report_filter, settings.graduation_month))
    items = [
        StepQuartiles(
            kind=kind,
            writer_count=writer_count,
            lower_quartile=round_to_week(lower_quartile),
            median=round_to_week(median),
            upper_quartile=round_to_week(upper_quartile),
        )
        for kind, writer_count, (lower_quartile, median, upper_quartile) in rows
    ]
    return ReportTimeline(
        report_count=report_count,
        min_writer_count=MIN_WRITER_COUNT,
        graduation_month=settings.graduation_month,
        reader_day_offset=get_reader_day_offset(reader_grad_year, settings),
        items=sorted(items, key=lambda item: list(StepKind).index(item.kind)),
    )
