import re
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from pydantic import HttpUrl, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from shirube.commands import run_with_session
from shirube.events.models import HostBody
from shirube.feeds import registry
from shirube.feeds.fetching import fetch_url, read_file
from shirube.feeds.importing import import_items
from shirube.feeds.parsing import parse_in_subprocess
from shirube.feeds.schemas import FeedRead, ImportOutcome, ImportResult
from shirube.settings import Settings

commands = typer.Typer()

HostBodyOption = Annotated[HostBody, typer.Option(help="The host of the events and articles.")]


def normalize_url(text: str) -> str:
    try:
        return str(HttpUrl(re.sub(r"(?i)^webcal://", "https://", text.strip())))
    except ValidationError as error:
        raise typer.BadParameter("URL must be a valid http, https or webcal address") from error


def format_result(result: ImportResult) -> str:
    if result.outcome is ImportOutcome.FAILED:
        return f"failed: {result.error_detail}"
    if result.outcome is ImportOutcome.NOT_MODIFIED:
        return "not modified"
    lines = [
        f"created {result.created_count}, updated {result.updated_count}, "
        f"unchanged {result.unchanged_count}, skipped {result.skipped_count}, "
        f"withdrawn {result.withdrawn_count}, awaiting decision {result.awaiting_decision_count}",
        *(
            f"  skipped {item.title or '(untitled)'}: {item.detail}"
            for item in result.skipped_items
        ),
    ]
    return "\n".join(lines)


@commands.command()
def add_feed(url: str, host_body: HostBodyOption) -> None:
    """Register the feed at URL. The running server polls it every 15 minutes."""
    source = normalize_url(url)
    feed = run_with_session(lambda session: registry.register_feed(session, source, host_body))
    typer.echo(f"registered feed {feed.id}")


@commands.command()
def list_feeds() -> None:
    """List the registered feeds, each with its last result."""
    feeds = [FeedRead.model_validate(feed) for feed in run_with_session(registry.list_feeds)]
    if not feeds:
        typer.echo("no feed is registered")
    for feed in feeds:
        typer.echo(f"{feed.id}  {feed.host_body}  {feed.url}")
        if result := feed.last_result:
            typer.echo(f"  {result.checked_at:%Y-%m-%d %H:%M} UTC  {format_result(result)}")
        else:
            typer.echo("  not polled yet")


@commands.command()
def remove_feed(id_or_url: str) -> None:
    """Stop polling a feed. Its events and articles stay."""
    try:
        reference: UUID | str = UUID(id_or_url)
    except ValueError:
        reference = normalize_url(id_or_url)
    feed = run_with_session(lambda session: registry.unregister_feed(session, reference))
    typer.echo(f"removed feed {feed.id}")


@commands.command()
def import_feed(path_or_url: str, host_body: HostBodyOption) -> None:
    """Import a feed once, and print what was created, updated and skipped."""
    is_url = "://" in path_or_url
    source = normalize_url(path_or_url) if is_url else str(Path(path_or_url).resolve())

    async def import_source(session: AsyncSession) -> ImportResult:
        time_zone = Settings().time_zone
        document = await (fetch_url(source, {}) if is_url else read_file(source))
        parsed_feed = await parse_in_subprocess(document, time_zone)
        feed = await registry.get_or_create_feed(session, source, host_body)
        result = await import_items(session, feed.id, parsed_feed, time_zone)
        await session.commit()
        return result

    typer.echo(format_result(run_with_session(import_source)))
