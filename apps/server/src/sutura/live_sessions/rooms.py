"""Synchronizes the media server's rooms with the database.

A change is applied after its commit. If the media server is down then, the sweep applies it later.
"""

from collections.abc import Collection
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.context import AppContext, open_transaction, run_after_commit
from sutura.database import IdExpression, has_row
from sutura.live_sessions.models import Room, RoomParticipant
from sutura.realtime.events import SessionUpdatedEvent
from sutura.realtime.publisher import queue_event
from sutura.surgical_sessions.models import SurgicalSession
from sutura.surgical_sessions.timing import ACTIVE_STATUSES, get_current_status
from sutura.surgical_sessions.visibility import build_participant_condition
from sutura.users.models import User
from sutura.users.visibility import IS_ACTIVE_USER, VIEWER_ID

# A restart of the media server empties its rooms. The participants of an overrun have this long to return.
EMPTY_ROOM_TIMEOUT = timedelta(minutes=2)

SELECT_ROOM_ACCESS = select(
    exists().where(
        SurgicalSession.id == bindparam("session_id"),
        build_participant_condition(VIEWER_ID),
        exists().where(User.id == VIEWER_ID, IS_ACTIVE_USER),
    )
)


async def has_room_access(db_session: AsyncSession, *, session_id: UUID, user_id: UUID) -> bool:
    return bool(await db_session.scalar(SELECT_ROOM_ACCESS, {"session_id": session_id, "viewer_id": user_id}))


def build_rejoin_condition(user_id: IdExpression) -> ColumnElement[bool]:
    """Whether the user has joined the session's room, and it is still open."""
    return (
        exists()
        .where(
            Room.session_id == SurgicalSession.id,
            ~Room.is_closed,
            RoomParticipant.session_id == Room.session_id,
            RoomParticipant.user_id == user_id,
        )
        .correlate(SurgicalSession)
    )


async def queue_room_closure(db_session: AsyncSession, session_id: UUID) -> None:
    """Close the session's room, if it has one. Its participants are disconnected after the commit."""
    statement = update(Room).where(Room.session_id == session_id).values(is_closed=True)
    if await db_session.scalar(statement.returning(Room.session_id)):
        run_after_commit(db_session, partial(synchronize_room, session_id=session_id))


async def queue_room_access_check(db_session: AsyncSession, user_ids: Collection[UUID]) -> None:
    """After the commit, disconnect user_ids from each room to which they have lost access."""
    session_ids = await db_session.scalars(
        select(RoomParticipant.session_id).where(RoomParticipant.user_id.in_(user_ids)).distinct()
    )
    for session_id in session_ids:
        run_after_commit(db_session, partial(synchronize_room, session_id=session_id))


async def synchronize_room(
    context: AppContext, session_id: UUID, *, empty_timeout: timedelta = EMPTY_ROOM_TIMEOUT
) -> None:
    """Each step has its own transaction, so that no connection is held during a media server request."""
    async with open_transaction(context) as db_session:
        session = await db_session.get_one(SurgicalSession, session_id)
        is_open = await has_row(db_session, Room.session_id == session_id, ~Room.is_closed)

    if not is_open:
        await delete_room(context, session)
    elif user_ids := await context.integrations.media_server.list_participant_ids(session.channel_name):
        await synchronize_participants(context, session, user_ids)
    elif get_current_status(session, get_current_time()) not in ACTIVE_STATUSES:
        await close_empty_room(context, session_id, empty_timeout)


async def delete_room(context: AppContext, session: SurgicalSession) -> None:
    await context.integrations.media_server.delete_room(session.channel_name)
    async with open_transaction(context) as db_session:
        await db_session.execute(delete(Room).where(Room.session_id == session.id, Room.is_closed))


async def synchronize_participants(
    context: AppContext, session: SurgicalSession, connected_user_ids: Collection[UUID]
) -> None:
    async with open_transaction(context) as db_session:
        await db_session.execute(
            update(Room).where(Room.session_id == session.id).values(last_occupied_at=get_current_time())
        )
        revoked_user_ids = [
            user_id
            for user_id in connected_user_ids
            if not await has_room_access(db_session, session_id=session.id, user_id=user_id)
        ]
    for user_id in revoked_user_ids:
        await context.integrations.media_server.remove_participant(session.channel_name, user_id)


async def close_empty_room(context: AppContext, session_id: UUID, empty_timeout: timedelta) -> None:
    async with open_transaction(context) as db_session:
        room = await db_session.get(Room, session_id, with_for_update=True)
        if room is None or room.last_occupied_at > get_current_time() - empty_timeout:
            return
        user_ids = await db_session.scalars(
            select(RoomParticipant.user_id).where(RoomParticipant.session_id == session_id)
        )
        queue_event(db_session, user_ids.all(), SessionUpdatedEvent(session_id=session_id))
        await queue_room_closure(db_session, session_id)
