from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shirube.auth.dependencies import ConsoleCaller, CurrentCaller, require_feature
from shirube.context import Session
from shirube.events import service, sync
from shirube.events.queries import get_visible_event
from shirube.events.schemas import EventCreate, EventRead, EventSync, EventUpdate
from shirube.flags.models import Feature
from shirube.notifications.dependencies import DELIVER_NOTIFICATIONS
from shirube.schemas import Instant

router = APIRouter(tags=["events"], dependencies=[require_feature(Feature.EVENTS)])


@router.get("/events")
async def sync_events(
    session: Session, updated_since: Annotated[Instant | None, Query(alias="updatedSince")] = None
) -> EventSync:
    return await sync.sync_events(session, updated_since)


@router.get("/events/{event_id}")
async def get_event(event_id: UUID, caller: CurrentCaller, session: Session) -> EventRead:
    return EventRead.model_validate(await get_visible_event(session, event_id, caller.user.role))


@router.post("/events", status_code=201)
async def create_event(body: EventCreate, caller: ConsoleCaller, session: Session) -> EventRead:
    return EventRead.model_validate(await service.create_event(session, body))


@router.patch("/events/{event_id}", dependencies=[DELIVER_NOTIFICATIONS])
async def update_event(
    event_id: UUID, body: EventUpdate, caller: ConsoleCaller, session: Session
) -> EventRead:
    return EventRead.model_validate(await service.update_event(session, event_id, body))
