import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect

from shirube.context import Context, get_app_context
from shirube.live.connection import serve_connection
from shirube.live.hub import Hub
from shirube.live.listener import run_listener


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.hub = Hub()
    task = asyncio.create_task(run_listener(get_app_context(app), app.state.hub))
    yield
    task.cancel()
    await asyncio.wait([task])


router = APIRouter(tags=["live"], lifespan=run_hub)


@router.websocket("/live")
async def serve_live_updates(websocket: WebSocket, context: Context) -> None:
    try:
        await serve_connection(websocket, context, websocket.app.state.hub)
    except* WebSocketDisconnect:
        pass
