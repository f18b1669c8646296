from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, CreatedAt, PrimaryKey
from shirube.localization import Locale


class Role(StrEnum):
    STUDENT = "student"
    OFFER_HOLDER = "offer_holder"
    STAFF = "staff"
    ADVISOR = "advisor"


CONSOLE_ROLES = frozenset({Role.STAFF, Role.ADVISOR})


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    student_no: Mapped[str | None]
    faculty: Mapped[str | None]
    grad_year: Mapped[int | None]
    role: Mapped[Role] = mapped_column(server_default=Role.STUDENT.value)
    reminder_time: Mapped[str] = mapped_column(server_default="18:00")
    push_enabled: Mapped[bool] = mapped_column(server_default="true")
    locale: Mapped[Locale] = mapped_column(server_default=Locale.EN.value)
    created_at: Mapped[CreatedAt]
