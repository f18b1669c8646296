"""Validation of an uploaded file."""

from dataclasses import dataclass
from hashlib import sha256
from http import HTTPStatus
from pathlib import PureWindowsPath
from urllib.parse import unquote

import filetype
from fastapi import UploadFile

from shirube.attachments.models import MediaType
from shirube.attachments.schemas import MAX_BYTE_COUNT
from shirube.errors import AppError
from shirube.file_names import build_file_name


class AttachmentTooLargeError(AppError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "attachment_too_large"


class AttachmentTypeError(AppError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "attachment_type_unsupported"


@dataclass(frozen=True)
class ValidUpload:
    file_name: str
    media_type: MediaType
    content: bytes
    content_digest: str


async def read_upload(file: UploadFile) -> ValidUpload:
    """Read `file`, taking its media type and extension from its content."""
    content = await file.read(MAX_BYTE_COUNT + 1)
    if len(content) > MAX_BYTE_COUNT:
        raise AttachmentTooLargeError(
            f"file exceeds max_byte_count={MAX_BYTE_COUNT}", {"maxByteCount": MAX_BYTE_COUNT}
        )
    file_type = filetype.guess(content)
    if file_type is None or file_type.mime not in list(MediaType):
        raise AttachmentTypeError(f"file content is not one of {', '.join(MediaType)}")
    # React Native percent-encodes the name. PureWindowsPath splits on both kinds of slash.
    stem = PureWindowsPath(unquote(file.filename or "")).stem
    file_name = build_file_name(stem, file_type.extension)
    return ValidUpload(file_name, MediaType(file_type.mime), content, sha256(content).hexdigest())
