import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from shirube.events.models import HostBody
from shirube.feeds import fetching, parsing
from shirube.feeds.models import Feed
from shirube.feeds.polling import poll_due_feeds
from shirube.feeds.registry import register_feed, unregister_feed
from tests.support.factories import get_future_instant
from tests.support.feeds import build_calendar, build_vevent
from tests.support.requests import fetch_items, get_error


@pytest.fixture
async def feed(session, website):
    return await register_feed(session, website.url, HostBody.COOP)


async def update_feed(session, **columns):
    await session.execute(update(Feed).values(**columns))
    await session.commit()


async def poll_after_interval(context, session):
    await update_feed(session, next_poll_at=get_future_instant(minutes=-1))
    await poll_due_feeds(context)


async def fetch_last_result(staff):
    [feed] = await fetch_items(staff, "/feeds")
    return feed["lastResult"]


async def test_student_sees_the_time_that_the_website_changed(
    context, session, feed, website, student
):
    await poll_due_feeds(context)
    website.body = build_calendar(build_vevent(dtstart="20410410T060000Z"))

    await poll_after_interval(context, session)

    [event] = await fetch_items(student, "/events")
    assert event["startsAt"] == "2041-04-10T06:00:00Z"


async def test_concurrent_polls_fetch_a_feed_once(context, feed, website):
    await asyncio.gather(*(poll_due_feeds(context) for _ in range(3)))

    assert website.request_count == 1


async def test_removed_feed_is_not_polled(context, session, feed, website):
    await unregister_feed(session, feed.id)

    await poll_due_feeds(context)

    assert website.request_count == 0


async def test_expired_lease_does_not_stop_polling(context, session, feed, website):
    await update_feed(session, lease_expires_at=get_future_instant(minutes=-1))

    await poll_due_feeds(context)

    assert website.request_count == 1


async def test_second_poll_is_conditional(context, session, feed, staff):
    await poll_due_feeds(context)

    await poll_after_interval(context, session)

    assert (await fetch_last_result(staff))["outcome"] == "not_modified"


async def test_unmodified_feed_is_imported_again_after_a_day(context, session, feed, staff):
    await poll_due_feeds(context)
    await update_feed(session, imported_at=get_future_instant(hours=-25))

    await poll_after_interval(context, session)

    assert (await fetch_last_result(staff))["outcome"] == "imported"


@pytest.mark.parametrize(
    ("status", "body", "expected_code"),
    [
        pytest.param(503, "Unavailable", "feed_unreachable", id="status"),
        pytest.param(200, "", "feed_unparsable", id="empty"),
        pytest.param(200, "<h1>Maintenance</h1>", "feed_unparsable", id="page"),
        pytest.param(200, "a" * (fetching.MAX_BODY_BYTES + 1), "feed_too_large", id="size"),
    ],
)
async def test_failure_is_recorded_and_changes_no_event(
    context, session, feed, website, staff, status, body, expected_code
):
    await poll_due_feeds(context)
    events_before = await fetch_items(staff, "/events")
    website.status, website.body = status, body

    await poll_after_interval(context, session)

    assert (await fetch_last_result(staff))["errorCode"] == expected_code
    assert await fetch_items(staff, "/events") == events_before


async def test_unresponsive_website_times_out(context, feed, website, staff, monkeypatch):
    monkeypatch.setattr(fetching, "FETCH_TIMEOUT_SECONDS", 0.2)
    website.response_enabled.clear()

    await poll_due_feeds(context)

    assert (await fetch_last_result(staff))["errorCode"] == "feed_timeout"


async def test_costly_recurrence_is_stopped(context, feed, website, staff, monkeypatch):
    monkeypatch.setattr(parsing, "PARSE_TIMEOUT_SECONDS", 0.2)
    impossible_rule = "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"
    vevents = [build_vevent(uid=index, rrule=impossible_rule) for index in range(100)]
    website.body = build_calendar(*vevents)

    await poll_due_feeds(context)

    assert (await fetch_last_result(staff))["errorCode"] == "feed_timeout"


async def test_refresh_answers_before_the_result(feed, staff):
    response = await staff.post(f"/feeds/{feed.id}/refresh")

    assert (response.status_code, response.json()["isRefreshing"]) == (202, True)


async def test_refresh_imports_the_feed(feed, staff):
    await staff.post(f"/feeds/{feed.id}/refresh")

    [item] = await fetch_items(staff, "/feeds")
    assert (item["isRefreshing"], item["lastResult"]["createdCount"]) == (False, 1)


async def test_refresh_during_a_refresh_starts_no_second_fetch(session, feed, website, staff):
    await update_feed(session, lease_expires_at=get_future_instant(minutes=1))

    await staff.post(f"/feeds/{feed.id}/refresh")

    assert website.request_count == 0


async def test_refresh_of_an_unknown_feed_is_refused(staff):
    assert get_error(await staff.post(f"/feeds/{uuid4()}/refresh")) == (404, "feed_not_found")


async def test_feed_list_omits_credentials(session, website, staff):
    await register_feed(session, website.url.replace("//", "//coop:secret@"), HostBody.COOP)

    assert [item["url"] for item in await fetch_items(staff, "/feeds")] == [website.url]


async def test_advisor_cannot_list_feeds(advisor):
    assert get_error(await advisor.get("/feeds")) == (403, "forbidden")
