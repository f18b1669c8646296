"""Runs the outbox: after a request that created notifications, and in periodic sweeps."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from fastapi import FastAPI

from shirube.context import AppContext
from shirube.notifications.channels import MAIL_CHANNEL, PUSH_CHANNEL
from shirube.notifications.outbox import process_due_deliveries
from shirube.periodic import create_periodic_lifespan

SWEEP_INTERVAL = timedelta(seconds=15)


async def deliver_due_pushes(context: AppContext) -> None:
    async with context.push_delivery_lock:
        await process_due_deliveries(context, PUSH_CHANNEL)


async def deliver_due_mails(context: AppContext) -> None:
    async with context.mail_delivery_lock:
        await process_due_deliveries(context, MAIL_CHANNEL)


async def deliver_due_notifications(context: AppContext) -> None:
    await asyncio.gather(deliver_due_pushes(context), deliver_due_mails(context))


@asynccontextmanager
async def run_delivery_sweeps(app: FastAPI) -> AsyncIterator[None]:
    """Send retries and what a dead process left. Slow mail does not delay the push sweep."""
    async with (
        create_periodic_lifespan(deliver_due_pushes, SWEEP_INTERVAL)(app),
        create_periodic_lifespan(deliver_due_mails, SWEEP_INTERVAL)(app),
    ):
        yield
