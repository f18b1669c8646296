"""Splitting a query into terms that compare with the `search_text` columns."""

import re
from dataclasses import dataclass

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.reports.models import Industry
from shirube.search.industry_names import NAMES_BY_INDUSTRY

WORD = re.compile(r'[^\s,，、､・･"“”「」]+')
SELECT_NORMALIZED_TEXTS = text("""
    SELECT source, normalize_search_text(source) AS normalized
    FROM unnest(CAST(:sources AS text[])) AS source
""")


@dataclass(frozen=True)
class SearchTerm:
    normalized_text: str
    # The industries whose name the term matches.
    industries: list[Industry]


async def parse_terms(session: AsyncSession, query: str) -> list[SearchTerm]:
    words = WORD.findall(query)
    # PostgreSQL normalizes the words, so that they and the stored text follow the same rules.
    rows = await session.execute(
        SELECT_NORMALIZED_TEXTS, {"sources": [*words, *NAMES_BY_INDUSTRY.values()]}
    )
    normalized_by_source = {row.source: row.normalized for row in rows}
    terms = []
    for normalized_word in dict.fromkeys(normalized_by_source[word] for word in words):
        industries = [
            industry
            for industry, names in NAMES_BY_INDUSTRY.items()
            if normalized_word in normalized_by_source[names]
        ]
        terms.append(SearchTerm(normalized_word, industries))
    # A lone accent normalizes to a blank, which every row would contain.
    return [term for term in terms if term.normalized_text.strip()]
