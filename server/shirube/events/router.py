from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shirube.attachments.dependencies import PURGE_ATTACHMENTS
from shirube.auth.dependencies import ConsoleCaller, CurrentCaller, require_feature
from shirube.context import Session
from shirube.events import service, sync
from shirube.events.queries import get_visible_event
from shirube.events.schemas import (
    EventChangePreview,
    EventCreateRequest,
    EventRead,
    EventSync,
    EventUpdate,
)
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


@router.post("/events", status_code=201, dependencies=[DELIVER_NOTIFICATIONS])
async def create_event(
    body: EventCreateRequest, caller: ConsoleCaller, session: Session
) -> EventRead:
    return EventRead.model_validate(await service.create_event_once(session, body))


@router.patch("/events/{event_id}", dependencies=[DELIVER_NOTIFICATIONS])
async def update_event(
    event_id: UUID, body: EventUpdate, caller: ConsoleCaller, session: Session
) -> EventRead:
    return EventRead.model_validate(await service.update_event(session, event_id, body))


@router.post("/events/{event_id}/change-preview")
async def preview_event_changes(
    event_id: UUID, body: EventUpdate, caller: ConsoleCaller, session: Session
) -> EventChangePreview:
    return await service.preview_event_changes(session, event_id, body)


@router.delete("/events/{event_id}", status_code=204, dependencies=[PURGE_ATTACHMENTS])
async def delete_draft_event(event_id: UUID, caller: ConsoleCaller, session: Session) -> None:
    await service.delete_draft(session, event_id)
