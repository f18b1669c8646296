"""Runs ASGI applications on a free loopback port."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

WAIT_TIMEOUT_SECONDS = 20


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110 - the polled objects offer no event
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_app(app):
    """Yield the "host:port" at which `app` is served."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, access_log=False))
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
