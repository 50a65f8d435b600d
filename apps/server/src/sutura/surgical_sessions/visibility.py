from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import IdExpression
from sutura.errors import NotFoundError
from sutura.groups.visibility import select_joined_group_ids
from sutura.surgical_sessions.models import InviteResponse, SessionInvite, SessionRemoval, SurgicalSession
from sutura.users.visibility import VIEWER_ID, build_verified_condition, select_blocked_user_ids

IS_ATTENDING = SessionInvite.response != InviteResponse.DECLINED


def build_participant_condition(user_id: IdExpression) -> ColumnElement[bool]:
    """Whether the user may join the call: the host, or an invitee who has not declined."""
    # Unlike an OR, a union lets a list start from the user's own rows in each index.
    session_ids = union_all(
        select(SurgicalSession.id)
        .where(SurgicalSession.host_id == user_id)
        .correlate_except(SurgicalSession),
        select(SessionInvite.session_id)
        .where(SessionInvite.user_id == user_id, IS_ATTENDING)
        .correlate_except(SessionInvite),
    )
    return and_(
        SurgicalSession.id.in_(session_ids), SurgicalSession.host_id.not_in(select_blocked_user_ids(user_id))
    )


def build_session_visibility(viewer_id: IdExpression) -> ColumnElement[bool]:
    is_invited = (
        exists()
        .where(SessionInvite.session_id == SurgicalSession.id, SessionInvite.user_id == viewer_id)
        .correlate_except(SessionInvite)
    )
    is_uninvited = (
        exists()
        .where(SessionRemoval.session_id == SurgicalSession.id, SessionRemoval.user_id == viewer_id)
        .correlate_except(SessionRemoval)
    )
    has_group_access = and_(
        SurgicalSession.group_id.in_(select_joined_group_ids(viewer_id)),
        build_verified_condition(viewer_id),
        ~is_uninvited,
    )
    return and_(
        or_(SurgicalSession.host_id == viewer_id, is_invited, has_group_access),
        SurgicalSession.host_id.not_in(select_blocked_user_ids(viewer_id)),
    )


IS_VISIBLE_SESSION = build_session_visibility(VIEWER_ID)
SELECT_VISIBLE_SESSION = select(SurgicalSession).where(
    SurgicalSession.id == bindparam("session_id"), IS_VISIBLE_SESSION
)


async def load_visible_session(
    db_session: AsyncSession, *, session_id: UUID, viewer_id: UUID
) -> SurgicalSession:
    session = await db_session.scalar(
        SELECT_VISIBLE_SESSION, {"session_id": session_id, "viewer_id": viewer_id}
    )
    if session is None:
        raise NotFoundError("session", session_id)
    return session


async def lock_visible_session(
    db_session: AsyncSession, *, session_id: UUID, viewer_id: UUID
) -> SurgicalSession:
    """Every change of a session's status, time or participants happens under this row lock."""
    await db_session.execute(
        select(SurgicalSession.id).where(SurgicalSession.id == session_id).with_for_update(key_share=True)
    )
    # The previous holder of the lock may have uninvited the viewer, which only a new statement sees.
    return await load_visible_session(db_session, session_id=session_id, viewer_id=viewer_id)
