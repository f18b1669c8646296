"""Two sample feeds, which the dev server serves to itself."""

from datetime import date, datetime, time, timedelta
from email.utils import format_datetime
from typing import NamedTuple

import icalendar
from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.dates import CAMPUS_TIME_ZONE
from shirube.events.models import HostBody
from shirube.feeds.fetching import Document
from shirube.feeds.importing import import_items
from shirube.feeds.models import Feed
from shirube.feeds.parsing import get_recurrence_window, parse_document
from shirube.feeds.polling import POLL_INTERVAL
from shirube.settings import Settings


class SampleEvent(NamedTuple):
    title: str
    description: str
    venue: str
    day_offset: int
    # None is all-day.
    start_time: time | None


LISTED_EVENTS = [
    SampleEvent(
        "Interview suit fitting day",
        "Try on interview suits and shoes at the members' price. Drop in at any time.",
        "Co-op Store, 2nd floor",
        day_offset=18,
        start_time=None,
    ),
    SampleEvent(
        "Travelling to interviews on a budget",
        "The travel desk compares night buses, student rail fares and day-use hotels.",
        "Co-op Hall",
        day_offset=25,
        start_time=time(12, 20),
    ),
]
# Later than every listed event, so its removal is referred to staff.
REMOVED_EVENT = SampleEvent(
    "Finding a flat for your first job",
    "What a first lease costs, when to start looking and what to check at a viewing.",
    "Co-op Hall",
    day_offset=39,
    start_time=time(16, 30),
)

# `since` is the day on which the demo data was loaded, which keeps a feed the same at every poll.
sample_feed_router = APIRouter(prefix="/feeds")


def build_calendar(since: date, samples: list[SampleEvent]) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("X-WR-CALNAME", "Co-op career calendar")
    for sample in samples:
        event = icalendar.Event()
        event.add("UID", f"{sample.day_offset}@career.example.ac.jp")
        event.add("SUMMARY", sample.title)
        event.add("DESCRIPTION", sample.description)
        event.add("LOCATION", sample.venue)
        day = since + timedelta(days=sample.day_offset)
        if sample.start_time is None:
            event.add("DTSTART", day)
        else:
            event.add("DTSTART", datetime.combine(day, sample.start_time, CAMPUS_TIME_ZONE))
            event.add("DURATION", timedelta(minutes=40))
        calendar.add_component(event)
    return bytes(calendar.to_ical())


def build_news(since: date) -> bytes:
    published_at = datetime.combine(since - timedelta(days=12), time(10), CAMPUS_TIME_ZONE)
    return f"""<rss version="2.0"><channel><title>Co-op career news</title><item>
        <title>Lockers for your interview days</title>
        <link>https://career.example.ac.jp/news/lockers</link>
        <pubDate>{format_datetime(published_at)}</pubDate>
        <description>Members can leave a bag in the Co-op Hall lockers for free.</description>
        </item></channel></rss>""".encode()


@sample_feed_router.get("/events.ics")
async def get_sample_calendar(since: date) -> Response:
    return Response(build_calendar(since, LISTED_EVENTS), media_type="text/calendar")


@sample_feed_router.get("/news.xml")
async def get_sample_news(since: date) -> Response:
    return Response(build_news(since), media_type="application/rss+xml")


async def load_feeds(session: AsyncSession, settings: Settings) -> None:
    now = datetime.now(CAMPUS_TIME_ZONE)
    today = now.date()
    versions_by_file_name = {
        "events.ics": [
            build_calendar(today, [*LISTED_EVENTS, REMOVED_EVENT]),
            build_calendar(today, LISTED_EVENTS),
        ],
        "news.xml": [build_news(today)],
    }
    window = get_recurrence_window(CAMPUS_TIME_ZONE)
    for file_name, versions in versions_by_file_name.items():
        feed = Feed(
            source=settings.build_public_url(f"/dev/feeds/{file_name}?since={today}"),
            host_body=HostBody.COOP,
            is_registered=True,
            next_poll_at=now + POLL_INTERVAL,
        )
        session.add(feed)
        await session.flush()
        for body in versions:
            parsed_feed = parse_document(Document(body), CAMPUS_TIME_ZONE, window)
            await import_items(session, feed.id, parsed_feed, CAMPUS_TIME_ZONE)
