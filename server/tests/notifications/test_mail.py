import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select, update

from shirube.notifications.channels import MAX_MAIL_RETRY_DELAY
from shirube.notifications.delivery import deliver_due_notifications
from shirube.notifications.models import NotificationKind, NotificationMail
from shirube.notifications.service import create_notifications
from tests.support.notifications import create_promotion_notification
from tests.support.servers import wait_until


class BlockedMailer:
    def __init__(self):
        self.unblocked = asyncio.Event()

    async def send(self, mail):
        await self.unblocked.wait()


async def deliver_notification(context, session, client, kind, subject_title="Mock interview"):
    await create_notifications(session, [client.user.id], kind, subject_title=subject_title)
    await session.commit()
    await deliver_due_notifications(context)


async def deliver_after_retry_delay(context, session):
    await session.execute(
        update(NotificationMail).values(due_at=NotificationMail.due_at - MAX_MAIL_RETRY_DELAY)
    )
    await session.commit()
    await deliver_due_notifications(context)


@pytest.mark.parametrize(
    ("kind", "expected_count"),
    [
        (NotificationKind.WAITLIST_PROMOTED, 1),
        (NotificationKind.EVENT_CHANGED, 1),
        (NotificationKind.EVENT_CANCELLED, 1),
        (NotificationKind.RESERVATION_CANCELLED, 1),
        (NotificationKind.REPORT_APPROVED, 0),
    ],
)
async def test_reservation_change_is_mailed_even_with_push_off(
    context, session, create_client, mailer, kind, expected_count
):
    await deliver_notification(context, session, await create_client(push_enabled=False), kind)

    assert len(mailer.sent) == expected_count


async def test_mail_uses_the_locale_and_the_campus_time(context, session, create_client, mailer):
    await create_promotion_notification(session, await create_client(locale="ja"))

    await deliver_due_notifications(context)

    assert "1月13日（月）12:20 · Main Hall" in mailer.sent[0].text


async def test_title_stays_text_in_the_html_part(context, session, student, mailer):
    await deliver_notification(context, session, student, NotificationKind.EVENT_CHANGED, "<b>A")

    assert "&lt;b&gt;A" in mailer.sent[0].html


async def test_subject_is_one_line(context, session, student, mailer):
    await deliver_notification(
        context, session, student, NotificationKind.EVENT_CHANGED, "A\u2028B"
    )

    assert mailer.sent[0].subject == "Event updated: A B"


async def test_mail_is_sent_once_after_a_long_outage(context, session, student, mailer):
    await create_promotion_notification(session, student)
    mailer.is_available = False
    for _ in range(20):
        await deliver_after_retry_delay(context, session)
    mailer.is_available = True

    await deliver_after_retry_delay(context, session)
    await deliver_after_retry_delay(context, session)

    assert [mail.recipient for mail in mailer.sent] == [student.user.email]


async def test_mail_is_abandoned_after_7_days(context, session, student, mailer):
    await create_promotion_notification(session, student)
    mailer.is_available = False

    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        await deliver_due_notifications(context)

    assert (await session.scalars(select(NotificationMail.due_at))).all() == [None]


async def test_blocked_mail_does_not_delay_later_pushes(context, session, student, push_gateway):
    process = replace(context, mailer=BlockedMailer())
    deliveries = []

    for _ in range(2):
        await create_promotion_notification(session, student)
        deliveries.append(asyncio.create_task(deliver_due_notifications(process)))
        await wait_until(lambda: len(push_gateway.sent) == len(deliveries))

    assert not any(delivery.done() for delivery in deliveries)
    process.mailer.unblocked.set()
    await asyncio.gather(*deliveries)
