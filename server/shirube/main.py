"""Production entry: `uvicorn shirube.main:app`."""

import logging

from shirube.application import create_app
from shirube.context import AppContext
from shirube.database import Database
from shirube.mail.smtp import SmtpMailer
from shirube.push.gateway import DisabledPushGateway
from shirube.settings import Settings

logging.basicConfig(level=logging.INFO, format="%(levelname)s %(name)s: %(message)s")

settings = Settings()
app = create_app(
    AppContext(
        settings=settings,
        database=Database(str(settings.database_url)),
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        push_gateway=DisabledPushGateway(),
    )
)
