"""Configuration, read from environment variables."""

import re
from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Any, Self
from zoneinfo import ZoneInfo

from pydantic import (
    AnyUrl,
    BeforeValidator,
    EmailStr,
    Field,
    FilePath,
    HttpUrl,
    PostgresDsn,
    SecretStr,
    StringConstraints,
    UrlConstraints,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

VARIABLE_PREFIX = "SHIRUBE_"
PLACEHOLDER_PATTERN = re.compile(
    r"(?<![a-z])(change[-_ ]?(me|this)|replace[-_ ]?(me|this|with)|your[-_ ]secret|placeholder)",
    re.IGNORECASE,
)
MIN_DISTINCT_KEY_CHARACTERS = 8
# Setting the key's field requires all of the value's fields.
DEPENDENT_FIELDS = {
    "apns_key_file": ["apns_key_id", "apple_team_id", "ios_bundle_id"],
    "apns_key_id": ["apns_key_file"],
    "apple_team_id": ["ios_bundle_id"],
    "android_certificate_fingerprints": ["android_package"],
}


class ConfigurationError(SystemExit):
    """Ends the process with its message and no traceback."""


def split_commas(value: object) -> object:
    if not isinstance(value, str):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


COMMA_SEPARATED = BeforeValidator(split_commas)
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]
Domain = Annotated[str, StringConstraints(to_lower=True, pattern=r"^[A-Za-z0-9.-]+$")]
Sha256Fingerprint = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}$")
]


def get_variable_name(field_name: str) -> str:
    name = field_name.upper()
    return name if name == "DATABASE_URL" else VARIABLE_PREFIX + name


def format_issue(issue: ErrorDetails) -> str:
    """Omit the value, which can be a secret."""
    message = issue["msg"].removeprefix("Value error, ")
    if issue["type"] == "missing":
        message = "variable is not set"
    return f"{get_variable_name(str(issue['loc'][0]))}: {message}" if issue["loc"] else message


class DatabaseSettings(BaseSettings):
    """The subset of the configuration that migrations need."""

    model_config = SettingsConfigDict(
        env_prefix=VARIABLE_PREFIX, env_ignore_empty=True, validate_by_name=True
    )

    database_url: PostgresDsn = Field(validation_alias="DATABASE_URL")

    def __init__(self, **values: Any) -> None:  # noqa: ANN401 - the signature of BaseSettings
        try:
            super().__init__(**values)
        except ValidationError as error:
            issues = "\n".join(format_issue(issue) for issue in error.errors())
            raise ConfigurationError(issues) from None

    @field_validator("*", mode="before")
    @classmethod
    def reject_placeholder(cls, value: object) -> object:
        if isinstance(value, str) and PLACEHOLDER_PATTERN.search(value):
            raise ValueError("value is a placeholder")
        return value


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    university_domains: Annotated[list[Domain], Field(min_length=1), NoDecode, COMMA_SEPARATED]
    public_url: HttpUrl
    website_url: HttpUrl
    smtp_url: SmtpUrl
    mail_from: str
    time_zone: ZoneInfo = ZoneInfo("Asia/Tokyo")
    graduation_month: int = Field(default=3, ge=1, le=12)
    upload_directory: Path = Path("uploads")
    support_email: EmailStr | None = None

    fcm_service_account_file: FilePath | None = None
    fcm_url: HttpUrl = HttpUrl("https://fcm.googleapis.com")
    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_url: HttpUrl = HttpUrl("https://api.push.apple.com")

    apple_team_id: str = ""
    ios_bundle_id: str = ""
    android_package: str = ""
    android_certificate_fingerprints: Annotated[
        list[Sha256Fingerprint], NoDecode, COMMA_SEPARATED
    ] = []

    @field_validator("secret_key")
    @classmethod
    def reject_repetitive_key(cls, value: SecretStr) -> SecretStr:
        if len(set(value.get_secret_value())) < MIN_DISTINCT_KEY_CHARACTERS:
            raise ValueError("value is not random; generate one with `openssl rand -hex 32`")
        return value

    @field_validator("mail_from")
    @classmethod
    def require_sender_address(cls, value: str) -> str:
        if "@" not in parseaddr(value)[1]:
            raise ValueError("value has no e-mail address")
        return value

    @model_validator(mode="after")
    def require_dependent_fields(self) -> Self:
        issues = [
            f"{get_variable_name(required)}: required when {get_variable_name(field_name)} is set"
            for field_name, required_fields in DEPENDENT_FIELDS.items()
            for required in required_fields
            if getattr(self, field_name) and not getattr(self, required)
        ]
        if issues:
            raise ValueError("\n".join(issues))
        return self

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
