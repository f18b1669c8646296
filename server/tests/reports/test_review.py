import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from shirube.reports.models import Report
from shirube.users.models import Role, User
from tests.support.reports import get_ids, post_action, publish_report, put_report, submit_report
from tests.support.requests import fetch_items, get_error, get_invalid_fields


async def test_submitted_report_is_hidden_until_staff_approve_it(offer_holder, staff, student):
    report = await submit_report(offer_holder)
    assert await fetch_items(student, "/reports") == []

    await post_action(staff, report, "approve")

    assert get_ids(await fetch_items(student, "/reports")) == [report["id"]]


async def test_queue_is_ordered_by_submission(offer_holder, advisor):
    draft = await submit_report(offer_holder, status="draft")
    first = await submit_report(offer_holder)
    await put_report(offer_holder, draft)

    queue = await fetch_items(advisor, "/reports/review-queue")

    assert get_ids(queue) == get_ids([first, draft])


async def test_approval_sends_a_push_to_the_writer(offer_holder, staff, push_gateway):
    await publish_report(offer_holder, staff)

    [push] = push_gateway.sent

    assert (push.user_id, push.title) == (offer_holder.user.id, "Your report is published")


async def test_rejection_notifies_the_writer_of_the_reason(offer_holder, staff):
    report = await submit_report(offer_holder)

    await post_action(staff, report, "reject", reason="Remove the name.")

    [notification] = await fetch_items(offer_holder, "/notifications")
    assert notification["reportId"] == report["id"]
    assert notification["body"] == "Web start-up\nRemove the name."


async def test_rejection_requires_a_reason(offer_holder, staff):
    response = await post_action(staff, await submit_report(offer_holder), "reject", reason=" ")

    assert get_invalid_fields(response) == ["reason"]


async def test_one_of_two_concurrent_decisions_succeeds(offer_holder, staff, advisor):
    report = await submit_report(offer_holder)

    responses = await asyncio.gather(
        post_action(staff, report, "approve"), post_action(advisor, report, "reject", reason="No")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(await fetch_items(offer_holder, "/notifications")) == 1


async def test_withdrawn_report_cannot_be_approved(offer_holder, staff):
    report = await submit_report(offer_holder)
    await post_action(offer_holder, report, "withdraw")

    assert get_error(await post_action(staff, report, "approve")) == (409, "report_not_submitted")


@pytest.mark.parametrize("body", [{"version": 1}, {}])
async def test_approval_of_replaced_text_is_refused(offer_holder, staff, body):
    report = await submit_report(offer_holder)
    await post_action(offer_holder, report, "withdraw")
    await put_report(offer_holder, report, companyCategory="Unreviewed text")

    response = await post_action(staff, report, "approve", **body)

    assert get_error(response) == (409, "version_conflict")


async def test_approval_does_not_apply_to_a_recreated_report(offer_holder, staff):
    client_id = str(uuid4())
    report = await submit_report(offer_holder, clientId=client_id)
    await offer_holder.delete(f"/reports/{report['id']}")
    await submit_report(offer_holder, clientId=client_id, companyCategory="Unreviewed text")

    assert get_error(await post_action(staff, report, "approve")) == (404, "report_not_found")


async def test_resubmission_is_approved_with_the_version_in_the_queue(offer_holder, staff):
    report = await submit_report(offer_holder)
    await post_action(staff, report, "reject", reason="Remove the name.")
    await put_report(offer_holder, report)
    [queued] = await fetch_items(staff, "/reports/review-queue")

    response = await post_action(staff, queued, "approve", version=queued["version"])

    assert response.json()["status"] == "published"


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_student_cannot_decide(offer_holder, student, action):
    response = await post_action(student, await submit_report(offer_holder), action, reason="No")

    assert get_error(response) == (403, "forbidden")


async def test_student_cannot_read_the_queue(student):
    assert get_error(await student.get("/reports/review-queue")) == (403, "forbidden")


async def test_reviewer_cannot_approve_their_own_report(offer_holder, session):
    report = await submit_report(offer_holder)
    await session.execute(update(User).values(role=Role.STAFF))
    await session.commit()

    assert get_error(await post_action(offer_holder, report, "approve")) == (403, "own_report")


async def test_report_without_an_author_can_be_decided(offer_holder, staff, session):
    report = await submit_report(offer_holder)
    await session.execute(update(Report).values(author_id=None))
    await session.commit()

    response = await post_action(staff, report, "approve")

    assert response.json()["status"] == "published"
