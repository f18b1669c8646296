"""Authentication and authorization for routes."""

from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shirube.auth.sessions import Caller, authenticate_token
from shirube.context import get_app_context
from shirube.errors import ForbiddenError, UnauthorizedError
from shirube.flags.models import Feature
from shirube.users.models import CONSOLE_ROLES, Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


class FeatureDisabledError(ForbiddenError):
    code = "feature_disabled"


async def get_caller(request: Request, credentials: BearerCredentials) -> Caller:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return await authenticate_token(get_app_context(request.app), credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


def require_role(*roles: Role) -> Any:  # noqa: ANN401 - the return type of fastapi.Depends
    async def check_role(caller: CurrentCaller) -> Caller:
        if caller.user.role not in roles:
            raise ForbiddenError(f"role={caller.user.role} is not one of {', '.join(roles)}")
        return caller

    return Depends(check_role)


def require_feature(feature: Feature) -> Any:  # noqa: ANN401 - the return type of fastapi.Depends
    async def check_feature(caller: CurrentCaller) -> None:
        if feature in caller.disabled_features:
            raise FeatureDisabledError(f"feature={feature} is disabled")

    return Depends(check_feature)


ConsoleCaller = Annotated[Caller, require_role(*sorted(CONSOLE_ROLES))]
StaffCaller = Annotated[Caller, require_role(Role.STAFF)]
