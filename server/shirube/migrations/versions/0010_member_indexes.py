"""Index users by name and by student number"""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index("ix_users_display_name_email", "users", ["display_name", "email"])
    op.create_index("ix_users_student_no", "users", ["student_no"])
