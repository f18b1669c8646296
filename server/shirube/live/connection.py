"""The protocol of one WebSocket connection."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import exc

from shirube.auth.sessions import Caller, authenticate_token
from shirube.context import AppContext
from shirube.errors import UnauthorizedError
from shirube.live.hub import Hub, Subscription
from shirube.live.listener import mark_ended_sessions
from shirube.schemas import ApiModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
MIN_MESSAGE_INTERVAL_SECONDS = 1
WS_4401_UNAUTHORIZED = 4401


class AuthenticationMessage(ApiModel):
    session_token: str


async def receive_payload(websocket: WebSocket) -> str | bytes:
    """Unlike `receive_text`, accept a binary frame too."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def authenticate_socket(websocket: WebSocket, context: AppContext) -> Caller:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        payload = await receive_payload(websocket)
    try:
        message = AuthenticationMessage.model_validate_json(payload)
    except ValidationError:
        raise UnauthorizedError("first message has no sessionToken") from None
    return await authenticate_token(context, message.session_token)


async def send_changes(websocket: WebSocket, hub: Hub, subscription: Subscription) -> None:
    await websocket.send_json({"type": "ready"})
    while True:
        topics = await hub.wait_for_topics(subscription)
        await websocket.send_json({"type": "changed", "topics": topics})
        await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)


async def raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_payload(websocket)


async def raise_on_session_end(subscription: Subscription) -> None:
    await subscription.session_ended.wait()
    raise UnauthorizedError(f"session_id={subscription.session_id} has ended")


async def stream_changes(websocket: WebSocket, context: AppContext, hub: Hub) -> None:
    caller = await authenticate_socket(websocket, context)
    with hub.subscribe(caller.user.id, caller.session_id) as subscription:
        # Covers a sign-out between the authentication and the subscription.
        await mark_ended_sessions(context, [subscription])
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(raise_on_session_end(subscription))
            tasks.create_task(raise_on_disconnect(websocket))
            tasks.create_task(send_changes(websocket, hub, subscription))


async def serve_connection(websocket: WebSocket, context: AppContext, hub: Hub) -> None:
    """Run until the client disconnects, which raises `WebSocketDisconnect`, or close the socket."""
    await websocket.accept()
    try:
        await stream_changes(websocket, context, hub)
    except* UnauthorizedError:
        await websocket.close(WS_4401_UNAUTHORIZED)
    except* TimeoutError:
        # Not 4401: a slow network says nothing about the session.
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* (exc.OperationalError, exc.TimeoutError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
