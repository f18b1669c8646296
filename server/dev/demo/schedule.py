"""Loads `schedule.toml`, the personal schedule of the demo student."""

import tomllib
from pathlib import Path
from typing import Any
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import DemoAccounts
from dev.demo.dates import get_relative_instant
from shirube.events.models import Event
from shirube.schedule.models import ScheduleItem
from shirube.schedule.schemas import ScheduleItemWrite

SCHEDULE_PATH = Path(__file__).with_name("schedule.toml")
LINKED_EVENT_TITLE = "Working in the IT industry"


def parse_row(row: dict[str, Any]) -> ScheduleItemWrite:
    is_deadline = "due" in row
    start, end = (row["due"], row["due"]) if is_deadline else (row["start"], row["end"])
    return ScheduleItemWrite.model_validate(
        {
            **row,
            "starts_at": get_relative_instant(row["day_offset"], start),
            "ends_at": get_relative_instant(row["day_offset"], end),
            "is_deadline": is_deadline,
        }
    )


async def build_linked_item(session: AsyncSession) -> ScheduleItemWrite:
    event = (await session.scalars(select(Event).where(Event.title == LINKED_EVENT_TITLE))).one()
    return ScheduleItemWrite(
        title=event.title,
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        place=event.venue,
        memo="Ask how much programming a sales engineer needs.",
        event_id=event.id,
    )


async def load_schedule(session: AsyncSession, accounts: DemoAccounts) -> None:
    rows = tomllib.loads(SCHEDULE_PATH.read_text(encoding="utf-8"))["items"]
    items = [*(parse_row(row) for row in rows), await build_linked_item(session)]
    session.add_all(
        ScheduleItem(user_id=accounts.student.id, id=uuid4(), **item.model_dump()) for item in items
    )
