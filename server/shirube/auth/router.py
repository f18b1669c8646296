from typing import Annotated

from fastapi import APIRouter, Header, Query, Request, Response
from fastapi.responses import HTMLResponse

from shirube.auth import service
from shirube.auth.dependencies import CurrentCaller
from shirube.auth.messages import render_link_page
from shirube.auth.schemas import SignInLinkRequest, SignInResult, SignInVerification
from shirube.auth.sessions import end_session
from shirube.context import Context, Session
from shirube.localization import Locale

router = APIRouter(tags=["auth"])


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


@router.get("/sign-in/verify", include_in_schema=False)
async def get_link_page(
    context: Context,
    token: Annotated[str, Query(max_length=200)] = "",
    accept_language: Annotated[str, Header()] = "",
) -> HTMLResponse:
    """Consume nothing, because mail scanners open links before the user does."""
    locale = Locale.JA if accept_language.startswith("ja") else Locale.EN
    return HTMLResponse(
        render_link_page(locale, token, str(context.settings.website_url)),
        headers={"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"},
    )
