import asyncio

import pytest
from typer.testing import CliRunner

from shirube.cli import cli
from tests.support.environment import build_environment


async def run_delete_account(database_url, email, answer):
    runner = CliRunner(env=build_environment(database_url))
    return await asyncio.to_thread(runner.invoke, cli, ["delete-account", email], input=answer)


@pytest.mark.parametrize(("answer", "expected_status"), [("y\n", 401), ("n\n", 200)])
async def test_account_is_deleted_only_after_confirmation(
    database_url, student, answer, expected_status
):
    await run_delete_account(database_url, student.user.email.upper(), answer)

    assert (await student.get("/me")).status_code == expected_status


async def test_unknown_address_is_reported(database_url):
    result = await run_delete_account(database_url, "nobody@example.ac.jp", "y\n")

    assert result.exit_code == 1
    assert "email=nobody@example.ac.jp has no account" in result.output
