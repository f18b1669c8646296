from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.articles import create_article
from tests.support.factories import get_future_instant
from tests.support.requests import fetch_items, get_error


async def test_articles_are_listed_newest_first(student, session):
    await create_article(session, title="Newer", published_at=get_future_instant(days=-1))
    await create_article(session, title="Older", published_at=get_future_instant(days=-2))

    articles = await fetch_items(student, "/articles")

    assert [article["title"] for article in articles] == ["Newer", "Older"]


async def test_pages_list_articles_with_equal_dates_once_each(student, session):
    published_at = datetime.now(UTC)
    for _ in range(23):
        await create_article(session, published_at=published_at)

    first_page = await fetch_items(student, "/articles")
    second_page = await fetch_items(student, "/articles", page=2)

    assert (len(first_page), len(second_page)) == (20, 3)
    assert len({article["id"] for article in first_page + second_page}) == 23


async def test_list_item_equals_the_detail(student, session):
    article = await create_article(session)

    detail = (await student.get(f"/articles/{article.id}")).json()

    assert await fetch_items(student, "/articles") == [detail]


async def test_only_the_excerpt_is_without_markup(student, session):
    await create_article(session, body="Open at **nine**.")

    [article] = await fetch_items(student, "/articles")

    assert (article["body"], article["excerpt"]) == ("Open at **nine**.", "Open at nine.")


async def test_unknown_article_is_not_found(student):
    assert get_error(await student.get(f"/articles/{uuid4()}")) == (404, "article_not_found")


@pytest.mark.parametrize("path", ["/articles", "/articles/{id}"])
async def test_disabled_feature_refuses_articles(staff, student, session, path):
    article = await create_article(session)
    await staff.put("/flags/articles", json={"enabled": False})

    assert get_error(await student.get(path.format(id=article.id))) == (403, "feature_disabled")
