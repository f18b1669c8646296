"""The review queue and its decisions."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.notifications.models import NotificationKind
from shirube.notifications.service import create_notifications
from shirube.reports.errors import OwnReportReviewError, ReportNotSubmittedError
from shirube.reports.models import Report, ReportStatus
from shirube.reports.queries import ReportRow, build_status_condition, fetch_reports, lock_report
from shirube.reports.request_schemas import ReportDecision, ReportRejection
from shirube.versioning import validate_version

REVIEW_QUEUE_SIZE = 100


async def list_review_queue(session: AsyncSession) -> Sequence[ReportRow]:
    return await fetch_reports(
        session,
        select(Report)
        .where(build_status_condition(ReportStatus.SUBMITTED))
        .order_by(Report.submitted_at)
        .limit(REVIEW_QUEUE_SIZE),
    )


async def lock_submitted_report(
    session: AsyncSession, reviewer_id: UUID, report_id: UUID, version: int
) -> Report:
    """Lock the report, provided that it awaits a decision on the text that the reviewer read."""
    report = await lock_report(session, report_id)
    if report.status is not ReportStatus.SUBMITTED:
        raise ReportNotSubmittedError(
            f"report_id={report_id} has status={report.status}", {"status": report.status}
        )
    validate_version(version, report.version)
    if report.author_id == reviewer_id:
        raise OwnReportReviewError(f"reviewer_id={reviewer_id} wrote report_id={report_id}")
    return report


async def notify_writer(session: AsyncSession, report: Report, kind: NotificationKind) -> None:
    if report.author_id is not None:
        await create_notifications(
            session,
            [report.author_id],
            kind,
            report_id=report.id,
            subject_title=report.company_category,
            message=report.reject_reason,
        )


async def approve_report(
    session: AsyncSession, reviewer_id: UUID, report_id: UUID, decision: ReportDecision
) -> Report:
    report = await lock_submitted_report(session, reviewer_id, report_id, decision.version)
    report.status = ReportStatus.PUBLISHED
    report.published_at = datetime.now(UTC)
    await notify_writer(session, report, NotificationKind.REPORT_APPROVED)
    await session.commit()
    return report


async def reject_report(
    session: AsyncSession, reviewer_id: UUID, report_id: UUID, rejection: ReportRejection
) -> Report:
    report = await lock_submitted_report(session, reviewer_id, report_id, rejection.version)
    report.status = ReportStatus.REJECTED
    report.reject_reason = rejection.reason
    await notify_writer(session, report, NotificationKind.REPORT_REJECTED)
    await session.commit()
    return report
