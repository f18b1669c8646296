from datetime import date, datetime, timedelta

import icalendar
import pytest

from tests.support.factories import create_event
from tests.support.requests import cancel_reservation, reserve_event
from tests.support.schedule import create_item, save_item


@pytest.fixture
async def event(session):
    return await create_event(session, capacity=1)


async def fetch_entries(client):
    url = (await client.put("/calendar-subscription")).json()["url"]
    response = (await client.get(url)).raise_for_status()
    return icalendar.Calendar.from_ical(response.content).events


async def test_reserved_favorited_and_linked_event_appears_once(student, event):
    await reserve_event(student, event)
    await student.put(f"/favorites/{event.id}")
    await create_item(student, eventId=str(event.id))

    [entry] = await fetch_entries(student)

    assert (entry.summary, entry.start, entry.end) == (event.title, event.starts_at, event.ends_at)


async def test_event_entry_includes_the_memo_of_its_linked_item(student, event):
    await create_item(student, eventId=str(event.id), memo="Bring a pen")

    [entry] = await fetch_entries(student)

    assert entry.description == "Bring a pen"


async def test_changed_event_replaces_its_entry(student, staff, event):
    await create_item(student, eventId=str(event.id))
    [before] = await fetch_entries(student)
    starts_at = event.starts_at - timedelta(hours=2)

    await staff.patch(f"/events/{event.id}", json={"startsAt": starts_at.isoformat()})

    [after] = await fetch_entries(student)
    assert (after.uid, after.sequence, after.start) == (before.uid, before.sequence + 1, starts_at)


async def test_edited_item_replaces_its_entry(student):
    item = await create_item(student)
    [before] = await fetch_entries(student)

    await save_item(student, item["id"], place="Osaka")

    [after] = await fetch_entries(student)
    assert (after.uid, after.sequence, after.location) == (before.uid, before.sequence + 1, "Osaka")


async def test_cancelled_event_is_marked(student, staff, event):
    await reserve_event(student, event)
    await staff.patch(f"/events/{event.id}", json={"status": "cancelled"})

    [entry] = await fetch_entries(student)

    assert (entry.status, entry.summary) == ("CANCELLED", "Cancelled: Mock interview")


async def test_waitlisted_event_is_marked(student, other_student, event):
    await reserve_event(other_student, event)
    await reserve_event(student, event)

    [entry] = await fetch_entries(student)

    assert (entry.status, entry.summary) == ("TENTATIVE", "Waitlisted: Mock interview")


async def test_event_that_is_only_a_favorite_does_not_block_time(student, event):
    await reserve_event(student, event)
    await cancel_reservation(student, event)
    await student.put(f"/favorites/{event.id}")

    [entry] = await fetch_entries(student)

    assert (entry.status, entry.transparency) == ("TENTATIVE", "TRANSPARENT")


@pytest.mark.parametrize(
    ("ends_at", "expected_end"),
    [
        ("2031-01-13T00:00+09:00", date(2031, 1, 14)),
        ("2031-01-14T00:00+09:00", date(2031, 1, 14)),
        ("2031-01-14T17:00+09:00", date(2031, 1, 15)),
    ],
)
async def test_all_day_event_covers_its_campus_dates(student, session, ends_at, expected_end):
    starts_at = datetime.fromisoformat("2031-01-13T00:00+09:00")
    event = await create_event(session, allDay=True, startsAt=starts_at, endsAt=ends_at)
    await student.put(f"/favorites/{event.id}")

    [entry] = await fetch_entries(student)

    assert (entry.start, entry.end) == (date(2031, 1, 13), expected_end)


async def test_item_linked_to_a_draft_shows_only_its_own_fields(student, staff, event):
    await create_item(student, eventId=str(event.id), title="My copy")
    await staff.patch(f"/events/{event.id}", json={"status": "draft", "title": "Unannounced"})

    [entry] = await fetch_entries(student)

    assert (entry.summary, entry.location) == ("My copy", None)


async def test_events_are_omitted_while_their_feature_is_disabled(student, staff, event):
    await reserve_event(student, event)
    await staff.put("/flags/events", json={"enabled": False})

    assert await fetch_entries(student) == []


async def test_deadline_is_one_instant(student):
    await create_item(student, isDeadline=True)

    [entry] = await fetch_entries(student)

    assert entry.DTEND is None


@pytest.mark.parametrize(
    ("locale", "is_done", "expected_summary"),
    [
        ("en", False, "Due: ES · Aoba"),
        ("en", True, "Done: ES · Aoba"),
        ("ja", False, "【締切】ES · Aoba"),
    ],
)
async def test_deadline_title_states_its_progress(create_client, locale, is_done, expected_summary):
    client = await create_client(locale=locale)
    await create_item(client, title="ES", company="Aoba", isDeadline=True, isDone=is_done)

    [entry] = await fetch_entries(client)

    assert entry.summary == expected_summary


@pytest.mark.parametrize(
    "memo",
    ["a;b,c", r"C:\Notes\new", "a\nEND:VEVENT\nBEGIN:VEVENT", "髙橋さんと面接😀" * 30],
    ids=["separators", "backslashes", "component_markers", "folded_multibyte"],
)
async def test_memo_arrives_as_the_same_text(student, memo):
    await create_item(student, memo=memo)

    [entry] = await fetch_entries(student)

    assert entry.description == memo


async def test_calendar_excludes_other_users(student, other_student, event):
    await reserve_event(other_student, event)
    await create_item(other_student)

    assert await fetch_entries(student) == []
