from pydantic import Field

from shirube.schemas import ApiModel


class CalendarSubscriptionRead(ApiModel):
    url: str | None = Field(description="The secret address; null without a subscription.")
