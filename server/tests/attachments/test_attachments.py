import asyncio
from uuid import uuid4

import pytest

from shirube.attachments.schemas import MAX_ATTACHMENT_COUNT, MAX_BYTE_COUNT
from tests.support.attachments import (
    PDF,
    build_unique_pdf,
    create_attachment_path,
    list_stored_names,
    upload_file,
)
from tests.support.requests import fetch_items, get_error

PNG = b"\x89PNG\r\n\x1a\n\x00\x00\x00\x0dIHDR" + bytes(17)
JPEG = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00"
WEBP = b"RIFF\x1a\x00\x00\x00WEBPVP8L" + bytes(18)


@pytest.mark.parametrize(
    ("content", "media_type", "file_name"),
    [
        (PDF, "application/pdf", "flyer.pdf"),
        (PNG, "image/png", "flyer.png"),
        (JPEG, "image/jpeg", "flyer.jpg"),
        (WEBP, "image/webp", "flyer.webp"),
    ],
)
async def test_content_decides_the_type(staff, event_path, content, media_type, file_name):
    attachment = (await upload_file(staff, event_path, content, "flyer.html")).json()

    assert (attachment["mediaType"], attachment["fileName"]) == (media_type, file_name)


async def test_file_is_stored_under_a_generated_name(staff, event_path, settings):
    attachment = (await upload_file(staff, event_path, file_name="../../flyer.pdf")).json()

    assert list_stored_names(settings) == [attachment["id"]]


async def test_percent_encoded_name_is_decoded(staff, event_path):
    response = await upload_file(staff, event_path, file_name="%E9%9D%A2%E6%8E%A5%201.pdf")

    assert response.json()["fileName"] == "面接 1.pdf"


async def test_file_of_the_maximum_size_is_accepted(staff, event_path):
    response = await upload_file(staff, event_path, PDF.ljust(MAX_BYTE_COUNT))

    assert response.json()["byteCount"] == MAX_BYTE_COUNT


async def test_oversized_file_is_refused_and_leaves_no_file(staff, event_path, settings):
    response = await upload_file(staff, event_path, PDF.ljust(MAX_BYTE_COUNT + 1))

    assert get_error(response) == (413, "attachment_too_large")
    assert list_stored_names(settings) == []


@pytest.mark.parametrize("content", [b"", b"<svg onload='alert(1)'/>", b"GIF89a" + bytes(16)])
async def test_mistyped_file_is_refused_and_leaves_no_file(staff, event_path, settings, content):
    response = await upload_file(staff, event_path, content)

    assert get_error(response) == (415, "attachment_type_unsupported")
    assert list_stored_names(settings) == []


async def test_upload_to_an_unknown_parent_leaves_no_file(staff, settings):
    response = await upload_file(staff, f"/events/{uuid4()}")

    assert get_error(response) == (404, "event_not_found")
    assert list_stored_names(settings) == []


async def test_simultaneous_uploads_stop_at_the_limit(staff, parent_path, settings):
    uploads = [
        upload_file(staff, parent_path, build_unique_pdf()) for _ in range(MAX_ATTACHMENT_COUNT + 2)
    ]

    responses = await asyncio.gather(*uploads)

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "attachment_limit_reached")] * 2
    assert len(list_stored_names(settings)) == MAX_ATTACHMENT_COUNT


async def test_list_is_in_upload_order(staff, parent_path):
    for file_name in ["b.pdf", "a.pdf"]:
        await upload_file(staff, parent_path, build_unique_pdf(), file_name)

    attachments = await fetch_items(staff, f"{parent_path}/attachments")

    assert [attachment["fileName"] for attachment in attachments] == ["b.pdf", "a.pdf"]


async def test_student_downloads_the_file_of_a_published_parent(staff, student, parent_path):
    attachment_path = await create_attachment_path(staff, parent_path)
    await staff.patch(parent_path, json={"status": "published"})

    response = await student.get(attachment_path)

    assert (response.content, response.headers["Content-Type"]) == (PDF, "application/pdf")


async def test_student_cannot_list_the_files_of_a_draft(student, parent_path):
    assert (await student.get(f"{parent_path}/attachments")).status_code == 404


async def test_student_cannot_download_the_file_of_a_draft(staff, student, parent_path):
    attachment_path = await create_attachment_path(staff, parent_path)

    assert (await student.get(attachment_path)).status_code == 404


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_file_is_not_reachable_through_another_parent(staff, parent_path, event_path, method):
    attachment = (await upload_file(staff, parent_path)).json()

    response = await staff.request(method, f"{event_path}/attachments/{attachment['id']}")

    assert get_error(response) == (404, "attachment_not_found")


async def test_deleting_an_attachment_removes_only_its_file(staff, parent_path, settings):
    kept_attachment = (await upload_file(staff, parent_path, build_unique_pdf())).json()

    await staff.delete(await create_attachment_path(staff, parent_path))

    assert await fetch_items(staff, f"{parent_path}/attachments") == [kept_attachment]
    assert list_stored_names(settings) == [kept_attachment["id"]]


async def test_deleting_the_parent_removes_its_files(staff, parent_path, settings):
    await create_attachment_path(staff, parent_path)

    await staff.delete(parent_path)

    assert list_stored_names(settings) == []
