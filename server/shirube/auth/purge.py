"""Deletes the sign-in challenges and sessions that can no longer be used."""

from datetime import UTC, datetime

from sqlalchemy import delete

from shirube.auth.models import SignInChallenge, UserSession
from shirube.auth.service import CHALLENGE_LIFETIME, RATE_LIMIT_WINDOW
from shirube.context import AppContext

# An expired challenge still counts against the rate limit.
CHALLENGE_RETENTION = max(CHALLENGE_LIFETIME, RATE_LIMIT_WINDOW)


async def purge_expired_credentials(context: AppContext) -> None:
    now = datetime.now(UTC)
    async with context.database.create_session() as session:
        await session.execute(
            delete(SignInChallenge).where(SignInChallenge.created_at < now - CHALLENGE_RETENTION)
        )
        await session.execute(delete(UserSession).where(UserSession.expires_at < now))
        await session.commit()
