"""Support for the commands of the `shirube` executable."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.database import Database
from shirube.errors import AppError
from shirube.settings import DatabaseSettings

T = TypeVar("T")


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
