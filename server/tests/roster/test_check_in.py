import asyncio

import pytest

from tests.support.factories import create_event
from tests.support.requests import cancel_reservation, fetch_reservation_state, get_error
from tests.support.roster import set_reservation_status


async def scan_text(client, event, scanned_text):
    return await client.post(f"/events/{event.id}/check-ins", json={"scannedText": scanned_text})


async def scan_ticket(client, event, reservation_id):
    response = await scan_text(client, event, f"shirube:ticket:{reservation_id}")
    return response.raise_for_status().json()


async def test_confirmed_ticket_is_checked_in(staff, student, event, confirmed_id):
    result = await scan_ticket(staff, event, confirmed_id)

    assert result["outcome"] == "checked_in"
    assert await fetch_reservation_state(student) == ("attended", None)


async def test_result_names_the_holder(staff, student, event, confirmed_id):
    result = await scan_ticket(staff, event, confirmed_id)

    assert result["entry"]["displayName"] == student.user.display_name


async def test_result_counts_include_the_scan(staff, event, confirmed_id):
    result = await scan_ticket(staff, event, confirmed_id)

    assert (result["counts"]["attended"], result["counts"]["confirmed"]) == (1, 0)


async def test_second_scan_reports_the_first_check_in(staff, event, confirmed_id):
    first_result = await scan_ticket(staff, event, confirmed_id)

    result = await scan_ticket(staff, event, confirmed_id)

    assert (result["outcome"], result["entry"]) == ("already_checked_in", first_result["entry"])


async def test_simultaneous_scans_check_in_once(staff, event, confirmed_id):
    results = await asyncio.gather(*(scan_ticket(staff, event, confirmed_id) for _ in range(4)))

    assert [result["outcome"] for result in results].count("checked_in") == 1


async def test_no_show_who_arrives_late_is_checked_in(staff, event, confirmed_id):
    await set_reservation_status(staff, confirmed_id, "no_show")

    result = await scan_ticket(staff, event, confirmed_id)

    assert (result["outcome"], result["entry"]["status"]) == ("checked_in", "attended")


async def test_waitlisted_ticket_is_not_checked_in(staff, event, waitlisted_id):
    result = await scan_ticket(staff, event, waitlisted_id)

    assert (result["outcome"], result["entry"]["status"]) == ("waitlisted", "waitlisted")


async def test_cancelled_ticket_is_not_checked_in(staff, student, event, confirmed_id):
    await cancel_reservation(student, event)

    result = await scan_ticket(staff, event, confirmed_id)

    assert (result["outcome"], result["entry"]["status"]) == ("cancelled", "cancelled")


async def test_ticket_of_another_event_names_that_event(staff, event, confirmed_id, session):
    result = await scan_ticket(staff, await create_event(session), confirmed_id)

    assert (result["outcome"], result["entry"]["status"]) == ("other_event", "confirmed")
    assert result["otherEvent"]["id"] == str(event.id)


@pytest.mark.parametrize(
    "template",
    [
        "",
        "\x00",
        "https://example.com/",
        "{reservation_id}",
        "shirube:ticket:{reservation_id}0",
        "shirube:ticket:{user.id}",
        "shirube:ticket:{user.student_no}",
    ],
)
async def test_other_text_is_not_a_ticket(staff, student, event, confirmed_id, template):
    scanned_text = template.format(reservation_id=confirmed_id, user=student.user)

    result = (await scan_text(staff, event, scanned_text)).json()

    assert (result["outcome"], result["entry"]) == ("not_a_ticket", None)


async def test_case_width_and_line_end_are_ignored(staff, event, confirmed_id):
    response = await scan_text(staff, event, f" ＳＨＩＲＵＢＥ：TICKET:{confirmed_id.upper()}\r\n")

    assert response.json()["outcome"] == "checked_in"


async def test_cancelled_event_refuses_scans(staff, event, confirmed_id):
    await staff.patch(f"/events/{event.id}", json={"status": "cancelled"})

    response = await scan_text(staff, event, f"shirube:ticket:{confirmed_id}")

    assert get_error(response) == (409, "event_cancelled")
