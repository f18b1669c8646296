"""Creating, resolving and revoking the secret address of a user's calendar.

The secret is the subscription's id followed by its signature. It can therefore be shown again
although the database does not store it.
"""

import hmac
import re
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.auth.service import hash_credential
from shirube.calendar_subscriptions.models import CalendarSubscription
from shirube.errors import NotFoundError
from shirube.settings import Settings
from shirube.users.models import User
from shirube.users.service import lock_caller

CALENDAR_PATH = "/calendar/{secret}.ics"
SIGNATURE_LENGTH = 32
SECRET_PATTERN = re.compile(r"(?P<subscription_id>[0-9a-f]{32})[0-9a-f]+")


class CalendarNotFoundError(NotFoundError):
    code = "calendar_not_found"

    def __init__(self) -> None:
        super().__init__("secret is unknown or revoked")


def build_secret(subscription_id: UUID, settings: Settings) -> str:
    signature = hash_credential(f"calendar-subscription:{subscription_id}", settings)
    return subscription_id.hex + signature[:SIGNATURE_LENGTH]


def verify_secret(secret: str, settings: Settings) -> UUID:
    """Return the subscription id that `secret` contains."""
    match = SECRET_PATTERN.fullmatch(secret)
    if match is None:
        raise CalendarNotFoundError
    subscription_id = UUID(match["subscription_id"])
    if not hmac.compare_digest(secret, build_secret(subscription_id, settings)):
        raise CalendarNotFoundError
    return subscription_id


def build_url(subscription: CalendarSubscription, settings: Settings) -> str:
    secret = build_secret(subscription.id, settings)
    return settings.build_public_url(CALENDAR_PATH.format(secret=secret))


async def find_subscription(session: AsyncSession, user_id: UUID) -> CalendarSubscription | None:
    return await session.scalar(
        select(CalendarSubscription).where(CalendarSubscription.user_id == user_id)
    )


async def get_or_create_subscription(session: AsyncSession, user_id: UUID) -> CalendarSubscription:
    await lock_caller(session, user_id)
    subscription = await find_subscription(session, user_id)
    if subscription is None:
        subscription = CalendarSubscription(user_id=user_id)
        session.add(subscription)
    await session.commit()
    return subscription


async def revoke_subscription(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        delete(CalendarSubscription).where(CalendarSubscription.user_id == user_id)
    )
    await session.commit()


async def get_subscriber(session: AsyncSession, secret: str, settings: Settings) -> User:
    subscription_id = verify_secret(secret, settings)
    user = await session.scalar(
        select(User).join(CalendarSubscription).where(CalendarSubscription.id == subscription_id)
    )
    if user is None:
        raise CalendarNotFoundError
    return user
