from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from shirube.reports.timeline import get_reader_day_offset
from shirube.users.models import Role
from tests.support.factories import CURRENT_YEAR
from tests.support.reports import build_step, publish_report, submit_report
from tests.support.requests import fetch_items

PATH = "/reports/timeline"


def build_relative_step(day_offset, kind="interview", grad_year=CURRENT_YEAR):
    return build_step(str(date(grad_year, 3, 1) + timedelta(days=day_offset)), kind=kind)


@pytest.fixture
def publish_steps(create_client, staff):
    """Return a function that publishes `steps` as a report by a new writer."""

    async def publish_as_new_writer(*steps, **overrides):
        writer = await create_client(Role.OFFER_HOLDER)
        await publish_report(writer, staff, steps=steps, **overrides)

    return publish_as_new_writer


async def test_quartiles_are_relative_to_each_writers_graduation(publish_steps, student):
    for index, day_offset in enumerate([-420, -350, -280, -210, -70]):
        year = CURRENT_YEAR - index
        await publish_steps(build_relative_step(day_offset, grad_year=year), gradYear=year)

    [item] = await fetch_items(student, PATH)

    assert (item["lowerQuartile"], item["median"], item["upperQuartile"]) == (-350, -280, -210)


async def test_only_the_first_step_of_a_kind_counts(publish_steps, student):
    for _ in range(5):
        await publish_steps(build_relative_step(-350), build_relative_step(-70))

    [item] = await fetch_items(student, PATH)

    assert (item["writerCount"], item["upperQuartile"]) == (5, -350)


async def test_offsets_are_rounded_to_weeks(publish_steps, student):
    for _ in range(5):
        await publish_steps(build_relative_step(-352))

    [item] = await fetch_items(student, PATH)

    assert item["median"] == -350


async def test_kind_with_fewer_than_five_writers_is_omitted(publish_steps, student):
    for _ in range(4):
        await publish_steps(build_relative_step(-350), build_relative_step(-280, "offer"))
    await publish_steps(build_relative_step(-350))

    assert [item["kind"] for item in await fetch_items(student, PATH)] == ["interview"]


async def test_five_reports_of_one_writer_give_no_quartiles(offer_holder, staff, student):
    for _ in range(5):
        await publish_report(offer_holder, staff)

    assert await fetch_items(student, PATH) == []


async def test_only_published_reports_in_the_filter_count(publish_steps, offer_holder, student):
    for industry in ["it", "it", "it", "it", "finance"]:
        await publish_steps(build_step(), industry=industry)
    await submit_report(offer_holder, industry="it")

    timeline = (await student.get(PATH, params={"industry": "it"})).json()

    assert (timeline["reportCount"], timeline["items"]) == (4, [])


async def test_offsets_follow_the_configured_graduation_month(publish_steps, student, settings):
    settings.graduation_month = 9
    for _ in range(5):
        await publish_steps(build_step(f"{CURRENT_YEAR}-08-25"))

    [item] = await fetch_items(student, PATH)

    assert item["median"] == -7


def test_reader_offset_uses_the_campus_date(settings):
    with time_machine.travel(datetime(2031, 2, 18, 16, tzinfo=UTC)):
        assert get_reader_day_offset(2031, settings) == -10


async def test_reader_without_a_grad_year_has_no_offset(create_client):
    reader = await create_client(Role.STAFF, grad_year=None)

    assert (await reader.get(PATH)).json()["readerDayOffset"] is None
