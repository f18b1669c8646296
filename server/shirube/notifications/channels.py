"""How each channel sends a notification, and when it retries."""

from datetime import UTC, datetime, timedelta

from shirube.context import AppContext
from shirube.notifications.messages import build_notification_mail, render_notification
from shirube.notifications.models import Notification, NotificationMail
from shirube.notifications.outbox import Channel, Claim, Retry
from shirube.push.gateway import PushDeliveryError

MAX_PUSH_RETRIES = 1
MAIL_RETRY_STEP = timedelta(minutes=1)
MAX_MAIL_RETRY_DELAY = timedelta(minutes=15)
MAIL_RETRY_PERIOD = timedelta(days=7)


async def send_push(context: AppContext, claim: Claim) -> None:
    notification, user = claim.notification, claim.user
    if not user.push_enabled:
        return
    title, body = render_notification(notification, user.locale, context.settings.time_zone)
    identifiers = {"eventId": notification.event_id, "reportId": notification.report_id}
    data = {key: str(value) for key, value in identifiers.items() if value is not None}
    await context.push_gateway.send(user.id, title, body, data, notification.push_failed_tokens)


def get_push_retry(claim: Claim, error: Exception) -> Retry | None:
    if claim.failure_count >= MAX_PUSH_RETRIES:
        return None
    if isinstance(error, PushDeliveryError):
        return Retry(error.retry_delay, {"push_failed_tokens": error.failed_tokens})
    return Retry(timedelta(0))


async def send_mail(context: AppContext, claim: Claim) -> None:
    time_zone = context.settings.time_zone
    await context.mailer.send(build_notification_mail(claim.notification, claim.user, time_zone))


def get_mail_retry(claim: Claim, error: Exception) -> Retry | None:
    if datetime.now(UTC) - claim.notification.created_at > MAIL_RETRY_PERIOD:
        return None
    return Retry(min(MAIL_RETRY_STEP * (claim.failure_count + 1), MAX_MAIL_RETRY_DELAY))


PUSH_CHANNEL = Channel(
    name="push",
    concurrency=20,
    notification_id=Notification.id,
    due_at=Notification.push_due_at,
    failure_count=Notification.push_failure_count,
    send=send_push,
    get_retry=get_push_retry,
)
MAIL_CHANNEL = Channel(
    name="mail",
    # SMTP servers limit the connections of one client, and sign-in mail needs some of them.
    concurrency=3,
    notification_id=NotificationMail.notification_id,
    due_at=NotificationMail.due_at,
    failure_count=NotificationMail.failure_count,
    send=send_mail,
    get_retry=get_mail_retry,
)
