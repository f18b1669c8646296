"""Converting a feed's text, HTML and links into values that the app can show."""

import html
import re
from urllib.parse import urljoin

from bs4 import BeautifulSoup
from markdownify import ATX, MarkdownConverter
from pydantic import HttpUrl, TypeAdapter

from shirube.events.schemas import Description, validate_encoded_url
from shirube.schemas import FORBIDDEN_CHARACTER, Title

MAX_LINE_LENGTH: int = TypeAdapter(Title).json_schema()["maxLength"]
MAX_DESCRIPTION_LENGTH: int = TypeAdapter(Description).json_schema()["maxLength"]
BLOCK_TAGS = ["p", "div", "ul", "ol", "table", "blockquote", "h1", "h2", "h3", "h4", "h5", "h6"]
OTHER_TAGS = ["a", "b", "br", "em", "font", "i", "img", "li", "script", "span", "strong", "u"]
# Only known tags count, because plain text also uses angle brackets: <持ち物>, <desk@example.jp>.
HTML_TAG = re.compile(rf"</?({'|'.join(BLOCK_TAGS + OTHER_TAGS)})(\s[^<>]*=[^<>]*)?\s*/?>", re.I)
# The semicolon is required, so that "&region=1" in a URL stays as it is.
HTML_ENTITY = re.compile(r"&#?\w+;")


def resolve_url(reference: str, base_url: str) -> str | None:
    """Return `reference` as an absolute HTTP(S) URL, or None if it cannot be one."""
    reference = reference.strip()
    # These would resolve to the feed's own URL, which can hold a secret.
    if not reference or reference.startswith(("#", "?")):
        return None
    try:
        return str(validate_encoded_url(HttpUrl(urljoin(base_url, reference))))
    except ValueError:
        return None


def unescape_entities(text: str) -> str:
    return HTML_ENTITY.sub(lambda match: html.unescape(match.group()), text)


def parse_fragment(markup: str, base_url: str) -> BeautifulSoup:
    """Parse `markup`, keeping only visible text and links that the app can open."""
    # The wrapper stops BeautifulSoup from warning about text that resembles a URL.
    soup = BeautifulSoup(f"<div>{markup}</div>", "html.parser")
    for element in soup.find_all(["script", "style", "head", "img"]):
        element.extract()
    for anchor in soup.find_all("a"):
        reference = str(anchor.get("href", ""))
        url = reference if reference.startswith("mailto:") else resolve_url(reference, base_url)
        if url:
            anchor.attrs = {"href": url}
        else:
            anchor.unwrap()
    return soup


def convert_to_plain_text(text: str, base_url: str = "") -> str:
    if not HTML_TAG.search(text):
        return unescape_entities(text)
    soup = parse_fragment(re.sub(r"(?i)(<br\s*/?>|</li>|</tr>)\s+", r"\1", text), base_url)
    for anchor in soup.find_all("a"):
        target = str(anchor["href"]).removeprefix("mailto:")
        if target.rstrip("/") not in anchor.get_text():
            anchor.append(f" ({target})")
    for element in soup.find_all("li"):
        element.insert(0, "• ")
    for element in soup.find_all(["td", "th"]):
        element.append(" ")
    for element in soup.find_all(["br", "li", "tr"]):
        element.insert_after("\n")
    for element in soup.find_all(BLOCK_TAGS):
        element.insert_before("\n")
        element.insert_after("\n")
    return soup.get_text()


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1] + "…"


def clean_line(text: str) -> str:
    """Convert `text` into a title or a venue."""
    plain_text = FORBIDDEN_CHARACTER.sub("", convert_to_plain_text(text))
    return truncate_text(re.sub(r"[ \t\r\n]+", " ", plain_text).strip(), MAX_LINE_LENGTH)


def clean_description(text: str, base_url: str) -> str:
    plain_text = FORBIDDEN_CHARACTER.sub("", convert_to_plain_text(text, base_url))
    lines = "\n".join(line.rstrip() for line in plain_text.splitlines())
    return truncate_text(re.sub(r"\n{3,}", "\n\n", lines).strip(), MAX_DESCRIPTION_LENGTH)


def convert_to_markdown(markup: str, base_url: str) -> str:
    converter = MarkdownConverter(heading_style=ATX, bullets="-", table_infer_header=True)
    markdown = converter.convert_soup(parse_fragment(markup, base_url))
    return FORBIDDEN_CHARACTER.sub("", markdown).strip()
