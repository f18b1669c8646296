from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from shirube.auth.dependencies import require_role
from shirube.context import Context, Session
from shirube.events.schemas import EventRead
from shirube.feeds import missing_events, polling, registry
from shirube.feeds.models import Feed
from shirube.feeds.schemas import DecisionCreate, FeedRead, MissingEventRead
from shirube.notifications.dependencies import DELIVER_NOTIFICATIONS
from shirube.periodic import create_periodic_lifespan
from shirube.schemas import ItemList
from shirube.users.models import Role

DUE_CHECK_INTERVAL = timedelta(seconds=15)

router = APIRouter(
    tags=["feeds"],
    dependencies=[require_role(Role.STAFF)],
    lifespan=create_periodic_lifespan(polling.poll_due_feeds, DUE_CHECK_INTERVAL),
)


@router.get("/feeds")
async def list_feeds(session: Session) -> ItemList[FeedRead]:
    feeds = await registry.list_feeds(session)
    return ItemList(items=[FeedRead.model_validate(feed) for feed in feeds])


@router.post("/feeds/{feed_id}/refresh", status_code=202)
async def refresh_feed(
    feed_id: UUID, session: Session, context: Context, background_tasks: BackgroundTasks
) -> FeedRead:
    """Start a refresh unless one is running. Poll `GET /feeds` until `isRefreshing` is false."""
    feed = await registry.get_feed(session, feed_id)
    if await polling.lease_feed(session, Feed.id == feed_id):
        background_tasks.add_task(polling.refresh_feed, context, feed, is_conditional=False)
    return FeedRead.model_validate(feed)


@router.get("/feeds/missing-events")
async def list_missing_events(session: Session) -> ItemList[MissingEventRead]:
    """List the upcoming events that have left their feed and await a decision."""
    links = await missing_events.list_awaiting_links(session)
    return ItemList(items=[MissingEventRead.model_validate(link) for link in links])


@router.post("/feeds/missing-events/{event_id}/decision", dependencies=[DELIVER_NOTIFICATIONS])
async def decide_missing_event(event_id: UUID, body: DecisionCreate, session: Session) -> EventRead:
    return EventRead.model_validate(await missing_events.apply_decision(session, event_id, body))
