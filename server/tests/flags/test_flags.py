import pytest

from tests.support.requests import get_error


async def test_features_are_enabled_by_default(anonymous):
    assert (await anonymous.get("/flags")).json() == dict.fromkeys(
        ["events", "schedule", "reports", "advisorMessages", "articles"], True
    )


async def test_disabled_feature_is_reported(staff, anonymous):
    await staff.put("/flags/advisorMessages", json={"enabled": False})

    assert (await anonymous.get("/flags")).json()["advisorMessages"] is False


@pytest.mark.parametrize("path", ["/events", "/favorites", "/reservations"])
async def test_disabled_feature_refuses_its_routes(staff, student, path):
    await staff.put("/flags/events", json={"enabled": False})

    assert get_error(await student.get(path)) == (403, "feature_disabled")
