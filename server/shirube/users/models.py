from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, CreatedAt, PrimaryKey
from shirube.localization import Locale
from shirube.search.columns import create_generated_column, create_ngram_index


class Role(StrEnum):
    STUDENT = "student"
    OFFER_HOLDER = "offer_holder"
    STAFF = "staff"
    ADVISOR = "advisor"


CONSOLE_ROLES = frozenset({Role.STAFF, Role.ADVISOR})


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index(None, "display_name", "email"), create_ngram_index("users"))

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    student_no: Mapped[str | None] = mapped_column(index=True)
    faculty: Mapped[str | None]
    grad_year: Mapped[int | None]
    role: Mapped[Role] = mapped_column(server_default=Role.STUDENT.value, index=True)
    reminder_time: Mapped[str] = mapped_column(server_default="18:00")
    push_enabled: Mapped[bool] = mapped_column(server_default="true")
    locale: Mapped[Locale] = mapped_column(server_default=Locale.EN.value)
    created_at: Mapped[CreatedAt]
    # Spaces are removed because a Japanese name is typed with or without one.
    search_text: Mapped[str] = create_generated_column(
        "lower(email || chr(10) || coalesce(student_no, '') || chr(10) || "
        "replace(normalize(coalesce(display_name, ''), NFKC), ' ', ''))"
    )
