"""Loads the TOML files in `report_data`."""

import random
import tomllib
from pathlib import Path
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import DemoAccounts
from dev.demo.dates import get_relative_instant
from shirube.notifications.models import NotificationKind
from shirube.reports.models import Report, ReportStatus
from shirube.reports.request_schemas import parse_report_body
from shirube.reports.review import notify_writer
from shirube.reports.writing import assign_body
from shirube.users.models import Role, User

DATA_DIRECTORY = Path(__file__).with_name("report_data")
WRITER_NAMES = ["Daichi Endo", "Nanami Oka", "Shun Hirano"]
NOTIFICATION_KIND_BY_STATUS = {
    ReportStatus.PUBLISHED: NotificationKind.REPORT_APPROVED,
    ReportStatus.REJECTED: NotificationKind.REPORT_REJECTED,
}


def read_rows() -> list[dict[str, Any]]:
    return [
        row
        for path in sorted(DATA_DIRECTORY.glob("*.toml"))
        for row in tomllib.loads(path.read_text(encoding="utf-8"))["reports"]
    ]


def build_report(row: dict[str, Any]) -> Report:
    grad_year = get_relative_instant(0, "00:00").year - row["years_ago"]
    status = ReportStatus(row.get("status", ReportStatus.PUBLISHED))
    steps = [
        {"date": f"{grad_year - years}-{day}", "kind": kind, "place": place, "action": action}
        for years, day, kind, place, action in row["steps"]
    ]
    request_status = status if status is ReportStatus.DRAFT else ReportStatus.SUBMITTED
    body = {**row, "grad_year": grad_year, "steps": steps, "status": request_status}
    report = Report(version=0)
    assign_body(report, parse_report_body(body))

    age_days = row["years_ago"] * 365 + random.Random(report.company_category).randint(1, 9)
    report.created_at = report.updated_at = get_relative_instant(-age_days, "15:00")
    report.submitted_at = None if status is ReportStatus.DRAFT else report.updated_at
    report.published_at = report.updated_at if status is ReportStatus.PUBLISHED else None
    report.status = status
    report.reject_reason = row.get("reject_reason")
    return report


def build_writer(name: str, index: int, grad_year: int | None) -> User:
    return User(
        email=f"writer{index + 1}@example.ac.jp",
        display_name=name,
        student_no=f"00W{index + 1:05d}",
        faculty="Economics",
        grad_year=grad_year,
        role=Role.OFFER_HOLDER,
    )


async def load_reports(session: AsyncSession, accounts: DemoAccounts) -> None:
    """Published reports have no author, as after an account deletion, unless `is_own` is set."""
    writer_names = enumerate(WRITER_NAMES)
    for row in read_rows():
        report = build_report(row)
        if row.get("is_own"):
            report.author_id = accounts.offer_holder.id
        elif report.status is ReportStatus.SUBMITTED:
            index, name = next(writer_names)
            writer = build_writer(name, index, report.grad_year)
            session.add(writer)
            await session.flush()
            report.author_id = writer.id
        session.add(report)
        await session.flush()
        if report.status in NOTIFICATION_KIND_BY_STATUS:
            await notify_writer(session, report, NOTIFICATION_KIND_BY_STATUS[report.status])
