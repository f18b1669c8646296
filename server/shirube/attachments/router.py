from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Annotated, Any
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.responses import FileResponse

from shirube.attachments import service
from shirube.attachments.dependencies import PURGE_ATTACHMENTS
from shirube.attachments.models import Attachment, MediaType
from shirube.attachments.parents import EventParent, MessageParent, Parent
from shirube.attachments.purge import purge_orphaned_attachments
from shirube.attachments.schemas import AttachmentList, AttachmentRead
from shirube.attachments.storage import get_file_path
from shirube.attachments.uploads import read_upload
from shirube.auth.dependencies import ConsoleCaller, CurrentCaller, require_feature
from shirube.context import Context, Session
from shirube.flags.models import Feature
from shirube.periodic import create_periodic_lifespan
from shirube.schemas import RETRY_ID_DESCRIPTION
from shirube.settings import Settings

PURGE_INTERVAL = timedelta(minutes=1)
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {media_type.value: {} for media_type in MediaType}}
}
FILE_HEADERS = {
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

RetryId = Annotated[UUID | None, Form(alias="id", description=RETRY_ID_DESCRIPTION)]


async def build_file_response(settings: Settings, attachment: Attachment) -> FileResponse:
    path = get_file_path(settings, attachment.id)
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError:  # Deleted and purged since its row was read.
        raise service.AttachmentNotFoundError(attachment.id) from None
    return FileResponse(
        path,
        stat_result=stat_result,
        headers=FILE_HEADERS,
        media_type=attachment.media_type,
        filename=attachment.file_name,
        content_disposition_type="inline",
    )


def create_parent_router(noun: str, get_parent: Callable[..., Awaitable[Parent]]) -> APIRouter:
    """Build the routes of one kind of parent. `noun` makes their operation ids unique."""
    parent_router = APIRouter()

    @parent_router.get("/attachments", name=f"list_{noun}_attachments")
    async def list_attachments(
        parent: Annotated[Parent, Depends(get_parent)], caller: CurrentCaller, session: Session
    ) -> AttachmentList:
        return await service.list_attachments(session, parent, caller.user)

    @parent_router.post("/attachments", name=f"upload_{noun}_attachment", status_code=201)
    async def upload_attachment(
        parent: Annotated[Parent, Depends(get_parent)],
        file: UploadFile,
        caller: ConsoleCaller,
        session: Session,
        context: Context,
        attachment_id: RetryId = None,
    ) -> AttachmentRead:
        """Content that the parent already has returns the existing attachment."""
        upload = await read_upload(file)
        return await service.create_attachment(
            session, context.settings, parent, upload, attachment_id
        )

    @parent_router.get(
        "/attachments/{attachment_id}",
        name=f"download_{noun}_attachment",
        response_class=FileResponse,
        responses=FILE_RESPONSES,
    )
    async def download_attachment(
        parent: Annotated[Parent, Depends(get_parent)],
        attachment_id: UUID,
        caller: CurrentCaller,
        session: Session,
        context: Context,
    ) -> FileResponse:
        attachment = await service.get_attachment(session, parent, attachment_id, caller.user)
        return await build_file_response(context.settings, attachment)

    @parent_router.delete(
        "/attachments/{attachment_id}",
        name=f"delete_{noun}_attachment",
        status_code=204,
        dependencies=[PURGE_ATTACHMENTS],
    )
    async def delete_attachment(
        parent: Annotated[Parent, Depends(get_parent)],
        attachment_id: UUID,
        caller: ConsoleCaller,
        session: Session,
    ) -> None:
        await service.orphan_attachment(session, parent, attachment_id)

    return parent_router


async def get_event_parent(event_id: UUID) -> EventParent:
    return EventParent(event_id)


async def get_message_parent(message_id: UUID) -> MessageParent:
    return MessageParent(message_id)


router = APIRouter(
    tags=["attachments"],
    lifespan=create_periodic_lifespan(purge_orphaned_attachments, PURGE_INTERVAL),
)
router.include_router(
    create_parent_router("event", get_event_parent),
    prefix="/events/{event_id}",
    dependencies=[require_feature(Feature.EVENTS)],
)
router.include_router(
    create_parent_router("message", get_message_parent),
    prefix="/advisor-messages/{message_id}",
    dependencies=[require_feature(Feature.ADVISOR_MESSAGES)],
)
