from datetime import UTC, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shirube.articles.models import Article
from shirube.database import Base, CreatedAt, PrimaryKey
from shirube.events.models import Event, HostBody


class Feed(Base):
    __tablename__ = "feeds"

    id: Mapped[PrimaryKey]
    # A URL, or the absolute path of a file that was imported once.
    source: Mapped[str] = mapped_column(unique=True)
    host_body: Mapped[HostBody]
    # False after a single import or a removal. The row stays so that its items stay linked.
    is_registered: Mapped[bool] = mapped_column(server_default="false")
    title: Mapped[str] = mapped_column(server_default="")
    next_poll_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Set while a process refreshes the feed; it expires if that process dies.
    lease_expires_at: Mapped[datetime | None]
    conditional_headers: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    # When a complete response was last imported.
    imported_at: Mapped[datetime | None]
    # A serialized ImportResult.
    last_result: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]

    @property
    def is_refreshing(self) -> bool:
        return self.lease_expires_at is not None and self.lease_expires_at > datetime.now(UTC)


class ListingState(StrEnum):
    LISTED = "listed"
    # The remaining states describe an event that has left its feed.
    AWAITING_DECISION = "awaiting_decision"
    RESOLVED = "resolved"


class FeedLink(Base):
    """Ties the key of a feed's item to the row that was created from it."""

    __abstract__ = True

    feed_id: Mapped[UUID] = mapped_column(ForeignKey("feeds.id", ondelete="CASCADE"))
    key: Mapped[str]


class EventLink(FeedLink):
    __tablename__ = "feed_event_links"
    __table_args__ = (UniqueConstraint("feed_id", "key"),)

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    # The item as last imported. A change is a difference from these, not from the event, so
    # that an unchanged item does not revert an edit by staff.
    content_digest: Mapped[str]
    online_url: Mapped[str | None]
    is_item_cancelled: Mapped[bool]
    # The event's version after an import cancelled it; a later edit by staff makes it stale.
    cancelled_version: Mapped[int | None]
    state: Mapped[ListingState]
    missing_since: Mapped[datetime | None]

    event: Mapped[Event] = relationship(lazy="raise")

    @property
    def is_cancelled_by_import(self) -> bool:
        return self.cancelled_version == self.event.version


class ArticleLink(FeedLink):
    __tablename__ = "feed_article_links"
    __table_args__ = (UniqueConstraint("feed_id", "key"),)

    article_id: Mapped[UUID] = mapped_column(
        ForeignKey("articles.id", ondelete="CASCADE"), primary_key=True
    )

    article: Mapped[Article] = relationship(lazy="raise")
