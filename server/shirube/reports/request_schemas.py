"""Request bodies and filters. Lengths count Unicode code points."""

import datetime as dt
from itertools import pairwise
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, PlainValidator, ValidationError
from pydantic_core import InitErrorDetails, PydanticCustomError

from shirube.reports.models import Industry, ReportStatus
from shirube.schemas import (
    MAX_INSTANT,
    MIN_INSTANT,
    MULTILINE,
    SINGLE_LINE,
    ApiModel,
    validate_instant_range,
)
from shirube.step_kind import StepKind
from shirube.users.schemas import GradYear
from shirube.versioning import INITIAL_VERSION, Version

MAX_STEP_COUNT = 30
MAX_CATEGORY_LENGTH = 80
MAX_PLACE_LENGTH = 100
MAX_ACTION_LENGTH = 300
MAX_MESSAGE_LENGTH = 2000


def validate_date_range(date: dt.date) -> dt.date:
    validate_instant_range(dt.datetime.combine(date, dt.time.min, dt.UTC))
    return date


StepDate = Annotated[dt.date, AfterValidator(validate_date_range)]


class DraftStep(ApiModel):
    kind: StepKind = StepKind.OTHER
    date: StepDate | None = None
    place: Annotated[str, Field(max_length=MAX_PLACE_LENGTH), SINGLE_LINE] = ""
    action: Annotated[str, Field(max_length=MAX_ACTION_LENGTH), MULTILINE] = ""


class SubmissionStep(ApiModel):
    kind: StepKind = StepKind.OTHER
    date: StepDate
    place: Annotated[str, Field(min_length=1, max_length=MAX_PLACE_LENGTH), SINGLE_LINE]
    action: Annotated[str, Field(min_length=1, max_length=MAX_ACTION_LENGTH), MULTILINE]


def validate_step_order(steps: list[SubmissionStep]) -> list[SubmissionStep]:
    order_error = PydanticCustomError("date_out_of_order", "date precedes the previous step's date")
    errors = [
        InitErrorDetails(type=order_error, loc=(index, "date"), input=step.date)
        for index, (previous_step, step) in enumerate(pairwise(steps), start=1)
        if step.date < previous_step.date
    ]
    if errors:
        raise ValidationError.from_exception_data("steps", errors)
    return steps


class ReportRequest(ApiModel):
    client_id: UUID | None = Field(
        None, description="An idempotency key: a POST that repeats it saves the same report."
    )


class ReportDraft(ReportRequest):
    """A report that may be incomplete."""

    status: Literal[ReportStatus.DRAFT] = ReportStatus.DRAFT
    industry: Industry | None = None
    company_category: Annotated[str, Field(max_length=MAX_CATEGORY_LENGTH), SINGLE_LINE] = ""
    grad_year: GradYear | None = None
    message: Annotated[str, Field(max_length=MAX_MESSAGE_LENGTH), MULTILINE] = ""
    steps: list[DraftStep] = Field(default_factory=list, max_length=MAX_STEP_COUNT)


class ReportSubmission(ReportRequest):
    """A complete report, sent for review. Step dates ascend; equal dates are valid."""

    status: Literal[ReportStatus.SUBMITTED]
    industry: Industry
    company_category: Annotated[
        str, Field(min_length=1, max_length=MAX_CATEGORY_LENGTH), SINGLE_LINE
    ]
    grad_year: GradYear
    message: Annotated[str, Field(min_length=50, max_length=MAX_MESSAGE_LENGTH), MULTILINE]
    steps: Annotated[
        list[SubmissionStep],
        Field(min_length=1, max_length=MAX_STEP_COUNT),
        AfterValidator(validate_step_order),
    ]


def parse_report_body(body: object) -> ReportDraft | ReportSubmission:
    """Select the schema by `status`; a discriminated union would prefix each error's path."""
    if isinstance(body, dict) and body.get("status") == ReportStatus.SUBMITTED:
        return ReportSubmission.model_validate(body)
    return ReportDraft.model_validate(body, from_attributes=False)


ReportBody = Annotated[
    ReportDraft | ReportSubmission,
    PlainValidator(parse_report_body, json_schema_input_type=ReportDraft | ReportSubmission),
]


class ReportDecision(ApiModel):
    version: Version = Field(
        INITIAL_VERSION,
        description="The version that the reviewer read. The default is the first submission.",
    )


class ReportRejection(ReportDecision):
    reason: Annotated[str, Field(min_length=1, max_length=500), MULTILINE]


class ReportFilter(ApiModel):
    industry: Industry | None = None
    # Wider than GradYear, because a published report outlives that range.
    grad_year: int | None = Field(None, ge=MIN_INSTANT.year, le=MAX_INSTANT.year)


class ReportPageQuery(ReportFilter):
    cursor: str | None = Field(None, description="The nextCursor of the previous page.")
