import pytest
from hypothesis import given
from hypothesis import strategies as st

from shirube.markdown_preview import MAX_EXCERPT_LENGTH, build_excerpt, estimate_reading_minutes


@pytest.mark.parametrize(
    ("markdown", "expected_excerpt"),
    [
        ("First\nparagraph.\n\nSecond.", "First paragraph."),
        ("## Heading\nText.", "Text."),
        ("| a | b |\n| - | - |\n\nText.", "Text."),
        ("![logo](https://example.ac.jp/a.png)\n\nText.", "Text."),
        ("- One\n- Two", "One Two"),
        ("See [the **guide**](https://example.ac.jp/).", "See the guide."),
        ("これは**「自己PR」**です", "これは「自己PR」です"),
        (r"2 * 3 * 4 in file\_name", "2 * 3 * 4 in file_name"),
    ],
)
def test_excerpt_is_the_first_paragraph_without_markup(markdown, expected_excerpt):
    assert build_excerpt(markdown) == expected_excerpt


def test_long_excerpt_ends_with_an_ellipsis():
    assert build_excerpt("あ" * 500) == "あ" * (MAX_EXCERPT_LENGTH - 1) + "…"


@given(st.text(alphabet="a𠮷 \n*[]()#|\\", max_size=400))
def test_excerpt_is_one_bounded_line(markdown):
    excerpt = build_excerpt(markdown)

    assert len(excerpt) <= MAX_EXCERPT_LENGTH
    assert "\n" not in excerpt


@pytest.mark.parametrize(
    ("markdown", "expected_minutes"),
    [("!", 1), ("word " * 600, 3), ("面接" * 500, 2)],
    ids=["minimum", "english", "japanese"],
)
def test_reading_time_counts_words_and_japanese_characters(markdown, expected_minutes):
    assert estimate_reading_minutes(markdown) == expected_minutes
