import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sutura.metrics import REQUEST_DURATION

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs and times each request by route name, since paths and query strings can hold users' text.

    It also catches unhandled exceptions, which Uvicorn would otherwise log with their message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None

        async def record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        except Exception:
            logger.exception("request_failed")

        route_name = getattr(scope.get("route"), "name", "unmatched")
        duration_seconds = time.perf_counter() - start_time
        REQUEST_DURATION.labels(route_name, status_code).observe(duration_seconds)
        logger.info(
            "request_completed",
            method=scope["method"],
            route=route_name,
            status_code=status_code,
            duration_ms=round(duration_seconds * 1000, 1),
        )
