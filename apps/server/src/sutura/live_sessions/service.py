from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.context import AppContext, commit_transaction, open_transaction
from sutura.database import has_row
from sutura.errors import ConflictError, ErrorCode, ForbiddenError
from sutura.integrations.media_server import MediaServer, RoomEvent
from sutura.live_sessions.models import Room, RoomParticipant
from sutura.live_sessions.rooms import (
    build_rejoin_condition,
    has_room_access,
    queue_room_closure,
    synchronize_room,
)
from sutura.live_sessions.schemas import ParticipantProfile, SessionJoinResponse
from sutura.surgical_sessions.announcements import publish_session_update
from sutura.surgical_sessions.models import (
    MAX_PARTICIPANT_COUNT,
    SessionStatus,
    SurgicalSession,
)
from sutura.surgical_sessions.service import lock_hosted_session
from sutura.surgical_sessions.timing import get_current_status, require_join_window
from sutura.surgical_sessions.visibility import lock_visible_session
from sutura.users.models import User


async def join_session(
    db_session: AsyncSession, media_server: MediaServer, *, session_id: UUID, user: User
) -> SessionJoinResponse:
    session = await lock_joinable_session(db_session, session_id=session_id, user_id=user.id)
    await commit_transaction(db_session)
    await media_server.create_room(session.channel_name, max_participant_count=MAX_PARTICIPANT_COUNT)

    # The session can have changed while the lock was released for the media server request.
    db_session.expire(session)
    session = await lock_joinable_session(db_session, session_id=session_id, user_id=user.id)
    is_host = session.host_id == user.id
    if is_host and get_current_status(session, get_current_time()) == SessionStatus.SCHEDULED:
        session.status = SessionStatus.LIVE
        await publish_session_update(db_session, session)

    participant = ParticipantProfile(
        id=user.id,
        display_name=user.display_name,
        photo_url=user.photo_url,
        is_verified=user.is_verified,
        is_host=is_host,
        join_index=await record_join(db_session, session_id=session_id, user_id=user.id),
    )
    credentials = media_server.create_credentials(
        session.channel_name, user_id=user.id, metadata=participant.model_dump_json()
    )
    return SessionJoinResponse(
        channel_name=session.channel_name,
        server_url=credentials.server_url,
        token=credentials.token,
        participant=participant,
    )


async def lock_joinable_session(
    db_session: AsyncSession, *, session_id: UUID, user_id: UUID
) -> SurgicalSession:
    session = await lock_visible_session(db_session, session_id=session_id, viewer_id=user_id)
    if not await has_room_access(db_session, session_id=session_id, user_id=user_id):
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, f"user {user_id} is not a participant of session {session_id}"
        )
    if not await has_row(db_session, SurgicalSession.id == session_id, build_rejoin_condition(user_id)):
        require_join_window(session, get_current_time())
    return session


async def record_join(db_session: AsyncSession, *, session_id: UUID, user_id: UUID) -> int:
    """Return the user's join_index. The caller holds the session's row lock."""
    room_values = {"last_occupied_at": get_current_time(), "is_closed": False}
    await db_session.execute(
        insert(Room)
        .values(session_id=session_id, **room_values)
        .on_conflict_do_update(index_elements=[Room.session_id], set_=room_values)
    )
    participant = await db_session.get(RoomParticipant, (session_id, user_id))
    if participant is None:
        join_index = await db_session.scalar(
            select(func.count()).where(RoomParticipant.session_id == session_id)
        )
        participant = RoomParticipant(session_id=session_id, user_id=user_id, join_index=join_index)
        db_session.add(participant)
    return participant.join_index


async def end_session(db_session: AsyncSession, *, session_id: UUID, user_id: UUID) -> None:
    session = await lock_hosted_session(db_session, session_id=session_id, host_id=user_id)
    status = get_current_status(session, get_current_time())
    # A session that overruns has the status ENDED while its room is open.
    if status not in (SessionStatus.LIVE, SessionStatus.ENDED):
        raise ConflictError(ErrorCode.CONFLICT, f"session {session_id} has status {status}")
    session.status = SessionStatus.ENDED
    await publish_session_update(db_session, session)
    await queue_room_closure(db_session, session_id)


async def handle_room_event(context: AppContext, event: RoomEvent) -> None:
    if event.event_type not in ("participant_joined", "room_finished"):
        return
    async with open_transaction(context) as db_session:
        session_id = await db_session.scalar(
            select(SurgicalSession.id).where(SurgicalSession.channel_name == event.channel_name)
        )
    if session_id is None:
        return
    if event.event_type == "room_finished":
        await synchronize_room(context, session_id, empty_timeout=timedelta(0))
    else:
        # The media server renews each client's token, so a removed participant can connect again.
        await synchronize_room(context, session_id)
