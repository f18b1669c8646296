"""The generated column that each searchable table declares."""

from sqlalchemy import Computed, Text
from sqlalchemy.orm import MappedColumn, mapped_column


def create_search_column(*sql_expressions: str) -> MappedColumn[str]:
    """Store `sql_expressions` one a line, normalized by the SQL function normalize_search_text.

    PostgreSQL recomputes the column on every write to its sources. Search ranks a match in the
    first line highest, so the title comes first.
    """
    lines = " || chr(10) || ".join(sql_expressions)
    return mapped_column(
        Text, Computed(f"normalize_search_text({lines})", persisted=True), deferred=True
    )
