from datetime import datetime
from uuid import UUID

from pydantic import Field, computed_field

from shirube.events.models import HostBody
from shirube.markdown_preview import build_excerpt
from shirube.schemas import ApiModel


class ArticleRead(ApiModel):
    id: UUID
    title: str
    body: str = Field(description="Markdown.")
    source_url: str | None
    host_body: HostBody
    published_at: datetime

    @computed_field(description="The first paragraph as plain text.")
    def excerpt(self) -> str:
        return build_excerpt(self.body)
