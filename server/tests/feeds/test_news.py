import pytest
from sqlalchemy import select

from shirube.articles.models import Article
from shirube.feeds.errors import FeedUnparsableError, TooManyItemsError
from tests.support.feeds import build_rss, get_tokyo_instant, import_feed, parse_feed


async def list_titles(session):
    return (await session.scalars(select(Article.title).order_by(Article.title))).all()


def test_html_becomes_markdown_with_absolute_links():
    markup = '<p><b>New</b> <a href="apply">form</a><img src="a.png"></p><script>x()</script>'
    item = f"<title>A</title><link>/news/1</link><description><![CDATA[{markup}]]></description>"

    [article] = parse_feed(build_rss(item)).articles

    assert article.body == "**New** [form](https://coop.example.jp/news/apply)"


def test_atom_entry_is_read():
    entry = '<title>Q&amp;A</title><link href="/news/1"/><updated>2041-04-10T04:00:00Z</updated>'
    body = f'<feed xmlns="http://www.w3.org/2005/Atom"><entry>{entry}</entry></feed>'

    [article] = parse_feed(body).articles

    assert (article.title, article.source_url) == ("Q&A", "https://coop.example.jp/news/1")


def test_shift_jis_includes_the_windows_characters():
    text = '<?xml version="1.0" encoding="Shift_JIS"?>' + build_rss("<title>①㈱髙橋</title>")

    assert parse_feed(text.encode("cp932")).articles[0].title == "①㈱髙橋"


@pytest.mark.parametrize("time", ["13:00:00 +0900", "13:00:00 JST", "13:00:00", "04:00:00 -0000"])
def test_publication_time_is_read_in_its_time_zone(time):
    body = build_rss(f"<title>A</title><pubDate>Wed, 10 Apr 2041 {time}</pubDate>")

    assert parse_feed(body).articles[0].published_at == get_tokyo_instant("2041-04-10T13:00")


@pytest.mark.parametrize(
    ("references", "expected_title"),
    [
        ("&#55357;&#56832;", "A😀B"),
        ("&#xD83D;&#xde00;", "A😀B"),
        ("&#xD83D;", "AB"),
        ("&#1114112;", "AB"),
        ("&#0;", "AB"),
        ("&#60;&#x9762;", "A<面B"),
    ],
)
def test_numeric_references_do_not_fail_the_feed(references, expected_title):
    [article] = parse_feed(build_rss(f"<title>A{references}B</title>")).articles

    assert article.title == expected_title


def test_entry_without_text_is_reported_and_the_rest_are_read():
    feed = parse_feed(build_rss("<guid>1</guid>", "<title>A</title>"))

    assert (len(feed.articles), len(feed.invalid_items)) == (1, 1)


def test_truncated_feed_is_refused():
    with pytest.raises(FeedUnparsableError, match="incomplete"):
        parse_feed(build_rss("<title>A</title>").removesuffix("</channel></rss>"))


def test_too_many_entries_are_refused():
    with pytest.raises(TooManyItemsError):
        parse_feed(build_rss(*["<title>A</title>"] * 5001))


async def test_repeated_import_changes_no_article(session):
    await import_feed(session, build_rss("<title>A</title>"))

    result = await import_feed(session, build_rss("<title>A</title>"))

    assert (result.created_count, result.updated_count, result.unchanged_count) == (0, 0, 1)


async def test_edited_entry_updates_its_article(session):
    await import_feed(session, build_rss("<guid>1</guid><title>A</title>"))

    await import_feed(session, build_rss("<guid>1</guid><title>B</title>"))

    assert await list_titles(session) == ["B"]


async def test_entries_that_share_a_link_become_separate_articles(session):
    first, second = (f"<link>/news</link><title>{title}</title>" for title in "AB")
    await import_feed(session, build_rss(first))

    await import_feed(session, build_rss(second, first))

    assert await list_titles(session) == ["A", "B"]


async def test_article_stays_after_leaving_its_feed(session):
    await import_feed(session, build_rss("<title>A</title>"))

    await import_feed(session, build_rss("<title>B</title>"))

    assert await list_titles(session) == ["A", "B"]
