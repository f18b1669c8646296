"""Optimistic concurrency: a request names the version of the record that its sender read."""

from typing import Annotated

from pydantic import Field

from shirube.errors import ConflictError

INITIAL_VERSION = 1
MAX_POSTGRESQL_INTEGER = 2**31 - 1

Version = Annotated[int, Field(ge=0, le=MAX_POSTGRESQL_INTEGER)]


class VersionConflictError(ConflictError):
    code = "version_conflict"


def validate_version(requested_version: int | None, current_version: int) -> None:
    """A request without a version applies to the current one."""
    if requested_version is not None and requested_version != current_version:
        raise VersionConflictError(
            f"version={requested_version} is not the current version={current_version}"
        )
