import pytest


@pytest.mark.parametrize(("answer", "expected_status"), [("y\n", 401), ("n\n", 200)])
async def test_account_is_deleted_only_after_confirmation(
    run_command, student, answer, expected_status
):
    await run_command("delete-account", student.user.email.upper(), input=answer)

    assert (await student.get("/me")).status_code == expected_status


async def test_unknown_address_is_reported(run_command):
    result = await run_command("delete-account", "nobody@example.ac.jp", input="y\n")

    assert result.exit_code == 1
    assert "email=nobody@example.ac.jp has no account" in result.output
