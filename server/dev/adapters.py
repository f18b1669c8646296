"""Development adapters that log instead of delivering."""

import logging
from collections.abc import Collection, Mapping
from uuid import UUID

from shirube.mail.mailer import Mail
from shirube.push.models import DeviceToken

logger = logging.getLogger(__name__)


class ConsoleMailer:
    def __init__(self) -> None:
        self.last_mail_by_recipient: dict[str, Mail] = {}

    async def send(self, mail: Mail) -> None:
        self.last_mail_by_recipient[mail.recipient] = mail
        logger.info("mail to %s: %s\n%s", mail.recipient, mail.subject, mail.text)


class LoggingPushGateway:
    async def register(self, token: DeviceToken) -> None:
        logger.info("device registered: user_id=%s platform=%s", token.user_id, token.platform)

    async def send(
        self,
        user_id: UUID,
        title: str,
        body: str,
        data: Mapping[str, str],
        only_tokens: Collection[str] | None = None,
    ) -> None:
        logger.info("push to user_id=%s: %s %r", user_id, title, body)
