"""Listing and finding users for the staff console."""

import re
import unicodedata
from collections.abc import Sequence

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.members.schemas import MAX_SEARCH_RESULTS, MemberRead, MemberSearchResult
from shirube.search.matching import match_indexed_text
from shirube.users.models import CONSOLE_ROLES, User

EMAIL_TAG = re.compile(r"\+[^@\s]*(?=@)")


async def list_console_members(session: AsyncSession) -> Sequence[User]:
    statement = (
        select(User).where(User.role.in_(CONSOLE_ROLES)).order_by(User.display_name, User.email)
    )
    return (await session.scalars(statement)).all()


def split_query(query: str) -> list[str]:
    """Fold width and case, and drop the `+tag` that stored addresses never have."""
    return EMAIL_TAG.sub("", unicodedata.normalize("NFKC", query).lower()).split()


async def search_members(session: AsyncSession, query: str) -> MemberSearchResult:
    """Find the users who match every term of `query`; an exact identifier sorts first."""
    terms = split_query(query)
    if not terms:
        return MemberSearchResult(items=[], has_more=False)
    identifier = "".join(terms)
    is_exact_match = or_(User.email == identifier, User.student_no == identifier.upper())
    result = await session.scalars(
        select(User)
        .where(*(match_indexed_text(User.search_text, term) for term in terms))
        .order_by(is_exact_match.is_(True).desc(), User.display_name, User.email)
        .limit(MAX_SEARCH_RESULTS + 1)
    )
    users = result.all()
    return MemberSearchResult(
        items=[MemberRead.model_validate(user) for user in users[:MAX_SEARCH_RESULTS]],
        has_more=len(users) > MAX_SEARCH_RESULTS,
    )
