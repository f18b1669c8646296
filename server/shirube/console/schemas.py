from enum import StrEnum

from pydantic import Field

from shirube.events.schemas import EventRead
from shirube.roster.schemas import RosterCounts
from shirube.schemas import ApiModel


class EventGroup(StrEnum):
    UPCOMING = "upcoming"
    DRAFTS = "drafts"
    PAST = "past"


class ConsoleEvent(EventRead):
    counts: RosterCounts
    is_deletable: bool = Field(description="True for a draft that was never published.")


class ConsoleSummary(ApiModel):
    """A field is null while its feature is disabled."""

    today_events: list[ConsoleEvent] | None
    draft_event_count: int | None
    submitted_report_count: int | None
    draft_message_count: int | None
