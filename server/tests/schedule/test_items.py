import asyncio
from uuid import uuid4

import pytest

from shirube.schedule.models import ScheduleItem
from shirube.schedule.schemas import MAX_ITEMS_PER_USER
from shirube.users.models import Role
from tests.support.factories import create_event, get_future_instant
from tests.support.requests import fetch_items, get_error, get_invalid_fields
from tests.support.schedule import create_item, save_item


async def insert_items(session, client, item_count):
    instant = get_future_instant(days=1)
    columns = {"title": "Briefing", "kind": "other", "is_deadline": False, "is_done": False}
    session.add_all(
        ScheduleItem(
            user_id=client.user.id, id=uuid4(), starts_at=instant, ends_at=instant, **columns
        )
        for _ in range(item_count)
    )
    await session.commit()


async def test_saved_item_is_listed_with_its_fields(student):
    fields = {"kind": "interview", "company": "Aoba Bank", "place": "Online", "isDone": True}

    await save_item(student, **fields)

    [item] = await fetch_items(student, "/schedule-items")
    assert {name: item[name] for name in fields} == fields


async def test_items_are_listed_by_start(student):
    await save_item(student, title="Later")
    await save_item(student, title="Earlier", startsAt="2031-01-12T09:00:00+09:00")

    items = await fetch_items(student, "/schedule-items")

    assert [item["title"] for item in items] == ["Earlier", "Later"]


async def test_put_replaces_the_whole_item(student):
    item = await create_item(student, memo="Bring a pen")

    await save_item(student, item["id"], title="Second interview")

    [saved_item] = await fetch_items(student, "/schedule-items")
    assert (saved_item["title"], saved_item["memo"]) == ("Second interview", None)


async def test_changed_fields_leave_the_other_fields_of_an_existing_item(student):
    item = await create_item(student, memo="Added on another device")

    await save_item(student, item["id"], isDone=True, changedFields=["isDone"])

    [saved_item] = await fetch_items(student, "/schedule-items")
    assert (saved_item["isDone"], saved_item["memo"]) == (True, "Added on another device")


async def test_changed_start_is_written_with_its_end(student):
    item = await create_item(student)
    times = {"startsAt": "2040-01-12T09:00:00Z", "endsAt": "2040-01-12T10:00:00Z"}

    await save_item(student, item["id"], changedFields=["startsAt"], **times)

    [saved_item] = await fetch_items(student, "/schedule-items")
    assert {name: saved_item[name] for name in times} == times


async def test_changed_fields_of_a_deleted_item_create_it_whole(student):
    await save_item(student, memo="Bring a pen", isDone=True, changedFields=["isDone"])

    [saved_item] = await fetch_items(student, "/schedule-items")
    assert saved_item["memo"] == "Bring a pen"


async def test_concurrent_replays_apply_once(student):
    item_id = uuid4()

    responses = await asyncio.gather(*(save_item(student, item_id) for _ in range(4)))

    [item] = await fetch_items(student, "/schedule-items")
    assert [response.json() for response in responses] == [item] * 4


async def test_deleted_item_is_not_listed(student):
    item = await create_item(student)

    await student.delete(f"/schedule-items/{item['id']}")

    assert await fetch_items(student, "/schedule-items") == []


async def test_deleting_a_missing_item_succeeds(student):
    response = await student.delete(f"/schedule-items/{uuid4()}")

    assert response.status_code == 204


@pytest.mark.parametrize("ends_at", [None, "2031-01-01T00:00:00Z", "2031-02-01T00:00:00Z"])
async def test_deadline_ends_at_its_start(student, ends_at):
    item = await create_item(student, isDeadline=True, endsAt=ends_at)

    assert item["endsAt"] == item["startsAt"]


async def test_typed_text_is_normalized(student):
    item = await create_item(student, title="　一次面接\n", company=" ", memo="a\r\nb\r\n")

    assert (item["title"], item["company"], item["memo"]) == ("一次面接", None, "a\nb")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "　"),
        ("title", "x" * 201),
        ("memo", "x" * 2001),
        ("memo", "a\x00"),
        ("kind", "party"),
        ("startsAt", "2031-01-13T12:30:00"),
        ("endsAt", "2031-01-13T12:29:00+09:00"),
        ("endsAt", None),
    ],
    ids=lambda value: ascii(value)[:20],
)
async def test_invalid_value_is_reported_for_its_field(student, field, value):
    response = await save_item(student, **{field: value})

    assert get_invalid_fields(response) == [field]


async def test_concurrent_creations_stop_at_the_item_limit(student, session):
    await insert_items(session, student, MAX_ITEMS_PER_USER - 1)

    responses = await asyncio.gather(*(save_item(student) for _ in range(3)))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "schedule_item_limit_reached")] * 2


async def test_item_is_editable_at_the_item_limit(student, session):
    item = await create_item(student)
    await insert_items(session, student, MAX_ITEMS_PER_USER - 1)

    response = await save_item(student, item["id"], isDone=True)

    assert response.json()["isDone"] is True


@pytest.mark.parametrize("role", [Role.STUDENT, Role.STAFF])
async def test_another_user_cannot_read_an_item(student, create_client, role):
    await create_item(student)

    assert await fetch_items(await create_client(role), "/schedule-items") == []


@pytest.mark.parametrize("role", [Role.STUDENT, Role.STAFF])
async def test_another_user_cannot_overwrite_an_item(student, create_client, role):
    item = await create_item(student)

    await save_item(await create_client(role), item["id"], title="Overwritten")

    assert await fetch_items(student, "/schedule-items") == [item]


@pytest.mark.parametrize("role", [Role.STUDENT, Role.STAFF])
async def test_another_user_cannot_delete_an_item(student, create_client, role):
    item = await create_item(student)

    await (await create_client(role)).delete(f"/schedule-items/{item['id']}")

    assert await fetch_items(student, "/schedule-items") == [item]


async def test_link_to_an_unknown_event_is_dropped(student):
    item = await create_item(student, eventId=str(uuid4()))

    assert item["eventId"] is None


async def test_link_does_not_disclose_an_unpublished_event(student, session):
    event = await create_event(session, status="draft")

    item = await create_item(student, eventId=str(event.id))

    assert item["eventId"] is None


async def test_edit_keeps_the_link_to_a_withdrawn_event(student, staff, session):
    event = await create_event(session)
    item = await create_item(student, eventId=str(event.id))
    await staff.patch(f"/events/{event.id}", json={"status": "draft"})

    response = await save_item(student, item["id"], eventId=str(event.id), memo="Edited")

    assert response.json()["eventId"] == str(event.id)


async def test_item_outlives_its_deleted_event(student, session):
    event = await create_event(session)
    item = await create_item(student, eventId=str(event.id))

    await session.delete(event)
    await session.commit()

    assert await fetch_items(student, "/schedule-items") == [item | {"eventId": None}]


async def test_items_are_refused_while_the_feature_is_disabled(student, staff):
    await staff.put("/flags/schedule", json={"enabled": False})

    assert get_error(await save_item(student)) == (403, "feature_disabled")
