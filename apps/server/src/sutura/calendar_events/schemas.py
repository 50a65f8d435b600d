from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from sutura.calendar_events.models import MAX_EVENT_DURATION_MIN, MIN_EVENT_DURATION_MIN
from sutura.patient_identifiers.schemas import IdentifierCheckedRequest
from sutura.schemas import ApiModel, UserText
from sutura.surgical_sessions.schemas import Instant, SessionSummary, Title


class CalendarEventRequest(IdentifierCheckedRequest):
    title: Title
    start_at: Instant
    duration_min: int = Field(ge=MIN_EVENT_DURATION_MIN, le=MAX_EVENT_DURATION_MIN)
    note: Annotated[UserText, Field(max_length=2000)] = ""


class CalendarEventResponse(ApiModel):
    kind: Literal["event"] = "event"
    id: UUID
    title: str
    start_at: datetime
    duration_min: int
    note: str


class CalendarEntry(RootModel[SessionSummary | CalendarEventResponse]):
    """A session or a private event, discriminated by kind."""
