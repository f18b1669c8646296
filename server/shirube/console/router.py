from fastapi import APIRouter

from shirube.auth.dependencies import ConsoleCaller, require_feature
from shirube.console import event_lists, summary
from shirube.console.schemas import ConsoleEvent, ConsoleSummary, EventGroup
from shirube.context import Context, Session
from shirube.flags.models import Feature
from shirube.pagination import Page, PageNumber

router = APIRouter(tags=["console"])


@router.get("/console/summary")
async def get_console_summary(
    caller: ConsoleCaller, session: Session, context: Context
) -> ConsoleSummary:
    return await summary.get_summary(session, caller.disabled_features, context.settings.time_zone)


@router.get("/console/events", dependencies=[require_feature(Feature.EVENTS)])
async def list_console_events(
    caller: ConsoleCaller,
    session: Session,
    group: EventGroup = EventGroup.UPCOMING,
    page: PageNumber = 1,
) -> Page[ConsoleEvent]:
    return await event_lists.list_events(session, group, page)
