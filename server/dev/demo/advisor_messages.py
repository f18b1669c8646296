"""Loads the advisor messages, of which the demo student has read the older ones."""

import tomllib
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import DemoAccounts
from dev.demo.dates import get_relative_instant
from shirube.advisor_messages.models import AdvisorMessage, AdvisorMessageReceipt
from shirube.advisor_messages.schemas import AdvisorMessageCreate
from shirube.users.models import Role, User

MESSAGES_DIRECTORY = Path(__file__).with_name("advice")
OLDEST_UNREAD_DAY_OFFSET = -24


async def load_messages(session: AsyncSession, file_name: str, author: User, reader: User) -> None:
    document = (MESSAGES_DIRECTORY / file_name).read_text(encoding="utf-8")
    for row in tomllib.loads(document)["messages"]:
        fields = AdvisorMessageCreate.model_validate({"status": "published", **row})
        message = AdvisorMessage(author_id=author.id, **fields.model_dump())
        if "day_offset" in row:
            message.published_at = get_relative_instant(row["day_offset"], "12:00")
            message.updated_at = message.published_at
        session.add(message)
        await session.flush()
        if row.get("day_offset", 0) < OLDEST_UNREAD_DAY_OFFSET:
            session.add(AdvisorMessageReceipt(user_id=reader.id, message_id=message.id))


async def load_advisor_messages(session: AsyncSession, accounts: DemoAccounts) -> None:
    second_advisor = User(
        email="naoki.hirano@example.ac.jp", display_name="平野 直樹", role=Role.ADVISOR
    )
    session.add(second_advisor)
    await session.flush()
    for file_name, author in [
        ("english_selection.toml", accounts.advisor),
        ("english_preparation.toml", accounts.advisor),
        ("japanese.toml", second_advisor),
    ]:
        await load_messages(session, file_name, author, accounts.student)
