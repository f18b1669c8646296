from starlette.types import ASGIApp, Message, Receive, Scope, Send


class NoStoreMiddleware:
    """Keeps responses out of proxies and of the phone's HTTP cache, which outlives sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (b"cache-control", b"no-store")]
            await send(message)

        await self.app(scope, receive, send_with_header)
