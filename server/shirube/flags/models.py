from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base


class Feature(StrEnum):
    EVENTS = "events"
    SCHEDULE = "schedule"
    REPORTS = "reports"
    ADVISOR_MESSAGES = "advisorMessages"
    ARTICLES = "articles"


class FeatureFlag(Base):
    """A feature without a row is enabled."""

    __tablename__ = "feature_flags"

    name: Mapped[Feature] = mapped_column(primary_key=True)
    enabled: Mapped[bool]
