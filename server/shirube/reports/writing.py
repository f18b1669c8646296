"""A writer's own reports: saving, submitting, withdrawing and deleting."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.reports.errors import ReportNotEditableError
from shirube.reports.models import Report, ReportStatus, ReportStep
from shirube.reports.queries import ReportRow, fetch_report, fetch_reports, lock_report
from shirube.reports.request_schemas import ReportBody, ReportSubmission
from shirube.users.service import lock_caller

EDITABLE_STATUSES = frozenset({ReportStatus.DRAFT, ReportStatus.REJECTED})
CONTENT_FIELDS = ("industry", "company_category", "grad_year", "message")


def assign_body(report: Report, body: ReportBody) -> None:
    for field_name in CONTENT_FIELDS:
        setattr(report, field_name, getattr(body, field_name))
    report.steps = [
        ReportStep(order=index, **step.model_dump()) for index, step in enumerate(body.steps)
    ]
    report.status = body.status
    # Set here because a change to the steps alone does not update the report's row.
    report.updated_at = datetime.now(UTC)
    if body.status is ReportStatus.SUBMITTED:
        report.version += 1
        report.submitted_at = report.updated_at
        report.reject_reason = None


def is_repeated_submission(report: Report, body: ReportBody) -> bool:
    return (
        isinstance(body, ReportSubmission)
        and all(getattr(report, name) == getattr(body, name) for name in CONTENT_FIELDS)
        and [(step.kind, step.date, step.place, step.action) for step in report.steps]
        == [(step.kind, step.date, step.place, step.action) for step in body.steps]
    )


async def replace_report(
    session: AsyncSession, author_id: UUID, report_id: UUID, body: ReportBody
) -> Report:
    """Save `body`. The retry of a submission that has already succeeded changes nothing."""
    report = await lock_report(session, report_id, Report.author_id == author_id)
    if report.status in EDITABLE_STATUSES:
        assign_body(report, body)
    elif not is_repeated_submission(report, body):
        raise ReportNotEditableError(
            f"report_id={report.id} has status={report.status} and must be withdrawn first",
            {"reportId": str(report.id), "status": report.status},
        )
    await session.commit()
    return report


async def create_report(session: AsyncSession, author_id: UUID, body: ReportBody) -> Report:
    """Save `body` to a new report, or to the one that `body.client_id` has already created."""
    await lock_caller(session, author_id)
    upsert_empty_draft = (
        insert(Report)
        .values(
            author_id=author_id,
            client_id=body.client_id,
            company_category="",
            message="",
            status=ReportStatus.DRAFT,
        )
        # DO NOTHING would return no row for a repeated client_id.
        .on_conflict_do_update(
            index_elements=["author_id", "client_id"], set_={"client_id": body.client_id}
        )
        .returning(Report.id)
    )
    report_id = (await session.scalars(upsert_empty_draft)).one()
    return await replace_report(session, author_id, report_id, body)


async def withdraw_report(session: AsyncSession, author_id: UUID, report_id: UUID) -> Report:
    report = await lock_report(session, report_id, Report.author_id == author_id)
    report.status = ReportStatus.DRAFT
    report.submitted_at = None
    report.published_at = None
    await session.commit()
    return report


async def delete_report(session: AsyncSession, author_id: UUID, report_id: UUID) -> None:
    await session.delete(await lock_report(session, report_id, Report.author_id == author_id))
    await session.commit()


async def list_own_reports(session: AsyncSession, author_id: UUID) -> Sequence[ReportRow]:
    statement = select(Report).where(Report.author_id == author_id)
    return await fetch_reports(session, statement.order_by(Report.updated_at.desc()))


async def get_own_report(session: AsyncSession, author_id: UUID, report_id: UUID) -> ReportRow:
    return await fetch_report(session, report_id, Report.author_id == author_id)
