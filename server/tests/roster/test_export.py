from datetime import UTC, datetime
from io import BytesIO
from urllib.parse import quote

import openpyxl
import pytest
import time_machine

from shirube.localization import Locale
from shirube.users.models import Role
from tests.support.factories import create_event
from tests.support.requests import cancel_reservation, reserve_event
from tests.support.roster import set_reservation_status


async def export_roster(client, event):
    return (await client.get(f"/events/{event.id}/reservations/export")).raise_for_status()


async def fetch_columns(client, event):
    """Return the data cells of the exported sheet by header."""
    sheet = openpyxl.load_workbook(BytesIO((await export_roster(client, event)).content)).active
    return {header.value: cells for header, *cells in sheet.columns}


async def test_name_student_number_and_phone_arrive_as_text(staff, create_client, event):
    holder = await create_client(display_name="髙橋", student_no="01234567")
    await reserve_event(holder, event, contactPhone="+819000001234")

    columns = await fetch_columns(staff, event)

    values = [columns[header][0].value for header in ["Name", "Student number", "Phone"]]
    assert values == ["髙橋", "01234567", "+819000001234"]


@pytest.mark.parametrize(
    "note", ["=1+1", "{=1+1}", "@SUM(A1)", "1e5", "https://example.com", "<r>a&b</r>", "a\nb"]
)
async def test_note_arrives_as_text(staff, student, event, note):
    await reserve_event(student, event, note=note)

    [cell] = (await fetch_columns(staff, event))["Note"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (note, "s", None)


async def test_headers_and_statuses_use_the_callers_locale(create_client, event, confirmed_id):
    japanese_staff = await create_client(Role.STAFF, locale=Locale.JA)

    columns = await fetch_columns(japanese_staff, event)

    assert [cell.value for cell in columns["状況"]] == ["予約確定"]


async def test_check_in_time_is_in_the_campus_time_zone(staff, event, confirmed_id):
    with time_machine.travel(event.starts_at.replace(hour=3, minute=20), tick=False):
        await set_reservation_status(staff, confirmed_id, "attended")

    [cell] = (await fetch_columns(staff, event))["Checked in at"]

    assert f"{cell.value:%H:%M}" == "12:20"


async def test_cancelled_reservations_come_last(staff, student, event, waitlisted_id):
    await cancel_reservation(student, event)

    columns = await fetch_columns(staff, event)

    assert [cell.value for cell in columns["Status"]] == ["Confirmed", "Cancelled"]


async def test_file_name_header_holds_no_reserved_character(staff, session):
    starts_at = datetime(2031, 1, 12, 16, tzinfo=UTC)
    event = await create_event(session, title='面接/"A"; B', startsAt=starts_at)

    response = await export_roster(staff, event)

    assert response.headers["Content-Disposition"] == (
        'attachment; filename="roster-2031-01-13.xlsx"; '
        f"filename*=UTF-8''{quote('2031-01-13 面接 A ; B.xlsx')}"
    )
