"""What a list row shows of a Markdown body."""

import math
import re

MAX_EXCERPT_LENGTH = 160
LATIN_WORDS_PER_MINUTE = 200
JAPANESE_CHARACTERS_PER_MINUTE = 500

# A heading, table row, code fence or thematic break.
NON_PROSE_LINE = re.compile(r"^ *(#{1,6} .*|\|.*|```.*|[-*_=]{3,} *)$", re.MULTILINE)
BLOCK_MARKER = re.compile(r"^ *([-*+>]|\d+\.) +", re.MULTILINE)
IMAGE = re.compile(r"!\[[^\[\]]*\]\([^()]*\)")
LINK = re.compile(r"\[([^\[\]]*)\]\([^()]*\)")
INLINE_SPAN = re.compile(r"(?<!\\)(\*{1,3}|~~|`)(?=\S)([^*~`]+)\1")
ESCAPED_PUNCTUATION = re.compile(r"\\([!-/:-@\[-`{-~])")
LATIN_WORD = re.compile(r"[A-Za-z0-9']+")
JAPANESE_CHARACTER = re.compile(r"[\u3040-\u30ff\u4e00-\u9fff]")


def strip_inline_markup(markdown: str) -> str:
    text = LINK.sub(r"\1", IMAGE.sub("", markdown))
    return ESCAPED_PUNCTUATION.sub(r"\1", INLINE_SPAN.sub(r"\2", text))


def build_excerpt(markdown: str) -> str:
    """Return the first paragraph as plain text of at most MAX_EXCERPT_LENGTH characters."""
    prose = strip_inline_markup(BLOCK_MARKER.sub("", NON_PROSE_LINE.sub("", markdown)))
    paragraph = " ".join(prose.strip().partition("\n\n")[0].split())
    if len(paragraph) <= MAX_EXCERPT_LENGTH:
        return paragraph
    return paragraph[: MAX_EXCERPT_LENGTH - 1].rstrip() + "…"


def estimate_reading_minutes(markdown: str) -> int:
    text = strip_inline_markup(markdown)
    minutes = (
        len(LATIN_WORD.findall(text)) / LATIN_WORDS_PER_MINUTE
        + len(JAPANESE_CHARACTER.findall(text)) / JAPANESE_CHARACTERS_PER_MINUTE
    )
    return max(1, math.ceil(minutes))
