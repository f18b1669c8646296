from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select, update

from shirube.auth.models import SignInChallenge, UserSession
from shirube.auth.purge import purge_expired_credentials
from tests.support.factories import get_future_instant


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (61, 0)])
async def test_challenge_is_purged_after_the_rate_limit_window(
    context, session, anonymous, minutes, expected_count
):
    await anonymous.post("/auth/link", json={"email": "hana@example.ac.jp"})

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes)):
        await purge_expired_credentials(context)

    assert await session.scalar(select(func.count(SignInChallenge.id))) == expected_count


async def test_only_expired_sessions_are_purged(context, session, student, other_student):
    await session.execute(
        update(UserSession)
        .where(UserSession.user_id == student.user.id)
        .values(expires_at=get_future_instant(seconds=-1))
    )
    await session.commit()

    await purge_expired_credentials(context)

    assert (await session.scalars(select(UserSession.user_id))).all() == [other_student.user.id]
