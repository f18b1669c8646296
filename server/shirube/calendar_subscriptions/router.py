from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool

from shirube.auth.dependencies import CurrentCaller, require_feature
from shirube.calendar_subscriptions import service
from shirube.calendar_subscriptions.entries import list_entries
from shirube.calendar_subscriptions.schemas import CalendarSubscriptionRead
from shirube.calendar_subscriptions.serialization import serialize_calendar
from shirube.context import Context, Session
from shirube.flags.models import Feature

# Reading and revoking need no feature flag, so that a user can always withdraw an address.
router = APIRouter(tags=["calendar_subscriptions"])


@router.get("/calendar-subscription")
async def get_calendar_subscription(
    caller: CurrentCaller, session: Session, context: Context
) -> CalendarSubscriptionRead:
    subscription = await service.find_subscription(session, caller.user.id)
    url = service.build_url(subscription, context.settings) if subscription else None
    return CalendarSubscriptionRead(url=url)


@router.put("/calendar-subscription", dependencies=[require_feature(Feature.SCHEDULE)])
async def create_calendar_subscription(
    caller: CurrentCaller, session: Session, context: Context
) -> CalendarSubscriptionRead:
    """Create the caller's subscription, or return the existing one."""
    subscription = await service.get_or_create_subscription(session, caller.user.id)
    return CalendarSubscriptionRead(url=service.build_url(subscription, context.settings))


@router.delete("/calendar-subscription", status_code=204)
async def revoke_calendar_subscription(caller: CurrentCaller, session: Session) -> None:
    await service.revoke_subscription(session, caller.user.id)


@router.get(
    service.CALENDAR_PATH,
    response_class=Response,
    responses={200: {"content": {"text/calendar": {"schema": {"type": "string"}}}}},
)
async def get_calendar(secret: str, context: Context) -> Response:
    """Serve the agenda to a calendar app. `secret` is the only credential."""
    async with context.database.create_session() as session:
        user = await service.get_subscriber(session, secret, context.settings)
        entries = await list_entries(session, user, context.settings.time_zone)
    # Serialization is CPU-bound, so it holds neither a connection nor the event loop.
    content = await run_in_threadpool(serialize_calendar, user.id, entries)
    return Response(content, media_type="text/calendar")
