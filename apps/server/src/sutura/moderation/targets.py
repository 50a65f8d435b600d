"""What moderation needs of each kind of record that can be reported."""

from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.chat.messages import decrypt_message_text, remove_message
from sutura.chat.models import Message
from sutura.chat.visibility import build_message_visibility
from sutura.encryption import Cipher
from sutura.groups.models import Group
from sutura.moderation.models import Report, ReportTargetType
from sutura.moderation.schemas import ReportedContent
from sutura.posts.models import Comment, Post
from sutura.posts.visibility import build_comment_visibility, build_post_visibility
from sutura.users.models import User

Target = Post | Comment | Message | User | Group

TARGET_MODELS: dict[ReportTargetType, type[Target]] = {
    ReportTargetType.POST: Post,
    ReportTargetType.COMMENT: Comment,
    ReportTargetType.MESSAGE: Message,
    ReportTargetType.USER: User,
    ReportTargetType.GROUP: Group,
}


def select_reportable_author_ids(target_type: ReportTargetType, viewer_id: UUID) -> Select[UUID | None]:
    """A report opens its target to staff, so private content can be reported only by someone who sees it."""
    match target_type:
        case ReportTargetType.POST:
            return select(Post.author_id).where(build_post_visibility(viewer_id))
        case ReportTargetType.COMMENT:
            return select(Comment.author_id).join(Post).where(build_comment_visibility(viewer_id))
        case ReportTargetType.MESSAGE:
            return select(Message.sender_id).where(~Message.is_removed, build_message_visibility(viewer_id))
        case ReportTargetType.USER:
            return select(User.id)
        case ReportTargetType.GROUP:
            return select(Group.owner_id).where(~Group.hidden)


async def load_reported_content(
    db_session: AsyncSession, cipher: Cipher, report: Report
) -> ReportedContent | None:
    match await db_session.get(TARGET_MODELS[report.target_type], report.target_id):
        case Post() as post:
            return ReportedContent(text=post.text, media=post.media, edited_at=post.edited_at)
        case Comment() as comment:
            return ReportedContent(text=comment.text)
        case Message(is_removed=False) as message:
            return ReportedContent(text=decrypt_message_text(cipher, message) or "", media=message.media)
        case User() as user:
            return ReportedContent(text=f"{user.headline}\n\n{user.bio}".strip())
        case Group() as group:
            return ReportedContent(title=group.name, text=group.description)
        case _:
            return None


async def hide_comment(db_session: AsyncSession, comment: Comment) -> None:
    # The post is locked before the comment, in the same order as when a comment is deleted.
    post = await db_session.get(Post, comment.post_id, with_for_update={"key_share": True})
    hidden_id = await db_session.scalar(
        update(Comment)
        .where(Comment.id == comment.id, ~Comment.hidden)
        .values(hidden=True)
        .returning(Comment.id)
    )
    if post and hidden_id:
        post.comment_count = Post.comment_count - 1


async def hide_reported_content(db_session: AsyncSession, report: Report) -> None:
    """Does nothing for a reported user, or for content that is already deleted."""
    match await db_session.get(TARGET_MODELS[report.target_type], report.target_id):
        case Post():
            await db_session.execute(update(Post).where(Post.id == report.target_id).values(hidden=True))
        case Group():
            await db_session.execute(update(Group).where(Group.id == report.target_id).values(hidden=True))
        case Comment() as comment:
            await hide_comment(db_session, comment)
        case Message():
            await remove_message(db_session, report.target_id)
