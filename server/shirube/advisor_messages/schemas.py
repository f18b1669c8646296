from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from shirube.advisor_messages.models import AdvisorMessageStatus, AdvisorMessageTopic
from shirube.markdown_preview import build_excerpt, estimate_reading_minutes
from shirube.schemas import MULTILINE, RETRY_ID_DESCRIPTION, ApiModel, Omittable, Title
from shirube.versioning import Version

Body = Annotated[str, Field(min_length=1, max_length=10_000), MULTILINE]


class AdvisorMessageCreate(ApiModel):
    id: UUID | None = Field(None, description=RETRY_ID_DESCRIPTION)
    title: Title
    body: Body
    topic: AdvisorMessageTopic
    status: AdvisorMessageStatus = AdvisorMessageStatus.DRAFT


class AdvisorMessageUpdate(ApiModel):
    title: Omittable[Title] = None
    body: Omittable[Body] = None
    topic: Omittable[AdvisorMessageTopic] = None
    status: Omittable[AdvisorMessageStatus] = None
    version: Version | None = Field(None, description="The version that the edit is based on.")


class AdvisorMessageRead(ApiModel):
    id: UUID
    title: str
    body: str = Field(description="Markdown.")
    topic: AdvisorMessageTopic
    status: AdvisorMessageStatus
    author_name: str | None = Field(description="Null if the author is deleted or has no name.")
    is_read: bool = Field(description="Whether the caller has marked the message as read.")
    published_at: datetime | None = Field(description="Null until the first publication.")
    version: int
    updated_at: datetime

    @computed_field(description="The first paragraph as plain text.")
    def excerpt(self) -> str:
        return build_excerpt(self.body)

    @computed_field
    def reading_minutes(self) -> int:
        return estimate_reading_minutes(self.body)
