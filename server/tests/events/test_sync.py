from datetime import UTC, datetime

from shirube.events.queries import lock_event
from tests.support.factories import create_event, get_future_instant
from tests.support.requests import cancel_reservation, fetch_items, get_error, reserve_event


async def sync_events(client, previous_sync=None):
    params = {"updatedSince": previous_sync["syncedAt"]} if previous_sync else {}
    return (await client.get("/events", params=params)).raise_for_status().json()


async def test_full_list_has_unfinished_events_by_start_time(student, session):
    await create_event(session, title="Later", startsAt=get_future_instant(days=5))
    await create_event(session, title="Ended", startsAt=get_future_instant(days=-1))
    await create_event(session, title="Running", startsAt=get_future_instant(minutes=-10))

    events = await fetch_items(student, "/events")

    assert [event["title"] for event in events] == ["Running", "Later"]


async def test_sync_without_changes_is_empty(student, session):
    await create_event(session)

    sync = await sync_events(student, await sync_events(student))

    assert (sync["items"], sync["removedIds"]) == ([], [])


async def test_draft_is_absent_from_the_full_list(student, session):
    await create_event(session, status="draft")

    assert await fetch_items(student, "/events") == []


async def test_draft_is_absent_from_incremental_sync(student, session):
    first_sync = await sync_events(student)
    await create_event(session, status="draft")

    sync = await sync_events(student, first_sync)

    assert (sync["items"], sync["removedIds"]) == ([], [])


async def test_draft_detail_is_not_found_for_a_student(student, session):
    event = await create_event(session, status="draft")

    assert get_error(await student.get(f"/events/{event.id}")) == (404, "event_not_found")


async def test_unpublished_event_is_reported_as_removed(student, staff, session):
    event = await create_event(session)
    first_sync = await sync_events(student)
    await staff.patch(f"/events/{event.id}", json={"status": "draft"})

    sync = await sync_events(student, first_sync)

    assert (sync["items"], sync["removedIds"]) == ([], [str(event.id)])


async def test_cancellation_syncs_the_remaining_capacity(student, other_student, session):
    event = await create_event(session, capacity=1)
    await reserve_event(student, event)
    first_sync = await sync_events(other_student)
    await cancel_reservation(student, event)

    sync = await sync_events(other_student, first_sync)

    assert [item["remainingCapacity"] for item in sync["items"]] == [1]


async def test_change_committed_after_a_later_sync_is_not_skipped(student, session):
    event = await lock_event(session, (await create_event(session)).id)
    event.title = "Committed late"
    await session.flush()
    sync_during_transaction = await sync_events(student)
    await session.commit()

    sync = await sync_events(student, sync_during_transaction)

    assert [item["title"] for item in sync["items"]] == ["Committed late"]


async def test_cursor_whose_local_date_follows_the_utc_date_skips_no_change(student, session):
    event = await create_event(session, title="Changed")
    event.updated_at = datetime(2026, 5, 1, 20, tzinfo=UTC)
    await session.commit()

    events = await fetch_items(student, "/events", updatedSince="2026-05-02T04:00:00+09:00")

    assert [event["title"] for event in events] == ["Changed"]
