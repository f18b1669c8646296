"""The production mailer."""

import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from shirube.mail.mailer import Mail, MailDeliveryError

logger = logging.getLogger(__name__)

# Shorter than the app's 10 s request timeout, so that the user sees the mail error.
SEND_TIMEOUT_SECONDS = 8
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class SmtpMailer:
    def __init__(self, smtp_url: AnyUrl, sender: str) -> None:
        self.smtp_url = smtp_url
        self.sender = sender

    async def send(self, mail: Mail) -> None:
        url = self.smtp_url
        hostname = str(url.host).strip("[]")
        uses_implicit_tls = url.scheme == "smtps"
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self.build_message(mail),
                    hostname=hostname,
                    port=url.port,
                    username=unquote(url.username) if url.username else None,
                    password=unquote(url.password) if url.password else None,
                    use_tls=uses_implicit_tls,
                    start_tls=not uses_implicit_tls and hostname not in LOOPBACK_HOSTS,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery failed: host=%s error=%r", hostname, error)
            raise MailDeliveryError("the SMTP server did not accept the message") from error

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        message.set_content(mail.text, cte="base64")
        message.add_alternative(mail.html, subtype="html", cte="base64")
        return message
