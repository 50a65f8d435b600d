from datetime import timedelta

from sqlalchemy import ColumnElement, Select, select

from sutura.clock import get_current_time
from sutura.context import AppContext, open_transaction
from sutura.push.service import record_reminder_pushes
from sutura.surgical_sessions.announcements import publish_session_update
from sutura.surgical_sessions.invites import list_invitee_ids
from sutura.surgical_sessions.mails import send_session_mails
from sutura.surgical_sessions.models import SessionInvite, SessionStatus, SurgicalSession
from sutura.surgical_sessions.timing import ACTIVE_STATUSES, SESSION_END_AT
from sutura.surgical_sessions.visibility import IS_ATTENDING
from sutura.sweeps import Sweep
from sutura.users.visibility import select_blocked_user_ids

REMINDER_LEAD_TIME = timedelta(minutes=15)
SESSION_BATCH_SIZE = 500


def select_due_sessions(*conditions: ColumnElement[bool]) -> Select[SurgicalSession]:
    return (
        select(SurgicalSession)
        .where(SurgicalSession.status.in_(ACTIVE_STATUSES), *conditions)
        .limit(SESSION_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )


async def record_session_reminders(context: AppContext) -> None:
    now = get_current_time()
    async with open_transaction(context) as db_session:
        sessions = await db_session.scalars(
            select_due_sessions(
                SurgicalSession.reminded_at.is_(None),
                SurgicalSession.start_at.between(now, now + REMINDER_LEAD_TIME),
            )
        )
        for session in sessions:
            session.reminded_at = now
            is_unblocked = SessionInvite.user_id.not_in(select_blocked_user_ids(session.host_id))
            invitee_ids = await list_invitee_ids(db_session, session, IS_ATTENDING, is_unblocked)
            await record_reminder_pushes(
                db_session, [session.host_id, *invitee_ids], session_id=session.id, start_at=session.start_at
            )


async def end_elapsed_sessions(context: AppContext) -> None:
    """A call that overruns is not cut, so this leaves the session's room open."""
    now = get_current_time()
    async with open_transaction(context) as db_session:
        sessions = await db_session.scalars(
            select_due_sessions(SurgicalSession.start_at < now, now >= SESSION_END_AT)
        )
        for session in sessions:
            session.status = SessionStatus.ENDED
            await publish_session_update(db_session, session)


SWEEPS = [
    Sweep(record_session_reminders, interval_seconds=20),
    Sweep(end_elapsed_sessions, interval_seconds=30),
    Sweep(send_session_mails, interval_seconds=15),
]
