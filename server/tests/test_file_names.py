import pytest
from hypothesis import given, strategies

from shirube.file_names import build_file_name


@pytest.mark.parametrize(
    ("stem", "expected_name"),
    [
        ("説明会 flyer", "説明会 flyer.pdf"),
        ("../a\r\nb", "a b.pdf"),
        ("a\u202eexe", "a exe.pdf"),
        ("..", "file.pdf"),
    ],
)
def test_unsafe_characters_are_replaced(stem, expected_name):
    assert build_file_name(stem, "pdf") == expected_name


@given(strategies.text(max_size=300))
def test_any_stem_gives_one_short_path_segment(stem):
    file_name = build_file_name(stem, "webp")

    assert len(file_name.encode()) <= 255
    assert not set(file_name) & set('/\\"\r\n\x00')
    assert not file_name.startswith(".")
