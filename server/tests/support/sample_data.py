"""One record of each kind, which gives every path parameter a real value."""

from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import select

from shirube.auth.models import SignInChallenge
from shirube.auth.service import hash_credential
from shirube.calendar_subscriptions.service import build_secret, get_or_create_subscription
from shirube.events.models import HostBody
from shirube.feeds.models import EventLink, ListingState
from shirube.feeds.registry import register_feed
from shirube.localization import Locale
from shirube.reports.request_schemas import ReportDraft
from shirube.reports.writing import create_report
from shirube.users.models import Role
from tests.support.advisor_messages import create_message
from tests.support.articles import create_article
from tests.support.attachments import upload_file
from tests.support.devices import IOS_TOKEN
from tests.support.factories import create_event, get_future_instant
from tests.support.feeds import FEED_URL, build_vevent, import_calendar
from tests.support.reports import publish_report, submit_report
from tests.support.requests import reserve_event

SIGN_IN_TOKEN = "sample-sign-in-token"


def get_id(response):
    return response.raise_for_status().json()["id"]


async def create_sign_in_challenge(session, settings):
    challenge = SignInChallenge(
        email="ren@example.ac.jp",
        ip_address="127.0.0.1",
        locale=Locale.EN,
        token_hash=hash_credential(SIGN_IN_TOKEN, settings),
        code_hash=hash_credential("12345678", settings),
        created_at=datetime.now(UTC),
    )
    session.add(challenge)
    await session.commit()


async def create_feed_samples(session):
    feed = await register_feed(session, FEED_URL, HostBody.COOP)
    # A leased feed is never fetched.
    feed.lease_expires_at = get_future_instant(days=1)
    await import_calendar(session, build_vevent())
    await import_calendar(
        session, build_vevent(uid="new", summary="New", dtstart="20410101T130000")
    )
    missing_event_id = await session.scalar(
        select(EventLink.event_id).where(EventLink.state == ListingState.AWAITING_DECISION)
    )
    return {"feed_id": feed.id, "missing_event_id": missing_event_id}


async def create_sample_data(session, settings, create_client, report_author_id):
    """Return the path parameters by name. `report_author_id` owns "own_report_id"."""
    staff, member = await create_client(Role.STAFF), await create_client(Role.OFFER_HOLDER)
    event = await create_event(session)
    message_id = (await create_message(staff))["id"]
    subscription = await get_or_create_subscription(session, member.user.id)
    await create_sign_in_challenge(session, settings)
    return {
        **await create_feed_samples(session),
        "event_id": event.id,
        "draft_event_id": (await create_event(session, status="draft")).id,
        "started_event_id": (await create_event(session, startsAt=get_future_instant(days=-1))).id,
        "reservation_id": get_id(await reserve_event(member, event)),
        "attachment_id": get_id(await upload_file(staff, f"/events/{event.id}")),
        "message_id": message_id,
        "draft_message_id": (await create_message(staff, status="draft"))["id"],
        "message_attachment_id": get_id(
            await upload_file(staff, f"/advisor-messages/{message_id}")
        ),
        "report_id": (await publish_report(member, staff))["id"],
        "approvable_report_id": (await submit_report(member))["id"],
        "rejectable_report_id": (await submit_report(member))["id"],
        "own_report_id": (await create_report(session, report_author_id, ReportDraft())).id,
        "article_id": (await create_article(session)).id,
        "user_id": member.user.id,
        "secret": build_secret(subscription.id, settings),
        "item_id": uuid4(),
        "token": IOS_TOKEN,
        "name": "articles",
    }
