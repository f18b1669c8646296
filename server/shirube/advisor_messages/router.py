from uuid import UUID

from fastapi import APIRouter

from shirube.advisor_messages import queries, service
from shirube.advisor_messages.models import AdvisorMessageTopic
from shirube.advisor_messages.schemas import (
    AdvisorMessageCreate,
    AdvisorMessageRead,
    AdvisorMessageUpdate,
)
from shirube.attachments.dependencies import PURGE_ATTACHMENTS
from shirube.auth.dependencies import ConsoleCaller, CurrentCaller, require_feature
from shirube.context import Session
from shirube.flags.models import Feature
from shirube.pagination import Page, PageNumber

router = APIRouter(
    tags=["advisor_messages"], dependencies=[require_feature(Feature.ADVISOR_MESSAGES)]
)


@router.get("/advisor-messages")
async def list_advisor_messages(
    caller: CurrentCaller,
    session: Session,
    topic: AdvisorMessageTopic | None = None,
    page: PageNumber = 1,
) -> Page[AdvisorMessageRead]:
    return await queries.list_published_messages(session, caller.user.id, topic, page)


@router.get("/advisor-messages/drafts")
async def list_advisor_message_drafts(
    caller: ConsoleCaller, session: Session, page: PageNumber = 1
) -> Page[AdvisorMessageRead]:
    return await queries.list_draft_messages(session, caller.user.id, page)


@router.get("/advisor-messages/{message_id}")
async def get_advisor_message(
    message_id: UUID, caller: CurrentCaller, session: Session
) -> AdvisorMessageRead:
    return await queries.get_visible_message(session, message_id, caller.user)


@router.put("/advisor-messages/{message_id}/read", status_code=204)
async def mark_advisor_message_read(
    message_id: UUID, caller: CurrentCaller, session: Session
) -> None:
    await service.mark_message_read(session, caller.user, message_id)


@router.post("/advisor-messages", status_code=201)
async def create_advisor_message(
    body: AdvisorMessageCreate, caller: ConsoleCaller, session: Session
) -> AdvisorMessageRead:
    return await service.create_message(session, caller.user, body)


@router.patch("/advisor-messages/{message_id}")
async def update_advisor_message(
    message_id: UUID, body: AdvisorMessageUpdate, caller: ConsoleCaller, session: Session
) -> AdvisorMessageRead:
    return await service.update_message(session, caller.user, message_id, body)


@router.delete("/advisor-messages/{message_id}", status_code=204, dependencies=[PURGE_ATTACHMENTS])
async def delete_advisor_message(message_id: UUID, caller: ConsoleCaller, session: Session) -> None:
    await service.delete_draft(session, message_id)
