"""Erases a closed account. Foreign keys remove most rows; this module does what a cascade cannot."""

from uuid import UUID

from sqlalchemy import delete, func, or_, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.models import Account
from sutura.cases.models import CaseLog
from sutura.cases.service import delete_cases
from sutura.chat.messages import remove_message
from sutura.chat.models import Message
from sutura.clock import get_current_time
from sutura.context import commit_transaction
from sutura.groups.models import Group
from sutura.legal_holds.models import HeldCase
from sutura.legal_holds.service import flag_held_cases
from sutura.media.models import MediaFile
from sutura.moderation.models import Report
from sutura.organizations.models import Organization
from sutura.posts.models import Comment, Like, Post, PostTargetType
from sutura.posts.service import delete_posts
from sutura.users.models import Follow, User

# The records that outlive the account of whoever wrote or owned them. They keep their files and reports.
KEPT_RECORD_IDS = union_all(
    select(Organization.id),
    select(Group.id),
    select(Post.id).where(Post.author_id.is_(None)),
    select(HeldCase.case_id),
)


async def remove_messages(db_session: AsyncSession, user_id: UUID) -> None:
    message_ids = await db_session.scalars(
        select(Message.id).where(Message.sender_id == user_id, ~Message.is_removed)
    )
    for message_id in message_ids.all():
        await remove_message(db_session, message_id)
        # A removal locks its conversation, in which the other members are still writing.
        await commit_transaction(db_session)


async def decrement_counters(db_session: AsyncSession, user_id: UUID) -> None:
    followee_ids = select(Follow.followee_id).where(Follow.follower_id == user_id)
    follower_ids = select(Follow.follower_id).where(Follow.followee_id == user_id)
    liked_post_ids = select(Like.post_id).where(Like.user_id == user_id)
    comment_counts = (
        select(Comment.post_id, func.count().label("row_count"))
        .where(Comment.author_id == user_id, ~Comment.hidden)
        .group_by(Comment.post_id)
        .subquery()
    )
    for statement in (
        update(User).where(User.id.in_(followee_ids)).values(follower_count=User.follower_count - 1),
        update(User).where(User.id.in_(follower_ids)).values(following_count=User.following_count - 1),
        update(Post).where(Post.id.in_(liked_post_ids)).values(like_count=Post.like_count - 1),
        update(Post)
        .where(Post.id == comment_counts.c.post_id)
        .values(comment_count=Post.comment_count - comment_counts.c.row_count),
    ):
        await db_session.execute(statement)


async def discard_uploads(db_session: AsyncSession, user_id: UUID) -> None:
    await db_session.execute(
        update(MediaFile)
        .where(
            MediaFile.uploader_id == user_id,
            or_(MediaFile.record_id.is_(None), MediaFile.record_id.not_in(KEPT_RECORD_IDS)),
        )
        .values(purge_at=get_current_time())
    )


async def purge_account(db_session: AsyncSession, user_id: UUID) -> None:
    """Keep only organization news, cases under a legal hold and audit events."""
    await remove_messages(db_session, user_id)
    user = await db_session.get(User, user_id, with_for_update={"skip_locked": True})
    if user is None:
        return

    await decrement_counters(db_session, user_id)
    await db_session.execute(
        update(Post)
        .where(Post.author_id == user_id, Post.target_type == PostTargetType.ORGANIZATION)
        .values(author_id=None)
    )
    await delete_posts(db_session, Post.author_id == user_id)
    if not await flag_held_cases(db_session, user_id):
        await delete_cases(db_session, CaseLog.owner_id == user_id)
    await discard_uploads(db_session, user_id)
    await db_session.execute(
        delete(Report).where(Report.author_id == user_id, Report.target_id.not_in(KEPT_RECORD_IDS))
    )
    await db_session.execute(delete(Account).where(Account.id == user.auth_id))
    record_audit_event(db_session, AuditAction.ACCOUNT_PURGED, actor_id=None, target_id=user_id)
