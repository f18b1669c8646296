"""The interface through which the server sends push notifications."""

import logging
from collections.abc import Mapping
from typing import Protocol
from uuid import UUID

from shirube.push.models import DeviceToken

logger = logging.getLogger(__name__)


class PushDeliveryError(Exception):
    """The provider did not accept a push."""


class PushGateway(Protocol):
    async def register(self, token: DeviceToken) -> None:
        """Accept `token` before it is stored; raise `InvalidFieldError` if it is unusable."""

    async def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        """Push to every device of `user_id`; raise `PushDeliveryError` on failure."""


class DisabledPushGateway:
    """Used when no provider is configured. Notifications still reach the inbox."""

    def __init__(self) -> None:
        logger.warning("push delivery is off: no provider credentials are configured")

    async def register(self, token: DeviceToken) -> None:
        return

    async def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        return
