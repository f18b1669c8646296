"""Lost connections, an exhausted pool and a held lock."""

from contextlib import AsyncExitStack
from dataclasses import replace

import pytest
from sqlalchemy import text

from shirube.database import POOL_SIZE, Database
from shirube.events.queries import lock_event
from tests.support.factories import create_event
from tests.support.locks import start_blocked_task
from tests.support.requests import fetch_event, get_error, reserve_event

SERVICE_UNAVAILABLE = (503, "service_unavailable")
TERMINATE_LOCK_WAITERS = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@pytest.fixture
async def event(session):
    return await create_event(session)


@pytest.fixture
async def server_database(app, context, database_url, monkeypatch):
    """Give the application its own pools, with short timeouts."""
    monkeypatch.setattr("shirube.database.POOL_TIMEOUT_SECONDS", 1)
    monkeypatch.setattr("shirube.database.LOCK_TIMEOUT_SECONDS", 0.1)
    database = Database(database_url)
    app.state.context = replace(context, database=database)
    yield database
    await database.close()


@pytest.fixture
async def interrupted_response(student, event, session, database):
    """The response to a reservation whose connection was terminated."""
    await lock_event(session, event.id)
    response = await start_blocked_task(reserve_event(student, event), database)
    await session.execute(TERMINATE_LOCK_WAITERS)
    await response
    await session.commit()
    return response.result()


async def test_lost_connection_is_503(interrupted_response):
    assert get_error(interrupted_response) == SERVICE_UNAVAILABLE


async def test_retry_after_a_lost_connection_reserves_once(interrupted_response, student, event):
    (await reserve_event(student, event)).raise_for_status()

    assert (await fetch_event(student, event))["occupiedCount"] == 1


async def test_held_lock_is_503(server_database, student, event, session):
    await lock_event(session, event.id)

    assert get_error(await reserve_event(student, event)) == SERVICE_UNAVAILABLE


async def test_exhausted_pool_is_503(server_database, student):
    async with AsyncExitStack() as connections:
        for _ in range(POOL_SIZE):
            await connections.enter_async_context(server_database.engine.connect())

        assert get_error(await student.get("/events")) == SERVICE_UNAVAILABLE


async def test_failed_delivery_does_not_fail_the_request(server_database, staff, event, session):
    await session.execute(text("LOCK TABLE notification_mails"))

    response = await staff.patch(f"/events/{event.id}", json={"title": "Corrected title"})

    assert response.status_code == 200
