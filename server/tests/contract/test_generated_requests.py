"""Sends the requests that Schemathesis generates from the OpenAPI document, as each role."""

import json

import pytest
import requests
import schemathesis
from hypothesis import given
from schemathesis import GenerationMode, checks

from tests.support.properties import build_settings
from tests.support.route_table import ROUTES

CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def generate_cases(operation, mode):
    cases = []

    @build_settings(example_count=3)
    @given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def list_generation_modes(operation):
    """An operation without input has no invalid request."""
    has_input = operation.body or operation.query
    return list(GenerationMode) if has_input else [GenerationMode.POSITIVE]


@pytest.fixture(scope="module")
def cases_by_label(shared_app):
    """Generation is slower than the requests, so all roles send the same cases."""
    schema = schemathesis.openapi.from_dict(shared_app.openapi())
    schema.config.generation.update(with_security_parameters=False)
    operations = [result.ok() for result in schema.get_all_operations()]
    return {
        operation.label: [
            case
            for mode in list_generation_modes(operation)
            for case in generate_cases(operation, mode)
        ]
        for operation in operations
    }


def list_requests(route, case, sample_data):
    """Return `case` on the sample records, and the valid body with each of its fields in turn.

    A whole generated body seldom passes the rules that the document cannot express.
    """
    generated = case.as_transport_kwargs("http://test")
    request = {
        "method": route.method,
        "url": route.build_request(sample_data)["url"],
        "params": generated["params"],
    }
    if route.files:
        # Unlike httpx2, the client of Schemathesis can encode a form field of any type.
        form = requests.Request(url="http://test", files=generated.get("files")).prepare()
        return [request | {"content": form.body, "headers": dict(form.headers)}]
    if "json" not in generated:
        return [request]
    bodies = [generated["json"]]
    if isinstance(generated["json"], dict):
        bodies += [route.body | {name: value} for name, value in generated["json"].items()]
    headers = {"Content-Type": "application/json"}
    return [request | {"content": json.dumps(body), "headers": headers} for body in bodies]


async def test_responses_conform_to_the_document(role, start_session, sample_data, cases_by_label):
    for route in ROUTES:
        cases = cases_by_label.get(route.label, [])
        case_requests = [
            (case, request) for case in cases for request in list_requests(route, case, sample_data)
        ]
        client = await start_session()
        # A refused role reaches no service, so one request shows all that it can get.
        for case, request in case_requests if role in route.roles else case_requests[:1]:
            case.validate_response(await client.request(**request), checks=CHECKS)
