from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shirube.auth.dependencies import StaffCaller
from shirube.context import Session
from shirube.members import service
from shirube.members.schemas import MemberRead, MemberSearchResult, RoleUpdate
from shirube.schemas import SINGLE_LINE, ItemList
from shirube.users.roles import change_role

router = APIRouter(tags=["members"])


@router.get("/members")
async def list_console_members(caller: StaffCaller, session: Session) -> ItemList[MemberRead]:
    """List the staff and the advisors."""
    users = await service.list_console_members(session)
    return ItemList(items=[MemberRead.model_validate(user) for user in users])


@router.get("/members/search")
async def search_members(
    query: Annotated[str, Query(max_length=254), SINGLE_LINE], caller: StaffCaller, session: Session
) -> MemberSearchResult:
    """Find users of any role by name, e-mail address or student number."""
    return await service.search_members(session, query)


@router.put("/members/{user_id}/role")
async def change_member_role(
    user_id: UUID, body: RoleUpdate, caller: StaffCaller, session: Session
) -> MemberRead:
    """Grant a role; `student` revokes a console role."""
    return MemberRead.model_validate(await change_role(session, user_id, body.role))
