import typer
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.commands import parse_email_argument, run_with_session
from shirube.settings import Settings
from shirube.users import roles
from shirube.users.email_address import require_university_domain
from shirube.users.models import Role, User

commands = typer.Typer()


@commands.command()
def grant_role(email: str, role: Role) -> None:
    """Give ROLE to the user with EMAIL, creating the user if needed."""
    normalized_email = parse_email_argument(email)

    async def update_user(session: AsyncSession) -> User:
        require_university_domain(normalized_email, Settings())
        return await roles.grant_role(session, normalized_email, role)

    user = run_with_session(update_user)
    typer.echo(f"{user.email} has role {user.role}")
