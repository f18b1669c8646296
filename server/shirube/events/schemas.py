from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, PlainSerializer

from shirube.events.models import EventStatus, HostBody
from shirube.schemas import (
    MULTILINE,
    RETRY_ID_DESCRIPTION,
    SINGLE_LINE,
    ApiModel,
    Instant,
    Omittable,
    Title,
)
from shirube.versioning import Version


def validate_encoded_url(url: HttpUrl) -> HttpUrl:
    """HttpUrl limits the length of its input, but the percent-encoded form is what is stored."""
    return HttpUrl(str(url))


Description = Annotated[str, Field(max_length=5000), MULTILINE]
Venue = Annotated[str, Field(max_length=200), SINGLE_LINE]
CancelReason = Annotated[str, Field(max_length=200), MULTILINE]
Capacity = Annotated[int, Field(ge=1, le=100_000)]
WebUrl = Annotated[
    HttpUrl,
    SINGLE_LINE,
    AfterValidator(validate_encoded_url),
    PlainSerializer(str, return_type=str),
]


class EventCreate(ApiModel):
    title: Title
    description: Description = ""
    host_body: HostBody
    venue: Venue = ""
    online_url: WebUrl | None = None
    source_url: WebUrl | None = None
    starts_at: Instant
    ends_at: Instant
    all_day: bool = False
    app_only: bool = False
    reservable: bool = False
    capacity: Capacity | None = None
    reserve_deadline: Instant | None = Field(None, description="Null is 24 h before startsAt.")
    status: EventStatus = EventStatus.DRAFT


class EventCreateRequest(EventCreate):
    id: UUID | None = Field(None, description=RETRY_ID_DESCRIPTION)


class EventUpdate(ApiModel):
    title: Omittable[Title] = None
    description: Omittable[Description] = None
    host_body: Omittable[HostBody] = None
    venue: Omittable[Venue] = None
    online_url: WebUrl | None = None
    source_url: WebUrl | None = None
    starts_at: Omittable[Instant] = None
    ends_at: Omittable[Instant] = None
    all_day: Omittable[bool] = None
    app_only: Omittable[bool] = None
    reservable: Omittable[bool] = None
    capacity: Capacity | None = None
    reserve_deadline: Instant | None = Field(None, description="Null is 24 h before startsAt.")
    status: Omittable[EventStatus] = None
    cancel_reason: CancelReason | None = None
    version: Version | None = Field(None, description="The version that the edit is based on.")


class EventRead(ApiModel):
    id: UUID
    title: str
    description: str
    host_body: HostBody
    venue: str
    online_url: str | None
    source_url: str | None
    starts_at: datetime
    ends_at: datetime
    all_day: bool
    app_only: bool
    reservable: bool
    capacity: int | None
    remaining_capacity: int | None
    occupied_count: int
    waitlist_count: int
    reserve_deadline: datetime
    has_custom_deadline: bool
    status: EventStatus
    cancel_reason: str | None
    version: int
    updated_at: datetime


class EventChangePreview(ApiModel):
    notified_count: int = Field(description="Users notified of the change or the cancellation.")
    promoted_count: int = Field(description="Waitlisted users who are promoted and notified.")


class EventSync(ApiModel):
    items: list[EventRead]
    removed_ids: list[UUID]
    synced_at: datetime = Field(description="The updatedSince of the next request.")
