"""Locales and date formats of text that the server writes for users."""

from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

JAPANESE_WEEKDAYS = "月火水木金土日"


class Locale(StrEnum):
    EN = "en"
    JA = "ja"


def format_date(instant: datetime, locale: Locale, time_zone: ZoneInfo) -> str:
    local = instant.astimezone(time_zone)
    if locale is Locale.JA:
        return f"{local.month}月{local.day}日（{JAPANESE_WEEKDAYS[local.weekday()]}）"
    return f"{local:%a} {local.day} {local:%b}"


def format_instant(instant: datetime, locale: Locale, time_zone: ZoneInfo) -> str:
    separator = "" if locale is Locale.JA else ", "
    date = format_date(instant, locale, time_zone)
    return f"{date}{separator}{instant.astimezone(time_zone):%H:%M}"
