"""Splitting a query into terms that compare with the search columns."""

import re

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

WORD = re.compile(r'[^\s,，、､・･"“”「」]+')
# PostgreSQL normalizes the words, so that they and the stored text follow the same rules.
SELECT_NORMALIZED_WORDS = text(
    "SELECT DISTINCT normalize_search_text(word) FROM unnest(CAST(:words AS text[])) AS word"
)


async def parse_terms(session: AsyncSession, query: str) -> list[str]:
    terms = await session.scalars(SELECT_NORMALIZED_WORDS, {"words": WORD.findall(query)})
    # A lone accent normalizes to a blank, which every row would contain.
    return [term for term in terms if term.strip()]
