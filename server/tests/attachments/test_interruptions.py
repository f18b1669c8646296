import asyncio
from uuid import uuid4

import pytest
import time_machine

from shirube.attachments.purge import PENDING_UPLOAD_TIMEOUT, purge_orphaned_attachments
from shirube.events.queries import lock_event
from tests.support.attachments import (
    PDF,
    build_unique_pdf,
    create_attachment_path,
    list_stored_names,
    upload_file,
)
from tests.support.factories import create_event, get_future_instant
from tests.support.locks import start_blocked_task
from tests.support.requests import fetch_items, get_error

UPLOAD_ID = str(uuid4())


@pytest.fixture
async def event(session):
    return await create_event(session)


@pytest.fixture
async def blocked_upload(staff, event, session, database):
    """An upload that has written its file and waits for the lock that `session` holds."""
    await lock_event(session, event.id)
    return await start_blocked_task(
        upload_file(staff, f"/events/{event.id}", id=UPLOAD_ID), database
    )


async def test_purge_removes_the_file_of_an_upload_that_never_finished(blocked_upload, context):
    blocked_upload.cancel()
    await asyncio.wait([blocked_upload])
    assert len(list_stored_names(context.settings)) == 1

    with time_machine.travel(get_future_instant(minutes=1) + PENDING_UPLOAD_TIMEOUT):
        await purge_orphaned_attachments(context)

    assert list_stored_names(context.settings) == []


async def test_purge_keeps_an_upload_in_progress(blocked_upload, session, context):
    await purge_orphaned_attachments(context)
    await session.rollback()

    attachment_id = (await blocked_upload).json()["id"]
    assert (context.settings.upload_directory / attachment_id).read_bytes() == PDF


async def test_file_purged_during_a_download_is_not_found(staff, event, settings):
    attachment_path = await create_attachment_path(staff, f"/events/{event.id}")
    [file_name] = list_stored_names(settings)
    (settings.upload_directory / file_name).unlink()

    assert get_error(await staff.get(attachment_path)) == (404, "attachment_not_found")


async def test_repeated_id_returns_its_attachment(staff, event):
    event_path = f"/events/{event.id}"
    await upload_file(staff, event_path, id=UPLOAD_ID)

    response = await upload_file(staff, event_path, build_unique_pdf(), id=UPLOAD_ID)

    assert await fetch_items(staff, f"{event_path}/attachments") == [response.json()]


async def test_retry_of_an_interrupted_upload_is_stored(blocked_upload, staff, event, session):
    event_path = f"/events/{event.id}"
    blocked_upload.cancel()
    await asyncio.wait([blocked_upload])
    await session.commit()

    response = await upload_file(staff, event_path, id=UPLOAD_ID)

    assert await fetch_items(staff, f"{event_path}/attachments") == [response.json()]


async def test_id_of_another_parent_does_not_replace_its_file(staff, event, session):
    event_path = f"/events/{event.id}"
    await upload_file(staff, event_path, id=UPLOAD_ID)
    other_event = await create_event(session)

    await upload_file(staff, f"/events/{other_event.id}", PDF + b"other", id=UPLOAD_ID)

    assert (await staff.get(f"{event_path}/attachments/{UPLOAD_ID}")).content == PDF
