"""What the parsers produce, independent of the feed's format."""

import hashlib
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Self

from pydantic import BaseModel, ValidationError, model_validator

from shirube.events.schemas import Capacity, Description, Venue, WebUrl
from shirube.feeds.errors import TooManyItemsError
from shirube.schemas import Instant, Title

MAX_ITEM_COUNT = 5000
MAX_SKIP_DETAIL_LENGTH = 300


def enforce_item_limit(item_count: int) -> None:
    if item_count > MAX_ITEM_COUNT:
        raise TooManyItemsError(f"feed exceeds the limit of {MAX_ITEM_COUNT} items")


def compute_digest(*parts: object) -> str:
    text = "\n".join(str(part) for part in parts)
    return hashlib.sha256(text.encode(errors="replace")).hexdigest()[:32]


class EventContent(BaseModel):
    """The fields of an event that its feed owns."""

    title: Title
    description: Description
    venue: Venue
    source_url: WebUrl | None
    starts_at: Instant
    ends_at: Instant
    all_day: bool

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.ends_at < self.starts_at:
            raise ValueError(f"end={self.ends_at} precedes start={self.starts_at}")
        return self

    def compute_digest(self) -> str:
        return compute_digest(self.model_dump_json())

    def derive_key(self) -> str:
        """Return the key of an item that has no identifier of its own."""
        return compute_digest(self.title, self.starts_at, self.venue)


class EventItem(BaseModel):
    # Identifies the item across imports. An occurrence of a series has "<series key>/<date>".
    key: str
    content: EventContent
    is_cancelled: bool
    online_url: WebUrl | None = None
    capacity: Capacity | None = None


@dataclass(frozen=True)
class ArticleItem:
    key: str
    title: str
    body: str
    source_url: str | None
    published_at: datetime | None


class SkipCode(StrEnum):
    INVALID = "invalid"
    ALREADY_CANCELLED = "already_cancelled"


@dataclass(frozen=True)
class SkippedItem:
    title: str
    code: SkipCode
    detail: str
    series_key: str | None = None


def describe_error(error: Exception) -> str:
    if isinstance(error, ValidationError):
        issue = error.errors()[0]
        return ": ".join([*map(str, issue["loc"]), issue["msg"]])
    return str(error)


def build_invalid_item(title: str, error: Exception, series_key: str | None = None) -> SkippedItem:
    detail = describe_error(error)[:MAX_SKIP_DETAIL_LENGTH]
    printable_detail = "".join(filter(str.isprintable, detail))
    return SkippedItem(title, SkipCode.INVALID, printable_detail, series_key)


@dataclass
class ParsedFeed:
    title: str
    events: list[EventItem] = field(default_factory=list)
    articles: list[ArticleItem] = field(default_factory=list)
    invalid_items: list[SkippedItem] = field(default_factory=list)
