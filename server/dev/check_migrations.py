"""Runs `alembic check` on a temporary database: fails if the models and migrations differ."""

from alembic import command

from dev.databases import create_temporary_database
from shirube.migrations import create_alembic_config

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        command.check(create_alembic_config(database_url))
