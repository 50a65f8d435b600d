from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.calendar_events.models import CalendarEvent
from sutura.calendar_events.schemas import CalendarEventRequest
from sutura.errors import NotFoundError
from sutura.patient_identifiers.service import require_no_identifiers


async def get_own_event(db_session: AsyncSession, *, event_id: UUID, owner_id: UUID) -> CalendarEvent:
    event = await db_session.scalar(
        select(CalendarEvent).where(CalendarEvent.id == event_id, CalendarEvent.owner_id == owner_id)
    )
    if event is None:
        raise NotFoundError("calendar event", event_id)
    return event


async def save_event(
    db_session: AsyncSession, request: CalendarEventRequest, *, event_id: UUID, owner_id: UUID
) -> CalendarEvent:
    require_no_identifiers(
        {"title": request.title, "note": request.note}, is_confirmed=request.confirm_no_identifiers
    )
    values = request.model_dump(exclude={"confirm_no_identifiers"}, by_alias=False)
    await db_session.execute(
        insert(CalendarEvent)
        .values(id=event_id, owner_id=owner_id, **values)
        .on_conflict_do_update(
            index_elements=[CalendarEvent.id], set_=values, where=CalendarEvent.owner_id == owner_id
        )
    )
    return await get_own_event(db_session, event_id=event_id, owner_id=owner_id)


async def delete_event(db_session: AsyncSession, *, event_id: UUID, owner_id: UUID) -> None:
    event = await get_own_event(db_session, event_id=event_id, owner_id=owner_id)
    await db_session.delete(event)
