"""The generated columns and the index that a searchable table declares."""

from sqlalchemy import Computed, Index, Text, TextClause, text
from sqlalchemy.orm import MappedColumn, mapped_column


def create_generated_column(sql_expression: str) -> MappedColumn[str]:
    """PostgreSQL recomputes the column on every write to its sources."""
    return mapped_column(Text, Computed(sql_expression, persisted=True), deferred=True)


def create_search_column(*sql_expressions: str) -> MappedColumn[str]:
    """Store `sql_expressions` one a line, normalized by the SQL function normalize_search_text."""
    lines = " || chr(10) || ".join(sql_expressions)
    return create_generated_column(f"normalize_search_text({lines})")


def create_ngram_index(table_name: str, condition: TextClause | None = None) -> Index:
    """Index the characters and character pairs of the table's `search_text` column."""
    return Index(
        f"ix_{table_name}_search_ngrams",
        text("extract_ngrams(search_text)"),
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=condition,
    )
