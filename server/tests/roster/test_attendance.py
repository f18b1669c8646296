from uuid import uuid4

import pytest
import time_machine

from tests.support.factories import create_event
from tests.support.requests import (
    fetch_event,
    fetch_reservation_state,
    get_error,
    get_invalid_fields,
    reserve_event,
)
from tests.support.roster import set_reservation_status


async def test_attended_records_the_check_in_time(staff, event, confirmed_id):
    with time_machine.travel(event.starts_at, tick=False):
        entry = (await set_reservation_status(staff, confirmed_id, "attended")).json()

    expected_time = f"{event.starts_at:%Y-%m-%dT%H:%M:%SZ}"
    assert (entry["status"], entry["checkedInAt"]) == ("attended", expected_time)


async def test_repeated_attended_keeps_the_check_in_time(staff, confirmed_id):
    first_response = await set_reservation_status(staff, confirmed_id, "attended")

    second_response = await set_reservation_status(staff, confirmed_id, "attended")

    assert second_response.json() == first_response.json()


@pytest.mark.parametrize("status", ["confirmed", "no_show", "cancelled"])
async def test_leaving_attended_clears_the_check_in_time(staff, confirmed_id, status):
    await set_reservation_status(staff, confirmed_id, "attended")

    entry = (await set_reservation_status(staff, confirmed_id, status)).json()

    assert (entry["status"], entry["checkedInAt"]) == (status, None)


@pytest.mark.parametrize("status", ["attended", "no_show"])
async def test_marking_attendance_frees_no_capacity(staff, student, event, confirmed_id, status):
    await set_reservation_status(staff, confirmed_id, status)

    assert (await fetch_event(student, event))["remainingCapacity"] == 0


@pytest.mark.parametrize("status", ["attended", "no_show"])
async def test_marking_attendance_allows_no_second_reservation(
    staff, student, event, confirmed_id, status
):
    await set_reservation_status(staff, confirmed_id, status)

    assert get_error(await reserve_event(student, event)) == (409, "already_reserved")


async def test_marking_attendance_advances_updated_at(staff, event, confirmed_id):
    previous_updated_at = (await fetch_event(staff, event))["updatedAt"]

    await set_reservation_status(staff, confirmed_id, "attended")

    assert (await fetch_event(staff, event))["updatedAt"] != previous_updated_at


@pytest.mark.parametrize("status", ["attended", "no_show", "confirmed"])
async def test_waitlisted_reservation_cannot_be_marked(staff, waitlisted_id, status):
    response = await set_reservation_status(staff, waitlisted_id, status)

    assert get_error(response) == (409, "reservation_waitlisted")


async def test_cancelled_reservation_cannot_be_confirmed_again(staff, confirmed_id):
    await set_reservation_status(staff, confirmed_id, "cancelled")

    response = await set_reservation_status(staff, confirmed_id, "confirmed")

    assert get_error(response) == (409, "reservation_cancelled")


async def test_attendance_is_refused_on_a_cancelled_event(staff, event, confirmed_id):
    await staff.patch(f"/events/{event.id}", json={"status": "cancelled"})

    response = await set_reservation_status(staff, confirmed_id, "attended")

    assert get_error(response) == (409, "event_cancelled")


async def test_status_cannot_be_set_to_waitlisted(staff, confirmed_id):
    response = await set_reservation_status(staff, confirmed_id, "waitlisted")

    assert get_invalid_fields(response) == ["status"]


async def test_unknown_reservation_is_not_found(staff):
    response = await set_reservation_status(staff, uuid4(), "attended")

    assert get_error(response) == (404, "reservation_not_found")


async def test_bulk_no_show_changes_only_confirmed_reservations(staff, create_client, session):
    event = await create_event(session, capacity=3)
    responses = [await reserve_event(await create_client(), event) for _ in range(4)]
    await set_reservation_status(staff, responses[0].json()["id"], "attended")

    with time_machine.travel(event.starts_at):
        roster = (await staff.post(f"/events/{event.id}/no-shows")).json()

    statuses = [entry["status"] for entry in roster["items"]]
    assert statuses == ["attended", "no_show", "no_show", "waitlisted"]


async def test_bulk_no_show_does_not_affect_other_events(staff, student, confirmed_id, session):
    other_event = await create_event(session)

    with time_machine.travel(other_event.starts_at):
        await staff.post(f"/events/{other_event.id}/no-shows")

    assert await fetch_reservation_state(student) == ("confirmed", None)


async def test_bulk_no_show_is_refused_before_the_start(staff, event):
    response = await staff.post(f"/events/{event.id}/no-shows")

    assert get_error(response) == (409, "event_not_started")
