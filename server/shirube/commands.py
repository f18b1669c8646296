"""Support for the commands of the `shirube` executable."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.database import Database
from shirube.errors import AppError
from shirube.settings import DatabaseSettings
from shirube.users.email_address import normalize_email

T = TypeVar("T")


def parse_email_argument(email: str) -> str:
    try:
        return normalize_email(email)
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="EMAIL") from error


def run_with_session(operation: Callable[[AsyncSession], Awaitable[T]]) -> T:
    """Run `operation` on the configured database; an `AppError` exits with status 1."""

    async def run_operation() -> T:
        database = Database(str(DatabaseSettings().database_url))
        try:
            async with database.create_session() as session:
                return await operation(session)
        finally:
            await database.close()

    try:
        return asyncio.run(run_operation())
    except AppError as error:
        typer.echo(f"error: {error}", err=True)
        raise typer.Exit(1) from error
