from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.models import AuthSession
from sutura.auth.sessions import revoke_auth_sessions
from sutura.chat.members import remove_member
from sutura.chat.models import Conversation, ConversationKind, ConversationMember
from sutura.clock import get_current_time
from sutura.context import run_after_commit
from sutura.errors import ErrorCode, ForbiddenError
from sutura.integrations.mail import Mail
from sutura.live_sessions.rooms import queue_room_access_check
from sutura.search.index import remove_indexed_name
from sutura.surgical_sessions.models import InviteResponse, SessionInvite
from sutura.surgical_sessions.service import cancel_hosted_sessions
from sutura.users.memberships import remove_memberships
from sutura.users.models import User

PURGE_DELAY = timedelta(days=7)


def build_deletion_mail(email: str) -> Mail:
    return Mail(
        recipient=email,
        subject="Your Sutura account is being deleted",
        body=(
            "Your account is closed, and you have been signed out on every device.\n\n"
            f"In {PURGE_DELAY.days} days we will erase your profile, posts, messages, cases and files, "
            "except for cases that the law requires us to keep."
        ),
    )


async def leave_group_chats(db_session: AsyncSession, user: User) -> None:
    conversation_ids = await db_session.scalars(
        select(Conversation.id)
        .join(ConversationMember)
        .where(ConversationMember.user_id == user.id, Conversation.kind == ConversationKind.GROUP)
        .order_by(Conversation.id)
    )
    for conversation_id in conversation_ids:
        await remove_member(db_session, user.id, conversation_id=conversation_id, actor_id=user.id)


async def request_deletion(db_session: AsyncSession, user: User) -> None:
    """Close the account at once. The purge erases its data after PURGE_DELAY."""
    if user.is_staff:
        raise ForbiddenError(ErrorCode.FORBIDDEN, "a staff account cannot be deleted with its password alone")
    mail = build_deletion_mail(user.account.email)
    user.deletion_requested_at = get_current_time()
    await revoke_auth_sessions(db_session, AuthSession.user_id == user.id)
    await remove_indexed_name(db_session, user.id)
    # Groups are locked before sessions, in the same order as when a group is deleted or left.
    await remove_memberships(db_session, user.id)
    await cancel_hosted_sessions(db_session, user.id)
    await db_session.execute(
        update(SessionInvite).where(SessionInvite.user_id == user.id).values(response=InviteResponse.DECLINED)
    )
    await queue_room_access_check(db_session, [user.id])
    await leave_group_chats(db_session, user)
    record_audit_event(db_session, AuditAction.DELETION_REQUESTED, actor_id=user.id)
    run_after_commit(db_session, lambda context: context.integrations.mailer.send_mail(mail))
