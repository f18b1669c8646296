from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.errors import ForbiddenError, UnauthorizedError
from shirube.localization import Locale
from shirube.users.models import CONSOLE_ROLES, User
from shirube.users.schemas import UserUpdate


async def get_or_create_user(session: AsyncSession, email: str, locale: Locale = Locale.EN) -> User:
    await session.execute(insert(User).values(email=email, locale=locale).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()


async def lock_user(session: AsyncSession, user_id: UUID) -> User | None:
    # FOR NO KEY UPDATE, which does not block inserts of rows that reference the user.
    return await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_caller(session: AsyncSession, user_id: UUID) -> User:
    """Lock the authenticated user, whose account a concurrent request may have deleted.

    Call this before inserting a row that references the caller.
    """
    user = await lock_user(session, user_id)
    if user is None:
        raise UnauthorizedError(f"user_id={user_id} no longer exists")
    return user


async def update_profile(session: AsyncSession, user_id: UUID, changes: UserUpdate) -> User:
    user = await lock_caller(session, user_id)
    if changes.role is not None and user.role in CONSOLE_ROLES:
        raise ForbiddenError(f"role={user.role} cannot be changed through the profile")
    for field_name, value in changes.model_dump(exclude_unset=True).items():
        setattr(user, field_name, value)
    await session.commit()
    return user
