"""Creating notifications and reading the inbox."""

from collections.abc import Sequence
from uuid import UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Uuid, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.events.models import Event
from shirube.notifications.messages import render_notification
from shirube.notifications.models import Notification, NotificationKind, NotificationMail
from shirube.notifications.schemas import INBOX_SIZE, NotificationRead
from shirube.users.schemas import UserRead

# The kinds that affect a reservation or an agenda, which must arrive even with push turned off.
MAILED_KINDS = frozenset(
    {
        NotificationKind.WAITLIST_PROMOTED,
        NotificationKind.EVENT_CHANGED,
        NotificationKind.EVENT_REINSTATED,
        NotificationKind.EVENT_CANCELLED,
        NotificationKind.RESERVATION_CANCELLED,
    }
)


async def create_notifications(
    session: AsyncSession,
    user_ids: Sequence[UUID],
    kind: NotificationKind,
    idempotency_key: str | None = None,
    **columns: object,
) -> None:
    """Insert one notification per user in the open transaction; delivery follows the commit.

    A user who already has the notification with `idempotency_key` gets no second one.
    """
    if not user_ids:
        return
    rows = [
        {
            "id": uuid5(user_id, idempotency_key) if idempotency_key else uuid4(),
            "user_id": user_id,
            "kind": kind,
            **columns,
        }
        for user_id in user_ids
    ]
    inserted_ids = await session.scalars(
        insert(Notification).on_conflict_do_nothing().returning(Notification.id), rows
    )
    if kind in MAILED_KINDS:
        mails = select(func.unnest(literal(inserted_ids.all(), ARRAY(Uuid))))
        await session.execute(insert(NotificationMail).from_select(["notification_id"], mails))


async def notify_about_event(
    session: AsyncSession,
    user_ids: Sequence[UUID],
    kind: NotificationKind,
    event: Event,
    message: str | None = None,
    idempotency_key: str | None = None,
) -> None:
    await create_notifications(
        session,
        user_ids,
        kind,
        idempotency_key,
        event_id=event.id,
        subject_title=event.title,
        starts_at=event.starts_at,
        all_day=event.all_day,
        venue=event.venue,
        message=message,
    )


async def list_notifications(
    session: AsyncSession, user: UserRead, time_zone: ZoneInfo
) -> list[NotificationRead]:
    notifications = await session.scalars(
        select(Notification)
        .where(Notification.user_id == user.id)
        .order_by(Notification.created_at.desc())
        .limit(INBOX_SIZE)
    )
    return [
        NotificationRead(
            id=notification.id,
            kind=notification.kind,
            event_id=notification.event_id,
            report_id=notification.report_id,
            read_at=notification.read_at,
            created_at=notification.created_at,
            **render_notification(notification, user.locale, time_zone)._asdict(),
        )
        for notification in notifications
    ]


async def mark_notifications_read(session: AsyncSession, user_id: UUID, ids: list[UUID]) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.id.in_(ids),
            Notification.read_at.is_(None),
        )
        .values(read_at=func.now())
    )
    await session.commit()
