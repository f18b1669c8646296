import asyncio

from shirube.notifications.delivery import deliver_due_notifications
from tests.support.notifications import create_promotion_notification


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
