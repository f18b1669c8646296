"""The files and pages that the phone platforms and their stores require."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, JSONResponse

from shirube.auth.service import SIGN_IN_LINK_PATH
from shirube.context import Context
from shirube.errors import NotFoundError
from shirube.site.dependencies import PageLocale
from shirube.site.messages import render_account_deletion_page

router = APIRouter(tags=["site"], include_in_schema=False)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_app_links(context: Context) -> JSONResponse:
    settings = context.settings
    if not settings.apple_team_id:
        raise NotFoundError("SHIRUBE_APPLE_TEAM_ID is not set")
    association = {
        "appIDs": [f"{settings.apple_team_id}.{settings.ios_bundle_id}"],
        "components": [{"/": SIGN_IN_LINK_PATH}],
    }
    return JSONResponse({"applinks": {"details": [association]}})


@router.get("/.well-known/assetlinks.json")
async def get_android_app_links(context: Context) -> JSONResponse:
    settings = context.settings
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("SHIRUBE_ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.android_package,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return JSONResponse([statement])


@router.get("/delete-account")
async def get_account_deletion_page(context: Context, locale: PageLocale) -> HTMLResponse:
    page = render_account_deletion_page(locale, context.settings)
    return HTMLResponse(page, headers={"Vary": "Accept-Language"})
