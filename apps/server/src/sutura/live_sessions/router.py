from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request, status

from sutura.auth.dependencies import CurrentUser
from sutura.context import Context, DatabaseSession
from sutura.live_sessions import service
from sutura.live_sessions.schemas import SessionJoinResponse

router = APIRouter(tags=["live_sessions"])
webhook_router = APIRouter(tags=["live_sessions"])


@router.post("/sessions/{session_id}/join")
async def join_session(
    session_id: UUID, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> SessionJoinResponse:
    return await service.join_session(
        db_session, context.integrations.media_server, session_id=session_id, user=current_user
    )


@router.post("/sessions/{session_id}/end", status_code=status.HTTP_204_NO_CONTENT)
async def end_session(session_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    """The host's confirmed Leave. Other participants leave by disconnecting from the media server."""
    await service.end_session(db_session, session_id=session_id, user_id=current_user.id)


@webhook_router.post("/media-server/events", status_code=status.HTTP_204_NO_CONTENT)
async def receive_room_event(
    request: Request, context: Context, authorization: Annotated[str, Header()] = ""
) -> None:
    event = context.integrations.media_server.parse_event(await request.body(), authorization)
    await service.handle_room_event(context, event)
