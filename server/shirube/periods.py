"""The rule that the periods of events and of schedule items share."""

from datetime import datetime

from shirube.errors import InvalidFieldError


def validate_period(starts_at: datetime, ends_at: datetime) -> None:
    if ends_at < starts_at:
        raise InvalidFieldError("endsAt", "end_before_start", "endsAt must not precede startsAt")
