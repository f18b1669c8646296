import pytest

from tests.support.factories import CURRENT_YEAR
from tests.support.reports import build_step, post_report, submit_report
from tests.support.requests import get_invalid_fields


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"message": "𠮷" * 49}, "message"),
        ({"message": "a" * 2001}, "message"),
        ({"message": "a" + "\u3000" * 60}, "message"),
        ({"gradYear": CURRENT_YEAR - 11}, "gradYear"),
        ({"gradYear": CURRENT_YEAR + 7}, "gradYear"),
        ({"industry": None}, "industry"),
        ({"companyCategory": " "}, "companyCategory"),
        ({"status": "published"}, "status"),
        ({"steps": []}, "steps"),
        ({"steps": [build_step()] * 31}, "steps"),
        ({"steps": [build_step(), build_step(date=None)]}, "steps.1.date"),
        ({"steps": [build_step("0202-01-01")]}, "steps.0.date"),
        ({"steps": [build_step(place="")]}, "steps.0.place"),
        ({"steps": [build_step(action="a\x00")]}, "steps.0.action"),
    ],
)
async def test_invalid_submission_names_the_field(offer_holder, overrides, expected_field):
    response = await post_report(offer_holder, **overrides)

    assert get_invalid_fields(response) == [expected_field]


async def test_step_out_of_date_order_is_named_by_its_index(offer_holder):
    steps = [build_step("2025-03-01"), build_step("2025-03-09"), build_step("2025-03-08")]

    response = await post_report(offer_holder, steps=steps)

    assert get_invalid_fields(response) == ["steps.2.date"]


@pytest.mark.parametrize("message", ["𠮷" * 50, "😀" * 2000], ids=["minimum", "maximum"])
async def test_message_length_counts_code_points(offer_holder, message):
    report = await submit_report(offer_holder, message=message)

    assert report["message"] == message


async def test_typed_input_is_normalized(offer_holder):
    steps = [build_step(place="\u3000本社 ", action="面接\r\n2回目\r\n")]

    [step] = (await submit_report(offer_holder, steps=steps))["steps"]

    assert (step["place"], step["action"]) == ("本社", "面接\n2回目")


async def test_draft_may_be_empty(offer_holder):
    response = await offer_holder.post("/reports", json={})

    assert (response.status_code, response.json()["status"]) == (201, "draft")


async def test_draft_keeps_incomplete_and_unordered_steps(offer_holder):
    steps = [build_step("2025-03-09"), {}, build_step("2025-03-01")]

    report = await submit_report(offer_holder, status="draft", steps=steps)

    assert [step["date"] for step in report["steps"]] == ["2025-03-09", None, "2025-03-01"]


@pytest.mark.parametrize("body", [[], "text", 1])
async def test_body_must_be_an_object(offer_holder, body):
    assert get_invalid_fields(await offer_holder.post("/reports", json=body)) == ["body"]


def test_openapi_declares_the_submission_limits(shared_app):
    fields = shared_app.openapi()["components"]["schemas"]["ReportSubmission"]["properties"]

    assert (fields["message"]["minLength"], fields["message"]["maxLength"]) == (50, 2000)
    assert (fields["steps"]["minItems"], fields["steps"]["maxItems"]) == (1, 30)
