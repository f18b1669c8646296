from fastapi import APIRouter

from shirube.account_deletion import service
from shirube.attachments.dependencies import PURGE_ATTACHMENTS
from shirube.auth.dependencies import CurrentCaller
from shirube.context import Session
from shirube.notifications.dependencies import DELIVER_NOTIFICATIONS

router = APIRouter(tags=["account_deletion"])


@router.delete("/me", status_code=204, dependencies=[DELIVER_NOTIFICATIONS, PURGE_ATTACHMENTS])
async def delete_account(caller: CurrentCaller, session: Session) -> None:
    await service.delete_account(session, caller.user.id)
