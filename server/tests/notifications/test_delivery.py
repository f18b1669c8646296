import asyncio
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import update

from shirube.notifications.channels import PUSH_CHANNEL
from shirube.notifications.delivery import deliver_due_notifications, deliver_due_pushes
from shirube.notifications.models import Notification, NotificationKind
from shirube.notifications.outbox import CLAIM_DURATION, claim_due_deliveries
from shirube.notifications.service import create_notifications
from tests.support.notifications import create_promotion_notification


class StalledPushGateway:
    """Never completes a send."""

    def __init__(self):
        self.attempt_count = 0

    async def send(self, *arguments):
        self.attempt_count += 1
        await asyncio.Event().wait()


class ConcurrencyRecordingGateway:
    def __init__(self):
        self.active_count = 0
        self.max_active_count = 0

    async def send(self, *arguments):
        self.active_count += 1
        self.max_active_count = max(self.max_active_count, self.active_count)
        await asyncio.sleep(0.05)
        self.active_count -= 1


async def advance_outbox_clock(session, duration):
    await session.execute(
        update(Notification).values(push_due_at=Notification.push_due_at - duration)
    )
    await session.commit()


async def create_announcements(session, client, count):
    user_ids = [client.user.id] * count
    await create_notifications(session, user_ids, NotificationKind.ANNOUNCEMENT, subject_title="A")
    await session.commit()


async def test_failed_push_is_retried(context, session, student, push_gateway):
    await create_promotion_notification(session, student)
    push_gateway.remaining_failure_count = 1

    await deliver_due_notifications(context)

    assert len(push_gateway.sent) == 1


async def test_push_is_abandoned_after_one_retry(context, session, student, push_gateway, caplog):
    await create_promotion_notification(session, student)
    push_gateway.remaining_failure_count = 5

    await deliver_due_notifications(context)
    await deliver_due_notifications(context)

    assert push_gateway.attempt_count == caplog.text.count("push failed") == 2


async def test_concurrent_sweeps_deliver_once(context, session, student, push_gateway):
    await create_promotion_notification(session, student)

    await asyncio.gather(*(deliver_due_notifications(context) for _ in range(3)))

    assert len(push_gateway.sent) == 1


async def test_user_with_push_off_gets_no_push(context, session, create_client, push_gateway):
    await create_promotion_notification(session, await create_client(push_enabled=False))

    await deliver_due_notifications(context)

    assert push_gateway.sent == []


async def test_concurrent_processes_deliver_each_push_once(context, session, student, push_gateway):
    await create_announcements(session, student, 100)
    processes = [replace(context, push_delivery_lock=asyncio.Lock()) for _ in range(3)]

    await asyncio.gather(*(deliver_due_pushes(process) for process in processes))

    assert len(push_gateway.sent) == 100


async def test_concurrent_requests_share_the_concurrency_limit(context, session, student):
    await create_announcements(session, student, 3 * PUSH_CHANNEL.concurrency)
    gateway = ConcurrencyRecordingGateway()
    process = replace(context, push_gateway=gateway)

    await asyncio.gather(*(deliver_due_pushes(process) for _ in range(3)))

    assert gateway.max_active_count == PUSH_CHANNEL.concurrency


async def test_retry_waits_for_the_delay_of_the_provider(context, session, student, push_gateway):
    await create_promotion_notification(session, student)
    push_gateway.remaining_failure_count = 1
    push_gateway.retry_delay = timedelta(minutes=5)
    await deliver_due_pushes(context)

    sent_counts = []
    for minutes in (3, 3):
        await advance_outbox_clock(session, timedelta(minutes=minutes))
        await deliver_due_pushes(context)
        sent_counts.append(len(push_gateway.sent))

    assert sent_counts == [0, 1]


async def test_claim_of_a_dead_process_is_delivered_after_it_expires(
    context, session, student, push_gateway
):
    await create_promotion_notification(session, student)
    await claim_due_deliveries(context, PUSH_CHANNEL)
    await advance_outbox_clock(session, CLAIM_DURATION)

    await deliver_due_pushes(context)

    assert len(push_gateway.sent) == 1


async def test_stalled_send_is_cancelled_by_the_timeout(context, session, student, monkeypatch):
    monkeypatch.setattr("shirube.notifications.outbox.SEND_TIMEOUT", timedelta(milliseconds=10))
    await create_promotion_notification(session, student)
    gateway = StalledPushGateway()

    await deliver_due_pushes(replace(context, push_gateway=gateway))

    assert gateway.attempt_count == 2
