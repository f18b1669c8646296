from tests.support.requests import fetch_event, fetch_reservation_state
from tests.support.roster import set_reservation_status


async def test_holder_is_notified_with_the_reason(staff, student, confirmed_id, push_gateway):
    await set_reservation_status(staff, confirmed_id, "cancelled", reason="Asked by phone")

    [push] = push_gateway.sent
    assert (push.user_id, push.title) == (student.user.id, "Staff cancelled your reservation")
    assert push.body.endswith("Asked by phone")


async def test_first_waitlisted_reservation_is_promoted(
    staff, other_student, confirmed_id, waitlisted_id
):
    await set_reservation_status(staff, confirmed_id, "cancelled")

    assert await fetch_reservation_state(other_student) == ("confirmed", None)


async def test_cancelling_a_waitlisted_reservation_frees_no_capacity(staff, event, waitlisted_id):
    await set_reservation_status(staff, waitlisted_id, "cancelled")

    current_event = await fetch_event(staff, event)
    assert (current_event["remainingCapacity"], current_event["waitlistCount"]) == (0, 0)


async def test_repeated_cancellation_has_one_effect(staff, event, confirmed_id, push_gateway):
    await set_reservation_status(staff, confirmed_id, "cancelled")

    response = await set_reservation_status(staff, confirmed_id, "cancelled")

    assert response.json()["status"] == "cancelled"
    assert (await fetch_event(staff, event))["remainingCapacity"] == 1
    assert len(push_gateway.sent) == 1
