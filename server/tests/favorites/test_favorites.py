from tests.support.factories import create_event
from tests.support.requests import fetch_items


async def test_repeated_put_stores_one_favorite(student, session):
    event = await create_event(session)

    await student.put(f"/favorites/{event.id}")
    await student.put(f"/favorites/{event.id}")

    assert [item["eventId"] for item in await fetch_items(student, "/favorites")] == [str(event.id)]


async def test_delete_removes_only_the_callers_favorite(student, other_student, session):
    event = await create_event(session)
    await student.put(f"/favorites/{event.id}")
    await other_student.put(f"/favorites/{event.id}")

    await student.delete(f"/favorites/{event.id}")

    assert await fetch_items(student, "/favorites") == []
    assert len(await fetch_items(other_student, "/favorites")) == 1


async def test_student_cannot_favorite_a_draft(student, session):
    event = await create_event(session, status="draft")

    assert (await student.put(f"/favorites/{event.id}")).status_code == 404
