"""Routes change signals to the sockets of this process, and coalesces them."""

import asyncio
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

# Each message causes a refetch, so this bounds the load that signals put on one process.
MAX_MESSAGES_PER_SECOND = 50
SESSION_ENDED = "session_ended"


class Topic(StrEnum):
    EVENTS = "events"
    RESERVATIONS = "reservations"
    NOTIFICATIONS = "notifications"
    FLAGS = "flags"


@dataclass(eq=False)
class Subscription:
    user_id: UUID
    session_id: UUID
    pending_topics: set[Topic] = field(default_factory=set)
    has_pending_topics: asyncio.Event = field(default_factory=asyncio.Event)
    session_ended: asyncio.Event = field(default_factory=asyncio.Event)

    def add_topics(self, topics: Collection[Topic]) -> None:
        if topics:
            self.pending_topics.update(topics)
            self.has_pending_topics.set()


class Hub:
    def __init__(self) -> None:
        self.subscriptions: set[Subscription] = set()
        self.rate_limit_lock = asyncio.Lock()

    @contextmanager
    def subscribe(self, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(user_id, session_id)
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions.remove(subscription)

    def publish_signals(self, payloads: Collection[str]) -> None:
        """Apply trigger payloads: "TOPIC", "TOPIC:USER_ID" or "session_ended:SESSION_ID"."""
        for subscription in self.subscriptions:
            user_id = str(subscription.user_id)
            subscription.add_topics(
                [topic for topic in Topic if topic in payloads or f"{topic}:{user_id}" in payloads]
            )
            if f"{SESSION_ENDED}:{subscription.session_id}" in payloads:
                subscription.session_ended.set()

    async def wait_for_topics(self, subscription: Subscription) -> list[Topic]:
        """Wait for a change and for the rate limit, then take every topic pending by then."""
        await subscription.has_pending_topics.wait()
        # The lock is first in, first out, so no socket starves.
        async with self.rate_limit_lock:
            await asyncio.sleep(1 / MAX_MESSAGES_PER_SECOND)
        topics = sorted(subscription.pending_topics)
        subscription.pending_topics.clear()
        subscription.has_pending_topics.clear()
        return topics
