"""Adds one row to every list that a route can return."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

from shirube.feeds.models import EventLink, Feed, ListingState
from shirube.users.models import Role
from tests.support.advisor_messages import create_message
from tests.support.articles import create_article
from tests.support.attachments import build_unique_pdf, upload_file
from tests.support.factories import create_event, get_future_instant
from tests.support.reports import build_step, publish_report, submit_report
from tests.support.requests import reserve_event
from tests.support.schedule import create_item

SEARCH_WORD = "user"


@dataclass
class Campus:
    """`reader` is an offer holder, and `reviewer` a member of staff."""

    session: object
    create_client: object
    reader: object
    reviewer: object
    event: object
    message: dict

    async def upload_attachment(self, parent_path):
        response = await upload_file(self.reviewer, parent_path, build_unique_pdf())
        return response.raise_for_status().json()

    async def add_event_rows(self):
        event = await create_event(self.session, title=SEARCH_WORD)
        past_event = await create_event(self.session, startsAt=get_future_instant(minutes=-61))
        await create_event(self.session, startsAt=get_future_instant(minutes=-1))
        (await reserve_event(self.reader, event)).raise_for_status()
        (await self.reader.put(f"/favorites/{past_event.id}")).raise_for_status()
        await create_item(self.reader, eventId=str(event.id))
        announcement = {"message": "Bring a pen."}
        await self.reviewer.post(f"/events/{event.id}/announcements", json=announcement)
        await self.add_feed_rows(event)

    async def add_feed_rows(self, missing_event):
        source = f"https://career.example.ac.jp/{uuid4()}.ics"
        feed = Feed(id=uuid4(), source=source, host_body="coop", is_registered=True)
        self.session.add(feed)
        await self.session.flush()
        self.session.add(
            EventLink(
                feed_id=feed.id,
                key="missing",
                event_id=missing_event.id,
                content_digest="",
                is_item_cancelled=False,
                state=ListingState.AWAITING_DECISION,
                missing_since=datetime.now(UTC),
            )
        )
        await self.session.commit()

    async def add_rows(self):
        await self.add_event_rows()
        await self.create_client(Role.ADVISOR)
        (await reserve_event(await self.create_client(), self.event)).raise_for_status()
        await submit_report(self.reader)
        await publish_report(self.reader, self.reviewer, steps=[build_step(action=SEARCH_WORD)])
        await create_message(self.reviewer, title=SEARCH_WORD)
        await create_message(self.reviewer, status="draft")
        await create_article(self.session, title=SEARCH_WORD)
        await self.upload_attachment(f"/events/{self.event.id}")
        await self.upload_attachment(f"/advisor-messages/{self.message['id']}")
