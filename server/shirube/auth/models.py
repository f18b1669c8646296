from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shirube.database import Base, CreatedAt, PrimaryKey
from shirube.localization import Locale


class SignInChallenge(Base):
    """The link token and the code of one sign-in mail."""

    __tablename__ = "sign_in_challenges"
    __table_args__ = (Index(None, "email", "created_at"), Index(None, "ip_address", "created_at"))

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    ip_address: Mapped[str]
    locale: Mapped[Locale]
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    is_consumed: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
