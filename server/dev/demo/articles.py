"""Loads `articles.toml`."""

import tomllib
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.dates import get_relative_instant
from shirube.articles.models import Article
from shirube.events.models import HostBody

ARTICLES_PATH = Path(__file__).with_name("articles.toml")


async def load_articles(session: AsyncSession) -> None:
    for row in tomllib.loads(ARTICLES_PATH.read_text(encoding="utf-8"))["articles"]:
        session.add(
            Article(
                title=row["title"],
                body=row["body"].strip(),
                source_url=row["source_url"],
                host_body=HostBody.COOP,
                published_at=get_relative_instant(row["day_offset"], "10:00"),
            )
        )
