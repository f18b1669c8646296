"""Responses. None of them identifies a report's author."""

import datetime as dt
from uuid import UUID

from pydantic import Field

from shirube.reports.models import Industry, ReportStatus
from shirube.schemas import ApiModel
from shirube.step_kind import StepKind


class ReportStepRead(ApiModel):
    order: int
    kind: StepKind
    date: dt.date
    place: str
    action: str


class ReportRead(ApiModel):
    id: UUID
    status: ReportStatus
    industry: Industry
    company_category: str
    grad_year: int
    message: str
    steps: list[ReportStepRead]
    published_at: dt.datetime | None


class ReportPage(ApiModel):
    items: list[ReportRead]
    next_cursor: str | None = Field(description="Null on the last page.")


class ReportReviewRead(ReportRead):
    version: int = Field(description="Sent back with the decision.")
    submitted_at: dt.datetime
    reject_reason: str | None


class OwnReportStepRead(ApiModel):
    order: int
    kind: StepKind
    date: dt.date | None
    place: str
    action: str


class OwnReportRead(ApiModel):
    """The writer's view, which may be an incomplete draft."""

    id: UUID
    status: ReportStatus
    industry: Industry | None
    company_category: str
    grad_year: int | None
    message: str
    steps: list[OwnReportStepRead]
    reject_reason: str | None = Field(description="Kept until the next submission.")
    submitted_at: dt.datetime | None
    published_at: dt.datetime | None
    updated_at: dt.datetime


class StepQuartiles(ApiModel):
    """Day offsets at which writers first took a step of `kind`, rounded to whole weeks."""

    kind: StepKind
    writer_count: int
    lower_quartile: int
    median: int
    upper_quartile: int


class ReportTimeline(ApiModel):
    """A day offset counts from the first day of the graduation month; earlier is negative."""

    report_count: int
    min_writer_count: int = Field(description="A kind with fewer writers is not in items.")
    graduation_month: int
    reader_day_offset: int | None = Field(description="Today; null without a gradYear.")
    items: list[StepQuartiles]
