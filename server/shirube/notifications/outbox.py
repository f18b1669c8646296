"""Claims due deliveries, sends them and records each result.

Delivery is at least once: if a process dies between a send and its record, the claim expires and
another process repeats that send.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Update, func, select, update
from sqlalchemy.orm import InstrumentedAttribute

from shirube.context import AppContext
from shirube.notifications.models import Notification
from shirube.users.models import User

logger = logging.getLogger(__name__)

SEND_TIMEOUT = timedelta(seconds=30)
# All sends of a batch start at once and end within SEND_TIMEOUT, so the claim of a running
# process cannot expire.
CLAIM_DURATION = 2 * SEND_TIMEOUT


@dataclass(frozen=True)
class Claim:
    notification: Notification
    user: User
    failure_count: int


@dataclass(frozen=True)
class Retry:
    delay: timedelta
    # Further columns of the outbox entry to set.
    columns: Mapping[str, object] = field(default_factory=dict)


@dataclass(frozen=True)
class Channel:
    name: str
    concurrency: int
    # The columns of the channel's outbox entry.
    notification_id: InstrumentedAttribute[UUID]
    due_at: InstrumentedAttribute[datetime | None]
    failure_count: InstrumentedAttribute[int]
    send: Callable[[AppContext, Claim], Awaitable[None]]
    # Returns None to abandon the delivery.
    get_retry: Callable[[Claim, Exception], Retry | None]

    def build_update(self, *claims: Claim) -> Update:
        notification_ids = [claim.notification.id for claim in claims]
        return update(self.due_at.table).where(self.notification_id.in_(notification_ids))


async def claim_due_deliveries(context: AppContext, channel: Channel) -> list[Claim]:
    async with context.database.create_session() as session:
        result = await session.execute(
            select(Notification, User, channel.failure_count)
            .where(
                channel.due_at <= func.now(),
                channel.notification_id == Notification.id,
                Notification.user_id == User.id,
            )
            .order_by(channel.due_at)
            .limit(channel.concurrency)
            .with_for_update(of=channel.due_at, key_share=True, skip_locked=True)
        )
        claims = [Claim(*row) for row in result]
        if claims:
            await session.execute(
                channel.build_update(*claims).values({channel.due_at: func.now() + CLAIM_DURATION})
            )
            await session.commit()
    return claims


async def attempt_delivery(context: AppContext, channel: Channel, claim: Claim) -> Retry | None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT.total_seconds()):
            await channel.send(context, claim)
    except Exception as error:  # One failing delivery must not stop the others.
        retry = channel.get_retry(claim, error)
        logger.warning(
            "%s failed: notification_id=%s attempt=%d retry_delay=%s error=%r",
            channel.name,
            claim.notification.id,
            claim.failure_count + 1,
            retry.delay if retry else None,
            error,
        )
        return retry
    return None


async def process_claim(context: AppContext, channel: Channel, claim: Claim) -> None:
    statement = channel.build_update(claim)
    if retry := await attempt_delivery(context, channel, claim):
        statement = statement.values(**retry.columns).values(
            {
                channel.due_at: func.now() + retry.delay,
                channel.failure_count: claim.failure_count + 1,
            }
        )
    else:
        statement = statement.values({channel.due_at: None})
    async with context.database.autocommit_engine.connect() as connection:
        await connection.execute(statement)


async def process_due_deliveries(context: AppContext, channel: Channel) -> None:
    while claims := await claim_due_deliveries(context, channel):
        await asyncio.gather(*(process_claim(context, channel, claim) for claim in claims))
