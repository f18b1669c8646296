from datetime import datetime, timedelta

import pytest

from tests.support.factories import build_event_body, create_event, get_future_instant
from tests.support.requests import get_error, get_invalid_fields, reserve_event, update_event
from tests.support.schedule import create_item


def build_time_change(days):
    starts_at = get_future_instant(days=days)
    return {
        "startsAt": starts_at.isoformat(),
        "endsAt": (starts_at + timedelta(hours=1)).isoformat(),
    }


def get_deadline_offset(response):
    event = response.json()
    return datetime.fromisoformat(event["startsAt"]) - datetime.fromisoformat(
        event["reserveDeadline"]
    )


async def test_deadline_defaults_to_24_hours_before_the_start(staff):
    response = await staff.post("/events", json=build_event_body())

    assert get_deadline_offset(response) == timedelta(hours=24)


async def test_default_deadline_follows_a_changed_start(staff, session):
    event = await create_event(session)

    response = await update_event(staff, event, **build_time_change(days=9))

    assert get_deadline_offset(response) == timedelta(hours=24)


async def test_custom_deadline_survives_a_changed_start(staff, session):
    deadline = get_future_instant(days=1)
    event = await create_event(session, reserveDeadline=deadline)

    response = await update_event(staff, event, **build_time_change(days=9))

    assert datetime.fromisoformat(response.json()["reserveDeadline"]) == deadline


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"hostBody": "faculty_office"}, "reservable"),
        ({"endsAt": get_future_instant(days=1)}, "endsAt"),
        ({"endsAt": "9999-12-31T23:59:59-23:00"}, "endsAt"),
        ({"endsAt": "2030-01-01T10:00:00"}, "endsAt"),
        ({"reserveDeadline": get_future_instant(days=4)}, "reserveDeadline"),
        ({"capacity": 0}, "capacity"),
        ({"onlineUrl": "javascript:alert(1)"}, "onlineUrl"),
        ({"sourceUrl": "https://example.jp/" + "あ" * 300}, "sourceUrl"),
    ],
)
async def test_invalid_event_gets_a_422_that_names_the_field(staff, overrides, expected_field):
    response = await staff.post("/events", json=build_event_body(**overrides))

    assert get_invalid_fields(response) == [expected_field]


async def test_edit_based_on_an_old_version_is_refused(staff, session):
    event = await create_event(session)
    await update_event(staff, event, title="First edit", version=1)

    response = await update_event(staff, event, title="Second edit", version=1)

    assert get_error(response) == (409, "version_conflict")


async def test_reservation_does_not_cause_an_edit_conflict(staff, student, session):
    event = await create_event(session)
    await reserve_event(student, event)

    assert (await update_event(staff, event, title="Edited", version=1)).status_code == 200


async def test_event_with_reservations_cannot_return_to_draft(staff, student, session):
    event = await create_event(session)
    await reserve_event(student, event)

    response = await update_event(staff, event, status="draft")

    assert get_error(response) == (409, "event_has_reservations")


async def test_draft_cannot_be_cancelled(staff, session):
    event = await create_event(session, status="draft")

    response = await update_event(staff, event, status="cancelled")

    assert get_error(response) == (409, "draft_not_cancellable")


@pytest.mark.parametrize(
    ("changes", "expected_title"),
    [
        (build_time_change(days=5), "Event updated"),
        ({"venue": "Auditorium"}, "Event updated"),
        ({"status": "cancelled"}, "Event cancelled"),
    ],
)
async def test_change_pushes_once_to_each_user_who_favorited_or_reserved(
    staff, student, other_student, session, push_gateway, changes, expected_title
):
    event = await create_event(session)
    await student.put(f"/favorites/{event.id}")
    await other_student.put(f"/favorites/{event.id}")
    await reserve_event(other_student, event)

    await update_event(staff, event, **changes)

    assert sorted((push.user_id, push.title) for push in push_gateway.sent) == sorted(
        [(student.user.id, expected_title), (other_student.user.id, expected_title)]
    )


async def test_change_pushes_to_a_user_who_linked_a_schedule_item(
    staff, student, session, push_gateway
):
    event = await create_event(session)
    await create_item(student, eventId=str(event.id))

    await update_event(staff, event, venue="Library 3F")

    assert [push.user_id for push in push_gateway.sent] == [student.user.id]


async def test_reinstatement_has_its_own_notification(staff, student, session, push_gateway):
    event = await create_event(session)
    await reserve_event(student, event)
    await update_event(staff, event, status="cancelled")

    await update_event(staff, event, status="published")

    assert [push.title for push in push_gateway.sent] == ["Event cancelled", "Event is back on"]


async def test_text_correction_notifies_nobody(staff, student, session, push_gateway):
    event = await create_event(session)
    await reserve_event(student, event)

    await update_event(staff, event, title="Corrected title", venue=event.venue)

    assert push_gateway.sent == []


async def test_change_to_a_draft_notifies_nobody(staff, student, session, push_gateway):
    event = await create_event(session)
    await student.put(f"/favorites/{event.id}")
    await update_event(staff, event, status="draft")

    await update_event(staff, event, **build_time_change(days=5))

    assert push_gateway.sent == []
