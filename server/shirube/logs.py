"""Production logging, which keeps the credentials that URLs carry out of the output."""

import logging
import re

# A query string, which carries the sign-in token, and the path segments that are credentials.
SECRET_URL_PART = re.compile(r"(\?|/device-tokens/|/calendar/)\S+")


def redact_urls(record: logging.LogRecord) -> bool:
    """Edit the arguments and not the message, because Uvicorn's formatter unpacks them."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            SECRET_URL_PART.sub(r"\1[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(redact_urls)
    # Uvicorn logs WebSocket handshakes here.
    logging.getLogger("uvicorn.error").addFilter(redact_urls)
    # At INFO, httpx2 logs each request URL, and an APNs URL contains the device token.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
