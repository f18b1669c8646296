from datetime import UTC, datetime, timedelta

from shirube.events.schemas import EventCreate
from shirube.events.service import create_event as insert_event

CURRENT_YEAR = datetime.now(UTC).year


def get_future_instant(**offset):
    return datetime.now(UTC).replace(microsecond=0) + timedelta(**offset)


def build_event_body(**overrides):
    """Build the JSON body of a published, reservable co-op event three days ahead."""
    starts_at = overrides.pop("startsAt", get_future_instant(days=3))
    body = {
        "title": "Mock interview",
        "hostBody": "coop",
        "venue": "Main Hall",
        "startsAt": starts_at,
        "endsAt": starts_at + timedelta(hours=1),
        "reservable": True,
        "capacity": 2,
        "status": "published",
        **overrides,
    }
    return {
        key: value.isoformat() if isinstance(value, datetime) else value
        for key, value in body.items()
    }


async def create_event(session, **overrides):
    """Insert an event; `overrides` use the JSON field names."""
    return await insert_event(session, EventCreate.model_validate(build_event_body(**overrides)))
