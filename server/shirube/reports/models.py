import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shirube.database import Base, CreatedAt, PrimaryKey
from shirube.search.columns import create_search_column
from shirube.step_kind import StepKind

IS_PUBLISHED = text("status = 'published'")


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
    # Covers the timeline statistics, which read the first date of each kind in each report.
    __table_args__ = (Index(None, "report_id", "kind", "date"),)

    id: Mapped[PrimaryKey]
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"))
    # The 0-based index in the report.
    order: Mapped[int]
    kind: Mapped[StepKind] = mapped_column(server_default=StepKind.OTHER.value)
    # Null only in a draft.
    date: Mapped[dt.date | None]
    place: Mapped[str]
    action: Mapped[str]
    search_text: Mapped[str] = create_search_column("place", "action")


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        Index(None, "published_at", "id", postgresql_where=IS_PUBLISHED),
        Index(None, "industry", "published_at", "id", postgresql_where=IS_PUBLISHED),
        Index(None, "grad_year", "published_at", "id", postgresql_where=IS_PUBLISHED),
        Index(None, "submitted_at", postgresql_where=text("status = 'submitted'")),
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
    updated_at: Mapped[dt.datetime] = mapped_column(
        server_default=func.clock_timestamp(), onupdate=func.clock_timestamp()
    )
    search_text: Mapped[str] = create_search_column("company_category", "message")

    steps: Mapped[list[ReportStep]] = relationship(
        order_by=ReportStep.order, cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )
