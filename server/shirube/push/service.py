from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.auth.models import UserSession
from shirube.auth.sessions import Caller
from shirube.errors import UnauthorizedError
from shirube.push.gateway import PushGateway
from shirube.push.models import DevicePlatform, DeviceToken
from shirube.users.service import lock_caller


async def lock_caller_session(session: AsyncSession, caller: Caller) -> None:
    """Keep a sign-out or an account deletion from removing the rows that a token references."""
    await lock_caller(session, caller.user.id)
    key_share = {"read": True, "key_share": True}
    if await session.get(UserSession, caller.session_id, with_for_update=key_share) is None:
        raise UnauthorizedError(f"session_id={caller.session_id} has ended")


async def register_device_token(
    session: AsyncSession,
    gateway: PushGateway,
    caller: Caller,
    token: str,
    platform: DevicePlatform,
) -> None:
    """Assign `token` to the caller, replacing any previous user of the same device."""
    values = {"platform": platform, "user_id": caller.user.id, "session_id": caller.session_id}
    await gateway.register(DeviceToken(token=token, **values))
    await lock_caller_session(session, caller)
    await session.execute(
        insert(DeviceToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_={**values, "updated_at": func.now()})
    )
    await session.commit()


async def delete_device_token(session: AsyncSession, caller: Caller, token: str) -> None:
    await session.execute(
        delete(DeviceToken).where(DeviceToken.token == token, DeviceToken.user_id == caller.user.id)
    )
    await session.commit()
