"""Delivers the notification outbox through the push gateway."""

import logging
from datetime import timedelta

from sqlalchemy import func, select, update

from shirube.context import AppContext
from shirube.notifications.messages import render_notification
from shirube.notifications.models import Notification
from shirube.push.gateway import PushDeliveryError
from shirube.users.models import User

logger = logging.getLogger(__name__)

BATCH_SIZE = 50
MAX_PUSH_ATTEMPTS = 2
# A claimed notification becomes due again after this long, in case its process has died.
CLAIM_DURATION = timedelta(minutes=2)


async def claim_due_notifications(context: AppContext) -> list[tuple[Notification, User]]:
    async with context.database.create_session() as session:
        result = await session.execute(
            select(Notification, User)
            .join(User)
            .where(Notification.push_due_at <= func.now())
            .order_by(Notification.push_due_at)
            .limit(BATCH_SIZE)
            .with_for_update(of=Notification, skip_locked=True)
        )
        claimed = [(notification, user) for notification, user in result]
        for notification, _ in claimed:
            notification.push_due_at = func.now() + CLAIM_DURATION
        await session.commit()
    return claimed


async def send_push(context: AppContext, notification: Notification, user: User) -> None:
    title, body = render_notification(notification, user.locale, context.settings.time_zone)
    identifiers = {"eventId": notification.event_id, "reportId": notification.report_id}
    data = {key: str(value) for key, value in identifiers.items() if value is not None}
    for attempt in range(1, MAX_PUSH_ATTEMPTS + 1):
        try:
            await context.push_gateway.send(user.id, title, body, data)
        except PushDeliveryError as error:
            logger.warning(
                "push failed: notification_id=%s attempt=%d error=%s",
                notification.id,
                attempt,
                error,
            )
        else:
            return


async def deliver_due_notifications(context: AppContext) -> None:
    while claimed := await claim_due_notifications(context):
        for notification, user in claimed:
            if user.push_enabled:
                await send_push(context, notification, user)
        async with context.database.create_session() as session:
            await session.execute(
                update(Notification)
                .where(Notification.id.in_([notification.id for notification, _ in claimed]))
                .values(push_due_at=None)
            )
            await session.commit()
