import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.account_deletion import service
from shirube.commands import parse_email_argument, run_with_session
from shirube.errors import NotFoundError
from shirube.users.models import User

commands = typer.Typer()


@commands.command()
def delete_account(email: str) -> None:
    """Delete the account of EMAIL, for a user who asks by mail."""
    normalized_email = parse_email_argument(email)

    async def delete_user(session: AsyncSession) -> None:
        async with session.begin():
            user_id = await session.scalar(select(User.id).where(User.email == normalized_email))
        if user_id is None:
            raise NotFoundError(f"email={normalized_email} has no account")
        await service.delete_account(session, user_id)

    typer.confirm(f"Permanently delete the account of {normalized_email}?", abort=True)
    run_with_session(delete_user)
    typer.echo(f"{normalized_email} is deleted")
