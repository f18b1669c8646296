from uuid import uuid4

from sqlalchemy import delete

from shirube.users.models import User
from tests.support.factories import create_event
from tests.support.requests import cancel_reservation, get_error, reserve_event
from tests.support.roster import fetch_roster, set_reservation_status

PERSONAL_FIELDS = ["displayName", "studentNo", "faculty", "contactPhone", "note"]


async def test_entry_holds_the_profile_and_the_form_values(staff, create_client, event):
    holder = await create_client(display_name="Yui Abe", student_no="24L20117", faculty="Law")
    await reserve_event(holder, event, contactPhone="090-0000-1234", note="Late")

    [entry] = (await fetch_roster(staff, event))["items"]

    expected_values = ["Yui Abe", "24L20117", "Law", "090-0000-1234", "Late"]
    assert [entry[field] for field in PERSONAL_FIELDS] == expected_values


async def test_deleted_account_is_listed_without_personal_data(staff, student, event, session):
    await reserve_event(student, event, contactPhone="090-0000-1234", note="Late")
    await session.execute(delete(User).where(User.id == student.user.id))
    await session.commit()

    [entry] = (await fetch_roster(staff, event))["items"]

    assert entry["isAccountDeleted"]
    assert [entry[field] for field in PERSONAL_FIELDS] == [None, None, None, None, ""]


async def test_order_is_by_student_number_then_waitlist_position(staff, create_client, session):
    event = await create_event(session, capacity=2)
    for student_no in ["24E00009", "24E00008", "24E00007", "24E00006"]:
        await reserve_event(await create_client(student_no=student_no), event)

    entries = (await fetch_roster(staff, event))["items"]

    expected_order = ["24E00008", "24E00009", "24E00007", "24E00006"]
    assert [entry["studentNo"] for entry in entries] == expected_order


async def test_counts_cover_each_status(staff, other_student, event, confirmed_id, waitlisted_id):
    await set_reservation_status(staff, confirmed_id, "no_show")
    await cancel_reservation(other_student, event)
    await reserve_event(other_student, event)

    counts = (await fetch_roster(staff, event))["counts"]

    assert counts == {"confirmed": 0, "attended": 0, "noShow": 1, "waitlisted": 1, "cancelled": 1}


async def test_unknown_event_has_no_roster(staff):
    response = await staff.get(f"/events/{uuid4()}/reservations")

    assert get_error(response) == (404, "event_not_found")
