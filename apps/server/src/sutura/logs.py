import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def summarize_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Keep an exception's type and stack. Drop its message, in which drivers quote users' values."""
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if error:
        frames = traceback.extract_tb(error.__traceback__)
        event["exception_type"] = type(error).__qualname__
        event["stack"] = [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames]
    return event


def configure_logging() -> None:
    """Write Sutura's events, and the warnings of libraries, as one JSON object per line."""
    processors: list[structlog.typing.Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        summarize_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer])
    handler = logging.StreamHandler()
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors))
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
