"""Builds the ASGI application from the collaborators that an entry point provides."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from shirube.body_limit import BodyLimitMiddleware
from shirube.cache_control import NoStoreMiddleware
from shirube.context import AppContext, get_app_context
from shirube.error_handlers import register_error_handlers
from shirube.errors import ErrorResponse
from shirube.routers import ROUTERS


@asynccontextmanager
async def close_database_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await get_app_context(app).database.close()


def create_api() -> FastAPI:
    """Build the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Shirube",
        version=version("shirube"),
        lifespan=close_database_on_shutdown,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Refused"},
            "5XX": {"model": ErrorResponse, "description": "Unavailable"},
        },
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load their scripts from a third-party host.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    return app
