from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, PrimaryKey
from shirube.events.models import HostBody
from shirube.search.columns import create_ngram_index, create_search_column


class Article(Base):
    __tablename__ = "articles"
    __table_args__ = (create_ngram_index("articles"),)

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    # Markdown.
    body: Mapped[str]
    source_url: Mapped[str | None]
    host_body: Mapped[HostBody]
    published_at: Mapped[datetime] = mapped_column(index=True)
    search_title: Mapped[str] = create_search_column("title")
    search_text: Mapped[str] = create_search_column("title", "strip_markdown(body)")
