"""Typed errors. `code` is stable and the app maps it to its own text; `detail` is for logs."""

from http import HTTPStatus

from shirube.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    code: str
    detail: str


class ErrorResponse(ApiModel):
    code: str
    detail: str
    field_errors: list[FieldError] | None = None
    # Values that the app interpolates into its text for `code`.
    params: dict[str, int | str] | None = None


class AppError(Exception):
    status: HTTPStatus
    code: str

    def __init__(self, detail: str, params: dict[str, int | str] | None = None) -> None:
        super().__init__(detail)
        self.response = ErrorResponse(code=self.code, detail=detail, params=params)


class UnauthorizedError(AppError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class ForbiddenError(AppError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(AppError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(AppError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class RateLimitError(AppError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class ServiceUnavailableError(AppError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


class InvalidFieldsError(AppError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_fields"

    def __init__(self, *field_errors: FieldError) -> None:
        super().__init__("; ".join(f"{error.field}: {error.detail}" for error in field_errors))
        self.response.field_errors = list(field_errors)


class InvalidFieldError(InvalidFieldsError):
    """A 422 raised by a service. `field` is the camelCase path in the request body."""

    def __init__(self, field: str, code: str, detail: str) -> None:
        super().__init__(FieldError(field=field, code=code, detail=detail))
