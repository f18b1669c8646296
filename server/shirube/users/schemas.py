from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field
from pydantic_core import PydanticCustomError

from shirube.localization import Locale
from shirube.schemas import IDENTIFIER, SINGLE_LINE, ApiModel, Omittable
from shirube.users.models import CONSOLE_ROLES, Role

GRAD_YEARS_BEFORE = 10
GRAD_YEARS_AFTER = 6


def validate_grad_year(grad_year: int) -> int:
    current_year = datetime.now(UTC).year
    min_year, max_year = current_year - GRAD_YEARS_BEFORE, current_year + GRAD_YEARS_AFTER
    if not min_year <= grad_year <= max_year:
        raise PydanticCustomError(
            "out_of_range",
            "gradYear must be between {min_year} and {max_year}",
            {"min_year": min_year, "max_year": max_year},
        )
    return grad_year


GradYear = Annotated[int, IDENTIFIER, AfterValidator(validate_grad_year)]
DisplayName = Annotated[str, Field(min_length=1, max_length=50), SINGLE_LINE]
StudentNumber = Annotated[str, Field(pattern=r"^[A-Z0-9]{8}$"), IDENTIFIER]
Faculty = Annotated[str, Field(min_length=1, max_length=50), SINGLE_LINE]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"), IDENTIFIER]


class UserRead(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    student_no: str | None
    faculty: str | None
    grad_year: int | None
    role: Role
    reminder_time: str
    push_enabled: bool
    locale: Locale
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_profile_complete(self) -> bool:
        if self.role in CONSOLE_ROLES:
            return self.display_name is not None
        return None not in (self.display_name, self.student_no, self.faculty, self.grad_year)


class UserUpdate(ApiModel):
    display_name: Omittable[DisplayName] = None
    student_no: Omittable[StudentNumber] = None
    faculty: Omittable[Faculty] = None
    grad_year: Omittable[GradYear] = None
    role: Omittable[Literal[Role.STUDENT, Role.OFFER_HOLDER]] = None
    reminder_time: Omittable[TimeOfDay] = None
    push_enabled: Omittable[bool] = None
    locale: Omittable[Locale] = None
