"""Numbered pages for the lists that load as the user scrolls."""

from collections.abc import Sequence
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import Field
from sqlalchemy import Select

from shirube.schemas import ItemList

T = TypeVar("T")
StatementT = TypeVar("StatementT", bound=Select[*tuple[object, ...]])

PAGE_SIZE = 20

PageNumber = Annotated[int, Query(ge=1, le=100_000)]


class Page(ItemList[T], Generic[T]):
    next_page: int | None = Field(description="Null on the last page.")


def limit_to_page(statement: StatementT, page: int) -> StatementT:
    """Select one row more than the page holds, which tells `build_page` that another follows."""
    return statement.offset((page - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1)


def build_page(items: Sequence[T], page: int) -> Page[T]:
    next_page = page + 1 if len(items) > PAGE_SIZE else None
    return Page(items=list(items[:PAGE_SIZE]), next_page=next_page)
