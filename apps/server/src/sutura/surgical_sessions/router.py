from uuid import UUID

from fastapi import APIRouter, Depends, Response, status

from sutura.auth.dependencies import CurrentUser, VerifiedProvider
from sutura.context import Context, DatabaseSession
from sutura.downloads import build_download_headers
from sutura.pagination import Page, PageQuery
from sutura.rate_limits import RateLimit
from sutura.surgical_sessions import invites, queries, service
from sutura.surgical_sessions.calendar_file import render_calendar_file
from sutura.surgical_sessions.schemas import (
    SessionCreateRequest,
    SessionReplyRequest,
    SessionResponse,
    SessionSummary,
    SessionUpdateRequest,
)
from sutura.surgical_sessions.visibility import load_visible_session

# Each save can mail every invitee.
SCHEDULING_LIMIT = RateLimit("scheduling_per_host", max_count=60, window_minutes=60)

router = APIRouter(tags=["surgical_sessions"])


async def limit_scheduling_rate(current_user: VerifiedProvider, context: Context) -> None:
    await context.rate_limiter.enforce_limit(SCHEDULING_LIMIT, current_user.id)


@router.get("/sessions/upcoming")
async def list_upcoming_sessions(
    page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[SessionSummary]:
    """The sessions that the user hosts or has not declined, until they end, soonest first.

    One that overruns stays listed, with the status `ended`, for as long as the user can rejoin its call.
    """
    return await queries.list_upcoming_sessions(db_session, page_request, viewer_id=current_user.id)


@router.get("/groups/{group_id}/sessions")
async def list_group_sessions(
    group_id: UUID, page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[SessionSummary]:
    return await queries.list_group_sessions(
        db_session, page_request, group_id=group_id, viewer_id=current_user.id
    )


@router.post("/sessions", status_code=status.HTTP_201_CREATED, dependencies=[Depends(limit_scheduling_rate)])
async def create_session(
    body: SessionCreateRequest, current_user: VerifiedProvider, db_session: DatabaseSession
) -> SessionResponse:
    session = await service.create_session(db_session, body, host_id=current_user.id)
    return await queries.get_visible_session(db_session, session_id=session.id, viewer_id=current_user.id)


@router.get("/sessions/{session_id}")
async def get_session(
    session_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> SessionResponse:
    return await queries.get_visible_session(db_session, session_id=session_id, viewer_id=current_user.id)


@router.patch("/sessions/{session_id}", dependencies=[Depends(limit_scheduling_rate)])
async def update_session(
    session_id: UUID, body: SessionUpdateRequest, current_user: VerifiedProvider, db_session: DatabaseSession
) -> SessionResponse:
    session = await service.lock_hosted_session(db_session, session_id=session_id, host_id=current_user.id)
    await service.update_session(db_session, session, body)
    return await queries.get_visible_session(db_session, session_id=session_id, viewer_id=current_user.id)


@router.post("/sessions/{session_id}/cancel")
async def cancel_session(
    session_id: UUID, current_user: VerifiedProvider, db_session: DatabaseSession
) -> SessionResponse:
    session = await service.lock_hosted_session(db_session, session_id=session_id, host_id=current_user.id)
    await service.cancel_session(db_session, session)
    return await queries.get_visible_session(db_session, session_id=session_id, viewer_id=current_user.id)


@router.put("/sessions/{session_id}/response")
async def reply_to_session(
    session_id: UUID, body: SessionReplyRequest, current_user: CurrentUser, db_session: DatabaseSession
) -> SessionResponse:
    await invites.reply_to_session(db_session, body.response, session_id=session_id, user_id=current_user.id)
    return await queries.get_visible_session(db_session, session_id=session_id, viewer_id=current_user.id)


@router.get(
    "/sessions/{session_id}/calendar-file",
    response_class=Response,
    responses={status.HTTP_200_OK: {"content": {"text/calendar": {}}}},
)
async def download_calendar_file(
    session_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> Response:
    session = await load_visible_session(db_session, session_id=session_id, viewer_id=current_user.id)
    return Response(
        render_calendar_file(session),
        media_type="text/calendar",
        headers=build_download_headers("sutura-session.ics"),
    )
