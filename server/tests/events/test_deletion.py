from tests.support.factories import create_event
from tests.support.requests import get_error


async def test_draft_is_deleted(staff, session):
    event = await create_event(session, status="draft")

    await staff.delete(f"/events/{event.id}")

    assert get_error(await staff.get(f"/events/{event.id}")) == (404, "event_not_found")


async def test_draft_that_was_once_published_cannot_be_deleted(staff, session):
    event = await create_event(session)
    await staff.patch(f"/events/{event.id}", json={"status": "draft"})

    response = await staff.delete(f"/events/{event.id}")

    assert get_error(response) == (409, "event_already_published")
