"""The collaborators that an entry point passes to `create_app`, and their dependencies."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, FastAPI
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.database import Database
from shirube.mail.mailer import Mailer
from shirube.push.gateway import PushGateway
from shirube.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    mailer: Mailer
    push_gateway: PushGateway
    # One delivery loop per channel runs at a time, which bounds the concurrency of a process.
    push_delivery_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    mail_delivery_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


def get_app_context(app: FastAPI) -> AppContext:
    context: AppContext = app.state.context
    return context


async def get_request_context(connection: HTTPConnection) -> AppContext:
    return get_app_context(connection.app)


Context = Annotated[AppContext, Depends(get_request_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.create_session() as session:
        yield session


# Function scope returns the connection to the pool before the response and its background tasks.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
