from dataclasses import replace

import pytest

from dev.databases import replace_database_name
from shirube.database import Database
from tests.support.requests import get_error


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_is_204_with_the_database(anonymous, method):
    assert (await anonymous.request(method, "/health")).status_code == 204


async def test_health_is_503_without_the_database(anonymous, app, context, database_url):
    missing_database = Database(replace_database_name(database_url, "shirube_missing"))
    app.state.context = replace(context, database=missing_database)

    assert get_error(await anonymous.get("/health")) == (503, "service_unavailable")
