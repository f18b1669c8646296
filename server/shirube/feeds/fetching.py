"""Reading a feed's bytes from a URL or a file, within the size and time limits."""

import asyncio
from dataclasses import dataclass, field
from http import HTTPStatus

import aiofiles
import httpx2

from shirube.feeds.errors import FeedTimeoutError, FeedTooLargeError, FeedUnreachableError

MAX_BODY_BYTES = 5 * 1024 * 1024
FETCH_TIMEOUT_SECONDS = 20
MAX_REDIRECT_COUNT = 5
CONDITIONAL_HEADER_BY_VALIDATOR = {"ETag": "If-None-Match", "Last-Modified": "If-Modified-Since"}


@dataclass(frozen=True)
class Document:
    body: bytes
    content_type: str | None = None
    # Resolves relative links. Empty for a file.
    base_url: str = ""
    # The request headers that make the next fetch conditional.
    conditional_headers: dict[str, str] = field(default_factory=dict)


class NotModifiedError(Exception):
    """The server answered a conditional request with 304."""


def remove_credentials(url: str | httpx2.URL) -> str:
    return str(httpx2.URL(url).copy_with(userinfo=b""))


def enforce_size_limit(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise FeedTooLargeError(f"body exceeds the limit of {MAX_BODY_BYTES} bytes")


async def read_file(path: str) -> Document:
    try:
        async with aiofiles.open(path, "rb") as file:
            body = await file.read(MAX_BODY_BYTES + 1)
    except OSError as error:
        raise FeedUnreachableError(f"cannot read path={path}: {error.strerror}") from error
    enforce_size_limit(len(body))
    return Document(body)


async def read_response(response: httpx2.Response) -> Document:
    if response.status_code != HTTPStatus.OK:
        raise FeedUnreachableError(f"server answered with status={response.status_code}")
    enforce_size_limit(int(response.headers.get("Content-Length", 0)))
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        enforce_size_limit(len(body))
    return Document(
        body=bytes(body),
        content_type=response.headers.get("Content-Type"),
        base_url=remove_credentials(response.url),
        conditional_headers={
            header_name: response.headers[validator]
            for validator, header_name in CONDITIONAL_HEADER_BY_VALIDATOR.items()
            if validator in response.headers and response.headers[validator].isascii()
        },
    )


async def fetch_url(url: str, conditional_headers: dict[str, str]) -> Document:
    headers = {"User-Agent": "Shirube feed import", **conditional_headers}
    try:
        async with (
            # The client's own timeouts apply to each read, which a slow response never exceeds.
            asyncio.timeout(FETCH_TIMEOUT_SECONDS),
            httpx2.AsyncClient(
                timeout=None, follow_redirects=True, max_redirects=MAX_REDIRECT_COUNT
            ) as client,
            client.stream("GET", url, headers=headers) as response,
        ):
            if conditional_headers and response.status_code == HTTPStatus.NOT_MODIFIED:
                raise NotModifiedError
            return await read_response(response)
    except TimeoutError as error:
        raise FeedTimeoutError(f"fetch exceeded the limit of {FETCH_TIMEOUT_SECONDS} s") from error
    except httpx2.HTTPError as error:
        raise FeedUnreachableError(f"request failed: {type(error).__name__}: {error}") from error
