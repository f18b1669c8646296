"""The roster as an XLSX workbook."""

from datetime import datetime
from io import BytesIO
from typing import NamedTuple
from urllib.parse import quote
from zoneinfo import ZoneInfo

import xlsxwriter

from shirube.events.schemas import EventRead
from shirube.file_names import build_file_name
from shirube.localization import Locale
from shirube.reservations.models import ReservationStatus
from shirube.roster.schemas import RosterEntry

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class Column(NamedTuple):
    headers: dict[Locale, str]
    width: int


COLUMNS = [
    Column({Locale.EN: "Name", Locale.JA: "氏名"}, 24),
    Column({Locale.EN: "Student number", Locale.JA: "学籍番号"}, 18),
    Column({Locale.EN: "Faculty", Locale.JA: "学部"}, 18),
    Column({Locale.EN: "Status", Locale.JA: "状況"}, 16),
    Column({Locale.EN: "Waitlist position", Locale.JA: "キャンセル待ち順"}, 20),
    Column({Locale.EN: "Phone", Locale.JA: "電話番号"}, 20),
    Column({Locale.EN: "Note", Locale.JA: "備考"}, 48),
    Column({Locale.EN: "Reserved at", Locale.JA: "予約日時"}, 18),
    Column({Locale.EN: "Checked in at", Locale.JA: "受付日時"}, 18),
]
SHEET_NAMES = {Locale.EN: "Roster", Locale.JA: "名簿"}
DELETED_ACCOUNT_LABELS = {Locale.EN: "Deleted account", Locale.JA: "退会済み"}
STATUS_LABELS = {
    ReservationStatus.CONFIRMED: {Locale.EN: "Confirmed", Locale.JA: "予約確定"},
    ReservationStatus.ATTENDED: {Locale.EN: "Attended", Locale.JA: "出席"},
    ReservationStatus.NO_SHOW: {Locale.EN: "No-show", Locale.JA: "欠席"},
    ReservationStatus.WAITLISTED: {Locale.EN: "Waitlisted", Locale.JA: "キャンセル待ち"},
    ReservationStatus.CANCELLED: {Locale.EN: "Cancelled", Locale.JA: "キャンセル"},
}


def build_row(entry: RosterEntry, locale: Locale) -> list[str | int | datetime | None]:
    """Return the values of `entry` in the order of COLUMNS."""
    return [
        DELETED_ACCOUNT_LABELS[locale] if entry.is_account_deleted else entry.display_name,
        entry.student_no,
        entry.faculty,
        STATUS_LABELS[entry.status][locale],
        entry.position,
        entry.contact_phone,
        entry.note,
        entry.created_at,
        entry.checked_in_at,
    ]


def build_workbook(entries: list[RosterEntry], locale: Locale, time_zone: ZoneInfo) -> bytes:
    cancelled_last = sorted(entries, key=lambda entry: entry.status is ReservationStatus.CANCELLED)
    output = BytesIO()
    with xlsxwriter.Workbook(output, {"in_memory": True, "remove_timezone": True}) as workbook:
        sheet = workbook.add_worksheet(SHEET_NAMES[locale])
        header_format = workbook.add_format({"bold": True, "bottom": 1})
        # "@" keeps a cell text after someone edits it.
        text_format = workbook.add_format({"num_format": "@", "text_wrap": True})
        instant_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})
        for column_index, column in enumerate(COLUMNS):
            sheet.set_column(column_index, column_index, column.width)
            sheet.write_string(0, column_index, column.headers[locale], header_format)
        for row_index, entry in enumerate(cancelled_last, start=1):
            for column_index, value in enumerate(build_row(entry, locale)):
                if isinstance(value, datetime):
                    local_time = value.astimezone(time_zone)
                    sheet.write_datetime(row_index, column_index, local_time, instant_format)
                elif isinstance(value, int):
                    sheet.write_number(row_index, column_index, value)
                elif value:
                    sheet.write_string(row_index, column_index, value, text_format)
        sheet.freeze_panes(1, 0)
        sheet.autofilter(0, 0, len(entries), len(COLUMNS) - 1)
    return output.getvalue()


def build_content_disposition(event: EventRead, time_zone: ZoneInfo) -> str:
    """Name the file after the event, with an ASCII name for clients without RFC 8187."""
    date = event.starts_at.astimezone(time_zone).date()
    encoded_name = quote(build_file_name(f"{date} {event.title}", "xlsx"))
    return f"attachment; filename=\"roster-{date}.xlsx\"; filename*=UTF-8''{encoded_name}"
