import asyncio
from uuid import uuid4

import pytest

from tests.support.factories import build_event_body
from tests.support.requests import fetch_items, get_error


@pytest.fixture
def body():
    return build_event_body(id=str(uuid4()), onlineUrl="https://example.com/room")


async def test_retry_returns_the_first_event_unchanged(staff, body):
    first_response = await staff.post("/events", json=body)

    response = await staff.post("/events", json=body)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_simultaneous_retries_create_one_event(staff, body):
    responses = await asyncio.gather(*(staff.post("/events", json=body) for _ in range(4)))

    assert {response.status_code for response in responses} == {201}
    assert [event["id"] for event in await fetch_items(staff, "/events")] == [body["id"]]


async def test_retry_saves_fields_that_changed_after_the_timeout(staff, body):
    await staff.post("/events", json=body)

    await staff.post("/events", json=body | {"title": "Corrected title"})

    assert [event["title"] for event in await fetch_items(staff, "/events")] == ["Corrected title"]


async def test_retry_does_not_overwrite_a_later_edit(staff, body):
    await staff.post("/events", json=body)
    await staff.patch(f"/events/{body['id']}", json={"title": "Later edit"})

    response = await staff.post("/events", json=body)

    assert get_error(response) == (409, "version_conflict")
