"""Session tokens: JWTs that name a `user_sessions` row, so that revocation is immediate."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession

from shirube.auth.models import UserSession
from shirube.batching import Batcher
from shirube.context import AppContext
from shirube.errors import UnauthorizedError
from shirube.flags.models import FeatureFlag
from shirube.settings import Settings
from shirube.users.models import User
from shirube.users.schemas import UserRead

SESSION_LIFETIME = timedelta(days=365)
JWT_ALGORITHM = "HS256"

# Every authenticated request needs this statement, so it also reads the feature flags.
SELECT_CALLERS = (
    select(
        User.__table__,
        UserSession.id.label("session_id"),
        func.array(select(FeatureFlag.name).where(~FeatureFlag.enabled).scalar_subquery()).label(
            "disabled_features"
        ),
    )
    .join(UserSession, UserSession.user_id == User.id)
    .where(
        UserSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        UserSession.expires_at > func.now(),
    )
)


@dataclass(frozen=True)
class Caller:
    user: UserRead
    session_id: UUID
    disabled_features: list[str]


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


async def create_session_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    """Add a session row to the open transaction and return its token."""
    user_session = UserSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    claims = {"sid": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)


async def load_callers(connection: AsyncConnection, session_ids: list[UUID]) -> list[Caller | None]:
    rows = await connection.execute(SELECT_CALLERS, {"session_ids": session_ids})
    caller_by_session_id = {
        row.session_id: Caller(
            UserRead.model_validate(row._asdict()), row.session_id, row.disabled_features
        )
        for row in rows
    }
    return [caller_by_session_id.get(session_id) for session_id in session_ids]


# Concurrent requests share a statement. It starts after they arrive, so no result is stale.
caller_batcher = Batcher(AsyncEngine.connect, load_callers)


async def authenticate_token(context: AppContext, session_token: str) -> Caller:
    try:
        claims = jwt.decode(session_token, load_signing_key(context.settings), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session token is invalid or expired") from error
    session_id = UUID(claims["sid"])
    caller = await caller_batcher.submit(context.database.autocommit_engine, session_id)
    if caller is None:
        raise UnauthorizedError(f"session_id={session_id} has ended")
    return caller


async def end_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))
    await session.commit()
