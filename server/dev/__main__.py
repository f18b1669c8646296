"""Development entry: `python -m dev`."""

import asyncio
import logging
import signal
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import ConsoleMailer, LoggingPushGateway
from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.demo.loader import load_demo_data_once
from dev.router import create_dev_router
from dev.settings import create_dev_settings
from shirube.application import create_app
from shirube.context import AppContext
from shirube.database import Database
from shirube.migrations import upgrade_database

# The browser preview runs on another port of this computer.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def serve_database(database_url: str, host: str, port: int, **overrides: object) -> None:
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    settings = create_dev_settings(database_url, f"http://localhost:{port}", **overrides)
    asyncio.run(load_demo_data_once(settings))
    mailer = ConsoleMailer()
    app = create_app(AppContext(settings, Database(database_url), mailer, LoggingPushGateway()))
    app.include_router(create_dev_router(mailer))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition"],
    )
    uvicorn.run(app, host=host, port=port, access_log=False, timeout_graceful_shutdown=2)


def run_dev_server(
    host: Annotated[str, typer.Option(help="The default lets a phone connect.")] = "0.0.0.0",
    port: int = 8000,
    temporary: Annotated[
        bool, typer.Option(help="Use a database and an upload directory that are deleted at exit.")
    ] = False,
) -> None:
    if temporary:
        # Raises KeyboardInterrupt on SIGTERM too, so that the database is dropped.
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        with create_temporary_database() as database_url, TemporaryDirectory() as upload_directory:
            serve_database(database_url, host, port, upload_directory=upload_directory)
    else:
        database_url = get_database_url()
        create_database_if_missing(database_url)
        upgrade_database(database_url)
        serve_database(database_url, host, port)


if __name__ == "__main__":
    typer.run(run_dev_server)
