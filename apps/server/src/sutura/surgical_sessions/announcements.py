from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.notifications.models import NotificationKind
from sutura.notifications.service import notify_users
from sutura.push.models import PendingPush
from sutura.realtime.events import SessionUpdatedEvent
from sutura.realtime.publisher import queue_event
from sutura.surgical_sessions.models import SessionInvite, SessionMail, SessionMailKind, SurgicalSession

NOTIFICATION_KINDS = {
    SessionMailKind.INVITED: NotificationKind.SESSION_INVITED,
    SessionMailKind.RESCHEDULED: NotificationKind.SESSION_CHANGED,
    SessionMailKind.CHANGED: NotificationKind.SESSION_CHANGED,
    SessionMailKind.CANCELLED: NotificationKind.SESSION_CANCELLED,
}


async def publish_session_update(db_session: AsyncSession, session: SurgicalSession) -> None:
    invitee_ids = await db_session.scalars(
        select(SessionInvite.user_id).where(SessionInvite.session_id == session.id)
    )
    queue_event(db_session, [session.host_id, *invitee_ids], SessionUpdatedEvent(session_id=session.id))


async def discard_pending_reminders(db_session: AsyncSession, session: SurgicalSession) -> None:
    # A locked push is being sent, and waiting for it would let the relay delay the request.
    push_ids = (
        select(PendingPush.id).where(PendingPush.target_id == session.id).with_for_update(skip_locked=True)
    )
    await db_session.execute(delete(PendingPush).where(PendingPush.id.in_(push_ids)))


def record_mails(
    db_session: AsyncSession, session: SurgicalSession, recipient_ids: Collection[UUID], kind: SessionMailKind
) -> None:
    db_session.add_all(
        SessionMail(session_id=session.id, recipient_id=recipient_id, kind=kind)
        for recipient_id in recipient_ids
    )


async def notify_invitees(
    db_session: AsyncSession,
    session: SurgicalSession,
    invitee_ids: Collection[UUID],
    kind: SessionMailKind,
) -> None:
    await notify_users(
        db_session, invitee_ids, NOTIFICATION_KINDS[kind], actor_id=session.host_id, target_id=session.id
    )
    record_mails(db_session, session, invitee_ids, kind)
