import pytest

from dev.demo.accounts import load_accounts
from dev.demo.reports import load_reports
from tests.support.requests import fetch_items


@pytest.mark.parametrize("industry", ["it", "finance", "manufacturing"])
async def test_demo_data_fills_the_timeline_of_a_main_industry(session, student, industry):
    await load_reports(session, await load_accounts(session))
    await session.commit()

    items = await fetch_items(student, "/reports/timeline", industry=industry)

    kinds = {item["kind"] for item in items}
    assert kinds >= {"internship", "entry_sheet", "aptitude_test", "interview", "offer"}
