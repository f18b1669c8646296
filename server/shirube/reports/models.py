import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, event, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shirube.database import Base, CreatedAt, PrimaryKey, UpdatedAt
from shirube.search.columns import create_ngram_index, create_search_column
from shirube.step_kind import StepKind

IS_PUBLISHED = text("status = 'published'")
# The title that the app shows for a report is its industry and its company category.
TITLE_SOURCES = ("get_industry_names(industry)", "company_category")
EPOCH = dt.date(1970, 1, 1)


class Industry(StrEnum):
    IT = "it"
    FINANCE = "finance"
    MANUFACTURING = "manufacturing"
    TRADING = "trading"
    CONSULTING = "consulting"
    MEDIA = "media"
    RETAIL = "retail"
    FOOD = "food"
    CONSTRUCTION = "construction"
    TRANSPORT = "transport"
    ENERGY = "energy"
    HEALTHCARE = "healthcare"
    EDUCATION = "education"
    PUBLIC_SECTOR = "public_sector"
    OTHER = "other"


class ReportStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    PUBLISHED = "published"
    REJECTED = "rejected"


class ReportStep(Base):
    __tablename__ = "report_steps"

    # With a client-side default, SQLAlchemy inserts all of a report's steps in one statement.
    id: Mapped[PrimaryKey] = mapped_column(default=uuid4)
    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), index=True
    )
    # The 0-based index in the report.
    order: Mapped[int]
    kind: Mapped[StepKind] = mapped_column(server_default=StepKind.OTHER.value)
    # Null only in a draft.
    date: Mapped[dt.date | None]
    place: Mapped[str]
    action: Mapped[str]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        Index(None, "published_at", "id", postgresql_where=IS_PUBLISHED),
        Index(None, "industry", "published_at", "id", postgresql_where=IS_PUBLISHED),
        Index(None, "grad_year", "published_at", "id", postgresql_where=IS_PUBLISHED),
        Index(None, "submitted_at", postgresql_where=text("status = 'submitted'")),
        create_ngram_index("reports", IS_PUBLISHED),
        CheckConstraint(
            "status = 'draft' OR (industry IS NOT NULL AND grad_year IS NOT NULL)",
            name="complete_unless_draft",
        ),
    )

    id: Mapped[PrimaryKey]
    # Null once the account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # The idempotency key of the request that created the report.
    client_id: Mapped[UUID | None]
    industry: Mapped[Industry | None]
    company_category: Mapped[str]
    grad_year: Mapped[int | None]
    message: Mapped[str]
    status: Mapped[ReportStatus]
    # Kept while the writer revises the report, and cleared by the next submission.
    reject_reason: Mapped[str | None]
    # Counts submissions; a review that names another version is refused.
    version: Mapped[int] = mapped_column(server_default="0")
    submitted_at: Mapped[dt.datetime | None]
    published_at: Mapped[dt.datetime | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]
    # summarize_steps writes these two columns, so that search and the timeline read no steps.
    step_text: Mapped[str] = mapped_column(server_default="", deferred=True)
    # For each kind, the days from EPOCH to its earliest step.
    first_step_days: Mapped[dict[StepKind, int]] = mapped_column(
        JSONB, server_default="{}", deferred=True
    )
    search_title: Mapped[str] = create_search_column(*TITLE_SOURCES)
    search_text: Mapped[str] = create_search_column(*TITLE_SOURCES, "message", "step_text")

    # Assign a new list to change the steps; summarize_steps does not see an edit in place.
    steps: Mapped[list[ReportStep]] = relationship(
        order_by=ReportStep.order, cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )


@event.listens_for(Report.steps, "bulk_replace")
def summarize_steps(report: Report, steps: list[ReportStep], initiator: object) -> None:
    report.step_text = "\n".join(f"{step.place}\n{step.action}" for step in steps)
    first_step_days: dict[StepKind, int] = {}
    for step in steps:
        if step.date is not None:
            day = (step.date - EPOCH).days
            first_step_days[step.kind] = min(day, first_step_days.get(step.kind, day))
    report.first_step_days = first_step_days
