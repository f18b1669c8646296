import pytest
import time_machine

from tests.support.factories import create_event
from tests.support.requests import cancel_reservation, fetch_items, reserve_event
from tests.support.schedule import create_item


@pytest.fixture
async def event(session):
    return await create_event(session)


async def favorite_event(client, event):
    await client.put(f"/favorites/{event.id}")


async def link_event(client, event):
    await create_item(client, eventId=str(event.id))


async def fetch_past_event_ids(client, instant):
    with time_machine.travel(instant):
        return [item["id"] for item in await fetch_items(client, "/schedule/past-events")]


@pytest.mark.parametrize("add_to_agenda", [reserve_event, favorite_event, link_event])
async def test_ended_event_on_the_agenda_is_listed(student, event, add_to_agenda):
    await add_to_agenda(student, event)

    assert await fetch_past_event_ids(student, event.ends_at) == [str(event.id)]


async def test_event_in_progress_is_not_listed(student, event):
    await reserve_event(student, event)

    assert await fetch_past_event_ids(student, event.starts_at) == []


async def test_event_with_a_cancelled_reservation_is_not_listed(student, event):
    await reserve_event(student, event)
    await cancel_reservation(student, event)

    assert await fetch_past_event_ids(student, event.ends_at) == []


@pytest.mark.parametrize("add_to_agenda", [reserve_event, favorite_event, link_event])
async def test_event_of_another_user_is_not_listed(student, other_student, event, add_to_agenda):
    await add_to_agenda(other_student, event)

    assert await fetch_past_event_ids(student, event.ends_at) == []


async def test_draft_is_not_listed(student, staff, event):
    await link_event(student, event)
    await staff.patch(f"/events/{event.id}", json={"status": "draft"})

    assert await fetch_past_event_ids(student, event.ends_at) == []
