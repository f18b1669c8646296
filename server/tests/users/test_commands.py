import asyncio

from sqlalchemy import select
from typer.testing import CliRunner

from shirube.cli import cli
from shirube.users.models import Role, User
from tests.support.environment import build_environment


async def run_grant_role(database_url, email, role="staff"):
    runner = CliRunner(env=build_environment(database_url))
    return await asyncio.to_thread(runner.invoke, cli, ["grant-role", email, role])


async def test_grant_role_creates_the_user(database_url, session):
    await run_grant_role(database_url, "Clerk@example.ac.jp")

    rows = await session.execute(select(User.email, User.role))
    assert rows.all() == [("clerk@example.ac.jp", Role.STAFF)]


async def test_grant_role_refuses_an_address_that_cannot_sign_in(database_url):
    result = await run_grant_role(database_url, "clerk@example.com")

    assert result.exit_code == 1
    assert "domain=example.com" in result.output


async def test_grant_role_refuses_to_demote_the_last_staff_user(database_url, staff):
    result = await run_grant_role(database_url, staff.user.email, "student")

    assert result.exit_code == 1
    assert "last user with role=staff" in result.output
