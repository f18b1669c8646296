import pytest

from tests.support.feeds import (
    build_event_node,
    build_page,
    build_vevent,
    import_calendar,
    import_feed,
    list_events,
)
from tests.support.requests import fetch_event, fetch_items, get_error, reserve_event

EARLIER_VEVENT = build_vevent(uid="earlier", summary="Earlier", dtstart="20410301T130000")
LATER_VEVENT = build_vevent(uid="later", summary="Later", dtstart="20410501T130000")


@pytest.fixture
async def event(session):
    await import_calendar(session, build_vevent())
    return (await list_events(session))[0]


@pytest.fixture
async def awaiting_event(session, event, staff, student):
    """An event that left its feed after `student` reserved it."""
    await staff.patch(f"/events/{event.id}", json={"reservable": True})
    await reserve_event(student, event)
    await import_calendar(session, LATER_VEVENT)
    return event


async def fetch_state(staff, event):
    """Return the event's status and whether it awaits a decision."""
    items = await fetch_items(staff, "/feeds/missing-events")
    is_awaiting = str(event.id) in [item["event"]["id"] for item in items]
    return (await fetch_event(staff, event))["status"], is_awaiting


async def submit_decision(client, event, decision):
    path = f"/feeds/missing-events/{event.id}/decision"
    return await client.post(path, json={"decision": decision})


async def test_unreserved_event_is_withdrawn_if_a_later_one_is_listed(session, event, staff):
    await import_calendar(session, LATER_VEVENT)

    assert await fetch_state(staff, event) == ("cancelled", False)


async def test_withdrawn_event_is_published_again_when_it_returns(session, event, staff):
    await import_calendar(session, LATER_VEVENT)

    await import_calendar(session, build_vevent(), LATER_VEVENT)

    assert await fetch_state(staff, event) == ("published", False)


async def test_staff_cancellation_after_a_withdrawal_survives_a_return(session, event, staff):
    await import_calendar(session, LATER_VEVENT)
    await staff.patch(f"/events/{event.id}", json={"status": "published"})
    await staff.patch(f"/events/{event.id}", json={"status": "cancelled"})

    await import_calendar(session, build_vevent(), LATER_VEVENT)

    assert await fetch_state(staff, event) == ("cancelled", False)


async def test_event_after_the_last_listed_one_awaits_a_decision(session, event, staff):
    await import_calendar(session, EARLIER_VEVENT)

    assert await fetch_state(staff, event) == ("published", True)


async def test_reserved_event_awaits_a_decision(awaiting_event, staff):
    assert await fetch_state(staff, awaiting_event) == ("published", True)


async def test_return_to_the_feed_ends_the_pending_decision(session, awaiting_event, staff):
    await import_calendar(session, build_vevent(), LATER_VEVENT)

    assert await fetch_state(staff, awaiting_event) == ("published", False)


async def test_empty_calendar_changes_nothing(session, event, staff):
    await import_calendar(session)

    assert await fetch_state(staff, event) == ("published", False)


async def test_event_whose_item_became_invalid_stays(session, event, staff):
    await import_calendar(session, build_vevent(dtstart="soon"), LATER_VEVENT)

    assert await fetch_state(staff, event) == ("published", False)


async def test_unidentifiable_invalid_item_prevents_withdrawal(session, event, staff):
    nodes = [build_event_node(name=""), build_event_node(name="Later", startDate="2041-05-01")]

    await import_feed(session, build_page(nodes))

    assert await fetch_state(staff, event) == ("published", True)


async def test_past_event_stays(session, staff):
    await import_calendar(session, build_vevent(dtstart="20200410T130000"))
    [event] = await list_events(session)

    await import_calendar(session, LATER_VEVENT)

    assert await fetch_state(staff, event) == ("published", False)


async def test_kept_event_is_not_referred_again(session, awaiting_event, staff):
    await submit_decision(staff, awaiting_event, "keep")

    await import_calendar(session, LATER_VEVENT)

    assert await fetch_state(staff, awaiting_event) == ("published", False)


async def test_cancel_decision_notifies_the_reservation_holder(awaiting_event, staff, student):
    await submit_decision(staff, awaiting_event, "cancel")

    [notification] = await fetch_items(student, "/notifications")
    assert notification["kind"] == "event_cancelled"


async def test_cancel_decision_survives_a_return_to_the_feed(session, awaiting_event, staff):
    await submit_decision(staff, awaiting_event, "cancel")

    await import_calendar(session, build_vevent())

    assert await fetch_state(staff, awaiting_event) == ("cancelled", False)


async def test_second_decision_is_refused(awaiting_event, staff):
    await submit_decision(staff, awaiting_event, "keep")

    response = await submit_decision(staff, awaiting_event, "cancel")

    assert get_error(response) == (409, "decision_not_pending")


async def test_advisor_cannot_decide(awaiting_event, advisor):
    assert get_error(await submit_decision(advisor, awaiting_event, "cancel")) == (403, "forbidden")
