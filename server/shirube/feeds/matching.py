"""Finding the link of each item, including an item whose key has changed."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TypeVar
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select

from shirube.feeds.models import Feed, FeedLink

LinkT = TypeVar("LinkT", bound=FeedLink)


@dataclass(frozen=True)
class Identity:
    """The values by which an item and a link are compared."""

    key: str
    title: str
    instant: datetime | None
    url: str | None


# Returns a value that is equal for the same item, or None if it does not apply.
Signature = Callable[[Identity], Hashable | None]

ARTICLE_SIGNATURES: list[Signature] = [
    lambda item: (item.title, item.url, item.instant),
    lambda item: (item.title, item.url) if item.url else None,
]


def build_event_signatures(time_zone: ZoneInfo) -> list[Signature]:
    """The most specific comes first."""
    now = datetime.now(UTC)
    return [
        lambda item: (item.title, item.instant),
        lambda item: (item.url, item.instant) if item.url else None,
        lambda item: item.instant and (item.title, item.instant.astimezone(time_zone).date()),
        # Not for a past event: a new date under its title is a new event.
        lambda item: item.title if item.instant and item.instant > now else None,
    ]


def build_candidate_filter(
    link_class: type[FeedLink], feed: Feed, keys: list[str]
) -> ColumnElement[bool]:
    """Select the links of `feed`, and those that it may take over from an unregistered source."""
    unregistered_ids = select(Feed.id).where(~Feed.is_registered, Feed.host_body == feed.host_body)
    is_transferable = link_class.feed_id.in_(unregistered_ids) & link_class.key.in_(keys)
    return (link_class.feed_id == feed.id) | is_transferable


def index_unique_keys(identities: Iterable[Identity], signature: Signature) -> dict[Hashable, str]:
    keys_by_value = defaultdict(list)
    for identity in identities:
        if (value := signature(identity)) is not None:
            keys_by_value[value].append(identity.key)
    return {value: keys[0] for value, keys in keys_by_value.items() if len(keys) == 1}


def match_links(
    feed: Feed,
    items: Sequence[Identity],
    identity_by_link: dict[LinkT, Identity],
    signatures: Sequence[Signature],
) -> dict[str, LinkT]:
    """Return all links of `feed` by key, after giving each matched link the key of its item."""
    links = {link.key: link for link in identity_by_link if link.feed_id == feed.id}
    own_identities = [identity_by_link[link] for link in links.values()]
    title_by_key = {item.key: item.title for item in items}

    for signature in signatures:
        item_keys = index_unique_keys(items, signature)
        for value, link_key in index_unique_keys(own_identities, signature).items():
            is_link_unmatched = link_key in links and link_key not in title_by_key
            if is_link_unmatched and value in item_keys and item_keys[value] not in links:
                link = links.pop(link_key)
                link.key = item_keys[value]
                links[link.key] = link

    # The same feed under another path or URL. The title guards against a UID such as "1".
    for link, identity in identity_by_link.items():
        if link.key not in links and title_by_key.get(link.key) == identity.title:
            link.feed_id = feed.id
            links[link.key] = link
    return links
