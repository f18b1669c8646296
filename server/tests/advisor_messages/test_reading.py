import pytest
from sqlalchemy import delete

from shirube.users.models import User
from tests.support.advisor_messages import create_message
from tests.support.requests import fetch_items, get_error, get_invalid_fields


async def fetch_titles(client, **params):
    return [item["title"] for item in await fetch_items(client, "/advisor-messages", **params)]


async def mark_read(client, message):
    return await client.put(f"/advisor-messages/{message['id']}/read")


async def fetch_read_marks(client):
    return [item["isRead"] for item in await fetch_items(client, "/advisor-messages")]


async def test_25_back_issues_load_as_20_and_then_the_remaining_5(advisor, student):
    for number in range(1, 26):
        await create_message(advisor, title=str(number))

    first_page = (await student.get("/advisor-messages")).json()
    second_page = (await student.get(f"/advisor-messages?page={first_page['nextPage']}")).json()

    assert [int(item["title"]) for item in first_page["items"]] == list(range(25, 5, -1))
    assert [int(item["title"]) for item in second_page["items"]] == [5, 4, 3, 2, 1]
    assert second_page["nextPage"] is None


async def test_exactly_full_page_has_no_next_page(advisor, student):
    for _ in range(20):
        await create_message(advisor)

    assert (await student.get("/advisor-messages")).json()["nextPage"] is None


async def test_topic_filters_the_list(advisor, student):
    await create_message(advisor, title="Bowing", topic="manners")
    await create_message(advisor, title="Questions", topic="interview")

    assert await fetch_titles(student, topic="manners") == ["Bowing"]


@pytest.mark.parametrize(("name", "value"), [("page", 0), ("page", 10**20), ("topic", "news")])
async def test_invalid_list_parameter_is_refused(student, name, value):
    response = await student.get("/advisor-messages", params={name: value})

    assert get_invalid_fields(response) == [name]


async def test_list_item_equals_the_detail(advisor, student):
    message = await create_message(advisor)

    detail = (await student.get(f"/advisor-messages/{message['id']}")).json()

    assert await fetch_items(student, "/advisor-messages") == [detail]


async def test_body_keeps_its_markdown(advisor, student):
    await create_message(advisor, body="## Plan\n\nStart **today**.")

    [message] = await fetch_items(student, "/advisor-messages")

    assert message["body"] == "## Plan\n\nStart **today**."


async def test_message_names_its_author(advisor, student):
    await create_message(advisor)

    [message] = await fetch_items(student, "/advisor-messages")

    assert message["authorName"] == advisor.user.display_name


async def test_message_outlives_its_author(advisor, student, session):
    await create_message(advisor)
    await session.execute(delete(User).where(User.id == advisor.user.id))
    await session.commit()

    [message] = await fetch_items(student, "/advisor-messages")

    assert message["authorName"] is None


async def test_list_omits_drafts(advisor):
    await create_message(advisor, status="draft")

    assert await fetch_titles(advisor) == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", "/read")])
async def test_draft_is_not_found_for_a_student(advisor, student, method, suffix):
    draft = await create_message(advisor, status="draft")

    response = await student.request(method, f"/advisor-messages/{draft['id']}{suffix}")

    assert get_error(response) == (404, "advisor_message_not_found")


async def test_read_mark_applies_to_one_message(advisor, student):
    older_message = await create_message(advisor)
    await create_message(advisor)

    await mark_read(student, older_message)

    assert await fetch_read_marks(student) == [False, True]


async def test_read_mark_applies_to_one_user(advisor, student, other_student):
    await mark_read(student, await create_message(advisor))

    assert await fetch_read_marks(other_student) == [False]


async def test_read_mark_is_idempotent(advisor, student):
    message = await create_message(advisor)
    await mark_read(student, message)

    assert (await mark_read(student, message)).status_code == 204


async def test_disabled_feature_refuses_the_list(staff, student):
    await staff.put("/flags/advisorMessages", json={"enabled": False})

    assert get_error(await student.get("/advisor-messages")) == (403, "feature_disabled")
