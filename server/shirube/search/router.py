from typing import Annotated

from fastapi import APIRouter, Query

from shirube.auth.dependencies import CurrentCaller
from shirube.context import Session
from shirube.search import service
from shirube.search.schemas import SearchQuery, SearchResults

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_content(
    parameters: Annotated[SearchQuery, Query()], caller: CurrentCaller, session: Session
) -> SearchResults:
    return await service.search_content(session, caller, parameters.query)
