import asyncio

from shirube.attachments.schemas import MAX_ATTACHMENT_COUNT
from tests.support.attachments import (
    PDF,
    build_unique_pdf,
    create_attachment_path,
    list_stored_names,
    upload_file,
)
from tests.support.requests import fetch_items


async def test_repeated_content_returns_the_first_attachment(staff, parent_path):
    first_response = await upload_file(staff, parent_path)

    response = await upload_file(staff, parent_path, file_name="copy.pdf")

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_repeated_content_stores_no_second_file(staff, parent_path, settings):
    attachment = (await upload_file(staff, parent_path)).json()

    await upload_file(staff, parent_path)

    assert list_stored_names(settings) == [attachment["id"]]


async def test_simultaneous_uploads_of_one_content_create_one_attachment(staff, parent_path):
    responses = await asyncio.gather(*(upload_file(staff, parent_path) for _ in range(3)))

    attachments = await fetch_items(staff, f"{parent_path}/attachments")
    assert [response.json() for response in responses] == attachments * 3


async def test_repeated_content_is_accepted_at_the_attachment_limit(staff, parent_path):
    contents = [build_unique_pdf() for _ in range(MAX_ATTACHMENT_COUNT)]
    for content in contents:
        await upload_file(staff, parent_path, content)

    response = await upload_file(staff, parent_path, contents[-1])

    assert response.status_code == 201


async def test_content_of_another_parent_gets_its_own_attachment(staff, parent_path, event_path):
    await upload_file(staff, event_path)

    attachment_path = await create_attachment_path(staff, parent_path)

    assert (await staff.get(attachment_path)).content == PDF


async def test_content_of_a_deleted_attachment_is_stored_again(staff, parent_path):
    await staff.delete(await create_attachment_path(staff, parent_path))

    attachment_path = await create_attachment_path(staff, parent_path)

    assert (await staff.get(attachment_path)).content == PDF
