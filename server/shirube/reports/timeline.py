"""When writers first took each kind of step, relative to their graduation."""

from datetime import date, datetime

from sqlalchemy import Integer, RowMapping, Subquery, cast, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.reports.models import EPOCH, Report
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


def build_step_quartiles(kind: StepKind, writer_count: int, offsets: list[float]) -> StepQuartiles:
    lower_quartile, median, upper_quartile = map(round_to_week, offsets)
    return StepQuartiles(
        kind=kind,
        writer_count=writer_count,
        lower_quartile=lower_quartile,
        median=median,
        upper_quartile=upper_quartile,
    )


def select_writers(report_filter: ReportFilter, graduation_month: int) -> Subquery:
    """Select a row per writer, with its report count and the first day offset of each kind."""
    graduation_day = func.make_date(Report.grad_year, graduation_month, 1) - EPOCH
    first_offsets = [
        func.min(cast(Report.first_step_days[kind.value], Integer) - graduation_day).label(
            kind.value
        )
        for kind in StepKind
    ]
    # A writer counts once however many reports they wrote; an orphaned report is its own writer.
    writer_id = func.coalesce(Report.author_id, Report.id)
    return (
        select(func.count().label("report_count"), *first_offsets)
        .where(*build_filter_conditions(report_filter))
        .group_by(writer_id)
        .subquery()
    )


async def fetch_statistics(
    session: AsyncSession, report_filter: ReportFilter, graduation_month: int
) -> RowMapping:
    columns = select_writers(report_filter, graduation_month).columns
    percentiles = func.percentile_cont(array([0.25, 0.5, 0.75]))
    statement = select(
        func.coalesce(func.sum(columns.report_count), 0).label("report_count"),
        *(func.count(columns[kind]).label(f"{kind}_count") for kind in StepKind),
        *(percentiles.within_group(columns[kind]).label(f"{kind}_quartiles") for kind in StepKind),
    )
    return (await session.execute(statement)).mappings().one()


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
    row = await fetch_statistics(session, report_filter, settings.graduation_month)
    return ReportTimeline(
        report_count=row["report_count"],
        min_writer_count=MIN_WRITER_COUNT,
        graduation_month=settings.graduation_month,
        reader_day_offset=get_reader_day_offset(reader_grad_year, settings),
        items=[
            build_step_quartiles(kind, row[f"{kind}_count"], row[f"{kind}_quartiles"])
            for kind in StepKind
            if row[f"{kind}_count"] >= MIN_WRITER_COUNT
        ],
    )
