"""Turns a client's frame into the server's answer."""

import json
from uuid import UUID

import structlog
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from sutura.chat.events import MessageStatusEvent
from sutura.chat.sending import Sender, send_message
from sutura.context import AppContext
from sutura.errors import (
    ApiError,
    ErrorCode,
    SchemaValidationError,
    ServiceUnavailableError,
)
from sutura.realtime.frame_limiter import FrameLimiter
from sutura.realtime.protocol import ClientEvent, PingEvent, PongEvent
from sutura.schemas import ApiModel

logger = structlog.get_logger()


class AnswerableFrame(ApiModel):
    """The part of a refused frame that a message.status needs."""

    client_id: UUID


def convert_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ValidationError):
        return SchemaValidationError(error.errors())
    logger.error("socket_operation_failed", exc_info=error)
    if isinstance(error, OperationalError | PoolTimeoutError):
        return ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL is unavailable")
    return ApiError(ErrorCode.INTERNAL_ERROR, "unhandled exception")


def build_refusal(frame: str | bytes, error: ApiError) -> MessageStatusEvent:
    try:
        # Pydantic's own parser refuses the whole frame when its text holds a lone surrogate.
        client_id = AnswerableFrame.model_validate(json.loads(frame)).client_id
    except (ValueError, RecursionError):
        raise error from None
    return MessageStatusEvent(client_id=client_id, status="failed", error=error.response)


async def answer_frame(
    context: AppContext, frame_limiter: FrameLimiter, sender: Sender, frame: str | bytes
) -> MessageStatusEvent | PongEvent:
    """Return the answer to frame. Raise ApiError for a refused frame that has no clientId to answer to."""
    try:
        frame_limiter.enforce_limit(context.settings, sender.user.id)
        event = ClientEvent.model_validate_json(frame).root
        if isinstance(event, PingEvent):
            return PongEvent()
        message = await send_message(context, sender, event)
    except Exception as error:
        return build_refusal(frame, convert_error(error))
    return MessageStatusEvent(client_id=event.client_id, status="sent", message=message)
