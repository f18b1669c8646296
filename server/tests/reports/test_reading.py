import pytest
from sqlalchemy import func, update

from shirube.reports.models import Report
from tests.support.factories import CURRENT_YEAR
from tests.support.reports import (
    build_step,
    get_ids,
    post_action,
    publish_report,
    submit_report,
)
from tests.support.requests import fetch_items, get_error, get_invalid_fields


async def test_industry_and_year_filters_combine_with_and(offer_holder, staff, student):
    year = CURRENT_YEAR - 2
    expected = await publish_report(offer_holder, staff, industry="it", gradYear=year)
    await publish_report(offer_holder, staff, industry="finance", gradYear=year - 1)
    await publish_report(offer_holder, staff, industry="finance", gradYear=year)
    await publish_report(offer_holder, staff, industry="it", gradYear=year - 1)

    reports = await fetch_items(student, "/reports", industry="it", gradYear=year)

    assert get_ids(reports) == [expected["id"]]


async def test_list_is_newest_first(offer_holder, staff, student):
    older = await publish_report(offer_holder, staff)
    newer = await publish_report(offer_holder, staff)

    assert get_ids(await fetch_items(student, "/reports")) == get_ids([newer, older])


async def test_list_item_equals_the_detail(offer_holder, staff, student):
    report = await publish_report(offer_holder, staff, steps=[build_step(), build_step()])

    [item] = await fetch_items(student, "/reports")

    assert item == (await student.get(f"/reports/{report['id']}")).json()


async def test_steps_of_one_date_keep_the_writers_order(offer_holder, staff, student):
    kinds = ["offer", "briefing", "interview"]
    await publish_report(offer_holder, staff, steps=[build_step(kind=kind) for kind in kinds])

    [item] = await fetch_items(student, "/reports")

    assert [step["kind"] for step in item["steps"]] == kinds


async def test_pages_cover_reports_with_equal_timestamps(offer_holder, staff, student, session):
    reports = [await publish_report(offer_holder, staff) for _ in range(21)]
    await session.execute(update(Report).values(published_at=func.now()))
    await session.commit()

    first_page = (await student.get("/reports")).json()
    last_page = (await student.get("/reports", params={"cursor": first_page["nextCursor"]})).json()

    assert (len(first_page["items"]), last_page["nextCursor"]) == (20, None)
    assert sorted(get_ids(first_page["items"] + last_page["items"])) == sorted(get_ids(reports))


async def test_withdrawal_between_pages_skips_no_report(offer_holder, staff, student):
    reports = [await publish_report(offer_holder, staff) for _ in range(21)]
    cursor = (await student.get("/reports")).json()["nextCursor"]

    await post_action(offer_holder, reports[-1], "withdraw")

    assert get_ids(await fetch_items(student, "/reports", cursor=cursor)) == [reports[0]["id"]]


@pytest.mark.parametrize(
    ("name", "value"),
    [("cursor", "abc"), ("cursor", "あ"), ("industry", "circus"), ("gradYear", 10**12)],
)
async def test_invalid_query_parameter_is_named(student, name, value):
    response = await student.get("/reports", params={name: value})

    assert get_invalid_fields(response) == [name]


@pytest.mark.parametrize("status", ["draft", "submitted"])
async def test_unpublished_report_has_no_detail(offer_holder, student, status):
    report = await submit_report(offer_holder, status=status)

    assert get_error(await student.get(f"/reports/{report['id']}")) == (404, "report_not_found")


async def test_disabled_feature_refuses_the_list(staff, student):
    await staff.put("/flags/reports", json={"enabled": False})

    assert get_error(await student.get("/reports")) == (403, "feature_disabled")
