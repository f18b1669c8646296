from fastapi import APIRouter

from shirube.auth.dependencies import CurrentCaller
from shirube.context import Session
from shirube.users import service
from shirube.users.schemas import UserRead, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(caller: CurrentCaller) -> UserRead:
    return caller.user


@router.patch("/me")
async def update_profile(body: UserUpdate, caller: CurrentCaller, session: Session) -> UserRead:
    return UserRead.model_validate(await service.update_profile(session, caller.user.id, body))
