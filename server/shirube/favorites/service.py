from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.models import Event
from shirube.events.queries import get_visible_event
from shirube.favorites.models import Favorite
from shirube.users.schemas import UserRead
from shirube.users.service import lock_caller


async def list_favorites(session: AsyncSession, user_id: UUID) -> Sequence[Favorite]:
    statement = select(Favorite).where(Favorite.user_id == user_id).order_by(Favorite.created_at)
    return (await session.scalars(statement)).all()


async def add_favorite(session: AsyncSession, user: UserRead, event_id: UUID) -> None:
    await lock_caller(session, user.id)
    # FOR KEY SHARE keeps a draft from being deleted before the favourite references it.
    await session.execute(
        select(Event.id).where(Event.id == event_id).with_for_update(read=True, key_share=True)
    )
    await get_visible_event(session, event_id, user.role)
    await session.execute(
        insert(Favorite).values(user_id=user.id, event_id=event_id).on_conflict_do_nothing()
    )
    await session.commit()


async def remove_favorite(session: AsyncSession, user_id: UUID, event_id: UUID) -> None:
    await session.execute(
        delete(Favorite).where(Favorite.user_id == user_id, Favorite.event_id == event_id)
    )
    await session.commit()
