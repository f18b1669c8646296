from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from shirube.auth.dependencies import ConsoleCaller, CurrentCaller, require_feature, require_role
from shirube.auth.sessions import Caller
from shirube.context import Context, Session
from shirube.flags.models import Feature
from shirube.notifications.dependencies import DELIVER_NOTIFICATIONS
from shirube.reports import reading, review, timeline, writing
from shirube.reports.request_schemas import (
    ReportBody,
    ReportDecision,
    ReportFilter,
    ReportPageQuery,
    ReportRejection,
)
from shirube.reports.schemas import (
    OwnReportRead,
    ReportPage,
    ReportRead,
    ReportReviewRead,
    ReportTimeline,
)
from shirube.schemas import ItemList
from shirube.users.models import Role

router = APIRouter(tags=["reports"], dependencies=[require_feature(Feature.REPORTS)])

OfferHolderCaller = Annotated[Caller, require_role(Role.OFFER_HOLDER)]


@router.get("/reports")
async def list_reports(query: Annotated[ReportPageQuery, Query()], session: Session) -> ReportPage:
    """Published reports, newest first, each with its steps and message."""
    return await reading.list_published_reports(session, query)


@router.get("/reports/timeline")
async def get_report_timeline(
    report_filter: Annotated[ReportFilter, Query()],
    caller: CurrentCaller,
    session: Session,
    context: Context,
) -> ReportTimeline:
    return await timeline.get_report_timeline(
        session, context.settings, report_filter, caller.user.grad_year
    )


@router.get("/reports/review-queue")
async def list_review_queue(caller: ConsoleCaller, session: Session) -> ItemList[ReportReviewRead]:
    """The oldest submitted reports, oldest first."""
    reports = await review.list_review_queue(session)
    return ItemList(items=[ReportReviewRead.model_validate(report) for report in reports])


@router.get("/reports/{report_id}")
async def get_report(report_id: UUID, session: Session) -> ReportRead:
    return ReportRead.model_validate(await reading.get_published_report(session, report_id))


@router.post("/reports", status_code=201)
async def create_report(
    body: Annotated[ReportBody, Body()], caller: OfferHolderCaller, session: Session
) -> OwnReportRead:
    return OwnReportRead.model_validate(await writing.create_report(session, caller.user.id, body))


@router.put("/reports/{report_id}")
async def replace_report(
    report_id: UUID,
    body: Annotated[ReportBody, Body()],
    caller: OfferHolderCaller,
    session: Session,
) -> OwnReportRead:
    """Save or submit a draft or a rejected report."""
    report = await writing.replace_report(session, caller.user.id, report_id, body)
    return OwnReportRead.model_validate(report)


# Reading, withdrawing and deleting accept any role, so that they survive a role change.
@router.get("/me/reports")
async def list_own_reports(caller: CurrentCaller, session: Session) -> ItemList[OwnReportRead]:
    reports = await writing.list_own_reports(session, caller.user.id)
    return ItemList(items=[OwnReportRead.model_validate(report) for report in reports])


@router.get("/me/reports/{report_id}")
async def get_own_report(report_id: UUID, caller: CurrentCaller, session: Session) -> OwnReportRead:
    report = await writing.get_own_report(session, caller.user.id, report_id)
    return OwnReportRead.model_validate(report)


@router.post("/reports/{report_id}/withdraw")
async def withdraw_report(
    report_id: UUID, caller: CurrentCaller, session: Session
) -> OwnReportRead:
    """Return a report of any status to a draft."""
    report = await writing.withdraw_report(session, caller.user.id, report_id)
    return OwnReportRead.model_validate(report)


@router.delete("/reports/{report_id}", status_code=204)
async def delete_report(report_id: UUID, caller: CurrentCaller, session: Session) -> None:
    await writing.delete_report(session, caller.user.id, report_id)


@router.post("/reports/{report_id}/approve", dependencies=[DELIVER_NOTIFICATIONS])
async def approve_report(
    report_id: UUID, caller: ConsoleCaller, session: Session, body: ReportDecision | None = None
) -> ReportReviewRead:
    decision = body or ReportDecision()
    report = await review.approve_report(session, caller.user.id, report_id, decision)
    return ReportReviewRead.model_validate(report)


@router.post("/reports/{report_id}/reject", dependencies=[DELIVER_NOTIFICATIONS])
async def reject_report(
    report_id: UUID, body: ReportRejection, caller: ConsoleCaller, session: Session
) -> ReportReviewRead:
    report = await review.reject_report(session, caller.user.id, report_id, body)
    return ReportReviewRead.model_validate(report)
