"""Substring conditions on the search columns."""

from sqlalchemy import ColumnElement, SQLColumnExpression, func

MAX_NGRAM_LENGTH = 2


def match_text(column: SQLColumnExpression[str], term: str) -> ColumnElement[bool]:
    # Unlike LIKE, strpos has no wildcard characters.
    return func.strpos(column, term) > 0


def match_indexed_text(column: SQLColumnExpression[str], term: str) -> ColumnElement[bool]:
    """Equal to `match_text`, for a column with an n-gram index.

    Combine it with AND only, and with the index's condition if it has one. Otherwise PostgreSQL
    computes the n-grams of each row, which is far slower than `match_text`.
    """
    has_ngrams = func.extract_ngrams(column).bool_op("@>")(func.extract_ngrams(term))
    # A longer term can have all of its n-grams in a text that does not contain it.
    return has_ngrams if len(term) <= MAX_NGRAM_LENGTH else has_ngrams & match_text(column, term)
