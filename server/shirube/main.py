"""Production entry: `uvicorn shirube.main:app`."""

import gc
import logging
import sys

from uvicorn.config import STARTUP_FAILURE

from shirube.application import create_app
from shirube.context import AppContext
from shirube.database import Database
from shirube.logs import configure_logging
from shirube.mail.smtp import SmtpMailer
from shirube.push.configuration import create_push_gateway
from shirube.settings import ConfigurationError, Settings

logger = logging.getLogger(__name__)


def create_production_context() -> AppContext:
    settings = Settings()
    database = Database(str(settings.database_url))
    return AppContext(
        settings=settings,
        database=database,
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        push_gateway=create_push_gateway(settings, database),
    )


configure_logging()
try:
    app = create_app(create_production_context())
except ConfigurationError as error:
    logger.critical("invalid configuration:\n%s", error)
    # With any other exit status, `uvicorn --workers` restarts the process indefinitely.
    sys.exit(STARTUP_FAILURE)

# Otherwise each full collection traverses everything imported, and pauses requests for 100 ms.
gc.freeze()
