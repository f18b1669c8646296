import pytest

from tests.support.feeds import (
    build_calendar,
    build_vevent,
    get_tokyo_instant,
    import_calendar,
    import_feed,
    list_events,
)
from tests.support.requests import fetch_event, fetch_items, update_event

MOVED_START = "20410410T150000"


@pytest.fixture
async def event(session, student):
    """An imported event that `student` has favourited."""
    await import_calendar(session, build_vevent())
    [event] = await list_events(session)
    await student.put(f"/favorites/{event.id}")
    return event


async def edit_event(staff, event, **changes):
    (await update_event(staff, event, **changes)).raise_for_status()


async def fetch_notification_kinds(client):
    return [notification["kind"] for notification in await fetch_items(client, "/notifications")]


async def test_imported_event_is_listed_for_students(event, student):
    [item] = await fetch_items(student, "/events")

    assert (item["title"], item["hostBody"], item["status"]) == ("Job fair", "coop", "published")


async def test_repeated_import_changes_nothing(session, event, student):
    before = await fetch_items(student, "/events")

    await import_calendar(session, build_vevent())

    assert await fetch_items(student, "/events") == before
    assert await fetch_notification_kinds(student) == []


async def test_changed_time_notifies_the_audience(session, event, student):
    await import_calendar(session, build_vevent(dtstart=MOVED_START))

    assert await fetch_notification_kinds(student) == ["event_changed"]


async def test_cancellation_notifies_the_audience(session, event, student):
    await import_calendar(session, build_vevent(status="CANCELLED"))

    assert await fetch_notification_kinds(student) == ["event_cancelled"]


async def test_feed_can_revert_its_own_cancellation(session, event, student):
    await import_calendar(session, build_vevent(status="CANCELLED"))

    await import_calendar(session, build_vevent())

    assert (await fetch_event(student, event))["status"] == "published"


async def test_event_that_is_already_cancelled_is_skipped(session):
    result = await import_calendar(session, build_vevent(status="CANCELLED"))

    assert (result.created_count, result.skipped_count) == (0, 1)


@pytest.mark.parametrize("vevent", [build_vevent(), build_vevent(dtstart=MOVED_START)])
@pytest.mark.parametrize("status", ["cancelled", "draft"])
async def test_status_set_by_staff_survives(session, event, staff, status, vevent):
    await edit_event(staff, event, status=status)

    await import_calendar(session, vevent)

    assert (await fetch_event(staff, event))["status"] == status


async def test_reservation_settings_survive_a_change(session, event, staff):
    settings = {"reservable": True, "capacity": 30, "reserveDeadline": "2041-04-01T00:00:00Z"}
    await edit_event(staff, event, **settings)

    await import_calendar(session, build_vevent(dtstart=MOVED_START))

    assert settings.items() <= (await fetch_event(staff, event)).items()


async def test_deadline_moves_to_a_start_that_precedes_it(session, event, staff):
    await edit_event(staff, event, reserveDeadline="2041-04-09T00:00:00Z")

    await import_calendar(session, build_vevent(dtstart="20410405T000000Z"))

    assert (await fetch_event(staff, event))["reserveDeadline"] == "2041-04-05T00:00:00Z"


async def test_changed_item_replaces_text_edited_by_staff(session, event, staff):
    await edit_event(staff, event, title="Edited")

    await import_calendar(session, build_vevent(location="Hall"))

    assert (await fetch_event(staff, event))["title"] == "Job fair"


@pytest.mark.parametrize(
    "changes", [{"dtstart": MOVED_START}, {"dtstart": "20410520T130000"}, {"location": "Hall"}]
)
async def test_event_without_uid_is_updated_not_duplicated(session, changes):
    await import_calendar(session, build_vevent(uid=None))

    result = await import_calendar(session, build_vevent(uid=None, **changes))

    assert (result.created_count, result.updated_count) == (0, 1)


async def test_regenerated_uid_changes_nothing(session, event):
    result = await import_calendar(session, build_vevent(uid="regenerated"))

    assert (result.created_count, result.unchanged_count) == (0, 1)


async def test_new_date_under_the_title_of_a_past_event_is_a_new_event(session):
    await import_calendar(session, build_vevent(uid=None, dtstart="20200410T130000"))

    await import_calendar(session, build_vevent(uid=None))

    assert len(await list_events(session)) == 2


async def test_series_keeps_its_events_when_its_time_changes(session):
    await import_calendar(session, build_vevent(rrule="FREQ=WEEKLY;COUNT=2"))

    await import_calendar(session, build_vevent(rrule="FREQ=WEEKLY;COUNT=2", dtstart=MOVED_START))

    assert [event.starts_at for event in await list_events(session)] == [
        get_tokyo_instant("2041-04-10T15:00"),
        get_tokyo_instant("2041-04-17T15:00"),
    ]


async def test_same_calendar_under_another_path_updates_its_events(session, event):
    body = build_calendar(build_vevent(dtstart=MOVED_START))

    result = await import_feed(session, body, source="/downloads/calendar (1).ics")

    assert (result.created_count, result.updated_count) == (0, 1)


async def test_unrelated_calendar_with_the_same_uid_creates_its_own_event(session, event):
    body = build_calendar(build_vevent(summary="Seminar"))

    await import_feed(session, body, source="/downloads/other.ics")

    assert {event.title for event in await list_events(session)} == {"Job fair", "Seminar"}
