import re

import pytest

from tests.support.reports import publish_report, submit_report

AUTHOR_FIELD_PATTERN = re.compile("author|user|client|name|email|student|faculty", re.IGNORECASE)


def collect_field_names(node, schemas):
    """Collect the property names in an OpenAPI `node` and in the schemas that it references."""
    if isinstance(node, list):
        return {name for item in node for name in collect_field_names(item, schemas)}
    if not isinstance(node, dict):
        return set()
    if "$ref" in node:
        return collect_field_names(schemas[node["$ref"].rsplit("/", 1)[1]], schemas)
    return set(node.get("properties", {})) | collect_field_names(list(node.values()), schemas)


def test_no_response_schema_has_an_author_field(shared_app):
    document = shared_app.openapi()
    responses = [
        operation["responses"]
        for path_item in document["paths"].values()
        for operation in path_item.values()
        if "reports" in operation.get("tags", [])
    ]

    field_names = collect_field_names(responses, document["components"]["schemas"])

    assert {"message", "action", "median"} <= field_names
    assert [name for name in field_names if AUTHOR_FIELD_PATTERN.search(name)] == []


@pytest.mark.parametrize("path", ["/reports", "/reports/review-queue"])
async def test_response_contains_no_value_of_the_author(offer_holder, staff, path):
    await publish_report(offer_holder, staff)
    await submit_report(offer_holder)
    author = offer_holder.user

    response = await staff.get(path)

    assert len(response.json()["items"]) == 1
    author_values = [str(author.id), author.email, author.display_name, author.student_no]
    assert [value for value in author_values if value in response.text] == []
