from typing import Annotated

from fastapi import APIRouter, Path

from shirube.auth.dependencies import CurrentCaller
from shirube.context import Context, Session
from shirube.push import service
from shirube.push.schemas import DeviceTokenWrite

router = APIRouter(tags=["push"])

TokenPath = Annotated[str, Path(max_length=1024, pattern=r"^[A-Za-z0-9_:.\[\]-]+$")]


@router.put("/device-tokens/{token}", status_code=204)
async def register_device_token(
    token: TokenPath,
    body: DeviceTokenWrite,
    caller: CurrentCaller,
    session: Session,
    context: Context,
) -> None:
    await service.register_device_token(session, context.push_gateway, caller, token, body.platform)


@router.delete("/device-tokens/{token}", status_code=204)
async def delete_device_token(token: TokenPath, caller: CurrentCaller, session: Session) -> None:
    await service.delete_device_token(session, caller, token)
