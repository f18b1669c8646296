from fastapi.routing import iter_route_contexts

from tests.support.requests import get_error
from tests.support.route_table import ROUTES

# It authenticates by its first message, which the tests of the socket cover.
WEBSOCKET_LABEL = "WEBSOCKET /live"


def get_expected_outcome(route, role):
    if role in route.roles:
        return "success"
    return (401, "unauthorized") if role is None else (403, "forbidden")


def test_table_lists_every_route(shared_app):
    labels = [
        f"{method} {route.path}"
        for route in iter_route_contexts(shared_app.routes)
        for method in route.methods or ["WEBSOCKET"]
    ]

    assert sorted(labels) == sorted([WEBSOCKET_LABEL, *(route.label for route in ROUTES)])


async def test_each_route_admits_exactly_its_roles(role, start_session, sample_data):
    outcomes = {}
    for route in ROUTES:
        client = await start_session()
        response = await client.request(**route.build_request(sample_data))
        outcomes[route.label] = "success" if response.is_success else get_error(response)

    assert outcomes == {route.label: get_expected_outcome(route, role) for route in ROUTES}
