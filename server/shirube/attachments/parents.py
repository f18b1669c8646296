"""The two kinds of record that carry attachments, behind one interface."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.advisor_messages.queries import get_visible_message
from shirube.advisor_messages.service import lock_message
from shirube.attachments.models import Attachment
from shirube.events.queries import get_visible_event, lock_event
from shirube.users.schemas import UserRead


@dataclass(frozen=True)
class EventParent:
    event_id: UUID

    def build_condition(self) -> ColumnElement[bool]:
        return Attachment.event_id == self.event_id

    def link_attachment(self, attachment: Attachment) -> None:
        attachment.event_id = self.event_id

    async def check_visibility(self, session: AsyncSession, user: UserRead) -> None:
        await get_visible_event(session, self.event_id, user.role)

    async def lock_row(self, session: AsyncSession) -> None:
        await lock_event(session, self.event_id)


@dataclass(frozen=True)
class MessageParent:
    message_id: UUID

    def build_condition(self) -> ColumnElement[bool]:
        return Attachment.advisor_message_id == self.message_id

    def link_attachment(self, attachment: Attachment) -> None:
        attachment.advisor_message_id = self.message_id

    async def check_visibility(self, session: AsyncSession, user: UserRead) -> None:
        await get_visible_message(session, self.message_id, user)

    async def lock_row(self, session: AsyncSession) -> None:
        await lock_message(session, self.message_id)


Parent = EventParent | MessageParent
