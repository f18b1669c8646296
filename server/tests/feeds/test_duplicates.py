"""Two registered feeds that list the same item."""

import asyncio

import pytest

from shirube.events.models import HostBody
from shirube.feeds.registry import register_feed, unregister_feed
from tests.support.feeds import (
    FEED_URL,
    build_calendar,
    build_event_node,
    build_page,
    build_rss,
    build_vevent,
    import_calendar,
    import_feed,
    list_events,
)
from tests.support.requests import fetch_items

OTHER_URL = "https://center.example.jp/feed"
EVENT_URL = "https://coop.example.jp/events/1"
CALENDAR = build_calendar(build_vevent(url=EVENT_URL))


@pytest.fixture(autouse=True)
async def register_feeds(session):
    for url in (FEED_URL, OTHER_URL):
        await register_feed(session, url, HostBody.COOP)


@pytest.mark.parametrize(
    "other_body",
    [
        build_calendar(build_vevent(location="Hall")),
        build_calendar(build_vevent(url=EVENT_URL, summary="Renamed")),
        build_calendar(build_vevent(url=EVENT_URL, uid="regenerated")),
        build_page(build_event_node(url=EVENT_URL)),
    ],
    ids=["uid and title", "uid and link", "content", "link, title and start"],
)
async def test_event_of_another_feed_is_not_created_again(session, other_body):
    await import_feed(session, CALENDAR)

    result = await import_feed(session, other_body, OTHER_URL)

    assert (result.unchanged_count, len(await list_events(session))) == (1, 1)


async def test_event_that_shares_only_a_uid_is_created(session):
    await import_feed(session, CALENDAR)

    await import_feed(session, build_calendar(build_vevent(summary="Seminar")), OTHER_URL)

    assert len(await list_events(session)) == 2


async def test_uid_and_title_of_a_past_event_do_not_hide_a_new_date(session):
    await import_calendar(session, build_vevent(dtstart="20200410T130000"))

    await import_feed(session, CALENDAR, OTHER_URL)

    assert len(await list_events(session)) == 2


async def test_simultaneous_imports_create_one_event(session, database):
    async def import_in_own_session(url):
        async with database.create_session() as own_session:
            await import_feed(own_session, CALENDAR, url)

    await asyncio.gather(import_in_own_session(FEED_URL), import_in_own_session(OTHER_URL))

    assert len(await list_events(session)) == 1


async def test_other_feed_takes_over_an_event_that_left_the_first(session):
    await import_feed(session, CALENDAR)
    await import_calendar(
        session, build_vevent(uid="later", summary="Later", dtstart="20410510T130000")
    )

    await import_feed(session, CALENDAR, OTHER_URL)

    assert [event.status for event in await list_events(session)] == ["published", "published"]


async def test_other_feed_takes_over_the_event_of_a_removed_feed(session):
    await import_feed(session, CALENDAR)
    await unregister_feed(session, FEED_URL)

    await import_feed(
        session, build_page(build_event_node(url=EVENT_URL, location="Hall")), OTHER_URL
    )

    assert [event.venue for event in await list_events(session)] == ["Hall"]


async def test_article_of_another_feed_is_not_created_again(session, student):
    body = build_rss("<title>Hours</title><link>https://coop.example.jp/news/1</link>")
    await import_feed(session, body)

    await import_feed(session, body, OTHER_URL)

    assert len(await fetch_items(student, "/articles")) == 1
