from sqlalchemy import select

from shirube.users.models import Role, User


async def test_grant_role_creates_the_user(run_command, session):
    await run_command("grant-role", "Clerk@example.ac.jp", "staff")

    rows = await session.execute(select(User.email, User.role))
    assert rows.all() == [("clerk@example.ac.jp", Role.STAFF)]


async def test_grant_role_refuses_an_address_that_cannot_sign_in(run_command):
    result = await run_command("grant-role", "clerk@example.com", "staff")

    assert result.exit_code == 1
    assert "domain=example.com" in result.output


async def test_grant_role_refuses_to_demote_the_last_staff_user(run_command, staff):
    result = await run_command("grant-role", staff.user.email, "student")

    assert result.exit_code == 1
    assert "last user with role=staff" in result.output
