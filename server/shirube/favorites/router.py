from uuid import UUID

from fastapi import APIRouter

from shirube.auth.dependencies import CurrentCaller, require_feature
from shirube.context import Session
from shirube.favorites import service
from shirube.favorites.schemas import FavoriteRead
from shirube.flags.models import Feature
from shirube.schemas import ItemList

router = APIRouter(tags=["favorites"], dependencies=[require_feature(Feature.EVENTS)])


@router.get("/favorites")
async def list_favorites(caller: CurrentCaller, session: Session) -> ItemList[FavoriteRead]:
    favorites = await service.list_favorites(session, caller.user.id)
    return ItemList(items=[FavoriteRead.model_validate(favorite) for favorite in favorites])


@router.put("/favorites/{event_id}", status_code=204)
async def add_favorite(event_id: UUID, caller: CurrentCaller, session: Session) -> None:
    await service.add_favorite(session, caller.user, event_id)


@router.delete("/favorites/{event_id}", status_code=204)
async def remove_favorite(event_id: UUID, caller: CurrentCaller, session: Session) -> None:
    await service.remove_favorite(session, caller.user.id, event_id)
