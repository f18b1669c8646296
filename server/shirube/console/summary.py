"""The console's home screen."""

from collections.abc import Collection
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.advisor_messages.queries import IS_MESSAGE_DRAFT
from shirube.console.event_lists import list_today_events
from shirube.console.schemas import ConsoleSummary
from shirube.events.models import Event, EventStatus
from shirube.flags.models import Feature
from shirube.reports.models import ReportStatus
from shirube.reports.queries import build_status_condition


async def get_summary(
    session: AsyncSession, disabled_features: Collection[str], time_zone: ZoneInfo
) -> ConsoleSummary:
    async def count_rows(feature: Feature, condition: ColumnElement[bool]) -> int | None:
        if feature in disabled_features:
            return None
        return await session.scalar(select(func.count()).where(condition))

    has_events = Feature.EVENTS not in disabled_features
    return ConsoleSummary(
        today_events=await list_today_events(session, time_zone) if has_events else None,
        draft_event_count=await count_rows(Feature.EVENTS, Event.status == EventStatus.DRAFT),
        submitted_report_count=await count_rows(
            Feature.REPORTS, build_status_condition(ReportStatus.SUBMITTED)
        ),
        draft_message_count=await count_rows(Feature.ADVISOR_MESSAGES, IS_MESSAGE_DRAFT),
    )
