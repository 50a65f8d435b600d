from collections.abc import Iterable, Mapping
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any

from sutura.patient_identifiers.schemas import IdentifierMatchResponse
from sutura.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    FORBIDDEN = auto()
    CONFLICT = auto()
    RATE_LIMITED = auto()
    REQUEST_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    INVALID_TOKEN = auto()
    INVALID_CREDENTIALS = auto()
    INCORRECT_PASSWORD = auto()
    CODE_REQUIRED = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    MAIL_UNAVAILABLE = auto()
    ACCOUNT_SUSPENDED = auto()
    PROFILE_REQUIRED = auto()
    VERIFICATION_REQUIRED = auto()
    STAFF_REQUIRED = auto()

    IMAGE_TOO_LARGE = auto()
    IMAGE_RESOLUTION_TOO_HIGH = auto()
    PDF_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    UNREADABLE_IMAGE = auto()
    MEDIA_NOT_ATTACHABLE = auto()
    INVALID_MEDIA_COMBINATION = auto()
    STORAGE_UNAVAILABLE = auto()

    PATIENT_IDENTIFIER_DETECTED = auto()
    USER_UNAVAILABLE = auto()
    USER_NOT_VERIFIED = auto()
    MEMBERSHIP_REQUIRED = auto()
    OWNER_CANNOT_LEAVE = auto()
    PRIVATE_GROUP_HAS_POSTS = auto()
    INVALID_NPI = auto()
    VERIFICATION_ALREADY_SUBMITTED = auto()
    ALREADY_DECIDED = auto()

    CONVERSATION_MEMBER_LIMIT_EXCEEDED = auto()

    PARTICIPANT_LIMIT_EXCEEDED = auto()
    SESSION_START_IN_PAST = auto()
    SESSION_NOT_OPEN = auto()
    SESSION_CLOSED = auto()
    MEDIA_SERVER_UNAVAILABLE = auto()

    CASE_DATE_IN_FUTURE = auto()
    CASE_VERSION_CONFLICT = auto()
    LOGBOOK_TOO_LARGE = auto()
    LOGBOOK_UNREADABLE = auto()
    LOGBOOK_EMPTY = auto()


class FieldError(ApiModel):
    field: str
    message: str


class ErrorDetails(ApiModel):
    field_errors: list[FieldError] = []
    identifier_matches: list[IdentifierMatchResponse] = []


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    details: ErrorDetails


class ApiError(Exception):
    """A refusal. message is for programmers; the apps map code to the user's words."""

    status = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(self, code: ErrorCode, message: str, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.response = ErrorResponse(code=code, message=message, details=details or ErrorDetails())


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The record does not exist, or the current user may not see it."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, record_name: str, record_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{record_name} {record_id} was not found")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class ContentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnsupportedMediaTypeError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldError(InvalidInputError):
    """field is the name in JSON of the request field that a service refuses."""

    def __init__(self, field: str, message: str) -> None:
        details = ErrorDetails(field_errors=[FieldError(field=field, message=message)])
        super().__init__(ErrorCode.INVALID_REQUEST, message, details)


class SchemaValidationError(InvalidInputError):
    """Pydantic's errors without their input, which may hold a password or patient text."""

    def __init__(self, errors: Iterable[Mapping[str, Any]]) -> None:
        # The first element of loc is the part of the request, or the type of the event.
        field_errors = [
            FieldError(field=".".join(map(str, error["loc"][1:])), message=error["msg"]) for error in errors
        ]
        super().__init__(
            ErrorCode.INVALID_REQUEST, "request validation failed", ErrorDetails(field_errors=field_errors)
        )


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
