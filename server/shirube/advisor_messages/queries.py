"""Reading advisor messages as one user sees them."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, literal, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.advisor_messages.models import (
    AdvisorMessage,
    AdvisorMessageReceipt,
    AdvisorMessageStatus,
    AdvisorMessageTopic,
)
from shirube.advisor_messages.schemas import AdvisorMessageRead
from shirube.errors import NotFoundError
from shirube.pagination import Page, build_page, limit_to_page
from shirube.users.models import CONSOLE_ROLES, Role, User
from shirube.users.schemas import UserRead

MessageSelect = Select[*tuple[object, ...]]

IS_MESSAGE_PUBLISHED = AdvisorMessage.status == AdvisorMessageStatus.PUBLISHED
# The value is inlined, because a generic plan cannot match a parameter to a partial index.
IS_MESSAGE_DRAFT = AdvisorMessage.status == literal(
    AdvisorMessageStatus.DRAFT.value, literal_execute=True
)
NEWEST_MESSAGE_FIRST = (AdvisorMessage.published_at.desc(), AdvisorMessage.id)
LAST_EDITED_FIRST = (AdvisorMessage.updated_at.desc(), AdvisorMessage.id)


class AdvisorMessageNotFoundError(NotFoundError):
    code = "advisor_message_not_found"

    def __init__(self, message_id: UUID) -> None:
        super().__init__(f"message_id={message_id} does not exist")


def build_visibility_condition(role: Role) -> ColumnElement[bool]:
    return true() if role in CONSOLE_ROLES else IS_MESSAGE_PUBLISHED


def select_messages(reader_id: UUID) -> MessageSelect:
    """Select the fields of `AdvisorMessageRead`, for messages of any status."""
    is_read = exists().where(
        AdvisorMessageReceipt.user_id == reader_id,
        AdvisorMessageReceipt.message_id == AdvisorMessage.id,
    )
    return select(
        AdvisorMessage.id,
        AdvisorMessage.title,
        AdvisorMessage.body,
        AdvisorMessage.topic,
        AdvisorMessage.status,
        AdvisorMessage.published_at,
        AdvisorMessage.version,
        AdvisorMessage.updated_at,
        User.display_name.label("author_name"),
        is_read.label("is_read"),
    ).outerjoin(User, User.id == AdvisorMessage.author_id)


async def fetch_messages(
    session: AsyncSession, statement: MessageSelect
) -> list[AdvisorMessageRead]:
    rows = await session.execute(statement)
    return [AdvisorMessageRead.model_validate(row._asdict()) for row in rows]


async def list_published_messages(
    session: AsyncSession, reader_id: UUID, topic: AdvisorMessageTopic | None, page: int
) -> Page[AdvisorMessageRead]:
    statement = (
        select_messages(reader_id).where(IS_MESSAGE_PUBLISHED).order_by(*NEWEST_MESSAGE_FIRST)
    )
    if topic is not None:
        statement = statement.where(AdvisorMessage.topic == topic)
    return build_page(await fetch_messages(session, limit_to_page(statement, page)), page)


async def list_draft_messages(
    session: AsyncSession, reader_id: UUID, page: int
) -> Page[AdvisorMessageRead]:
    statement = select_messages(reader_id).where(IS_MESSAGE_DRAFT).order_by(*LAST_EDITED_FIRST)
    return build_page(await fetch_messages(session, limit_to_page(statement, page)), page)


async def get_visible_message(
    session: AsyncSession, message_id: UUID, reader: UserRead
) -> AdvisorMessageRead:
    statement = select_messages(reader.id).where(
        AdvisorMessage.id == message_id, build_visibility_condition(reader.role)
    )
    messages = await fetch_messages(session, statement)
    if not messages:
        raise AdvisorMessageNotFoundError(message_id)
    return messages[0]
