"""Listing and finding users for the staff console."""

import re
import unicodedata
from collections.abc import Sequence

from sqlalchemy import Text, any_, func, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.members.schemas import MAX_SEARCH_RESULTS, MemberRead, MemberSearchResult
from shirube.search.matching import match_indexed_text, match_text
from shirube.users.models import CONSOLE_ROLES, User

EMAIL_TAG = re.compile(r"\+[^@\s]*(?=@)")
NAME_ORDER = (User.display_name, User.email)
SCANNED_USER_COUNT = 500


async def list_console_members(session: AsyncSession) -> Sequence[User]:
    statement = select(User).where(User.role.in_(CONSOLE_ROLES)).order_by(*NAME_ORDER)
    return (await session.scalars(statement)).all()


async def split_query(session: AsyncSession, query: str) -> list[str]:
    """Fold width and case, and drop the `+tag` that stored addresses never have."""
    text = EMAIL_TAG.sub("", unicodedata.normalize("NFKC", query))
    # PostgreSQL folds the case, as it does for search_text; Python's rules differ, as for "İ".
    return (await session.scalars(select(func.lower(text, type_=Text)))).one().split()


async def list_matching_users(session: AsyncSession, terms: list[str]) -> Sequence[User]:
    """Return up to MAX_SEARCH_RESULTS + 1 users: exact identifiers first, then by name."""
    identifier = "".join(terms)
    is_exact_match = or_(User.email == identifier, User.student_no == identifier.upper())
    statement = (
        select(User)
        .order_by(is_exact_match.is_(True).desc(), *NAME_ORDER)
        .limit(MAX_SEARCH_RESULTS + 1)
    )
    # The n-gram index reads every match, which is slow for a common term such as the domain.
    # If the users who sort first already fill the result, no other user can be in it.
    leading_ids = union(
        select(User.id).where(is_exact_match),
        select(User.id).order_by(*NAME_ORDER).limit(SCANNED_USER_COUNT),
    )
    # An array, because PostgreSQL plans IN as a join that scans every user.
    is_leading = User.id == any_(func.array(leading_ids.scalar_subquery()))
    conditions = [match_text(User.search_text, term) for term in terms]
    users = (await session.scalars(statement.where(is_leading, *conditions))).all()
    if len(users) > MAX_SEARCH_RESULTS:
        return users
    conditions = [match_indexed_text(User.search_text, term) for term in terms]
    return (await session.scalars(statement.where(*conditions))).all()


async def search_members(session: AsyncSession, query: str) -> MemberSearchResult:
    """Find the users who match every term of `query`."""
    terms = await split_query(session, query)
    users = await list_matching_users(session, terms) if terms else []
    return MemberSearchResult(
        items=[MemberRead.model_validate(user) for user in users[:MAX_SEARCH_RESULTS]],
        has_more=len(users) > MAX_SEARCH_RESULTS,
    )
