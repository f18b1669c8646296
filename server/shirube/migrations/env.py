from alembic import context
from sqlalchemy import NullPool, create_engine

import shirube.routers  # noqa: F401 - registers every table on Base.metadata
from shirube.database import Base, get_driver_url
from shirube.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(get_driver_url(str(database_url)), poolclass=NullPool).begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
