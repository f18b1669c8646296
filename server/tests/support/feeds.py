"""Builders of small feeds, and a website on loopback that serves one."""

import json
import threading
from datetime import UTC, datetime
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from zoneinfo import ZoneInfo

from sqlalchemy import select

from shirube.events.models import Event, HostBody
from shirube.feeds.fetching import Document
from shirube.feeds.importing import import_items
from shirube.feeds.items import compute_digest
from shirube.feeds.parsing import parse_document
from shirube.feeds.registry import get_or_create_feed

TOKYO = ZoneInfo("Asia/Tokyo")
WINDOW = (datetime(2041, 1, 1, tzinfo=UTC), datetime(2042, 1, 1, tzinfo=UTC))
FEED_URL = "https://coop.example.jp/career/feed"


def build_vevent(*extra_lines, **overrides):
    """Build a VEVENT on 2041-04-10; a property whose value is None is omitted."""
    properties = {
        "uid": "fair",
        "summary": "Job fair",
        "dtstart": "20410410T130000",
        "duration": "PT1H",
        **overrides,
    }
    lines = [f"{name.upper()}:{value}" for name, value in properties.items() if value is not None]
    return "\r\n".join(["BEGIN:VEVENT", *lines, *extra_lines, "END:VEVENT"])


def build_calendar(*components):
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *components, "END:VCALENDAR", ""])


def build_rss(*items):
    entries = "".join(f"<item>{item}</item>" for item in items)
    return f'<rss version="2.0"><channel><title>News</title>{entries}</channel></rss>'


def build_event_node(**overrides):
    return {"@type": "Event", "name": "Job fair", "startDate": "2041-04-10T13:00", **overrides}


def build_page(data):
    return f'<html><script type="application/ld+json">{json.dumps(data)}</script></html>'


def parse_feed(body, content_type=None):
    encoded_body = body.encode() if isinstance(body, str) else body
    return parse_document(Document(encoded_body, content_type, FEED_URL), TOKYO, WINDOW)


def get_tokyo_instant(text):
    return datetime.fromisoformat(text).replace(tzinfo=TOKYO)


async def import_feed(session, body, source=FEED_URL):
    feed = await get_or_create_feed(session, source, HostBody.COOP)
    result = await import_items(session, feed.id, parse_feed(body), TOKYO)
    await session.commit()
    return result


async def import_calendar(session, *components):
    return await import_feed(session, build_calendar(*components))


async def list_events(session):
    statement = select(Event).order_by(Event.starts_at)
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


class WebsiteHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        website = self.server
        website.request_count += 1
        website.response_enabled.wait()
        etag = f'"{compute_digest(website.body)}"'
        is_unmodified = self.headers["If-None-Match"] == etag
        self.send_response(304 if is_unmodified else website.status)
        self.send_header("ETag", etag)
        self.end_headers()
        if not is_unmodified:
            self.wfile.write(website.body.encode())


class Website(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), WebsiteHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/feed"
        self.status = 200
        self.body = build_calendar(build_vevent())
        self.request_count = 0
        self.response_enabled = threading.Event()
        self.response_enabled.set()
