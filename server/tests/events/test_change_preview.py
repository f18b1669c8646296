import pytest

from tests.support.factories import create_event
from tests.support.requests import fetch_event, fetch_items, get_error, reserve_event


@pytest.fixture
async def event(session, student, other_student, offer_holder):
    """A full event with one confirmed user, one waitlisted user and two favourites."""
    event = await create_event(session, capacity=1)
    await reserve_event(student, event)
    await reserve_event(other_student, event)
    await student.put(f"/favorites/{event.id}")
    await offer_holder.put(f"/favorites/{event.id}")
    return event


async def preview_changes(client, event, **changes):
    return await client.post(f"/events/{event.id}/change-preview", json=changes)


@pytest.mark.parametrize(
    ("changes", "notified_count", "promoted_count"),
    [
        ({"venue": "Auditorium"}, 3, 0),
        ({"status": "cancelled"}, 3, 0),
        ({"title": "Corrected title", "venue": "Main Hall "}, 0, 0),
        ({"capacity": 5}, 0, 1),
    ],
)
async def test_preview_counts_the_notifications_that_saving_sends(
    staff, event, push_gateway, changes, notified_count, promoted_count
):
    preview = (await preview_changes(staff, event, **changes)).json()
    await staff.patch(f"/events/{event.id}", json=changes)

    assert preview == {"notifiedCount": notified_count, "promotedCount": promoted_count}
    assert len(push_gateway.sent) == notified_count + promoted_count


async def test_preview_saves_nothing(staff, student, event):
    previous_event = await fetch_event(staff, event)

    await preview_changes(staff, event, venue="Auditorium", capacity=5)

    assert await fetch_event(staff, event) == previous_event
    assert await fetch_items(student, "/notifications") == []


async def test_preview_reports_an_edit_conflict(staff, event):
    await staff.patch(f"/events/{event.id}", json={"title": "First edit"})

    response = await preview_changes(staff, event, venue="Auditorium", version=1)

    assert get_error(response) == (409, "version_conflict")
