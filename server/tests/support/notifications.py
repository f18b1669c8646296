from datetime import UTC, datetime

from shirube.notifications.models import NotificationKind
from shirube.notifications.service import notify_about_event
from tests.support.factories import create_event


async def create_promotion_notification(session, client):
    event = await create_event(session, startsAt=datetime(2031, 1, 13, 3, 20, tzinfo=UTC))
    await notify_about_event(session, [client.user.id], NotificationKind.WAITLIST_PROMOTED, event)
    await session.commit()
