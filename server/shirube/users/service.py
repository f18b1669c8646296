from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.errors import ForbiddenError, UnauthorizedError
from shirube.localization import Locale
from shirube.users.models import CONSOLE_ROLES, Role, User
from shirube.users.schemas import UserUpdate


async def get_or_create_user(session: AsyncSession, email: str, locale: Locale = Locale.EN) -> User:
    await session.execute(insert(User).values(email=email, locale=locale).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()


async def update_profile(session: AsyncSession, user_id: UUID, changes: UserUpdate) -> User:
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError(f"user_id={user_id} no longer exists")
    if changes.role is not None and user.role in CONSOLE_ROLES:
        raise ForbiddenError(f"role={user.role} cannot be changed through the profile")
    for field_name, value in changes.model_dump(exclude_unset=True).items():
        setattr(user, field_name, value)
    await session.commit()
    return user


async def grant_role(session: AsyncSession, email: str, role: Role) -> User:
    user = await get_or_create_user(session, email)
    user.role = role
    await session.commit()
    return user
