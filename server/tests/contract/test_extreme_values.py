"""Puts an extreme value in each request field that the OpenAPI document declares."""

import json

import pytest

from shirube.body_limit import MAX_BODY_BYTES
from shirube.users.models import Role
from tests.support.requests import get_invalid_fields
from tests.support.route_table import ROUTES

EXTREME_VALUES = {
    "string": ["a\x00b"],
    "uri": ["https://example.jp/a\x00b"],
    "integer": [2**31, -(2**31) - 1, 10**30, 1e300],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
}
# A QR code can hold any bytes, and its text is never stored.
UNRESTRICTED_FIELDS = {"scannedText"}


def iterate_extreme_values(schema, components, valid_value=None):
    """Yield (field path, value): `valid_value` with an extreme value at that path."""
    if "$ref" in schema:
        schema = components[schema["$ref"].rpartition("/")[2]]
    for variant in schema.get("anyOf", []):
        yield from iterate_extreme_values(variant, components, valid_value)
    for name, child in schema.get("properties", {}).items():
        fields = valid_value or {}
        if name not in UNRESTRICTED_FIELDS:
            for path, value in iterate_extreme_values(child, components, fields.get(name)):
                yield [name, *path], fields | {name: value}
    if "items" in schema:
        first_item = valid_value[0] if valid_value else None
        for path, value in iterate_extreme_values(schema["items"], components, first_item):
            yield ["0", *path], [value]
    type_values = EXTREME_VALUES.get(schema.get("type"), [])
    for value in EXTREME_VALUES.get(schema.get("format"), type_values):
        yield [], value


def iterate_extreme_requests(route, document):
    """Yield (field name, the arguments that replace those of the valid request)."""
    operation = document["paths"].get(route.path, {}).get(route.method.lower(), {})
    components = document["components"]["schemas"]
    query_fields = {
        parameter["name"]: parameter["schema"]
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query"
    }
    for path, query in iterate_extreme_values(
        {"properties": query_fields}, components, route.query
    ):
        yield ".".join(path), {"params": query}
    if content := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        for path, body in iterate_extreme_values(content["schema"], components, route.body):
            yield ".".join(path), {"json": body}


@pytest.mark.parametrize("role", [Role.STAFF])
async def test_extreme_value_is_refused_with_its_field(
    app, start_session, offer_holder, sample_data
):
    staff = await start_session()
    unrefused_requests = []
    for route in ROUTES:
        client = staff if Role.STAFF in route.roles else offer_holder
        for field_name, arguments in iterate_extreme_requests(route, app.openapi()):
            response = await client.request(**route.build_request(sample_data) | arguments)
            if response.status_code != 422 or field_name not in get_invalid_fields(response):
                unrefused_requests.append((route.label, field_name, arguments))

    assert unrefused_requests == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("token", "a" + " " * (MAX_BODY_BYTES - 100) + "b"),
        ("code", "\u0315\u0300" * (MAX_BODY_BYTES // 5)),
    ],
    ids=["spaces", "combining characters"],
)
async def test_text_with_a_quadratic_normalization_cost_is_refused(anonymous, field_name, value):
    response = await anonymous.post("/auth/verify", json={field_name: value})

    assert get_invalid_fields(response) == [field_name]


async def test_unpaired_surrogate_is_refused(student):
    content = json.dumps({"displayName": "\ud800"})

    response = await student.patch(
        "/me", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_invalid_fields(response) == ["displayName"]
