import asyncio
import itertools

import httpx2
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from shirube.application import create_api
from shirube.auth.sessions import create_session_token
from shirube.cli import cli
from shirube.context import AppContext
from shirube.database import Base, Database
from shirube.users.models import Role, User
from tests.support.environment import build_environment
from tests.support.fakes import FakeMailer, FakePushGateway

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def database(database_url):
    database = Database(database_url)
    yield database
    await database.close()


@pytest.fixture(scope="session")
def shared_app():
    return create_api()


@pytest.fixture
def settings(database_url, tmp_path):
    return create_dev_settings(
        database_url, "https://shirube.example.ac.jp", upload_directory=tmp_path / "uploads"
    )


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def push_gateway():
    return FakePushGateway()


@pytest.fixture
async def context(settings, database, mailer, push_gateway):
    """Tests commit for real, so every table is emptied after each one."""
    yield AppContext(settings, database, mailer, push_gateway)
    tables = reversed(Base.metadata.sorted_tables)
    async with database.engine.begin() as connection:
        await connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))


@pytest.fixture
async def session(context):
    async with context.database.create_session() as session:
        yield session


@pytest.fixture
def app(shared_app, context):
    """Building the routes is slow, so tests share them and replace only the context."""
    shared_app.state.context = context
    return shared_app


@pytest.fixture
def anonymous(app):
    return httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://test")


@pytest.fixture
def create_client(app, context):
    """Return a function that creates a user and an HTTP client signed in as `client.user`."""
    user_numbers = itertools.count(1)

    async def create_signed_in_client(role=Role.STUDENT, **columns):
        number = next(user_numbers)
        defaults = {
            "email": f"user{number}@example.ac.jp",
            "display_name": f"User {number}",
            "student_no": f"24E{number:05d}",
            "faculty": "Economics",
            "grad_year": 2028,
        }
        user = User(role=role, **(defaults | columns))
        async with context.database.create_session() as session:
            session.add(user)
            await session.flush()
            session_token = await create_session_token(session, context.settings, user.id)
            await session.commit()
        client = httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app),
            base_url="http://test",
            headers={"Authorization": f"Bearer {session_token}"},
        )
        client.user = user
        return client

    return create_signed_in_client


@pytest.fixture
async def student(create_client):
    return await create_client(Role.STUDENT)


@pytest.fixture
async def other_student(create_client):
    return await create_client(Role.STUDENT)


@pytest.fixture
async def offer_holder(create_client):
    return await create_client(Role.OFFER_HOLDER)


@pytest.fixture
async def staff(create_client):
    return await create_client(Role.STAFF)


@pytest.fixture
async def advisor(create_client):
    return await create_client(Role.ADVISOR)


@pytest.fixture
def run_command(database_url, context):
    """Return a function that runs the `shirube` executable, which needs its own event loop."""
    runner = CliRunner(env=build_environment(database_url))
    return lambda *arguments, **options: asyncio.to_thread(runner.invoke, cli, arguments, **options)
