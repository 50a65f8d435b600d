"""Prints the OpenAPI document: `python -m sutura.openapi`."""

import json
from importlib.metadata import version
from typing import Any

from fastapi.openapi.utils import get_openapi

from sutura.config import API_PATH_PREFIX
from sutura.realtime.openapi import event_router
from sutura.routes import api_router


def build_openapi_document() -> dict[str, Any]:
    return get_openapi(
        title="Sutura API",
        version=version("sutura"),
        servers=[{"url": API_PATH_PREFIX}],
        routes=api_router.routes,
        webhooks=event_router.routes,
    )


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
