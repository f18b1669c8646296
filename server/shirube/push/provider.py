"""What the FCM and APNs providers have in common."""

import json
import re
from bisect import bisect_right
from collections.abc import Callable, Mapping
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from typing import Protocol

import httpx2

MAX_PAYLOAD_BYTES = 4096
DEFAULT_RETRY_DELAY = timedelta(seconds=10)


class UnregisteredTokenError(Exception):
    """The device token is permanently invalid."""


class PushRejectedError(Exception):
    """The provider refused the request, and would refuse a retry."""


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    data: Mapping[str, str]


class PushProvider(Protocol):
    token_pattern: re.Pattern[str]

    async def send(self, token: str, message: PushMessage) -> None:
        """Raise `UnregisteredTokenError`, `PushRejectedError` or `PushDeliveryError`."""


def encode_payload(build_payload: Callable[[str], object], body: str) -> bytes:
    """Encode `build_payload(body)` as JSON, truncating `body` to fit MAX_PAYLOAD_BYTES."""

    def encode_prefix(length: int) -> bytes:
        text = body if length == len(body) else body[:length] + "…"
        return json.dumps(build_payload(text), ensure_ascii=False, separators=(",", ":")).encode()

    payload = encode_prefix(len(body))
    if len(payload) <= MAX_PAYLOAD_BYTES:
        return payload
    first_oversized_length = bisect_right(
        range(len(body)), MAX_PAYLOAD_BYTES, key=lambda length: len(encode_prefix(length))
    )
    return encode_prefix(first_oversized_length - 1)


def is_transient_failure(response: httpx2.Response) -> bool:
    return response.status_code == httpx2.codes.TOO_MANY_REQUESTS or response.is_server_error


def get_retry_delay(response: httpx2.Response) -> timedelta:
    """Read Retry-After, which is a number of seconds or an HTTP date."""
    retry_after = response.headers.get("Retry-After", "")
    if retry_after.isdecimal():
        return timedelta(seconds=int(retry_after))
    with suppress(ValueError):
        retry_at = parsedate_to_datetime(retry_after).replace(tzinfo=UTC)
        return max(retry_at - datetime.now(UTC), timedelta(0))
    return DEFAULT_RETRY_DELAY
