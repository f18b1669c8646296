"""Periodic jobs, attached to the lifespan of a feature's router."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from datetime import timedelta

from fastapi import FastAPI

from shirube.context import AppContext, get_app_context

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], Awaitable[None]]
Lifespan = Callable[[FastAPI], AbstractAsyncContextManager[None]]


async def run_job(job: Job, context: AppContext) -> None:
    """Log a failure and leave the work to the job's next periodic run.

    An exception from a background task would make the ASGI server close the client's connection.
    """
    try:
        await job(context)
    except Exception:
        logger.exception("job failed: job=%s", job.__name__)


async def run_periodically(job: Job, interval: timedelta, context: AppContext) -> None:
    while True:
        await run_job(job, context)
        await asyncio.sleep(interval.total_seconds())


def create_periodic_lifespan(job: Job, interval: timedelta) -> Lifespan:
    """Run `job` in every server process; it must tolerate concurrent runs."""

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        task = asyncio.create_task(run_periodically(job, interval, get_app_context(app)))
        yield
        task.cancel()
        await asyncio.wait([task])

    return run_lifespan
