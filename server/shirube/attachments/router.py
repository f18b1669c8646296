from datetime import timedelta
from typing import Annotated, Any
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from shirube.attachments import service
from shirube.attachments.dependencies import PURGE_ATTACHMENTS
from shirube.attachments.models import Attachment, MediaType
from shirube.attachments.parents import EventParent, MessageParent
from shirube.attachments.schemas import AttachmentList, AttachmentRead
from shirube.attachments.storage import get_file_path, purge_orphaned_attachments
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

event_router = APIRouter(
    prefix="/events/{event_id}", dependencies=[require_feature(Feature.EVENTS)]
)
message_router = APIRouter(
    prefix="/advisor-messages/{message_id}",
    dependencies=[require_feature(Feature.ADVISOR_MESSAGES)],
)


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


@event_router.get("/attachments")
async def list_event_attachments(
    event_id: UUID, caller: CurrentCaller, session: Session
) -> AttachmentList:
    return await service.list_attachments(session, EventParent(event_id), caller.user)


@event_router.post("/attachments", status_code=201)
async def upload_event_attachment(
    event_id: UUID,
    file: UploadFile,
    caller: ConsoleCaller,
    session: Session,
    context: Context,
    attachment_id: RetryId = None,
) -> AttachmentRead:
    upload = await read_upload(file)
    return await service.create_attachment(
        session, context.settings, EventParent(event_id), upload, attachment_id
    )


@event_router.get(
    "/attachments/{attachment_id}", response_class=FileResponse, responses=FILE_RESPONSES
)
async def download_event_attachment(
    event_id: UUID, attachment_id: UUID, caller: CurrentCaller, session: Session, context: Context
) -> FileResponse:
    parent = EventParent(event_id)
    attachment = await service.get_attachment(session, parent, attachment_id, caller.user)
    return await build_file_response(context.settings, attachment)


@event_router.delete(
    "/attachments/{attachment_id}", status_code=204, dependencies=[PURGE_ATTACHMENTS]
)
async def delete_event_attachment(
    event_id: UUID, attachment_id: UUID, caller: ConsoleCaller, session: Session
) -> None:
    await service.orphan_attachment(session, EventParent(event_id), attachment_id)


@message_router.get("/attachments")
async def list_message_attachments(
    message_id: UUID, caller: CurrentCaller, session: Session
) -> AttachmentList:
    return await service.list_attachments(session, MessageParent(message_id), caller.user)


@message_router.post("/attachments", status_code=201)
async def upload_message_attachment(
    message_id: UUID,
    file: UploadFile,
    caller: ConsoleCaller,
    session: Session,
    context: Context,
    attachment_id: RetryId = None,
) -> AttachmentRead:
    upload = await read_upload(file)
    return await service.create_attachment(
        session, context.settings, MessageParent(message_id), upload, attachment_id
    )


@message_router.get(
    "/attachments/{attachment_id}", response_class=FileResponse, responses=FILE_RESPONSES
)
async def download_message_attachment(
    message_id: UUID, attachment_id: UUID, caller: CurrentCaller, session: Session, context: Context
) -> FileResponse:
    parent = MessageParent(message_id)
    attachment = await service.get_attachment(session, parent, attachment_id, caller.user)
    return await build_file_response(context.settings, attachment)


@message_router.delete(
    "/attachments/{attachment_id}", status_code=204, dependencies=[PURGE_ATTACHMENTS]
)
async def delete_message_attachment(
    message_id: UUID, attachment_id: UUID, caller: ConsoleCaller, session: Session
) -> None:
    await service.orphan_attachment(session, MessageParent(message_id), attachment_id)


router = APIRouter(
    tags=["attachments"],
    lifespan=create_periodic_lifespan(purge_orphaned_attachments, PURGE_INTERVAL),
)
router.include_router(event_router)
router.include_router(message_router)
