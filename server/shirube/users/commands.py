import typer
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.commands import run_with_session
from shirube.settings import Settings
from shirube.users import service
from shirube.users.email_address import normalize_email, require_university_domain
from shirube.users.models import Role, User

commands = typer.Typer()


@commands.command()
def grant_role(email: str, role: Role) -> None:
    """Give ROLE to the user with EMAIL, creating the user if needed."""
    try:
        normalized_email = normalize_email(email)
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="EMAIL") from error

    async def update_user(session: AsyncSession) -> User:
        require_university_domain(normalized_email, Settings())
        return await service.grant_role(session, normalized_email, role)

    user = run_with_session(update_user)
    typer.echo(f"{user.email} has role {user.role}")
