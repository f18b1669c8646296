"""Converts every failure into an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from shirube.body_limit import BodyTooLargeError
from shirube.errors import (
    AppError,
    ErrorResponse,
    FieldError,
    InvalidFieldsError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)


def build_response(
    status: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
        return build_response(error.status, error.response)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        field_errors = [
            FieldError(
                # loc[0] is the source: "body", "query" or "path".
                field=".".join(str(segment) for segment in issue["loc"][1:] or issue["loc"]),
                code=issue["type"],
                detail=issue["msg"],
            )
            for issue in error.errors()
        ]
        return await handle_app_error(request, InvalidFieldsError(*field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorResponse(code=code, detail=error.detail)
        return build_response(error.status_code, body, error.headers)

    @app.exception_handler(BodyTooLargeError)
    async def handle_oversized_body(request: Request, error: BodyTooLargeError) -> JSONResponse:
        body = ErrorResponse(code="body_too_large", detail=error.detail)
        return build_response(error.status_code, body)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        """Covers a lost connection, a lock timeout, a deadlock and an exhausted pool."""
        logger.warning("database unavailable: %s", error)
        return await handle_app_error(request, ServiceUnavailableError("database is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        """Starlette raises `error` again after the response, and the ASGI server logs it."""
        body = ErrorResponse(code="internal_server_error", detail="unexpected server error")
        return build_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
