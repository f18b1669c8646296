import asyncio
from collections import Counter

import pytest
import time_machine

from tests.support.factories import create_event, get_future_instant
from tests.support.requests import (
    fetch_event,
    fetch_items,
    get_error,
    get_invalid_fields,
    reserve_event,
)


async def test_reservation_with_capacity_2_is_confirmed_and_leaves_1(student, session):
    event = await create_event(session, capacity=2)

    response = await reserve_event(student, event)

    assert response.json()["status"] == "confirmed"
    assert (await fetch_event(student, event))["remainingCapacity"] == 1


async def test_reservation_for_a_full_event_is_waitlisted(student, other_student, session):
    event = await create_event(session, capacity=1)
    await reserve_event(other_student, event)

    reservation = (await reserve_event(student, event)).json()

    assert (reservation["status"], reservation["position"]) == ("waitlisted", 1)


async def test_null_capacity_is_unlimited(student, session):
    event = await create_event(session, capacity=None)

    assert (await reserve_event(student, event)).json()["status"] == "confirmed"


async def test_50_concurrent_requests_at_capacity_1_confirm_one(create_client, session):
    event = await create_event(session, capacity=1)
    clients = [await create_client() for _ in range(50)]

    responses = await asyncio.gather(*(reserve_event(client, event) for client in clients))

    positions = Counter(response.json()["position"] for response in responses)
    assert positions == Counter([None, *range(1, 50)])


async def test_concurrent_requests_of_one_user_create_one_reservation(student, session):
    event = await create_event(session, capacity=2)

    responses = await asyncio.gather(reserve_event(student, event), reserve_event(student, event))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert (await fetch_event(student, event))["remainingCapacity"] == 1


async def test_retry_after_the_deadline_reports_the_existing_reservation(student, session):
    event = await create_event(session)
    await reserve_event(student, event)

    with time_machine.travel(event.reserve_deadline):
        response = await reserve_event(student, event)

    assert get_error(response) == (409, "already_reserved")


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"startsAt": get_future_instant(hours=23)}, (409, "reservation_closed")),
        ({"hostBody": "faculty_office", "reservable": False}, (409, "event_not_reservable")),
        ({"status": "draft"}, (404, "event_not_found")),
    ],
)
async def test_event_that_is_not_open_refuses(student, session, overrides, expected_error):
    event = await create_event(session, **overrides)

    assert get_error(await reserve_event(student, event)) == expected_error


async def test_cancelled_event_refuses(student, staff, session):
    event = await create_event(session)
    await staff.patch(f"/events/{event.id}", json={"status": "cancelled"})

    assert get_error(await reserve_event(student, event)) == (409, "event_cancelled")


async def test_incomplete_profile_cannot_reserve(create_client, session):
    student = await create_client(student_no=None)

    response = await reserve_event(student, await create_event(session))

    assert get_error(response) == (409, "profile_incomplete")


@pytest.mark.parametrize(
    ("contact_phone", "expected"), [("０９０ー１２３４ー５６７８", "090-1234-5678"), (" ", None)]
)
async def test_contact_phone_is_normalized(student, session, contact_phone, expected):
    response = await reserve_event(student, await create_event(session), contactPhone=contact_phone)

    assert response.json()["contactPhone"] == expected


async def test_note_length_counts_code_points(student, session):
    response = await reserve_event(student, await create_event(session), note="𠮷" * 200)

    assert response.status_code == 201


@pytest.mark.parametrize(("field", "value"), [("note", "x" * 201), ("contactPhone", "call me")])
async def test_invalid_value_gets_a_422_that_names_the_field(student, session, field, value):
    response = await reserve_event(student, await create_event(session), **{field: value})

    assert get_invalid_fields(response) == [field]


async def test_list_has_only_the_callers_reservations(student, other_student, session):
    await reserve_event(other_student, await create_event(session))

    assert await fetch_items(student, "/reservations") == []
