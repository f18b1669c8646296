"""Add the search columns, their indexes and the functions that compute them"""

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

# The words by which students search for the reports of an industry.
CREATE_GET_INDUSTRY_NAMES = """
    CREATE FUNCTION get_industry_names(industry text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN CASE industry
        WHEN 'it' THEN 'IT業界 情報通信業界'
        WHEN 'finance' THEN 'finance financial 金融業界'
        WHEN 'manufacturing' THEN 'manufacturing manufacturers メーカー 製造業界'
        WHEN 'trading' THEN 'trading 商社業界'
        WHEN 'consulting' THEN 'consulting コンサルティング業界 コンサル業界'
        WHEN 'media' THEN 'media advertising マスコミ業界 メディア業界 広告業界'
        WHEN 'retail' THEN 'retail 小売業界 流通業界'
        WHEN 'food' THEN 'food 食品業界'
        WHEN 'construction' THEN 'construction real estate 建設業界 不動産業界'
        WHEN 'transport' THEN 'transportation logistics 運輸業界 物流業界'
        WHEN 'energy' THEN 'energy infrastructure エネルギー業界 インフラ業界'
        WHEN 'healthcare' THEN 'healthcare 医療業界 ヘルスケア業界'
        WHEN 'education' THEN 'education 教育業界'
        WHEN 'public_sector' THEN 'public sector civil service 公務員 官公庁'
        ELSE ''
    END
"""

# Encodes each character and each adjacent pair without collisions; a code point has 21 bits.
# pg_trgm cannot serve two-character words such as 面接. COST steers the planner to the index.
CREATE_EXTRACT_NGRAMS = """
    CREATE FUNCTION extract_ngrams(source text) RETURNS bigint[]
    LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
    RETURN (
        SELECT array_agg(ascii(head)::bigint)
            || array_agg((ascii(head)::bigint << 21) + ascii(tail)) FILTER (WHERE tail IS NOT NULL)
        FROM string_to_array(source, NULL) AS characters,
             unnest(characters, characters[2:]) AS pair(head, tail)
    )
"""

# The sources of search_title, and the further sources of search_text.
SOURCES_BY_TABLE = {
    "events": (["title"], ["venue", "description"]),
    "reports": (["get_industry_names(industry)", "company_category"], ["message", "step_text"]),
    "advisor_messages": (["title"], ["strip_markdown(body)"]),
    "articles": (["title"], ["strip_markdown(body)"]),
}

USER_SEARCH_TEXT = (
    "lower(email || chr(10) || coalesce(student_no, '') || chr(10) || "
    "replace(normalize(coalesce(display_name, ''), NFKC), ' ', ''))"
)


def add_generated_column(table_name: str, column_name: str, sql_expression: str) -> None:
    computed = sa.Computed(sql_expression, persisted=True)
    op.add_column(table_name, sa.Column(column_name, sa.Text(), computed, nullable=False))


def add_search_column(table_name: str, column_name: str, sources: list[str]) -> None:
    lines = " || chr(10) || ".join(sources)
    add_generated_column(table_name, column_name, f"normalize_search_text({lines})")


def create_ngram_index(table_name: str, condition: sa.TextClause | None = None) -> None:
    index_name = f"ix_{table_name}_search_ngrams"
    op.create_index(
        index_name,
        table_name,
        [sa.text("extract_ngrams(search_text)")],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=condition,
    )
    # With statistics, the planner would skip the index for a common term and call extract_ngrams
    # on every row. ANALYZE would also call it on every sampled row.
    op.execute(f"ALTER INDEX {index_name} ALTER COLUMN 1 SET STATISTICS 0")


def upgrade() -> None:
    op.execute(CREATE_NORMALIZE_SEARCH_TEXT)
    op.execute(CREATE_STRIP_MARKDOWN)
    op.execute(CREATE_GET_INDUSTRY_NAMES)
    op.execute(CREATE_EXTRACT_NGRAMS)
    for table_name, (title_sources, body_sources) in SOURCES_BY_TABLE.items():
        add_search_column(table_name, "search_title", title_sources)
        add_search_column(table_name, "search_text", title_sources + body_sources)
    add_generated_column("users", "search_text", USER_SEARCH_TEXT)
    create_ngram_index("reports", sa.text("status = 'published'"))
    for table_name in ("advisor_messages", "articles", "users"):
        create_ngram_index(table_name)
