from datetime import datetime, time, timedelta

import pytest
import time_machine

from shirube.advisor_messages.models import AdvisorMessage
from shirube.reports.models import Report
from tests.support.factories import create_event, get_future_instant
from tests.support.requests import reserve_event
from tests.support.roster import set_reservation_status


async def fetch_summary(client):
    return (await client.get("/console/summary")).raise_for_status().json()


async def test_today_is_the_date_in_the_campus_time_zone(staff, session, settings):
    midnight = datetime.combine(get_future_instant(days=3).date(), time.min, settings.time_zone)
    for title, start_hour, end_hour in [
        ("Ends at midnight", -1, 0),
        ("Spans the day", -24, 48),
        ("Has no duration", 0, 0),
        ("Late evening", 23, 24),
        ("Tomorrow", 24, 25),
    ]:
        starts_at, ends_at = (midnight + timedelta(hours=hour) for hour in (start_hour, end_hour))
        await create_event(session, title=title, startsAt=starts_at, endsAt=ends_at)

    with time_machine.travel(midnight + timedelta(hours=1)):
        events = (await fetch_summary(staff))["todayEvents"]

    expected_titles = ["Spans the day", "Has no duration", "Late evening"]
    assert [event["title"] for event in events] == expected_titles


@pytest.mark.parametrize("status", ["draft", "cancelled"])
async def test_today_omits_events_that_are_not_published(staff, session, status):
    event = await create_event(session, startsAt=get_future_instant())
    await staff.patch(f"/events/{event.id}", json={"status": status})

    assert (await fetch_summary(staff))["todayEvents"] == []


async def test_today_events_carry_check_in_progress(staff, student, other_student, session):
    event = await create_event(session)
    await reserve_event(other_student, event)
    reservation = (await reserve_event(student, event)).json()
    await set_reservation_status(staff, reservation["id"], "attended")

    with time_machine.travel(event.starts_at):
        [today_event] = (await fetch_summary(staff))["todayEvents"]

    assert (today_event["counts"]["attended"], today_event["occupiedCount"]) == (1, 2)


async def test_only_submitted_reports_are_counted(staff, session):
    session.add_all(
        Report(industry="it", company_category="SI", grad_year=2027, message="Text", status=status)
        for status in ["draft", "submitted", "submitted", "rejected"]
    )
    await session.commit()

    assert (await fetch_summary(staff))["submittedReportCount"] == 2


async def test_only_draft_events_are_counted(staff, session):
    for status in ["draft", "draft", "published"]:
        await create_event(session, status=status)

    assert (await fetch_summary(staff))["draftEventCount"] == 2


async def test_only_draft_messages_are_counted(staff, session):
    columns = {"title": "T", "body": "B", "topic": "other", "published_at": get_future_instant()}
    session.add_all(
        AdvisorMessage(status=status, **columns) for status in ["draft", "draft", "published"]
    )
    await session.commit()

    assert (await fetch_summary(staff))["draftMessageCount"] == 2


@pytest.mark.parametrize(
    ("feature", "expected_fields"),
    [
        ("events", ["todayEvents", "draftEventCount"]),
        ("reports", ["submittedReportCount"]),
        ("advisorMessages", ["draftMessageCount"]),
    ],
)
async def test_fields_of_a_disabled_feature_are_null(staff, feature, expected_fields):
    await staff.put(f"/flags/{feature}", json={"enabled": False})

    summary = await fetch_summary(staff)

    assert [field for field, value in summary.items() if value is None] == expected_fields
