"""File names that are safe to show, and to save on a device."""

import re
import unicodedata

# At up to four bytes a character, a name stays below the usual limit of 255 bytes.
MAX_STEM_LENGTH = 60
RESERVED_CHARACTERS = frozenset('\\/:*?"<>|')


def is_safe_character(character: str) -> bool:
    """Reject reserved characters, and control and format ones such as a direction override."""
    is_control = unicodedata.category(character).startswith("C")
    return not is_control and character not in RESERVED_CHARACTERS


def build_file_name(stem: str, extension: str) -> str:
    characters = unicodedata.normalize("NFC", stem)
    text = "".join(character if is_safe_character(character) else " " for character in characters)
    safe_stem = re.sub(r"\s+", " ", text).lstrip(". ")[:MAX_STEM_LENGTH].rstrip(". ")
    return f"{safe_stem or 'file'}.{extension}"
