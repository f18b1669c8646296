"""The interface through which the server sends mail."""

from dataclasses import dataclass
from typing import Protocol

from shirube.errors import ServiceUnavailableError


class MailDeliveryError(ServiceUnavailableError):
    code = "mail_unavailable"


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Raise `MailDeliveryError` unless the mail server accepted `mail`."""
