"""Add delivery state and live update triggers"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

# The payload is TG_ARGV[0], followed by ":" and the value of column TG_ARGV[1] if that is given.
# A null value, such as the user_id of a deleted account, signals nothing.
CREATE_SIGNAL_FUNCTION = """
    CREATE FUNCTION signal_change() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
        payload text := TG_ARGV[0];
    BEGIN
        IF TG_NARGS > 1 THEN
            payload := payload || ':' || (to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[1]);
        END IF;
        IF payload IS NOT NULL THEN
            PERFORM pg_notify('shirube_live', payload);
        END IF;
        RETURN NULL;
    END
    $$
"""

CREATE_TRIGGERS = """
    CREATE TRIGGER signal_insert AFTER INSERT ON events FOR EACH ROW
    WHEN (NEW.status <> 'draft')
    EXECUTE FUNCTION signal_change('events');

    CREATE TRIGGER signal_update AFTER UPDATE ON events FOR EACH ROW
    WHEN (OLD.status <> 'draft' OR NEW.status <> 'draft')
    EXECUTE FUNCTION signal_change('events');

    CREATE TRIGGER signal_write AFTER INSERT OR UPDATE OR DELETE ON reservations FOR EACH ROW
    EXECUTE FUNCTION signal_change('reservations', 'user_id');

    CREATE TRIGGER signal_write AFTER INSERT OR UPDATE OF read_at ON notifications FOR EACH ROW
    EXECUTE FUNCTION signal_change('notifications', 'user_id');

    CREATE TRIGGER signal_write AFTER INSERT OR UPDATE OR DELETE ON feature_flags FOR EACH ROW
    EXECUTE FUNCTION signal_change('flags');

    CREATE TRIGGER signal_delete AFTER DELETE ON user_sessions FOR EACH ROW
    EXECUTE FUNCTION signal_change('session_ended', 'id');
"""


def upgrade() -> None:
    op.add_column(
        "notifications",
        sa.Column("push_failure_count", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column("notifications", sa.Column("push_failed_tokens", sa.ARRAY(sa.Text())))
    op.create_table(
        "notification_mails",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), server_default=sa.text("now()")),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_notification_mails_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id", name=op.f("pk_notification_mails")),
    )
    op.create_index(
        op.f("ix_notification_mails_due_at"),
        "notification_mails",
        ["due_at"],
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.execute(CREATE_SIGNAL_FUNCTION)
    op.execute(CREATE_TRIGGERS)
