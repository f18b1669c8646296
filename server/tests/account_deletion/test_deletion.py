import pytest
import time_machine
from sqlalchemy import select

from shirube.advisor_messages.models import AdvisorMessage
from shirube.database import Base
from shirube.reports.models import Industry, Report, ReportStatus
from shirube.reservations.models import Reservation
from tests.support.advisor_messages import create_message
from tests.support.factories import create_event
from tests.support.requests import (
    cancel_reservation,
    fetch_event,
    fetch_items,
    fetch_reservation_state,
    get_error,
    reserve_event,
)
from tests.support.schedule import create_item


@pytest.fixture
async def event(session):
    return await create_event(session, capacity=1)


async def list_nonempty_tables(session):
    return [
        table.name
        for table in Base.metadata.sorted_tables
        if (await session.execute(select(table))).first() is not None
    ]


async def test_deletion_ends_the_session(student):
    await student.delete("/me")

    assert get_error(await student.get("/me")) == (401, "unauthorized")


async def test_deletion_leaves_no_row_of_the_user(student, event, session):
    await reserve_event(student, event)
    await cancel_reservation(student, event)
    await reserve_event(student, event)
    await create_item(student, eventId=str(event.id))
    (await student.put(f"/favorites/{event.id}")).raise_for_status()
    (await student.put("/calendar-subscription")).raise_for_status()
    (await student.put(f"/device-tokens/{'a' * 64}", json={"platform": "ios"})).raise_for_status()
    (await student.post("/auth/link", json={"email": student.user.email})).raise_for_status()

    await student.delete("/me")

    assert await list_nonempty_tables(session) == ["events"]


async def test_deletion_keeps_the_data_of_other_users(student, other_student):
    item = await create_item(other_student)

    await student.delete("/me")

    assert await fetch_items(other_student, "/schedule-items") == [item]


async def test_deletion_restores_the_capacity(student, other_student, event):
    await reserve_event(student, event)

    await student.delete("/me")

    assert (await fetch_event(other_student, event))["remainingCapacity"] == 1


async def test_user_promoted_by_a_deletion_receives_a_push(
    student, other_student, event, push_gateway
):
    await reserve_event(student, event)
    await reserve_event(other_student, event)

    await student.delete("/me")

    assert [push.user_id for push in push_gateway.sent] == [other_student.user.id]


async def test_deletion_closes_the_gap_in_the_waitlist(create_client, event):
    clients = [await create_client() for _ in range(3)]
    for client in clients:
        await reserve_event(client, event)

    await clients[1].delete("/me")

    assert await fetch_reservation_state(clients[2]) == ("waitlisted", 1)


async def test_past_reservation_stays_without_personal_data(student, event, session):
    await reserve_event(student, event, contactPhone="090-0000-0000", note="Wheelchair")

    with time_machine.travel(event.starts_at):
        await student.delete("/me")

    reservation = (await session.scalars(select(Reservation))).one()
    personal_data = (reservation.user_id, reservation.contact_phone, reservation.note)
    assert (reservation.status, personal_data) == ("confirmed", (None, None, ""))


async def test_deletion_leaves_the_waitlist_of_a_started_event(student, other_student, event):
    await reserve_event(other_student, event)
    await reserve_event(student, event)

    with time_machine.travel(event.starts_at):
        await student.delete("/me")

    assert (await fetch_event(other_student, event))["waitlistCount"] == 0


async def test_only_published_reports_stay_and_have_no_author(offer_holder, session):
    columns = {
        "industry": Industry.IT,
        "company_category": "SI",
        "grad_year": 2027,
        "message": "Hi",
    }
    session.add_all(
        Report(author_id=offer_holder.user.id, status=status, **columns) for status in ReportStatus
    )
    await session.commit()

    await offer_holder.delete("/me")

    rows = await session.execute(select(Report.status, Report.author_id))
    assert rows.all() == [(ReportStatus.PUBLISHED, None)]


async def test_only_published_advisor_messages_stay(advisor, session):
    await create_message(advisor, status="draft")
    await create_message(advisor, status="published")

    await advisor.delete("/me")

    rows = await session.execute(select(AdvisorMessage.status, AdvisorMessage.author_id))
    assert rows.all() == [("published", None)]


async def test_deletion_keeps_the_drafts_of_other_authors(advisor, staff):
    draft = await create_message(staff, status="draft")

    await advisor.delete("/me")

    assert await fetch_items(staff, "/advisor-messages/drafts") == [draft]
