"""Passwordless sign-in: issue a challenge by mail, then exchange it for a session."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.auth.messages import build_sign_in_mail
from shirube.auth.models import SignInChallenge
from shirube.auth.schemas import SignInLinkRequest, SignInResult, SignInVerification
from shirube.auth.sessions import create_session_token
from shirube.context import AppContext
from shirube.database import acquire_advisory_lock
from shirube.errors import RateLimitError, UnauthorizedError
from shirube.mail.mailer import MailDeliveryError
from shirube.settings import Settings
from shirube.users.email_address import require_university_domain
from shirube.users.schemas import UserRead
from shirube.users.service import get_or_create_user

SIGN_IN_LINK_PATH = "/sign-in/verify"
CHALLENGE_LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_MAILS_PER_EMAIL = 5
# A whole campus can share one IP address.
MAX_MAILS_PER_IP_ADDRESS = 5000


class InvalidCredentialError(UnauthorizedError):
    code = "invalid_credential"


class SignInRateLimitError(RateLimitError):
    code = "sign_in_rate_limited"


def hash_credential(credential: str, settings: Settings) -> str:
    """Use a keyed hash, because an unkeyed hash of 8 digits is reversible by enumeration."""
    key = settings.secret_key.get_secret_value()
    return hmac.new(key.encode(), credential.encode(), "sha256").hexdigest()


async def count_recent_mails(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    is_recent = SignInChallenge.created_at > datetime.now(UTC) - RATE_LIMIT_WINDOW
    return (await session.scalars(select(func.count()).where(condition, is_recent))).one()


async def enforce_rate_limits(session: AsyncSession, email: str, ip_address: str) -> None:
    # Serializes concurrent requests for one address until the new challenge is committed.
    await acquire_advisory_lock(session, email)
    if await count_recent_mails(session, SignInChallenge.email == email) >= MAX_MAILS_PER_EMAIL:
        raise SignInRateLimitError(f"email exceeded {MAX_MAILS_PER_EMAIL} mails per hour")
    ip_mail_count = await count_recent_mails(session, SignInChallenge.ip_address == ip_address)
    if ip_mail_count >= MAX_MAILS_PER_IP_ADDRESS:
        raise SignInRateLimitError(f"IP address exceeded {MAX_MAILS_PER_IP_ADDRESS} mails per hour")


async def send_sign_in_link(
    session: AsyncSession, context: AppContext, request: SignInLinkRequest, ip_address: str
) -> None:
    settings = context.settings
    require_university_domain(request.email, settings)
    await enforce_rate_limits(session, request.email, ip_address)

    token = secrets.token_urlsafe(32)
    code = f"{secrets.randbelow(10**8):08d}"
    challenge = SignInChallenge(
        email=request.email,
        ip_address=ip_address,
        locale=request.locale,
        token_hash=hash_credential(token, settings),
        code_hash=hash_credential(code, settings),
        created_at=datetime.now(UTC),
    )
    session.add(challenge)
    await session.commit()

    link = settings.build_public_url(f"{SIGN_IN_LINK_PATH}?token={token}")
    try:
        await context.mailer.send(build_sign_in_mail(request.email, request.locale, link, code))
    except MailDeliveryError:
        # An undelivered mail must not count against the rate limit.
        await session.delete(challenge)
        await session.commit()
        raise


async def consume_challenge(
    session: AsyncSession, settings: Settings, verification: SignInVerification
) -> SignInChallenge | None:
    is_usable = and_(
        ~SignInChallenge.is_consumed,
        SignInChallenge.created_at > datetime.now(UTC) - CHALLENGE_LIFETIME,
    )
    if verification.token is not None:
        is_match = SignInChallenge.token_hash == hash_credential(verification.token, settings)
    else:
        # A guess is tested against every usable code of the address, so it counts for each.
        accepts_attempt = and_(
            SignInChallenge.email == verification.email,
            SignInChallenge.attempt_count < MAX_CODE_ATTEMPTS,
        )
        attempted_ids = await session.scalars(
            update(SignInChallenge)
            .where(is_usable, accepts_attempt)
            .values(attempt_count=SignInChallenge.attempt_count + 1)
            .returning(SignInChallenge.id)
        )
        is_match = and_(
            SignInChallenge.id.in_(attempted_ids.all()),
            SignInChallenge.code_hash == hash_credential(str(verification.code), settings),
        )
    return await session.scalar(
        update(SignInChallenge)
        .where(is_usable, is_match)
        .values(is_consumed=True)
        .returning(SignInChallenge)
    )


async def verify_sign_in(
    session: AsyncSession, settings: Settings, verification: SignInVerification
) -> SignInResult:
    challenge = await consume_challenge(session, settings, verification)
    if challenge is None:
        await session.commit()  # Records the failed attempt.
        raise InvalidCredentialError("token or code is incorrect, expired or consumed")
    user = await get_or_create_user(session, challenge.email, challenge.locale)
    session_token = await create_session_token(session, settings, user.id)
    await session.commit()
    return SignInResult(session_token=session_token, user=UserRead.model_validate(user))
