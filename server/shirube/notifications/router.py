from fastapi import APIRouter

from shirube.auth.dependencies import CurrentCaller
from shirube.context import Context, Session
from shirube.notifications import service
from shirube.notifications.delivery import run_delivery_sweeps
from shirube.notifications.schemas import NotificationRead, ReadReceipt
from shirube.schemas import ItemList

router = APIRouter(tags=["notifications"], lifespan=run_delivery_sweeps)


@router.get("/notifications")
async def list_notifications(
    caller: CurrentCaller, session: Session, context: Context
) -> ItemList[NotificationRead]:
    time_zone = context.settings.time_zone
    return ItemList(items=await service.list_notifications(session, caller.user, time_zone))


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    body: ReadReceipt, caller: CurrentCaller, session: Session
) -> None:
    await service.mark_notifications_read(session, caller.user.id, body.ids)
