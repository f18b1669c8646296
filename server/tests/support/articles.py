from datetime import UTC, datetime

from shirube.articles.models import Article
from shirube.events.models import HostBody


async def create_article(session, **columns):
    defaults = {
        "title": "Spring opening hours",
        "body": "The desk opens at **nine**.",
        "source_url": "https://career.example.ac.jp/news/1",
        "host_body": HostBody.COOP,
        "published_at": datetime.now(UTC),
    }
    article = Article(**(defaults | columns))
    session.add(article)
    await session.commit()
    return article
