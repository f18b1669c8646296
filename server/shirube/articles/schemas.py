from datetime import datetime
from uuid import UUID

from pydantic import Field

from shirube.events.models import HostBody
from shirube.schemas import ApiModel


class ArticleRead(ApiModel):
    id: UUID
    title: str
    body: str = Field(description="Markdown.")
    source_url: str | None
    host_body: HostBody
    published_at: datetime
