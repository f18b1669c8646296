"""The socket is served by its own application, so changes reach it only through PostgreSQL."""

import asyncio
import json
from contextlib import AsyncExitStack
from dataclasses import replace

import pytest
from fastapi import FastAPI
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from dev.databases import replace_database_name
from shirube.database import Database
from shirube.flags.models import Feature
from shirube.flags.service import set_flag
from shirube.live.router import router
from tests.support.factories import create_event
from tests.support.notifications import create_promotion_notification
from tests.support.requests import cancel_reservation, reserve_event
from tests.support.servers import WAIT_TIMEOUT_SECONDS, serve_app, wait_until

LISTENER_ROWS = """
    FROM pg_stat_activity WHERE datname = current_database()
    AND application_name = 'shirube_live' AND query LIKE 'LISTEN%' AND state = 'idle'
"""


async def execute_statement(context, statement):
    async with context.database.autocommit_engine.connect() as connection:
        return await connection.scalar(text(statement))


async def disconnect_listener(context):
    await execute_statement(context, f"SELECT pg_terminate_backend(pid, 5000) {LISTENER_ROWS}")


@pytest.fixture
def live_app(context, monkeypatch):
    monkeypatch.setattr("shirube.live.connection.MIN_MESSAGE_INTERVAL_SECONDS", 0)
    monkeypatch.setattr("shirube.live.listener.RECONNECT_DELAY_SECONDS", 0.2)
    app = FastAPI()
    app.include_router(router)
    app.state.context = context
    return app


@pytest.fixture
async def open_socket(live_app, context):
    """Return a function that opens a socket. The server starts on the first call."""
    addresses = []
    async with AsyncExitStack() as stack:

        async def open_unauthenticated_socket():
            if not addresses:
                addresses.append(await stack.enter_async_context(serve_app(live_app)))
                async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
                    while not await execute_statement(context, f"SELECT count(*) {LISTENER_ROWS}"):
                        continue
            return await stack.enter_async_context(connect(f"ws://{addresses[0]}/live", proxy=None))

        yield open_unauthenticated_socket


@pytest.fixture
def subscribe_client(open_socket):
    async def open_authenticated_socket(client):
        socket = await open_socket()
        await send_session_token(socket, client)
        assert await receive_message(socket) == {"type": "ready"}
        return socket

    return open_authenticated_socket


async def send_session_token(socket, client):
    session_token = client.headers["Authorization"].removeprefix("Bearer ")
    await socket.send(json.dumps({"sessionToken": session_token}))


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), WAIT_TIMEOUT_SECONDS))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as raised:
        await receive_message(socket)
    return raised.value.rcvd.code


async def collect_topics(session, *sockets):
    """Return each socket's topics so far. A flag change marks the end, since signals keep order."""
    await set_flag(session, Feature.ARTICLES, True)
    topic_sets = []
    for socket in sockets:
        topics = set()
        while "flags" not in topics:
            topics.update((await receive_message(socket))["topics"])
        topic_sets.append(topics - {"flags"})
    return topic_sets


async def test_flag_change_is_signalled(subscribe_client, student, staff):
    socket = await subscribe_client(student)

    await staff.put("/flags/reports", json={"enabled": False})

    assert await receive_message(socket) == {"type": "changed", "topics": ["flags"]}


async def test_reservation_signals_its_holder_alone(
    subscribe_client, session, student, other_student
):
    event = await create_event(session)
    sockets = [await subscribe_client(student), await subscribe_client(other_student)]

    await reserve_event(student, event)

    assert await collect_topics(session, *sockets) == [{"events", "reservations"}, {"events"}]


async def test_cancellation_signals_the_users_whose_position_changed(
    subscribe_client, session, create_client
):
    event = await create_event(session, capacity=1)
    holder, preceding, cancelling, following = [await create_client() for _ in range(4)]
    for client in (holder, preceding, cancelling, following):
        await reserve_event(client, event)
    sockets = [await subscribe_client(preceding), await subscribe_client(following)]

    await cancel_reservation(cancelling, event)

    assert await collect_topics(session, *sockets) == [{"events"}, {"events", "reservations"}]


async def test_notification_signals_its_user_alone(
    subscribe_client, session, student, other_student
):
    sockets = [await subscribe_client(student), await subscribe_client(other_student)]

    await create_promotion_notification(session, student)

    assert await collect_topics(session, *sockets) == [{"events", "notifications"}, {"events"}]


async def test_draft_signals_nothing(subscribe_client, session, student, staff):
    socket = await subscribe_client(student)

    event = await create_event(session, status="draft")
    (await staff.patch(f"/events/{event.id}", json={"title": "Renamed"})).raise_for_status()

    assert await collect_topics(session, socket) == [set()]


@pytest.mark.parametrize(("before", "after"), [("draft", "published"), ("published", "draft")])
async def test_visibility_change_is_signalled(
    subscribe_client, session, student, staff, before, after
):
    event = await create_event(session, status=before)
    socket = await subscribe_client(student)

    await staff.patch(f"/events/{event.id}", json={"status": after})

    assert await collect_topics(session, socket) == [{"events"}]


@pytest.mark.parametrize("message", ['{"sessionToken": "malformed"}', "{}", "[", b"\xff"])
async def test_bad_first_message_closes_with_4401(open_socket, message):
    socket = await open_socket()

    await socket.send(message)

    assert await receive_close_code(socket) == 4401


async def test_missing_first_message_closes_with_1008(open_socket, monkeypatch):
    monkeypatch.setattr("shirube.live.connection.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    assert await receive_close_code(await open_socket()) == 1008


async def test_database_outage_closes_with_1013(
    open_socket, live_app, context, database_url, student
):
    await open_socket()
    missing_database = Database(replace_database_name(database_url, "shirube_missing"))
    live_app.state.context = replace(context, database=missing_database)
    socket = await open_socket()

    await send_session_token(socket, student)

    assert await receive_close_code(socket) == 1013


async def test_sign_out_closes_with_4401(subscribe_client, student):
    socket = await subscribe_client(student)

    await student.delete("/auth/session")

    assert await receive_close_code(socket) == 4401


async def test_reconnected_listener_refreshes_every_topic(subscribe_client, context, student):
    socket = await subscribe_client(student)

    await disconnect_listener(context)

    topics = (await receive_message(socket))["topics"]
    assert topics == ["events", "flags", "notifications", "reservations"]


async def test_sign_out_during_a_listener_outage_closes_with_4401(
    subscribe_client, context, student, monkeypatch
):
    monkeypatch.setattr("shirube.live.listener.RECONNECT_DELAY_SECONDS", 1)
    socket = await subscribe_client(student)
    await disconnect_listener(context)

    await student.delete("/auth/session")

    assert await receive_close_code(socket) == 4401


async def test_open_socket_holds_no_pooled_connection(subscribe_client, database, student):
    await subscribe_client(student)

    pools = [database.engine.pool, database.autocommit_engine.pool]
    assert [pool.checkedout() for pool in pools] == [0, 0]


async def test_disconnect_ends_the_subscription_without_an_error(
    subscribe_client, live_app, student, caplog
):
    socket = await subscribe_client(student)

    await socket.close()

    await wait_until(lambda: not live_app.state.hub.subscriptions)
    assert "ERROR" not in caplog.text
