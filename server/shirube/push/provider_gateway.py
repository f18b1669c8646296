"""The production push gateway, which routes each device to the provider of its platform."""

import asyncio
import logging
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import delete, select

from shirube.database import Database
from shirube.errors import InvalidFieldError
from shirube.push.gateway import PushDeliveryError
from shirube.push.models import DevicePlatform, DeviceToken
from shirube.push.provider import (
    DEFAULT_RETRY_DELAY,
    PushMessage,
    PushProvider,
    PushRejectedError,
    UnregisteredTokenError,
)

logger = logging.getLogger(__name__)

MAX_DEVICES_PER_USER = 10
# Shorter than the outbox's timeout, so that a slow device does not fail the user's other devices.
DEVICE_TIMEOUT_SECONDS = 15


class ProviderPushGateway:
    def __init__(
        self, database: Database, providers: Mapping[DevicePlatform, PushProvider]
    ) -> None:
        self.database = database
        self.providers = providers

    async def register(self, token: DeviceToken) -> None:
        provider = self.providers.get(token.platform)
        if provider is not None and not provider.token_pattern.fullmatch(token.token):
            raise InvalidFieldError(
                "token", "invalid_device_token", f"token is not valid for platform={token.platform}"
            )

    async def send(
        self,
        user_id: UUID,
        title: str,
        body: str,
        data: Mapping[str, str],
        only_tokens: Collection[str] | None = None,
    ) -> None:
        message = PushMessage(title, body, data)
        devices = await self.list_devices(user_id, only_tokens)
        results = await asyncio.gather(
            *(self.send_to_device(device, message) for device in devices)
        )
        errors = {
            device.token: error for device, error in zip(devices, results, strict=True) if error
        }
        if errors:
            raise PushDeliveryError(
                "; ".join(str(error) for error in errors.values()),
                retry_delay=max(error.retry_delay for error in errors.values()),
                failed_tokens=list(errors),
            )

    async def list_devices(
        self, user_id: UUID, only_tokens: Collection[str] | None
    ) -> Sequence[DeviceToken]:
        statement = (
            select(DeviceToken)
            .where(DeviceToken.user_id == user_id, DeviceToken.platform.in_(list(self.providers)))
            .order_by(DeviceToken.updated_at.desc())
            .limit(MAX_DEVICES_PER_USER)
        )
        if only_tokens is not None:
            statement = statement.where(DeviceToken.token.in_(only_tokens))
        async with self.database.create_session() as session:
            return (await session.scalars(statement)).all()

    async def send_to_device(
        self, device: DeviceToken, message: PushMessage
    ) -> PushDeliveryError | None:
        """Send to one device; return the error if a retry can succeed."""
        try:
            async with asyncio.timeout(DEVICE_TIMEOUT_SECONDS):
                await self.providers[device.platform].send(device.token, message)
        except UnregisteredTokenError:
            await self.delete_device(device)
        except PushRejectedError as error:
            logger.error("push rejected: user_id=%s error=%s", device.user_id, error)
        except PushDeliveryError as error:
            return error
        except Exception as error:  # A network error, a timeout or a malformed response.
            # Only the type is reported, because the message can quote the device token.
            detail = f"request for platform={device.platform} raised {type(error).__name__}"
            return PushDeliveryError(detail, DEFAULT_RETRY_DELAY)
        return None

    async def delete_device(self, device: DeviceToken) -> None:
        async with self.database.autocommit_engine.connect() as connection:
            await connection.execute(delete(DeviceToken).where(DeviceToken.token == device.token))
