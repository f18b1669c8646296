from fastapi import APIRouter

from shirube.auth.dependencies import StaffCaller
from shirube.context import Session
from shirube.flags import service
from shirube.flags.models import Feature
from shirube.flags.schemas import FlagsRead, FlagWrite

router = APIRouter(tags=["flags"])


@router.get("/flags")
async def get_flags(session: Session) -> FlagsRead:
    return await service.get_flags(session)


@router.put("/flags/{name}")
async def set_flag(
    name: Feature, body: FlagWrite, caller: StaffCaller, session: Session
) -> FlagsRead:
    await service.set_flag(session, name, body.enabled)
    return await service.get_flags(session)
