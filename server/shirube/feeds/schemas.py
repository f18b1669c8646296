from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field

from shirube.events.models import HostBody
from shirube.events.schemas import CancelReason, EventRead
from shirube.feeds.fetching import remove_credentials
from shirube.feeds.items import SkipCode, SkippedItem
from shirube.schemas import ApiModel

MAX_REPORTED_SKIP_COUNT = 50


class ImportOutcome(StrEnum):
    IMPORTED = "imported"
    NOT_MODIFIED = "not_modified"
    FAILED = "failed"


class SkippedItemRead(ApiModel):
    title: str = Field(description="Empty if the item has none.")
    code: SkipCode
    detail: str


class ImportResult(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    outcome: ImportOutcome
    checked_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    withdrawn_count: int = 0
    awaiting_decision_count: int = 0
    skipped_count: int = 0
    skipped_items: list[SkippedItemRead] = Field(
        [], description=f"The first {MAX_REPORTED_SKIP_COUNT}."
    )
    error_code: str | None = None
    error_detail: str | None = None

    def add_skipped_item(self, item: SkippedItem) -> None:
        self.skipped_count += 1
        if len(self.skipped_items) < MAX_REPORTED_SKIP_COUNT:
            self.skipped_items.append(SkippedItemRead.model_validate(item))


class FeedRead(ApiModel):
    id: UUID
    url: Annotated[str, AfterValidator(remove_credentials)] = Field(validation_alias="source")
    title: str = Field(description="Empty until imported, or if the feed has none.")
    host_body: HostBody
    is_refreshing: bool
    next_poll_at: datetime
    imported_at: datetime | None
    last_result: ImportResult | None


class MissingEventRead(ApiModel):
    feed_id: UUID
    missing_since: datetime
    event: EventRead


class Decision(StrEnum):
    KEEP = "keep"
    CANCEL = "cancel"


class DecisionCreate(ApiModel):
    decision: Decision
    cancel_reason: CancelReason | None = None
