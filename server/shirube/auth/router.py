from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import HTMLResponse

from shirube.auth import service
from shirube.auth.dependencies import CurrentCaller
from shirube.auth.messages import render_link_page
from shirube.auth.purge import purge_expired_credentials
from shirube.auth.schemas import SignInLinkRequest, SignInResult, SignInVerification
from shirube.auth.sessions import end_session
from shirube.context import Context, Session
from shirube.periodic import create_periodic_lifespan
from shirube.site.dependencies import PageLocale

PURGE_INTERVAL = timedelta(minutes=15)

router = APIRouter(
    tags=["auth"], lifespan=create_periodic_lifespan(purge_expired_credentials, PURGE_INTERVAL)
)


@router.post("/auth/link", status_code=202, response_class=Response)
async def send_sign_in_link(
    body: SignInLinkRequest, request: Request, session: Session, context: Context
) -> None:
    ip_address = request.client.host if request.client else ""
    await service.send_sign_in_link(session, context, body, ip_address)


@router.post("/auth/verify")
async def verify_sign_in(
    body: SignInVerification, session: Session, context: Context
) -> SignInResult:
    return await service.verify_sign_in(session, context.settings, body)


@router.delete("/auth/session", status_code=204)
async def sign_out(caller: CurrentCaller, session: Session) -> None:
    await end_session(session, caller.session_id)


@router.get(service.SIGN_IN_LINK_PATH, include_in_schema=False)
async def get_link_page(
    context: Context,
    locale: PageLocale,
    token: Annotated[str, Query(max_length=200)] = "",
) -> HTMLResponse:
    """Consume nothing, because mail scanners open links before the user does."""
    return HTMLResponse(
        render_link_page(locale, token, str(context.settings.website_url)),
        headers={"Referrer-Policy": "no-referrer"},
    )
