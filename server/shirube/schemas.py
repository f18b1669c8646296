"""Base classes and field types shared by all request and response schemas."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

T = TypeVar("T")

MIN_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2100, 1, 1, tzinfo=UTC)
MAX_IDENTIFIER_LENGTH = 100
RETRY_ID_DESCRIPTION = "Made by the client, so that a retry is idempotent."
# Control characters other than tab and line ends, and unpaired surrogates.
FORBIDDEN_CHARACTER = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ItemList(ApiModel, Generic[T]):
    items: list[T]


def normalize_multiline_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if FORBIDDEN_CHARACTER.search(value):
        raise PydanticCustomError("forbidden_character", "value contains a control character")
    return re.sub(r"\r\n?", "\n", value).strip()


def normalize_single_line_text(value: object) -> object:
    text = normalize_multiline_text(value)
    if not isinstance(text, str):
        return text
    segments = (segment.strip() for segment in re.split(r"[\n\t]", text))
    return " ".join(filter(None, segments))


def fold_width(value: str) -> str:
    """Apply NFKC to a short value; its cost is quadratic in a run of combining characters."""
    if len(value) > MAX_IDENTIFIER_LENGTH:
        raise PydanticCustomError(
            "string_too_long",
            "value exceeds max_length={max_length}",
            {"max_length": MAX_IDENTIFIER_LENGTH},
        )
    return unicodedata.normalize("NFKC", value)


def normalize_identifier(value: object) -> object:
    """Convert to half-width upper case without whitespace, e.g. for a student number."""
    if not isinstance(value, str):
        return value
    return "".join(fold_width(value).upper().split())


def validate_instant_range(value: datetime) -> datetime:
    if not MIN_INSTANT <= value < MAX_INSTANT:
        raise PydanticCustomError("out_of_range", "instant must be in the years 2000 to 2099")
    return value.astimezone(UTC)


def reject_null(value: T | None) -> T:
    if value is None:
        raise PydanticCustomError("missing", "value may be omitted but must not be null")
    return value


# List these after the length constraints, so that the constraints apply to the normalized text:
# Annotated[str, Field(max_length=80), SINGLE_LINE]
SINGLE_LINE = BeforeValidator(normalize_single_line_text)
MULTILINE = BeforeValidator(normalize_multiline_text)
IDENTIFIER = BeforeValidator(normalize_identifier)

Title = Annotated[str, Field(min_length=1, max_length=200), SINGLE_LINE]
Instant = Annotated[AwareDatetime, AfterValidator(validate_instant_range)]
# A PATCH field whose column is not nullable.
Omittable = Annotated[T | None, AfterValidator(reject_null)]
