from uuid import UUID

from pydantic import Field

from shirube.schemas import ApiModel
from shirube.users.models import Role

MAX_SEARCH_RESULTS = 50


class MemberRead(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    student_no: str | None
    faculty: str | None
    grad_year: int | None
    role: Role


class MemberSearchResult(ApiModel):
    items: list[MemberRead] = Field(max_length=MAX_SEARCH_RESULTS)
    has_more: bool = Field(description="True if more users match; a longer query narrows them.")


class RoleUpdate(ApiModel):
    role: Role
