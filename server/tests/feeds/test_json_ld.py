import pytest

from shirube.feeds.errors import FeedUnparsableError
from tests.support.feeds import build_event_node, build_page, get_tokyo_instant, parse_feed


def parse_item(**overrides):
    [item] = parse_feed(build_page(build_event_node(**overrides))).events
    return item


@pytest.mark.parametrize(
    "data",
    [
        build_event_node(),
        [build_event_node(), build_event_node()],
        {"@graph": [{"@type": "WebPage"}, build_event_node(**{"@type": ["EducationEvent"]})]},
        {"@type": "ItemList", "itemListElement": [{"item": build_event_node()}]},
        build_event_node(name="Career week", subEvent=[build_event_node()]),
    ],
)
def test_event_is_found_once_in_any_container(data):
    assert [item.content.title for item in parse_feed(build_page(data)).events] == ["Job fair"]


@pytest.mark.parametrize(
    "start", ["2041-04-10T04:00:00.000Z", "2041-4-10T13:00+9:00", "2041/04/10 13:00"]
)
def test_start_is_read_as_sites_write_it(start):
    assert parse_item(startDate=start).content.starts_at == get_tokyo_instant("2041-04-10T13:00")


@pytest.mark.parametrize(
    ("start", "end"), [("2041-04-10", "2041-04-11"), ("2041-04-10T00:00", "2041-04-11T23:59:59")]
)
def test_all_day_event_includes_its_last_day(start, end):
    content = parse_item(startDate=start, endDate=end).content

    assert (content.all_day, content.ends_at) == (True, get_tokyo_instant("2041-04-12"))


def test_locations_become_the_venue_and_the_online_link():
    virtual_location = {"@type": "VirtualLocation", "url": "https://meet.example.jp/fair"}

    item = parse_item(location=[{"@type": "Place", "name": "Hall"}, virtual_location])

    assert (item.content.venue, str(item.online_url)) == ("Hall", virtual_location["url"])


def test_location_reference_is_resolved():
    graph = [build_event_node(location={"@id": "#hall"}), {"@id": "#hall", "name": "Hall"}]

    [item] = parse_feed(build_page({"@graph": graph})).events

    assert item.content.venue == "Hall"


def test_escaped_html_becomes_plain_text():
    assert parse_item(description="&lt;p&gt;Welcome&lt;/p&gt;").content.description == "Welcome"


def test_relative_link_is_resolved():
    assert str(parse_item(url="fair").content.source_url) == "https://coop.example.jp/career/fair"


def test_script_link_is_dropped():
    assert parse_item(url="javascript:void(0)").content.source_url is None


def test_cancelled_status_is_read():
    assert parse_item(eventStatus="https://schema.org/EventCancelled").is_cancelled


def test_ambiguous_date_is_reported():
    feed = parse_feed(build_page(build_event_node(startDate="04/10/2041")))

    assert "04/10/2041" in feed.invalid_items[0].detail


@pytest.mark.parametrize("body", ["", "<html><h1>Under maintenance</h1></html>"])
def test_body_without_events_is_refused(body):
    with pytest.raises(FeedUnparsableError):
        parse_feed(body)
