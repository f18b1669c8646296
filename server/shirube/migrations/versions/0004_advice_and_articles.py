"""Create the advisor message and article tables"""

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    pass
