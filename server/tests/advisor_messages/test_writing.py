import asyncio

import pytest

from tests.support.advisor_messages import build_message_body, create_message, update_message
from tests.support.requests import fetch_items, get_error, get_invalid_fields


async def test_message_is_a_draft_by_default(advisor):
    body = {"title": "Bowing", "body": "Stop first.", "topic": "manners"}

    message = (await advisor.post("/advisor-messages", json=body)).json()

    assert (message["status"], message["publishedAt"]) == ("draft", None)


async def test_drafts_are_listed_last_edited_first(advisor, staff):
    first_draft = await create_message(advisor, status="draft")
    await create_message(advisor, title="Second", status="draft")
    await create_message(advisor, title="Published")
    await update_message(advisor, first_draft, title="Edited")

    drafts = await fetch_items(staff, "/advisor-messages/drafts")

    assert [draft["title"] for draft in drafts] == ["Edited", "Second"]


async def test_published_draft_becomes_the_newest_message(advisor, student):
    draft = await create_message(advisor, status="draft")
    await create_message(advisor)

    await update_message(advisor, draft, status="published")

    assert (await fetch_items(student, "/advisor-messages"))[0]["id"] == draft["id"]


async def test_unpublished_message_is_hidden_from_students(advisor, student):
    message = await create_message(advisor)

    await update_message(advisor, message, status="draft")

    assert await fetch_items(student, "/advisor-messages") == []


async def test_republished_message_keeps_its_publication_date(advisor):
    message = await create_message(advisor)
    await update_message(advisor, message, status="draft")

    response = await update_message(advisor, message, status="published")

    assert response.json()["publishedAt"] == message["publishedAt"]


async def test_edit_changes_only_the_fields_sent(advisor, staff):
    message = await create_message(advisor)

    edited = (await update_message(staff, message, title="Corrected")).json()

    changed_fields = {name for name in message if edited[name] != message[name]}
    assert changed_fields == {"title", "version", "updatedAt"}


async def test_edit_without_a_change_keeps_the_version(advisor):
    message = await create_message(advisor)

    response = await update_message(advisor, message, title=message["title"])

    assert response.json()["version"] == message["version"]


async def test_one_of_two_concurrent_edits_gets_a_version_conflict(advisor, staff):
    message = await create_message(advisor)

    responses = await asyncio.gather(
        update_message(advisor, message, title="A", version=message["version"]),
        update_message(staff, message, title="B", version=message["version"]),
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "version_conflict")]


async def test_draft_can_be_deleted(advisor):
    draft = await create_message(advisor, status="draft")

    await advisor.delete(f"/advisor-messages/{draft['id']}")

    assert await fetch_items(advisor, "/advisor-messages/drafts") == []


async def test_published_message_cannot_be_deleted(advisor):
    message = await create_message(advisor)

    response = await advisor.delete(f"/advisor-messages/{message['id']}")

    assert get_error(response) == (409, "advisor_message_published")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("POST", ""), ("GET", "/drafts"), ("PATCH", "/{id}"), ("DELETE", "/{id}")],
)
async def test_student_cannot_use_console_routes(advisor, student, method, suffix):
    path = "/advisor-messages" + suffix.format(**await create_message(advisor))

    response = await student.request(method, path, json=build_message_body())

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    "overrides",
    [
        {"title": "　"},
        {"title": "a" * 201},
        {"body": "\n"},
        {"body": "a" * 10_001},
        {"body": "a\x00"},
        {"topic": "news"},
    ],
)
async def test_invalid_field_is_refused(advisor, overrides):
    response = await advisor.post("/advisor-messages", json=build_message_body(**overrides))

    assert get_invalid_fields(response) == list(overrides)


async def test_edit_refuses_null(advisor):
    response = await update_message(advisor, await create_message(advisor), body=None)

    assert get_invalid_fields(response) == ["body"]


async def test_whitespace_and_line_ends_are_normalized(advisor):
    message = await create_message(advisor, title=" 面接\nの準備　", body="一\r\n\r\n二\r\n")

    assert (message["title"], message["body"]) == ("面接 の準備", "一\n\n二")
