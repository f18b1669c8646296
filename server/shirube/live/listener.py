"""The one LISTEN connection of a process. The signal_change triggers send the signals."""

import asyncio
import logging
from collections.abc import Collection

import psycopg
from sqlalchemy import ARRAY, Uuid, any_, literal, select

from shirube.auth.models import UserSession
from shirube.context import AppContext
from shirube.live.hub import Hub, Subscription, Topic

logger = logging.getLogger(__name__)

APPLICATION_NAME = "shirube_live"
RECONNECT_DELAY_SECONDS = 1
# Signals are deduplicated over this window, so a rush costs one pass over the sockets per window.
BATCH_WINDOW_SECONDS = 0.1


async def mark_ended_sessions(context: AppContext, subscriptions: Collection[Subscription]) -> None:
    """Detect the sign-outs whose signal `subscriptions` could not receive."""
    session_ids = literal([subscription.session_id for subscription in subscriptions], ARRAY(Uuid))
    statement = select(UserSession.id).where(UserSession.id == any_(session_ids))
    async with context.database.autocommit_engine.connect() as connection:
        existing_ids = set(await connection.scalars(statement))
    for subscription in subscriptions:
        if subscription.session_id not in existing_ids:
            subscription.session_ended.set()


async def forward_signals(context: AppContext, hub: Hub) -> None:
    async with await psycopg.AsyncConnection.connect(
        context.database.engine.url.set(drivername="postgresql").render_as_string(False),
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=5,
        # The connection sends nothing, so only TCP keepalives detect a lost server.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute("LISTEN shirube_live")
        # Signals sent before LISTEN are lost, so any topic may have changed.
        if subscriptions := list(hub.subscriptions):
            await mark_ended_sessions(context, subscriptions)
            hub.publish_signals(set(Topic))
        while True:
            signals = connection.notifies(timeout=BATCH_WINDOW_SECONDS)
            if payloads := {signal.payload async for signal in signals}:
                hub.publish_signals(payloads)


async def run_listener(context: AppContext, hub: Hub) -> None:
    while True:
        try:
            await forward_signals(context, hub)
        except Exception as error:
            logger.warning("LISTEN connection failed, reconnecting: error=%r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
