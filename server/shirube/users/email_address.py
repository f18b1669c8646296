"""Normalization of e-mail addresses, so that one mailbox is one account."""

import re
import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from shirube.errors import ForbiddenError
from shirube.settings import Settings

# Excludes "%" and "!", with which some mail servers relay to another domain, and the final dot
# that removing a tag can leave.
MAILBOX_PATTERN = re.compile(r"[a-z0-9._'-]+(?<!\.)")


class DomainNotAllowedError(ForbiddenError):
    code = "domain_not_allowed"


def normalize_email(value: str) -> str:
    """Fold width and case, trim whitespace and drop a `+tag`."""
    folded = unicodedata.normalize("NFKC", value).strip().lower()
    try:
        address = validate_email(folded, check_deliverability=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "value is not one e-mail address") from error
    mailbox = address.local_part.partition("+")[0]
    if not MAILBOX_PATTERN.fullmatch(mailbox):
        raise PydanticCustomError("invalid_email", "local part has an unsupported character")
    return f"{mailbox}@{address.ascii_domain}"


EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]


def require_university_domain(email: str, settings: Settings) -> None:
    domain = email.rpartition("@")[2]
    if domain not in settings.university_domains:
        raise DomainNotAllowedError(
            f"domain={domain} is not in SHIRUBE_UNIVERSITY_DOMAINS",
            {"domain": settings.university_domains[0]},
        )
