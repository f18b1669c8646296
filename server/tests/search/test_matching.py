import pytest

from shirube.search.schemas import MAX_GROUP_SIZE
from tests.support.advisor_messages import create_message
from tests.support.articles import create_article
from tests.support.factories import create_event
from tests.support.reports import (
    build_step,
    get_ids,
    post_action,
    publish_report,
    put_report,
    submit_report,
)
from tests.support.requests import get_invalid_fields
from tests.support.search import count_search_results, fetch_search_results


@pytest.mark.parametrize(
    ("query", "title"),
    [
        pytest.param("面接", "模擬面接会", id="two characters"),
        pytest.param("𠮷", "𠮷田さんの講演", id="one supplementary character"),
        pytest.param("ＳＰＩ", "spi basics", id="full-width query"),
        pytest.param("spi", "はじめてのＳＰＩ３対策", id="full-width text"),
        pytest.param("ｶﾞｲﾀﾞﾝｽ", "就活ガイダンス", id="half-width katakana query"),
        pytest.param("グループ", "ｸﾞﾙｰﾌﾟ討論", id="half-width katakana text"),
        pytest.param("まなー", "ビジネスマナー", id="hiragana for katakana"),
        pytest.param("resume", "RÉSUMÉ check", id="accents"),
        pytest.param("writer’s", "A writer's day", id="curly apostrophe"),
        pytest.param("inter", "Group interviews", id="word prefix"),
        pytest.param("自己pr", "自己 PR 講座", id="space before Latin letters"),
        pytest.param("clinic  entry", "Entry sheet clinic", id="several words in any order"),
        pytest.param("　面接　マナー　", "マナーと面接", id="ideographic spaces"),
        pytest.param("「面接」、マナー", "マナーと面接", id="separators"),
        pytest.param("100%", "100% online", id="percent sign"),
        pytest.param("_", "file_name", id="underscore"),
        pytest.param("\\", "C:\\Users", id="backslash"),
    ],
)
async def test_query_matches_title(student, session, query, title):
    await create_event(session, title=title)

    assert await count_search_results(student, query) == {"events": 1}


@pytest.mark.parametrize(
    ("query", "title"),
    [
        pytest.param("%", "Online fair", id="percent sign"),
        pytest.param("1%0", "100 firms", id="percent sign in a word"),
        pytest.param("_", "Online fair", id="underscore"),
        pytest.param("面_", "面接", id="underscore in a word"),
        pytest.param("面接 マナー", "面接講座", id="one of two words"),
        pytest.param("spi", "Hospital tour", id="middle of a Latin word"),
        pytest.param("パス", "バスツアー", id="different voicing mark"),
        pytest.param("、", "面接、マナー", id="only a separator"),
        pytest.param("´", "Online fair", id="only an accent"),
    ],
)
async def test_query_does_not_match_title(student, session, query, title):
    await create_event(session, title=title)

    assert await count_search_results(student, query) == {}


async def test_words_match_across_event_fields(student, session):
    await create_event(session, title="Fair", venue="Gymnasium", description="Forty employers")

    assert await count_search_results(student, "fair gymnasium employers") == {"events": 1}


async def test_words_match_across_a_report_and_its_steps(student, offer_holder, staff):
    steps = [build_step(place="Osaka"), build_step(action="最終面接")]
    await publish_report(offer_holder, staff, companyCategory="Brewery", steps=steps)

    assert await count_search_results(student, "brewery osaka 面接 yourself") == {"reports": 1}


@pytest.mark.parametrize("query", ["金融", "金融業界", "Finance", "ｆｉｎａｎｃｅ online"])
async def test_industry_name_finds_its_reports(student, offer_holder, staff, query):
    report = await publish_report(offer_holder, staff, industry="finance")
    await publish_report(offer_holder, staff, industry="food")

    assert get_ids((await fetch_search_results(student, query))["reports"]) == [report["id"]]


async def test_industry_match_precedes_a_newer_step_match(student, offer_holder, staff):
    await publish_report(offer_holder, staff, industry="it")
    await publish_report(offer_holder, staff, industry="food", steps=[build_step(action="Got it")])

    reports = (await fetch_search_results(student, "IT"))["reports"]

    assert [report["industry"] for report in reports] == ["it", "food"]


async def test_title_match_precedes_a_newer_body_match(student, advisor):
    await create_message(advisor, title="面接の準備")
    await create_message(advisor, title="服装", body="面接ではスーツを着ます。")

    messages = (await fetch_search_results(student, "面接"))["advisorMessages"]

    assert [message["title"] for message in messages] == ["面接の準備", "服装"]


@pytest.mark.parametrize(
    ("query", "body"),
    [
        ("自己分析", "**自己**分析"),
        ("個別相談へ", "[個別相談](https://example.ac.jp/)へ"),
        ("file_name", r"file\_name"),
    ],
)
async def test_markdown_matches_as_rendered(student, advisor, query, body):
    await create_message(advisor, body=body)

    assert await count_search_results(student, query) == {"advisorMessages": 1}


async def test_link_target_does_not_match(student, advisor):
    await create_message(advisor, body="[Guide](https://example.ac.jp/booths)")

    assert await count_search_results(student, "booths") == {}


async def test_group_size_is_bounded(student, session):
    for _ in range(MAX_GROUP_SIZE + 1):
        await create_event(session, title="Fair")

    assert await count_search_results(student, "fair") == {"events": MAX_GROUP_SIZE}


@pytest.mark.parametrize("query", ["", "　", "a\x00", "a" * 101])
async def test_invalid_query_is_refused(student, query):
    assert get_invalid_fields(await student.get("/search", params={"query": query})) == ["query"]


@pytest.mark.parametrize(
    ("query", "title", "expected_counts"),
    [
        pytest.param("𠮷", "𠮷田さん", {"articles": 1}, id="one supplementary character"),
        pytest.param("接", "模擬面接", {"articles": 1}, id="last character"),
        pytest.param("b", "Plan B", {"articles": 1}, id="one Latin letter"),
        pytest.param("模擬面接", "模擬面接会", {"articles": 1}, id="longer than an n-gram"),
        pytest.param("接面", "模擬面接", {}, id="characters in another order"),
        pytest.param("面接官", "面接と接官", {}, id="n-grams that are not adjacent"),
    ],
)
async def test_indexed_text_matches_as_a_substring(student, session, query, title, expected_counts):
    await create_article(session, title=title, body="")

    assert await count_search_results(student, query) == expected_counts


async def test_search_follows_an_edit_of_the_steps(student, offer_holder, staff):
    draft = await submit_report(offer_holder, status="draft", steps=[build_step(place="Osaka")])
    await put_report(offer_holder, draft, steps=[build_step(place="Sendai")])
    await post_action(staff, draft, "approve")

    assert await count_search_results(student, "osaka") == {}
    assert await count_search_results(student, "sendai") == {"reports": 1}
