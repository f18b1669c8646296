"""Add the search columns and the functions that compute them"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

HIRAGANA = "".join(chr(code_point) for code_point in range(ord("ぁ"), ord("ゖ") + 1))
KATAKANA = "".join(chr(code_point) for code_point in range(ord("ァ"), ord("ヶ") + 1))

# Applied to stored text and to query terms alike. It folds character width, Latin accents, letter
# case, hiragana and curly quotes, then puts one space before each run of Latin letters, so that a
# substring search matches Latin words only from their start: "spi" finds "SPI3", not "hospital".
CREATE_NORMALIZE_SEARCH_TEXT = rf"""
    CREATE FUNCTION normalize_search_text(source text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN regexp_replace(
        translate(
            lower(normalize(regexp_replace(normalize(source, NFKD), '[\u0300-\u036f]', '', 'g'))),
            '{HIRAGANA}‘’“”',
            '{KATAKANA}''''""'
        ),
        ' ?([a-z]+)', ' \1', 'g'
    )
"""

# Removes what a reader does not see: link targets, emphasis marks and backslash escapes.
CREATE_STRIP_MARKDOWN = r"""
    CREATE FUNCTION strip_markdown(source text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN regexp_replace(source, '\[([^][]*)\]\([^()]*\)|\\([!-/:-@[-`{-~])|[*`]', '\1\2', 'g')
"""

SOURCES_BY_TABLE = {
    "events": ["title", "venue", "description"],
    "reports": ["company_category", "message"],
    "report_steps": ["place", "action"],
    "advisor_messages": ["title", "strip_markdown(body)"],
    "articles": ["title", "strip_markdown(body)"],
}


def upgrade() -> None:
    op.execute(CREATE_NORMALIZE_SEARCH_TEXT)
    op.execute(CREATE_STRIP_MARKDOWN)
    for table_name, sources in SOURCES_BY_TABLE.items():
        lines = " || chr(10) || ".join(sources)
        computed = sa.Computed(f"normalize_search_text({lines})", persisted=True)
        op.add_column(table_name, sa.Column("search_text", sa.Text(), computed, nullable=False))
