import asyncio
from uuid import uuid4

import pytest

from shirube.users.models import Role
from tests.support.reports import (
    build_report_body,
    build_step,
    get_ids,
    post_action,
    post_report,
    publish_report,
    put_report,
    submit_report,
)
from tests.support.requests import fetch_items, get_error


@pytest.mark.parametrize("role", [Role.STUDENT, Role.STAFF, Role.ADVISOR])
async def test_only_an_offer_holder_writes_a_report(create_client, role):
    response = await post_report(await create_client(role))

    assert get_error(response) == (403, "forbidden")


async def test_saving_a_draft_replaces_its_steps(offer_holder):
    draft = await submit_report(offer_holder, status="draft", steps=[build_step()] * 3)

    await put_report(offer_holder, draft, status="draft", steps=[build_step(place="Osaka")])

    saved = (await offer_holder.get(f"/me/reports/{draft['id']}")).json()
    assert [step["place"] for step in saved["steps"]] == ["Osaka"]


async def test_submitted_draft_enters_the_review_queue(offer_holder, staff):
    draft = await submit_report(offer_holder, status="draft")

    await put_report(offer_holder, draft)

    assert get_ids(await fetch_items(staff, "/reports/review-queue")) == [draft["id"]]


async def test_concurrent_retries_create_one_report(offer_holder):
    client_id = str(uuid4())

    results = await asyncio.gather(
        *(submit_report(offer_holder, clientId=client_id) for _ in range(4))
    )

    [report] = await fetch_items(offer_holder, "/me/reports")
    assert results == [report] * 4


async def test_retry_with_edited_text_updates_the_draft(offer_holder):
    client_id = str(uuid4())
    await submit_report(offer_holder, clientId=client_id, status="draft", message="Old")

    await submit_report(offer_holder, clientId=client_id, status="draft", message="New")

    assert [item["message"] for item in await fetch_items(offer_holder, "/me/reports")] == ["New"]


async def test_client_id_is_scoped_to_the_writer(offer_holder, create_client):
    client_id = str(uuid4())
    first = await submit_report(offer_holder, clientId=client_id)

    second = await submit_report(await create_client(Role.OFFER_HOLDER), clientId=client_id)

    assert first["id"] != second["id"]


@pytest.mark.parametrize(
    "changes", [{"companyCategory": "Bank"}, {"steps": [build_step(place="Osaka")]}]
)
async def test_submitted_report_is_not_editable(offer_holder, changes):
    report = await submit_report(offer_holder)

    response = await put_report(offer_holder, report, **changes)

    assert get_error(response) == (409, "report_not_editable")


async def test_published_report_is_not_editable(offer_holder, staff):
    report = await publish_report(offer_holder, staff)

    response = await put_report(offer_holder, report, companyCategory="Bank")

    assert get_error(response) == (409, "report_not_editable")


async def test_reject_reason_stays_while_the_writer_revises(offer_holder, staff):
    report = await submit_report(offer_holder)
    await post_action(staff, report, "reject", reason="Remove the name.")

    response = await put_report(offer_holder, report, status="draft")

    assert response.json()["rejectReason"] == "Remove the name."


async def test_resubmission_clears_the_reject_reason(offer_holder, staff):
    report = await submit_report(offer_holder)
    await post_action(staff, report, "reject", reason="Remove the name.")

    resubmitted = (await put_report(offer_holder, report)).json()

    assert (resubmitted["status"], resubmitted["rejectReason"]) == ("submitted", None)


async def test_withdrawn_report_is_hidden_from_readers(offer_holder, staff, student):
    report = await publish_report(offer_holder, staff)

    await post_action(offer_holder, report, "withdraw")

    assert await fetch_items(student, "/reports") == []


async def test_withdrawn_report_is_a_draft(offer_holder, staff):
    report = await publish_report(offer_holder, staff)

    response = await post_action(offer_holder, report, "withdraw")

    assert response.json()["status"] == "draft"


async def test_writer_deletes_a_report_after_a_role_change(offer_holder, staff):
    report = await publish_report(offer_holder, staff)
    await offer_holder.patch("/me", json={"role": "student"})

    await offer_holder.delete(f"/reports/{report['id']}")

    assert await fetch_items(offer_holder, "/me/reports") == []


async def test_own_list_omits_other_writers(offer_holder, create_client):
    await submit_report(await create_client(Role.OFFER_HOLDER))

    assert await fetch_items(offer_holder, "/me/reports") == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me/reports/{id}"),
        ("PUT", "/reports/{id}"),
        ("POST", "/reports/{id}/withdraw"),
        ("DELETE", "/reports/{id}"),
    ],
)
async def test_report_of_another_writer_is_not_found(offer_holder, create_client, method, path):
    draft = await submit_report(await create_client(Role.OFFER_HOLDER), status="draft")

    response = await offer_holder.request(method, path.format(**draft), json=build_report_body())

    assert get_error(response) == (404, "report_not_found")
