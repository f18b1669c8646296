"""The `shirube` executable."""

import json

import typer

from shirube.account_deletion.commands import commands as account_deletion_commands
from shirube.application import create_api
from shirube.feeds.commands import commands as feed_commands
from shirube.migrations import upgrade_database
from shirube.settings import DatabaseSettings
from shirube.users.commands import commands as user_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(user_commands)
cli.add_typer(account_deletion_commands)
cli.add_typer(feed_commands)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    upgrade_database(str(DatabaseSettings().database_url))
    typer.echo("database schema is current")


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
