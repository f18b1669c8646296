"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AnyUrl, Field, HttpUrl, PostgresDsn, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The subset of the configuration that migrations need."""

    model_config = SettingsConfigDict(
        env_prefix="SHIRUBE_", validate_by_name=True, hide_input_in_errors=True
    )

    database_url: PostgresDsn = Field(validation_alias="DATABASE_URL")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    university_domains: Annotated[list[str], NoDecode] = Field(min_length=1)
    public_url: HttpUrl
    website_url: HttpUrl
    smtp_url: SmtpUrl
    mail_from: str
    time_zone: ZoneInfo = ZoneInfo("Asia/Tokyo")
    graduation_month: int = Field(default=3, ge=1, le=12)
    upload_directory: Path = Path("uploads")

    @field_validator("university_domains", mode="before")
    @classmethod
    def split_domains(cls, value: str) -> list[str]:
        return [domain.strip().lower() for domain in value.split(",") if domain.strip()]

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
