from uuid import UUID

from shirube.errors import ConflictError, ForbiddenError, NotFoundError


class ReportNotFoundError(NotFoundError):
    code = "report_not_found"

    def __init__(self, report_id: UUID) -> None:
        super().__init__(f"report_id={report_id} does not exist or is not visible to the caller")


class ReportNotEditableError(ConflictError):
    code = "report_not_editable"


class ReportNotSubmittedError(ConflictError):
    code = "report_not_submitted"


class OwnReportReviewError(ForbiddenError):
    code = "own_report"
