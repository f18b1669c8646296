import asyncio
from uuid import uuid4

import pytest

from tests.support.advisor_messages import build_message_body, create_message, update_message
from tests.support.requests import fetch_items, get_error


@pytest.fixture
def message_id():
    return str(uuid4())


async def test_simultaneous_retries_create_one_message(advisor, message_id):
    messages = await asyncio.gather(*(create_message(advisor, id=message_id) for _ in range(4)))

    assert (await fetch_items(advisor, "/advisor-messages")) * 4 == messages


async def test_retry_saves_fields_that_changed_after_the_timeout(advisor, message_id):
    await create_message(advisor, id=message_id)

    await create_message(advisor, id=message_id, title="Corrected title")

    [message] = await fetch_items(advisor, "/advisor-messages")
    assert message["title"] == "Corrected title"


async def test_retry_does_not_overwrite_a_later_edit(advisor, message_id):
    message = await create_message(advisor, id=message_id)
    await update_message(advisor, message, title="Later edit")

    response = await advisor.post("/advisor-messages", json=build_message_body(id=message_id))

    assert get_error(response) == (409, "version_conflict")
