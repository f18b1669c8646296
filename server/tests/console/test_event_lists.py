import pytest

from tests.support.factories import create_event, get_future_instant
from tests.support.requests import fetch_items, get_invalid_fields


@pytest.mark.parametrize(
    ("group", "expected_titles"),
    [
        ("upcoming", ["In progress", "Tomorrow", "Next week"]),
        ("past", ["Yesterday", "Last week"]),
        ("drafts", ["Future draft", "Past draft"]),
    ],
)
async def test_group_lists_its_events_in_order(staff, session, group, expected_titles):
    for title, status, starts_at in [
        ("Past draft", "draft", get_future_instant(days=-2)),
        ("Future draft", "draft", get_future_instant(days=2)),
        ("Next week", "published", get_future_instant(days=7)),
        ("Last week", "published", get_future_instant(days=-7)),
        ("Tomorrow", "published", get_future_instant(days=1)),
        ("Yesterday", "published", get_future_instant(days=-1)),
        ("In progress", "published", get_future_instant(minutes=-10)),
    ]:
        await create_event(session, title=title, status=status, startsAt=starts_at)

    events = await fetch_items(staff, "/console/events", group=group)

    assert [event["title"] for event in events] == expected_titles


async def test_pages_hold_each_event_once(staff, session):
    starts_at = get_future_instant(days=3)
    event_ids = {str((await create_event(session, startsAt=starts_at)).id) for _ in range(21)}

    pages = [(await staff.get("/console/events", params={"page": page})).json() for page in (1, 2)]

    assert [(len(page["items"]), page["nextPage"]) for page in pages] == [(20, 2), (1, None)]
    assert {event["id"] for page in pages for event in page["items"]} == event_ids


async def test_only_a_never_published_draft_is_deletable(staff, session):
    await create_event(session, title="New", status="draft")
    withdrawn_event = await create_event(session, title="Withdrawn")
    await staff.patch(f"/events/{withdrawn_event.id}", json={"status": "draft"})

    events = await fetch_items(staff, "/console/events", group="drafts")

    assert [event["title"] for event in events if event["isDeletable"]] == ["New"]


async def test_unknown_group_is_refused(staff):
    response = await staff.get("/console/events", params={"group": "all"})

    assert get_invalid_fields(response) == ["group"]
