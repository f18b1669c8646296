import pytest

from shirube.feeds.errors import FeedUnparsableError, TooManyItemsError
from tests.support.feeds import build_calendar, build_vevent, get_tokyo_instant, parse_feed

JAPANESE_TITLE = "合同企業説明会のお知らせ（第一回）"


def parse_contents(*components):
    return [item.content for item in parse_feed(build_calendar(*components)).events]


def build_time_zone(offset, *extra_lines):
    rule = ["DTSTART:19700101T000000", f"TZOFFSETFROM:{offset}", f"TZOFFSETTO:{offset}"]
    lines = ["TZID:Custom", "BEGIN:STANDARD", *rule, "END:STANDARD", *extra_lines]
    return "\r\n".join(["BEGIN:VTIMEZONE", *lines, "END:VTIMEZONE"])


@pytest.mark.parametrize(
    "start_line",
    [
        "DTSTART:20410410T130000",
        "DTSTART:20410410T040000Z",
        "DTSTART;TZID=Asia/Tokyo:20410410T130000",
        'DTSTART;TZID="Tokyo Standard Time":20410410T130000',
        "DTSTART;TZID=JST:20410410T130000",
    ],
)
def test_start_is_read_in_its_time_zone(start_line):
    [content] = parse_contents(build_vevent(start_line, dtstart=None))

    assert content.starts_at == get_tokyo_instant("2041-04-10T13:00")


def test_custom_time_zone_of_one_feed_does_not_affect_the_next():
    vevent = build_vevent("DTSTART;TZID=Custom:20410410T130000", dtstart=None)
    parse_contents(build_time_zone("+0100"), vevent)

    [content] = parse_contents(build_time_zone("+0900"), vevent)

    assert content.starts_at == get_tokyo_instant("2041-04-10T13:00")


def test_time_zone_with_two_identifiers_is_accepted():
    assert len(parse_contents(build_time_zone("+0900", "TZID:Other"), build_vevent())) == 1


@pytest.mark.parametrize("end", [None, "20410410", "20410411"])
def test_date_becomes_an_all_day_event(end):
    [content] = parse_contents(build_vevent(dtstart="20410410", dtend=end, duration=None))

    assert (content.all_day, content.ends_at) == (True, get_tokyo_instant("2041-04-11"))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp932", "euc_jp"])
@pytest.mark.parametrize("line_end", ["\r\n", "\n", "\r"])
def test_encoding_and_line_end_do_not_change_the_text(encoding, line_end):
    folded_title = f"{JAPANESE_TITLE[:4]}\r\n {JAPANESE_TITLE[4:]}"
    text = build_calendar(build_vevent(summary=folded_title)).replace("\r\n", line_end)

    [item] = parse_feed(text.encode(encoding)).events

    assert item.content.title == JAPANESE_TITLE


def test_character_split_by_folding_is_restored():
    character = "説".encode()
    body = build_calendar(build_vevent(summary="説明会")).encode()

    [item] = parse_feed(body.replace(character, character[:1] + b"\r\n " + character[1:])).events

    assert item.content.title == "説明会"


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("<p>Bring a <b>pen</b></p><p>Q&amp;A<br>at 2</p>", "Bring a pen\n\nQ&A\nat 2"),
        ('<a href="/apply">Apply</a>', "Apply (https://coop.example.jp/apply)"),
        ("Hello<script>track()</script>", "Hello"),
        ("<持ち物>\\n<desk@example.jp>", "<持ち物>\n<desk@example.jp>"),
        ("https://example.jp/?a=1&copy=2", "https://example.jp/?a=1&copy=2"),
    ],
)
def test_description_becomes_plain_text(description, expected):
    [content] = parse_contents(build_vevent(description=description))

    assert content.description == expected


def test_long_description_is_truncated():
    [content] = parse_contents(build_vevent(description="a" * 6000))

    assert content.description == "a" * 4999 + "…"


def test_relative_link_does_not_disclose_the_path_of_the_calendar():
    [content] = parse_contents(build_vevent(url="fair.html"))

    assert str(content.source_url) == "https://coop.example.jp/fair.html"


def test_link_that_is_too_long_once_encoded_is_dropped():
    [content] = parse_contents(build_vevent(url="https://coop.example.jp/" + "あ" * 300))

    assert content.source_url is None


def test_private_event_is_omitted():
    assert parse_contents(build_vevent("CLASS:PRIVATE")) == []


def test_different_events_with_one_uid_are_both_read():
    assert len(parse_contents(build_vevent(), build_vevent(summary="Seminar"))) == 2


def test_endless_recurrence_is_expanded_only_within_the_window():
    contents = parse_contents(build_vevent(dtstart="20300110T130000", rrule="FREQ=MONTHLY"))

    assert [content.starts_at.month for content in contents] == list(range(1, 13))


def test_recurrence_applies_exclusions_and_overrides():
    contents = parse_contents(
        build_vevent(rrule="FREQ=WEEKLY;COUNT=3", exdate="20410417T130000"),
        build_vevent("RECURRENCE-ID:20410424T130000", dtstart="20410425T130000"),
    )

    assert [content.starts_at.day for content in contents] == [10, 25]


@pytest.mark.parametrize(
    ("vevent", "expected_detail"),
    [
        (build_vevent(dtstart="tomorrow"), "DTSTART"),
        (build_vevent(dtstart=None), "DTSTART"),
        (build_vevent(dtend="20410409T130000", duration=None), "precedes"),
        (build_vevent("DTSTART;TZID=Nowhere:20410410T130000", dtstart=None), "TZID=Nowhere"),
        (build_vevent(summary=None), "title"),
        (build_vevent(rrule="FREQ=SECONDLY"), "daily or less often"),
        (build_vevent(rrule="FREQ=DAILY;INTERVAL=0"), "positive INTERVAL"),
    ],
)
def test_invalid_event_is_reported_and_the_rest_are_read(vevent, expected_detail):
    feed = parse_feed(build_calendar(vevent, build_vevent(uid="other", summary="Seminar")))

    assert [item.content.title for item in feed.events] == ["Seminar"]
    assert expected_detail in feed.invalid_items[0].detail


def test_too_many_events_are_refused():
    with pytest.raises(TooManyItemsError):
        parse_contents(*[build_vevent(uid=index) for index in range(5001)])


def test_truncated_calendar_is_refused():
    with pytest.raises(FeedUnparsableError, match="incomplete"):
        parse_feed(build_calendar(build_vevent()).removesuffix("END:VCALENDAR\r\n"))
