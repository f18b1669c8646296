"""Connection pools and the declarative base of all tables."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, func, make_url, select
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

# Contention on one event row lowers throughput as connections are added, so the pools are small.
POOL_SIZE = 5
# A request can wait for both pools and a lock; the sum stays under the app's 10 s timeout.
POOL_TIMEOUT_SECONDS = 3
LOCK_TIMEOUT_SECONDS = 2

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, server_default=func.gen_random_uuid())]
CreatedAt = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]
UpdatedAt = Annotated[
    datetime, mapped_column(server_default=func.clock_timestamp(), onupdate=func.clock_timestamp())
]


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }
    # Reads database-generated values with RETURNING; an async session cannot load them lazily.
    __mapper_args__: Any = {"eager_defaults": True}  # noqa: RUF012


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_pooled_engine(
    database_url: str, isolation_level: str, *, pool_pre_ping: bool
) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(database_url),
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=pool_pre_ping,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={
            "connect_timeout": POOL_TIMEOUT_SECONDS,
            # Fails a statement whose host has vanished, which would otherwise hang its batch.
            "tcp_user_timeout": POOL_TIMEOUT_SECONDS * 1000,
            "options": f"-c timezone=UTC -c lock_timeout={LOCK_TIMEOUT_SECONDS}s",
        },
    )


class Database:
    """Two pools on one database.

    `create_session` serves transactions. `autocommit_engine` serves single statements, such as
    authentication and the health check. They never queue behind transactions that wait for a
    lock, and they save the round trips of BEGIN, COMMIT and a ping.
    """

    def __init__(self, database_url: str) -> None:
        self.engine = create_pooled_engine(database_url, "READ COMMITTED", pool_pre_ping=True)
        self.autocommit_engine = create_pooled_engine(
            database_url, "AUTOCOMMIT", pool_pre_ping=False
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    async def close(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    """Wait for the lock called `name`, and hold it until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
