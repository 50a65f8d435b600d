from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from sutura.errors import (
    ApiError,
    ErrorCode,
    ErrorDetails,
    ErrorResponse,
    SchemaValidationError,
    ServiceUnavailableError,
)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.response.model_dump(mode="json"), error.status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(SchemaValidationError(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail, details=ErrorDetails())
        return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_data_store_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("data_store_unavailable", exc_info=error)
        return build_error_response(
            ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL or Redis is unavailable")
        )

    # Starlette then raises the exception again, and RequestLogMiddleware logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "unhandled exception"))
