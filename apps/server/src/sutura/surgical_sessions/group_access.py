from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.surgical_sessions.announcements import publish_session_update
from sutura.surgical_sessions.invites import remove_invitees
from sutura.surgical_sessions.models import SessionInvite, SurgicalSession
from sutura.surgical_sessions.service import lock_active_sessions


async def revoke_group_session_access(
    db_session: AsyncSession, user_id: UUID, *, group_id: UUID | None = None
) -> None:
    """Undo what the user did as a verified member of group_id, or of any group when it is None.

    They leave the sessions to which they added themselves, and the sessions that they host leave the group.
    """
    self_added_ids = select(SessionInvite.session_id).where(
        SessionInvite.user_id == user_id, SessionInvite.is_self_added
    )
    sessions = await lock_active_sessions(
        db_session,
        SurgicalSession.group_id == group_id if group_id else SurgicalSession.group_id.is_not(None),
        or_(SurgicalSession.host_id == user_id, SurgicalSession.id.in_(self_added_ids)),
    )
    for session in sessions:
        if session.host_id == user_id:
            session.group_id = None
        else:
            await remove_invitees(db_session, session, [user_id])
        await publish_session_update(db_session, session)
