"""When writers first took each kind of step, relative to their graduation."""

from datetime import date, datetime

from sqlalchemy import Subquery, func, select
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


def build_step_quartiles(kind: StepKind, writer_count: int, offsets: list[float]) -> StepQuartiles:
    lower_quartile, median, upper_quartile = map(round_to_week, offsets)
    return StepQuartiles(
        kind=kind,
        writer_count=writer_count,
        lower_quartile=lower_quartile,
        median=median,
        upper_quartile=upper_quartile,
    )


def select_first_offsets(report_filter: ReportFilter, graduation_month: int) -> Subquery:
    """Select a row per writer and a column per kind; a row per pair spills the hash to disk."""
    day_offset = ReportStep.date - func.make_date(Report.grad_year, graduation_month, 1)
    # A writer counts once however many reports they wrote; an orphaned report is its own writer.
    writer_id = func.coalesce(Report.author_id, Report.id)
    columns = [
        func.min(day_offset).filter(ReportStep.kind == kind).label(kind.value) for kind in StepKind
    ]
    return (
        select(*columns)
        .join_from(ReportStep, Report)
        .where(*build_filter_conditions(report_filter))
        .group_by(writer_id)
        .subquery()
    )


async def list_step_quartiles(
    session: AsyncSession, report_filter: ReportFilter, graduation_month: int
) -> list[StepQuartiles]:
    columns = select_first_offsets(report_filter, graduation_month).columns
    percentiles = func.percentile_cont(array([0.25, 0.5, 0.75]))
    statement = select(
        *(func.count(columns[kind]).label(f"{kind}_count") for kind in StepKind),
        *(percentiles.within_group(columns[kind]).label(f"{kind}_quartiles") for kind in StepKind),
    )
    row = (await session.execute(statement)).mappings().one()
    return [
        build_step_quartiles(kind, row[f"{kind}_count"], row[f"{kind}_quartiles"])
        for kind in StepKind
        if row[f"{kind}_count"] >= MIN_WRITER_COUNT
    ]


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
    return ReportTimeline(
        report_count=report_count,
        min_writer_count=MIN_WRITER_COUNT,
        graduation_month=settings.graduation_month,
        reader_day_offset=get_reader_day_offset(reader_grad_year, settings),
        items=await list_step_quartiles(session, report_filter, settings.graduation_month),
    )
