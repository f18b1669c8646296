from uuid import UUID

from fastapi import APIRouter

from shirube.auth.dependencies import CurrentCaller, require_feature
from shirube.context import Session
from shirube.events.schemas import EventRead
from shirube.flags.models import Feature
from shirube.schedule import agenda, service
from shirube.schedule.schemas import ScheduleItemList, ScheduleItemRead, ScheduleItemWrite
from shirube.schemas import ItemList

router = APIRouter(tags=["schedule"], dependencies=[require_feature(Feature.SCHEDULE)])


@router.get("/schedule-items")
async def list_schedule_items(caller: CurrentCaller, session: Session) -> ScheduleItemList:
    items = await service.list_items(session, caller.user.id)
    return ScheduleItemList(items=[ScheduleItemRead.model_validate(item) for item in items])


@router.put("/schedule-items/{item_id}")
async def save_schedule_item(
    item_id: UUID, body: ScheduleItemWrite, caller: CurrentCaller, session: Session
) -> ScheduleItemRead:
    item = await service.save_item(session, caller.user.id, item_id, body)
    return ScheduleItemRead.model_validate(item)


@router.delete("/schedule-items/{item_id}", status_code=204)
async def delete_schedule_item(item_id: UUID, caller: CurrentCaller, session: Session) -> None:
    await service.delete_item(session, caller.user.id, item_id)


@router.get("/schedule/past-events", dependencies=[require_feature(Feature.EVENTS)])
async def list_past_events(caller: CurrentCaller, session: Session) -> ItemList[EventRead]:
    """List the ended events that the caller reserved, favourited or linked."""
    events = await agenda.list_past_events(session, caller.user.id)
    return ItemList(items=[EventRead.model_validate(event) for event in events])
