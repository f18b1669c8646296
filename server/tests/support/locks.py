"""Pauses a request at a database lock, which makes the order of a race deterministic."""

import asyncio

from sqlalchemy import text

from tests.support.servers import WAIT_TIMEOUT_SECONDS

SELECT_HAS_LOCK_WAITER = text("""
    SELECT count(*) > 0 FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


async def start_blocked_task(coroutine, database):
    """Start `coroutine` and return its task once it waits for a lock."""
    task = asyncio.create_task(coroutine)
    async with (
        asyncio.timeout(WAIT_TIMEOUT_SECONDS),
        database.autocommit_engine.connect() as connection,
    ):
        while True:
            if await connection.scalar(SELECT_HAS_LOCK_WAITER):
                return task
