"""The number of SQL statements that a request executes does not depend on its row count."""

from pathlib import PurePosixPath

import pytest
from sqlalchemy import event as sqlalchemy_event

from shirube.notifications.dependencies import schedule_delivery
from tests.support.advisor_messages import create_message
from tests.support.articles import create_article
from tests.support.campus import SEARCH_WORD, Campus
from tests.support.factories import create_event
from tests.support.reports import build_step, post_report, publish_report, put_report, submit_report
from tests.support.requests import cancel_reservation, reserve_event

ROW_COUNTS = (2, 5)


@pytest.fixture
def count_statements(app, database, monkeypatch):
    """Return a function that awaits a successful request and counts its statements."""
    statements = []
    engines = [database.engine.sync_engine, database.autocommit_engine.sync_engine]

    def record_statement(connection, cursor, statement, parameters, context, executemany):
        statements.append(statement)

    async def count_request_statements(request):
        statements.clear()
        (await request).raise_for_status()
        return len(statements)

    # Delivery follows the response, and claims the notifications one at a time.
    monkeypatch.setitem(app.dependency_overrides, schedule_delivery, lambda: None)
    for engine in engines:
        sqlalchemy_event.listen(engine, "before_cursor_execute", record_statement)
    yield count_request_statements
    for engine in engines:
        sqlalchemy_event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
async def campus(session, create_client, offer_holder, staff):
    event, message = await create_event(session), await create_message(staff)
    return Campus(session, create_client, offer_holder, staff, event, message)


@pytest.fixture
async def read_urls(app, campus):
    """A URL for each GET route of the OpenAPI document."""
    subscription = (await campus.reader.put("/calendar-subscription")).json()
    parameters = {
        "event_id": campus.event.id,
        "message_id": campus.message["id"],
        "report_id": (await publish_report(campus.reader, campus.reviewer))["id"],
        "article_id": (await create_article(campus.session)).id,
        "secret": PurePosixPath(subscription["url"]).stem,
    }
    urls = []
    for path in (path for path, methods in app.openapi()["paths"].items() if "get" in methods):
        parent_path, separator, _ = path.partition("/attachments/")
        if separator:
            attachment = await campus.upload_attachment(parent_path.format(**parameters))
            parameters["attachment_id"] = attachment["id"]
        urls.append(f"{path.format(**parameters)}?query={SEARCH_WORD}")
    return urls


async def count_read_statements(count_statements, campus, urls):
    counts = {}
    for url in urls:
        is_console_route = (await campus.reader.get(url)).status_code == 403
        client = campus.reviewer if is_console_route else campus.reader
        counts[url] = await count_statements(client.get(url))
    return counts


async def test_every_read_route_has_a_constant_count(count_statements, campus, read_urls):
    await campus.add_rows()
    expected_counts = await count_read_statements(count_statements, campus, read_urls)

    await campus.add_rows()

    assert await count_read_statements(count_statements, campus, read_urls) == expected_counts


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        pytest.param("PATCH", "", {"venue": "Room 502"}, id="change"),
        pytest.param("PATCH", "", {"status": "cancelled"}, id="cancellation"),
        pytest.param("PATCH", "", {"capacity": 10}, id="promotion"),
        pytest.param("POST", "/change-preview", {"venue": "Room 502"}, id="preview"),
        pytest.param("POST", "/announcements", {"message": "Bring a pen."}, id="announcement"),
    ],
)
async def test_event_write_count_does_not_depend_on_the_holders(
    count_statements, session, create_client, staff, method, path_suffix, body
):
    counts = []
    for holder_count in ROW_COUNTS:
        event = await create_event(session, capacity=1)
        for _ in range(holder_count):
            await reserve_event(await create_client(), event)
        request = staff.request(method, f"/events/{event.id}{path_suffix}", json=body)
        counts.append(await count_statements(request))

    assert counts[0] == counts[1]


async def test_cancellation_count_does_not_depend_on_the_waitlist(
    count_statements, session, create_client, student
):
    counts = []
    for waitlist_count in ROW_COUNTS:
        event = await create_event(session, capacity=1)
        await reserve_event(student, event)
        for _ in range(waitlist_count):
            await reserve_event(await create_client(), event)
        counts.append(await count_statements(cancel_reservation(student, event)))

    assert counts[0] == counts[1]


async def test_report_creation_count_does_not_depend_on_the_steps(count_statements, offer_holder):
    counts = [
        await count_statements(post_report(offer_holder, steps=[build_step()] * step_count))
        for step_count in ROW_COUNTS
    ]

    assert counts[0] == counts[1]


async def test_report_edit_count_does_not_depend_on_the_steps(count_statements, offer_holder):
    counts = []
    for step_count in ROW_COUNTS:
        steps = [build_step()] * step_count
        draft = await submit_report(offer_holder, status="draft", steps=steps)
        counts.append(await count_statements(put_report(offer_holder, draft, steps=steps)))

    assert counts[0] == counts[1]
