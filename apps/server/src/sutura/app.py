import gc
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware
from starlette.types import ASGIApp

from sutura.config import API_PATH_PREFIX, Settings
from sutura.context import AppContext, open_context
from sutura.error_handlers import register_error_handlers
from sutura.integrations.container import Integrations
from sutura.middleware.request_log import RequestLogMiddleware
from sutura.middleware.security_headers import SecurityHeadersMiddleware
from sutura.routes import api_router

MAX_JSON_BODY_SIZE_BYTES = 128 * 1024


def create_app(
    settings: Settings, integrations: Integrations, extra_routers: Sequence[APIRouter] = ()
) -> ASGIApp:
    @asynccontextmanager
    async def provide_context(_app: FastAPI) -> AsyncIterator[dict[str, AppContext]]:
        async with open_context(settings, integrations) as context:
            # A full collection would otherwise traverse every imported object, and stall all requests.
            gc.freeze()
            yield {"context": context}

    app = FastAPI(lifespan=provide_context, max_body_size=MAX_JSON_BODY_SIZE_BYTES, openapi_url=None)
    app.include_router(api_router, prefix=API_PATH_PREFIX)
    for router in extra_routers:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(
        GZipMiddleware,
        compresslevel=4,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
    )

    # The 413 of max_body_size bypasses add_middleware, so these wrap the application.
    return CORSMiddleware(
        SecurityHeadersMiddleware(RequestLogMiddleware(app)),
        allow_origins=[settings.web_app_url, *settings.cors_origins],
        allow_methods=["GET", "POST", "PUT", "PATCH", "DELETE"],
        allow_headers=["Authorization", "Content-Type"],
    )
