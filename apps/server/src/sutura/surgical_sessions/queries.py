from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.errors import NotFoundError
from sutura.groups.models import Group
from sutura.live_sessions.rooms import build_rejoin_condition
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.surgical_sessions.models import InviteResponse, SessionInvite, SurgicalSession
from sutura.surgical_sessions.schemas import SessionInviteResponse, SessionResponse, SessionSummary
from sutura.surgical_sessions.timing import build_active_condition, get_current_status
from sutura.surgical_sessions.visibility import (
    IS_ATTENDING,
    IS_VISIBLE_SESSION,
    build_participant_condition,
)
from sutura.users.models import Block, User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import VIEWER_ID, build_user_visibility

IS_OWN_SESSION = build_participant_condition(VIEWER_ID)
IS_VISIBLE_HOST = and_(User.id == SurgicalSession.host_id, build_user_visibility(VIEWER_ID))
IS_SESSION_INVITE = SessionInvite.session_id == SurgicalSession.id

# The arguments of build_session_summary. The statement must outer join User on IS_VISIBLE_HOST.
SUMMARY_COLUMNS = (
    SurgicalSession,
    USER_SUMMARY,
    select(func.count() + 1).where(IS_SESSION_INVITE, IS_ATTENDING).scalar_subquery(),
    select(SessionInvite.response)
    .where(IS_SESSION_INVITE, SessionInvite.user_id == VIEWER_ID)
    .scalar_subquery(),
)
SELECT_SUMMARY_ROWS = select(*SUMMARY_COLUMNS).select_from(SurgicalSession).outerjoin(User, IS_VISIBLE_HOST)
# Only the viewer's own blocks count, so that nobody learns of another user's.
HAS_BLOCKED_PARTICIPANT = (
    select(SessionInvite.user_id)
    .join(Block, Block.blocked_id == SessionInvite.user_id)
    .where(
        IS_SESSION_INVITE, IS_ATTENDING, Block.blocker_id == VIEWER_ID, SurgicalSession.host_id != VIEWER_ID
    )
    .exists()
)
SELECT_DETAIL_ROW = (
    SELECT_SUMMARY_ROWS.add_columns(
        Group.name, and_(build_rejoin_condition(VIEWER_ID), IS_OWN_SESSION), HAS_BLOCKED_PARTICIPANT
    )
    .outerjoin(Group, and_(Group.id == SurgicalSession.group_id, ~Group.hidden))
    .where(SurgicalSession.id == bindparam("session_id"), IS_VISIBLE_SESSION)
)
SELECT_INVITE_ROWS = (
    select(SessionInvite.user_id, SessionInvite.response, USER_SUMMARY)
    .outerjoin(User, and_(User.id == SessionInvite.user_id, build_user_visibility(VIEWER_ID)))
    .where(SessionInvite.session_id == bindparam("session_id"))
    .order_by(SessionInvite.created_at, SessionInvite.user_id)
)


def build_session_summary(
    session: SurgicalSession,
    host: UserSummary | None,
    participant_count: int,
    own_response: InviteResponse | None,
) -> SessionSummary:
    return SessionSummary(
        id=session.id,
        host_id=session.host_id,
        host=host,
        title=session.title,
        procedure=session.procedure,
        start_at=session.start_at,
        duration_min=session.duration_min,
        status=get_current_status(session, get_current_time()),
        group_id=session.group_id,
        participant_count=participant_count,
        own_response=own_response,
    )


async def get_visible_session(
    db_session: AsyncSession, *, session_id: UUID, viewer_id: UUID
) -> SessionResponse:
    parameters = {"session_id": session_id, "viewer_id": viewer_id}
    row = (await db_session.execute(SELECT_DETAIL_ROW, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("session", session_id)
    *summary_values, group_name, can_rejoin, has_blocked_participant = row
    summary = build_session_summary(*summary_values)
    invites = [
        SessionInviteResponse(user_id=user_id, user=user, response=response)
        for user_id, response, user in await db_session.execute(SELECT_INVITE_ROWS, parameters)
    ]
    return SessionResponse(
        **dict(summary),
        channel_name=row.SurgicalSession.channel_name,
        group_name=group_name,
        invitee_ids=[invite.user_id for invite in invites],
        invites=invites,
        can_rejoin=can_rejoin,
        has_blocked_participant=has_blocked_participant,
    )


async def list_sessions(
    db_session: AsyncSession, page_request: PageRequest, *conditions: ColumnElement[bool], viewer_id: UUID
) -> Page[SessionSummary]:
    return await fetch_page(
        db_session,
        SELECT_SUMMARY_ROWS.where(*conditions).params(viewer_id=viewer_id),
        page_request,
        sort_columns=(SurgicalSession.start_at, SurgicalSession.id),
        build_item=build_session_summary,
        is_descending=False,
    )


async def list_upcoming_sessions(
    db_session: AsyncSession, page_request: PageRequest, *, viewer_id: UUID
) -> Page[SessionSummary]:
    is_open = or_(build_active_condition(get_current_time()), build_rejoin_condition(VIEWER_ID))
    return await list_sessions(db_session, page_request, IS_OWN_SESSION, is_open, viewer_id=viewer_id)


async def list_group_sessions(
    db_session: AsyncSession, page_request: PageRequest, *, group_id: UUID, viewer_id: UUID
) -> Page[SessionSummary]:
    return await list_sessions(
        db_session,
        page_request,
        build_active_condition(get_current_time()),
        SurgicalSession.group_id == group_id,
        IS_VISIBLE_SESSION,
        viewer_id=viewer_id,
    )
