"""User-facing text of notifications, shared by the inbox and by delivery."""

from typing import NamedTuple
from zoneinfo import ZoneInfo

from shirube.localization import Locale, format_date, format_instant
from shirube.mail.mailer import Mail
from shirube.notifications.models import Notification, NotificationKind
from shirube.templating import render_template
from shirube.users.models import User

TITLES = {
    Locale.EN: {
        NotificationKind.WAITLIST_PROMOTED: "You have a place",
        NotificationKind.EVENT_CHANGED: "Event updated",
        NotificationKind.EVENT_REINSTATED: "Event is back on",
        NotificationKind.EVENT_CANCELLED: "Event cancelled",
        NotificationKind.RESERVATION_CANCELLED: "Staff cancelled your reservation",
        NotificationKind.ANNOUNCEMENT: "Message from the host",
        NotificationKind.REPORT_APPROVED: "Your report is published",
        NotificationKind.REPORT_REJECTED: "Your report needs changes",
    },
    Locale.JA: {
        NotificationKind.WAITLIST_PROMOTED: "繰り上がりで予約が確定しました",
        NotificationKind.EVENT_CHANGED: "イベントの内容が変更されました",
        NotificationKind.EVENT_REINSTATED: "中止されたイベントの開催が決まりました",
        NotificationKind.EVENT_CANCELLED: "イベントが中止になりました",
        NotificationKind.RESERVATION_CANCELLED: "担当者が予約をキャンセルしました",
        NotificationKind.ANNOUNCEMENT: "主催者からのお知らせ",
        NotificationKind.REPORT_APPROVED: "体験記が公開されました",
        NotificationKind.REPORT_REJECTED: "体験記の修正をお願いします",
    },
}
# Names the time of the change, because a retried mail can arrive after a newer one.
MAIL_FOOTERS = {
    Locale.EN: "As of {created_at}. Open Shirube for the latest details.",
    Locale.JA: "{created_at} 時点の情報です。最新の内容は Shirube アプリでご確認ください。",
}


class NotificationText(NamedTuple):
    title: str
    body: str


def render_notification(
    notification: Notification, locale: Locale, time_zone: ZoneInfo
) -> NotificationText:
    format_start = format_date if notification.all_day else format_instant
    starts_at = notification.starts_at
    start = format_start(starts_at, locale, time_zone) if starts_at else None
    time_and_venue = " · ".join(filter(None, [start, notification.venue]))
    lines = [notification.subject_title, time_and_venue, notification.message]
    return NotificationText(TITLES[locale][notification.kind], "\n".join(filter(None, lines)))


def build_notification_mail(notification: Notification, user: User, time_zone: ZoneInfo) -> Mail:
    title, body = render_notification(notification, user.locale, time_zone)
    created_at = format_instant(notification.created_at, user.locale, time_zone)
    footer = MAIL_FOOTERS[user.locale].format(created_at=created_at)
    variables = {"locale": user.locale, "title": title, "body": body, "footer": footer}
    return Mail(
        recipient=user.email,
        # A header must not contain any line separator, including U+2028.
        subject=" ".join(f"{title}: {notification.subject_title}".splitlines()),
        text=render_template("notification_mail.txt", **variables),
        html=render_template("notification_mail.html", **variables),
    )
