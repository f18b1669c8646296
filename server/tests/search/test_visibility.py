import asyncio

import pytest

from shirube.database import POOL_SIZE
from tests.support.advisor_messages import create_message, update_message
from tests.support.articles import create_article
from tests.support.factories import create_event, get_future_instant
from tests.support.reports import build_step, post_action, publish_report, submit_report
from tests.support.requests import fetch_items, get_error
from tests.support.search import count_search_results, fetch_search_results

LIST_PATH_BY_GROUP = {
    "events": "/events",
    "reports": "/reports",
    "advisorMessages": "/advisor-messages",
    "articles": "/articles",
}


@pytest.fixture
async def matching_content(session, offer_holder, staff):
    await create_event(session, title="面接")
    await publish_report(offer_holder, staff, steps=[build_step(), build_step(action="面接")])
    await create_message(staff, body="面接")
    await create_article(session, body="面接")


@pytest.mark.usefixtures("matching_content")
async def test_results_equal_the_items_of_each_list(student):
    results = await fetch_search_results(student, "面接")

    assert results == {
        group: await fetch_items(student, path) for group, path in LIST_PATH_BY_GROUP.items()
    }


@pytest.mark.usefixtures("matching_content")
@pytest.mark.parametrize("feature", LIST_PATH_BY_GROUP)
async def test_disabled_feature_does_not_match(student, staff, feature):
    await staff.put(f"/flags/{feature}", json={"enabled": False})

    counts = await count_search_results(student, "面接")

    assert set(counts) == set(LIST_PATH_BY_GROUP) - {feature}


async def test_drafts_do_not_match_even_for_staff(staff, session):
    await create_event(session, title="面接", status="draft")
    await create_message(staff, title="面接", status="draft")

    assert await count_search_results(staff, "面接") == {}


async def test_ended_event_does_not_match(student, session):
    await create_event(session, title="面接", startsAt=get_future_instant(days=-1))

    assert await count_search_results(student, "面接") == {}


@pytest.mark.parametrize("status", ["draft", "submitted"])
async def test_unreviewed_report_does_not_match_even_for_its_author(offer_holder, status):
    await submit_report(offer_holder, status=status, steps=[build_step(action="面接")])

    assert await count_search_results(offer_holder, "面接") == {}


async def test_rejected_report_does_not_match(student, offer_holder, staff):
    report = await submit_report(offer_holder, industry="finance")
    (await post_action(staff, report, "reject", reason="Names a person")).raise_for_status()

    assert await count_search_results(student, "finance") == {}


async def test_unpublished_message_does_not_match(student, advisor):
    await update_message(advisor, await create_message(advisor, title="面接"), status="draft")

    assert await count_search_results(student, "面接") == {}


async def test_search_follows_an_edit(student, staff, session):
    event = await create_event(session, title="面接")

    await staff.patch(f"/events/{event.id}", json={"title": "説明会"})

    assert await count_search_results(student, "面接") == {}
    assert await count_search_results(student, "説明会") == {"events": 1}


async def test_search_requires_a_session(anonymous):
    assert get_error(await anonymous.get("/search?query=spi")) == (401, "unauthorized")


@pytest.mark.usefixtures("matching_content")
async def test_searches_that_outnumber_the_connection_pool_all_complete(student):
    searches = [count_search_results(student, "面接") for _ in range(POOL_SIZE * 2)]

    counts = await asyncio.gather(*searches)

    assert counts == [dict.fromkeys(LIST_PATH_BY_GROUP, 1)] * len(searches)
