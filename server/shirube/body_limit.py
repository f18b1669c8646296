"""Limits the size of request bodies.

Starlette's own limiter answers in plain text, which is not the API's error shape.
"""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEBIBYTE = 1024 * 1024
MAX_BODY_BYTES = MEBIBYTE
MAX_UPLOAD_BODY_BYTES = 11 * MEBIBYTE


class BodyTooLargeError(HTTPException):
    """An `HTTPException`, because FastAPI converts any other error in body parsing to a 400."""

    def __init__(self, max_bytes: int) -> None:
        detail = f"request body exceeds max_bytes={max_bytes}"
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)


class BodyLimitMiddleware:
    """Raises when a route reads an oversized body. An unread body is never buffered."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_upload = scope["path"].endswith("/attachments")
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
                raise BodyTooLargeError(max_bytes)
            message = await receive()
            # A chunked body declares no length.
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
