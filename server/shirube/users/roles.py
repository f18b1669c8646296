"""Granting roles, with the rule that one staff user always remains."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.database import acquire_advisory_lock
from shirube.errors import ConflictError, NotFoundError
from shirube.users.models import Role, User
from shirube.users.service import get_or_create_user, lock_user

STAFF_REMOVAL_LOCK_NAME = "staff-removal"


class UserNotFoundError(NotFoundError):
    code = "user_not_found"


class LastStaffError(ConflictError):
    code = "last_staff"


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
