"""The interface through which the server sends push notifications."""

import logging
from collections.abc import Collection, Mapping
from datetime import timedelta
from typing import Protocol
from uuid import UUID

from shirube.push.models import DeviceToken

logger = logging.getLogger(__name__)


class PushDeliveryError(Exception):
    """A push failed in a way that a retry after `retry_delay` can fix.

    `failed_tokens` lists the devices that did not get it; None is every device.
    """

    def __init__(
        self,
        detail: str,
        retry_delay: timedelta = timedelta(0),
        failed_tokens: list[str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.retry_delay = retry_delay
        self.failed_tokens = failed_tokens


class PushGateway(Protocol):
    async def register(self, token: DeviceToken) -> None:
        """Accept `token` before it is stored; raise `InvalidFieldError` if it is unusable."""

    async def send(
        self,
        user_id: UUID,
        title: str,
        body: str,
        data: Mapping[str, str],
        only_tokens: Collection[str] | None = None,
    ) -> None:
        """Push to the devices of `user_id`; raise `PushDeliveryError` on failure.

        A retry passes `only_tokens`, so that no device gets the push twice.
        """


class DisabledPushGateway:
    """Used when no provider is configured. Notifications still reach the inbox."""

    def __init__(self) -> None:
        logger.warning("push delivery is off: no provider credentials are configured")

    async def register(self, token: DeviceToken) -> None:
        return

    async def send(
        self,
        user_id: UUID,
        title: str,
        body: str,
        data: Mapping[str, str],
        only_tokens: Collection[str] | None = None,
    ) -> None:
        return
