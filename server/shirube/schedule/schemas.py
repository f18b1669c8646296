from datetime import datetime
from typing import Annotated, Literal, get_args
from uuid import UUID

from pydantic import Field, field_validator

from shirube.schemas import MULTILINE, SINGLE_LINE, ApiModel, Instant, Title
from shirube.step_kind import StepKind

MAX_ITEMS_PER_USER = 2000

Company = Annotated[str, Field(max_length=100), SINGLE_LINE]
Place = Annotated[str, Field(max_length=200), SINGLE_LINE]
Memo = Annotated[str, Field(max_length=2000), MULTILINE]
ItemFieldName = Literal[
    "title",
    "kind",
    "company",
    "startsAt",
    "endsAt",
    "isDeadline",
    "isDone",
    "place",
    "memo",
    "eventId",
]


class ScheduleItemWrite(ApiModel):
    title: Title
    kind: StepKind = StepKind.OTHER
    company: Company | None = None
    starts_at: Instant
    ends_at: Instant | None = Field(
        None, description="Required unless isDeadline is true; a deadline ends at startsAt."
    )
    is_deadline: bool = False
    is_done: bool = False
    place: Place | None = None
    memo: Memo | None = None
    event_id: UUID | None = Field(
        None, description="Stored as null if the event does not exist or was never published."
    )
    changed_fields: list[ItemFieldName] | None = Field(
        None,
        max_length=len(get_args(ItemFieldName)),
        exclude=True,
        description="If the item exists, only these fields are written. startsAt, endsAt and "
        "isDeadline are written together. Null writes every field.",
    )

    @field_validator("company", "place", "memo")
    @classmethod
    def replace_empty_with_null(cls, value: str | None) -> str | None:
        return value or None


class ScheduleItemRead(ApiModel):
    id: UUID
    title: str
    kind: StepKind
    company: str | None
    starts_at: datetime
    ends_at: datetime
    is_deadline: bool
    is_done: bool
    place: str | None
    memo: str | None
    event_id: UUID | None = Field(
        description="While this event is visible, its title, time and venue replace the item's."
    )
    updated_at: datetime


class ScheduleItemList(ApiModel):
    items: list[ScheduleItemRead] = Field(max_length=MAX_ITEMS_PER_USER)
