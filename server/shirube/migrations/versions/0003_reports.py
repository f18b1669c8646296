"""Create the report tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "industry",
            sa.Enum(
                "it",
                "finance",
                "manufacturing",
                "trading",
                "consulting",
                "media",
                "retail",
                "food",
                "construction",
                "transport",
                "energy",
                "healthcare",
                "education",
                "public_sector",
                "other",
                name="industry",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("company_category", sa.Text(), nullable=False),
        sa.Column("grad_year", sa.Integer(), nullable=True),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "published",
                "rejected",
                name="reportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("step_text", sa.Text(), server_default="", nullable=False),
        sa.Column("first_step_days", JSONB(), server_default="{}", nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status = 'draft' OR (industry IS NOT NULL AND grad_year IS NOT NULL)",
            name=op.f("ck_reports_complete_unless_draft"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reports_author_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_reports_author_id_client_id")),
    )
    op.create_index(
        op.f("ix_reports_grad_year_published_at_id"),
        "reports",
        ["grad_year", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index(
        op.f("ix_reports_industry_published_at_id"),
        "reports",
        ["industry", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index(
        op.f("ix_reports_published_at_id"),
        "reports",
        ["published_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index(
        op.f("ix_reports_submitted_at"),
        "reports",
        ["submitted_at"],
        unique=False,
        postgresql_where=sa.text("status = 'submitted'"),
    )
    op.create_table(
        "report_steps",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "briefing",
                "internship",
                "entry_sheet",
                "aptitude_test",
                "interview",
                "offer",
                "other",
                name="stepkind",
                native_enum=False,
                length=32,
            ),
            server_default="other",
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_report_steps_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_steps")),
    )
    op.create_index(op.f("ix_report_steps_report_id"), "report_steps", ["report_id"], unique=False)
