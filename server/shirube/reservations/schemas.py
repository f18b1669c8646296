import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from shirube.reservations.models import ReservationStatus
from shirube.schemas import MULTILINE, ApiModel, fold_width

# Japanese keyboards produce these in place of a hyphen, and NFKC leaves them unchanged.
HYPHEN_VARIANT = re.compile("[‐-―−ー]")


def normalize_phone_number(value: object) -> object:
    if not isinstance(value, str):
        return value
    return HYPHEN_VARIANT.sub("-", fold_width(value)).strip() or None


PhoneNumber = Annotated[str, Field(pattern=r"^\+?[0-9(][0-9 ()-]{5,22}[0-9]$")]


class ReservationCreate(ApiModel):
    contact_phone: Annotated[PhoneNumber | None, BeforeValidator(normalize_phone_number)] = None
    note: Annotated[str, Field(max_length=200), MULTILINE] = ""


class ReservationRead(ApiModel):
    id: UUID
    event_id: UUID
    status: ReservationStatus
    position: int | None
    contact_phone: str | None
    note: str
    created_at: datetime
