from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.database import acquire_advisory_lock
from shirube.errors import ConflictError, ForbiddenError, NotFoundError, UnauthorizedError
from shirube.localization import Locale
from shirube.users.models import CONSOLE_ROLES, Role, User
from shirube.users.schemas import UserUpdate

STAFF_REMOVAL_LOCK_NAME = "staff-removal"


class UserNotFoundError(NotFoundError):
    code = "user_not_found"


class LastStaffError(ConflictError):
    code = "last_staff"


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


async def reject_last_staff(session: AsyncSession, user: User) -> None:
    """Raise if `user`, locked and about to be demoted or deleted, is the only staff user."""
    if user.role is not Role.STAFF:
        return
    # Held until the commit, so that two staff users cannot each count on the other remaining.
    await acquire_advisory_lock(session, STAFF_REMOVAL_LOCK_NAME)
    has_other_staff = exists().where(User.role == Role.STAFF, User.id != user.id)
    if not await session.scalar(select(has_other_staff)):
        raise LastStaffError(f"email={user.email} is the last user with role=staff")


async def change_role(session: AsyncSession, user_id: UUID, role: Role) -> User:
    user = await lock_user(session, user_id)
    if user is None:
        raise UserNotFoundError(f"user_id={user_id} does not exist")
    if role is not Role.STAFF:
        await reject_last_staff(session, user)
    user.role = role
    await session.commit()
    return user


async def grant_role(session: AsyncSession, email: str, role: Role) -> User:
    user = await get_or_create_user(session, email)
    return await change_role(session, user.id, role)
