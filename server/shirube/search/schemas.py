from typing import Annotated

from pydantic import Field

from shirube.advisor_messages.schemas import AdvisorMessageRead
from shirube.articles.schemas import ArticleRead
from shirube.events.schemas import EventRead
from shirube.reports.schemas import ReportRead
from shirube.schemas import SINGLE_LINE, ApiModel

MAX_GROUP_SIZE = 20


class SearchQuery(ApiModel):
    query: Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]


class SearchResults(ApiModel):
    """Each group holds its best matches. The group of a disabled feature is empty."""

    events: list[EventRead] = Field(max_length=MAX_GROUP_SIZE)
    reports: list[ReportRead] = Field(max_length=MAX_GROUP_SIZE)
    advisor_messages: list[AdvisorMessageRead] = Field(max_length=MAX_GROUP_SIZE)
    articles: list[ArticleRead] = Field(max_length=MAX_GROUP_SIZE)
