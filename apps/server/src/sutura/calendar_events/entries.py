"""Lists a user's sessions and private events together."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.calendar_events.models import MAX_EVENT_DURATION_MIN, CalendarEvent
from sutura.calendar_events.schemas import CalendarEntry, CalendarEventResponse
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.surgical_sessions.models import SessionStatus, SurgicalSession
from sutura.surgical_sessions.queries import (
    IS_OWN_SESSION,
    IS_VISIBLE_HOST,
    SUMMARY_COLUMNS,
    build_session_summary,
)
from sutura.surgical_sessions.timing import build_ends_after_condition
from sutura.users.models import User

EVENT_END_AT = CalendarEvent.start_at + CalendarEvent.duration_min * timedelta(minutes=1)


async def list_calendar_entries(
    db_session: AsyncSession,
    page_request: PageRequest,
    *,
    owner_id: UUID,
    ends_after: datetime,
    starts_before: datetime | None,
) -> Page[CalendarEntry]:
    entries = union_all(
        select(SurgicalSession.id, SurgicalSession.start_at).where(
            IS_OWN_SESSION,
            SurgicalSession.status != SessionStatus.CANCELLED,
            build_ends_after_condition(ends_after),
        ),
        select(CalendarEvent.id, CalendarEvent.start_at).where(
            CalendarEvent.owner_id == owner_id,
            CalendarEvent.start_at > ends_after - timedelta(minutes=MAX_EVENT_DURATION_MIN),
            ends_after < EVENT_END_AT,
        ),
    ).subquery()
    statement = (
        select(CalendarEvent, *SUMMARY_COLUMNS)
        .select_from(entries)
        .outerjoin(CalendarEvent, CalendarEvent.id == entries.c.id)
        .outerjoin(SurgicalSession, SurgicalSession.id == entries.c.id)
        .outerjoin(User, IS_VISIBLE_HOST)
    )
    if starts_before:
        statement = statement.where(entries.c.start_at < starts_before)
    return await fetch_page(
        db_session,
        statement.params(viewer_id=owner_id),
        page_request,
        sort_columns=(entries.c.start_at, entries.c.id),
        build_item=lambda event, *summary_values: CalendarEntry(
            CalendarEventResponse.model_validate(event) if event else build_session_summary(*summary_values)
        ),
        is_descending=False,
    )
