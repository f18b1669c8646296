"""Create the feed tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "feeds",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), primary_key=True),
        sa.Column("source", sa.Text(), nullable=False, unique=True),
        sa.Column("host_body", sa.String(32), nullable=False),
        sa.Column("is_registered", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("title", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "next_poll_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True)),
        sa.Column("conditional_headers", JSONB(), server_default="{}", nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True)),
        sa.Column("last_result", JSONB()),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
    )
    op.create_table(
        "feed_event_links",
        sa.Column(
            "event_id", sa.Uuid(), sa.ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "feed_id", sa.Uuid(), sa.ForeignKey("feeds.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("content_digest", sa.Text(), nullable=False),
        sa.Column("online_url", sa.Text()),
        sa.Column("is_item_cancelled", sa.Boolean(), nullable=False),
        sa.Column("cancelled_version", sa.Integer()),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("missing_since", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("feed_id", "key"),
    )
    op.create_table(
        "feed_article_links",
        sa.Column(
            "article_id",
            sa.Uuid(),
            sa.ForeignKey("articles.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "feed_id", sa.Uuid(), sa.ForeignKey("feeds.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.UniqueConstraint("feed_id", "key"),
    )
