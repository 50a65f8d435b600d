"""Sends the recorded session mails. No mail carries the session's title or procedure."""

from datetime import timedelta
from zoneinfo import ZoneInfo

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sutura.clock import get_current_time
from sutura.context import AppContext, open_transaction
from sutura.database import has_row
from sutura.errors import ServiceUnavailableError
from sutura.integrations.mail import Mail
from sutura.surgical_sessions.calendar_file import build_session_link
from sutura.surgical_sessions.models import (
    SessionInvite,
    SessionMail,
    SessionMailKind,
    SurgicalSession,
)
from sutura.surgical_sessions.timing import ACTIVE_STATUSES, get_current_status
from sutura.users.models import User
from sutura.users.visibility import build_user_visibility

MAIL_BATCH_SIZE = 50
# The delay doubles with each attempt, so 10 attempts span about 8 hours.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 10

SUBJECTS = {
    SessionMailKind.INVITED: "You’re invited to a session on Sutura",
    SessionMailKind.RESCHEDULED: "A session on Sutura has a new time",
    SessionMailKind.CHANGED: "A session on Sutura has changed",
    SessionMailKind.UNINVITED: "You’re no longer invited to a session on Sutura",
    SessionMailKind.CANCELLED: "A session on Sutura was cancelled",
}
BODY_TEMPLATES = {
    SessionMailKind.INVITED: "{host} invited you to a session.\n\n{schedule}\n\nReply in the app: {link}",
    SessionMailKind.RESCHEDULED: "{host} moved a session.\n\n{schedule}\n\nReply again in the app: {link}",
    SessionMailKind.CHANGED: "{host} changed a session.\n\n{schedule}\n\nSee the details in the app: {link}",
    SessionMailKind.UNINVITED: "{host} withdrew your invitation to a session.\n\n{schedule}",
    SessionMailKind.CANCELLED: "{host} cancelled a session.\n\n{schedule}",
}
FOOTER = "You can turn these emails off in the app, under Menu > Notification settings."

logger = structlog.get_logger()


def format_schedule(session: SurgicalSession, timezone: str) -> str:
    start = session.start_at.astimezone(ZoneInfo(timezone))
    return f"{start:%A} {start.day} {start:%B %Y, %H:%M} ({timezone}), {session.duration_min} minutes"


async def is_mail_current(
    db_session: AsyncSession, session_mail: SessionMail, session: SurgicalSession
) -> bool:
    """A queued mail can be superseded by a later change of its session."""
    is_invited = await has_row(
        db_session, SessionInvite.session_id == session.id, SessionInvite.user_id == session_mail.recipient_id
    )
    match session_mail.kind:
        case SessionMailKind.CANCELLED:
            return True
        case SessionMailKind.UNINVITED:
            return not is_invited
        case _:
            return is_invited and get_current_status(session, get_current_time()) in ACTIVE_STATUSES


async def build_mail(db_session: AsyncSession, session_mail: SessionMail) -> Mail | None:
    """Return None when the mail should no longer be sent."""
    session = await db_session.get_one(SurgicalSession, session_mail.session_id)
    recipient = await db_session.scalar(
        select(User)
        .where(
            User.id == session_mail.recipient_id,
            User.is_session_email_enabled,
            build_user_visibility(session.host_id),
        )
        .options(joinedload(User.account))
    )
    if recipient is None or not await is_mail_current(db_session, session_mail, session):
        return None
    host_name = await db_session.scalar(
        select(User.display_name).where(User.id == session.host_id, build_user_visibility(recipient.id))
    )
    body = BODY_TEMPLATES[session_mail.kind].format(
        host=host_name or "A former member",
        schedule=format_schedule(session, recipient.timezone),
        link=build_session_link(session.id),
    )
    return Mail(
        recipient=recipient.account.email, subject=SUBJECTS[session_mail.kind], body=f"{body}\n\n{FOOTER}"
    )


async def schedule_retry(db_session: AsyncSession, session_mail: SessionMail) -> None:
    session_mail.schedule_next_attempt(FIRST_RETRY_DELAY)
    if session_mail.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.warning("session_mail_abandoned", session_id=str(session_mail.session_id))
        await db_session.delete(session_mail)


async def send_session_mails(context: AppContext) -> None:
    """Stop at the first failure, so that an unreachable SMTP server costs one timeout per run."""
    for _ in range(MAIL_BATCH_SIZE):
        async with open_transaction(context) as db_session:
            session_mail = await db_session.scalar(
                select(SessionMail)
                .where(SessionMail.next_attempt_at <= get_current_time())
                .order_by(SessionMail.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if session_mail is None:
                return
            try:
                if mail := await build_mail(db_session, session_mail):
                    await context.integrations.mailer.send_mail(mail)
            except ServiceUnavailableError:
                await schedule_retry(db_session, session_mail)
                return
            await db_session.delete(session_mail)
