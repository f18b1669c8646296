import pytest

from shirube.members.schemas import MAX_SEARCH_RESULTS
from shirube.members.service import SCANNED_USER_COUNT
from shirube.users.models import User
from tests.support.requests import fetch_items, get_invalid_fields


@pytest.fixture(autouse=True)
async def users(session):
    session.add_all(
        [
            User(email="hana@example.ac.jp", display_name="Hana Sato", student_no="24L10582"),
            User(email="hina@example.ac.jp", display_name="髙橋　陽菜"),
            User(email="ana@example.ac.jp", display_name="Ｚｅｎ ﾓﾘ"),
        ]
    )
    await session.commit()


async def search_mailboxes(staff, query):
    members = await fetch_items(staff, "/members/search", query=query)
    return [member["email"].partition("@")[0] for member in members]


@pytest.mark.parametrize(
    ("query", "expected_mailbox"),
    [
        ("SATO hana", "hana"),
        ("２４ｌ１０５８２", "hana"),
        (" Hana+jobs@Example.ac.jp\n", "hana"),
        ("髙橋陽菜", "hina"),
        ("髙橋 陽菜", "hina"),
        ("zen モリ", "ana"),
    ],
)
async def test_user_is_found_as_people_type(staff, query, expected_mailbox):
    assert await search_mailboxes(staff, query) == [expected_mailbox]


@pytest.mark.parametrize("query", ["%", "_", "\\", "　"])
async def test_wildcard_or_blank_query_matches_nobody(staff, query):
    assert await search_mailboxes(staff, query) == []


@pytest.mark.parametrize("name", ["İpek", "ΝΙΚΟΣ", "Émile"])
async def test_name_with_non_ascii_capitals_is_found_as_stored(staff, create_client, name):
    await create_client(email="exchange@example.ac.jp", display_name=name)

    assert await search_mailboxes(staff, name) == ["exchange"]


async def test_exact_address_is_listed_first(staff):
    assert await search_mailboxes(staff, "ana@example.ac.jp") == ["ana", "hana"]


async def test_control_character_is_refused(staff):
    response = await staff.get("/members/search", params={"query": "a\x00"})

    assert get_invalid_fields(response) == ["query"]


async def test_results_are_bounded(staff, session):
    session.add_all(User(email=f"s{index}@example.ac.jp") for index in range(MAX_SEARCH_RESULTS))
    await session.commit()

    result = (await staff.get("/members/search", params={"query": "example"})).json()

    assert (len(result["items"]), result["hasMore"]) == (MAX_SEARCH_RESULTS, True)


@pytest.fixture
async def leading_mailboxes(session):
    """Users whose names sort before all others and fill the scan for common terms."""
    mailboxes = [f"{index:04d}hana" for index in range(SCANNED_USER_COUNT)]
    session.add_all(
        User(email=f"{mailbox}@example.ac.jp", display_name=mailbox)
        for mailbox in reversed(mailboxes)
    )
    await session.commit()
    return mailboxes


async def test_common_term_lists_the_first_users_by_name(staff, leading_mailboxes):
    assert await search_mailboxes(staff, "example") == leading_mailboxes[:MAX_SEARCH_RESULTS]


async def test_exact_address_precedes_many_partial_matches(staff, leading_mailboxes):
    mailboxes = await search_mailboxes(staff, "hana@example.ac.jp")

    assert mailboxes[:2] == ["hana", leading_mailboxes[0]]


async def test_rare_term_finds_a_user_beyond_the_scanned_ones(staff, leading_mailboxes):
    assert await search_mailboxes(staff, "髙橋") == ["hina"]
