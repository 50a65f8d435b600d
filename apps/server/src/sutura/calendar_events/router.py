from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from sutura.auth.dependencies import VerifiedProvider
from sutura.calendar_events import entries, service
from sutura.calendar_events.schemas import CalendarEntry, CalendarEventRequest, CalendarEventResponse
from sutura.context import DatabaseSession
from sutura.pagination import Page, PageQuery
from sutura.surgical_sessions.schemas import Instant

router = APIRouter(tags=["calendar_events"])


@router.get("/calendar")
async def list_calendar_entries(
    page_request: PageQuery,
    current_user: VerifiedProvider,
    db_session: DatabaseSession,
    ends_after: Annotated[Instant, Query(alias="endsAfter")],
    starts_before: Annotated[Instant | None, Query(alias="startsBefore")] = None,
) -> Page[CalendarEntry]:
    """The entries that overlap the interval, soonest first, without cancelled and declined sessions."""
    return await entries.list_calendar_entries(
        db_session, page_request, owner_id=current_user.id, ends_after=ends_after, starts_before=starts_before
    )


@router.get("/calendar/events/{event_id}")
async def get_calendar_event(
    event_id: UUID, current_user: VerifiedProvider, db_session: DatabaseSession
) -> CalendarEventResponse:
    event = await service.get_own_event(db_session, event_id=event_id, owner_id=current_user.id)
    return CalendarEventResponse.model_validate(event)


@router.put("/calendar/events/{event_id}")
async def save_calendar_event(
    event_id: UUID, body: CalendarEventRequest, current_user: VerifiedProvider, db_session: DatabaseSession
) -> CalendarEventResponse:
    """Create or replace an event. The client generates event_id, so a retry cannot create a second one."""
    event = await service.save_event(db_session, body, event_id=event_id, owner_id=current_user.id)
    return CalendarEventResponse.model_validate(event)


@router.delete("/calendar/events/{event_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_calendar_event(
    event_id: UUID, current_user: VerifiedProvider, db_session: DatabaseSession
) -> None:
    await service.delete_event(db_session, event_id=event_id, owner_id=current_user.id)
