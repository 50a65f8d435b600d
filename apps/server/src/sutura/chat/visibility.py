from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.chat.models import Conversation, ConversationMember, Message
from sutura.database import IdExpression, has_row
from sutura.errors import NotFoundError


def select_member_ids(conversation_id: IdExpression) -> Select[UUID]:
    return (
        select(ConversationMember.user_id)
        .where(ConversationMember.conversation_id == conversation_id)
        .correlate_except(ConversationMember)
    )


def build_conversation_visibility(viewer_id: IdExpression) -> ColumnElement[bool]:
    return select_member_ids(Conversation.id).where(ConversationMember.user_id == viewer_id).exists()


def build_message_visibility(viewer_id: IdExpression) -> ColumnElement[bool]:
    """A member sees the messages that were sent after they joined."""
    return exists().where(
        ConversationMember.conversation_id == Message.conversation_id,
        ConversationMember.user_id == viewer_id,
        ConversationMember.joined_at < Message.sent_at,
    )


async def require_member(db_session: AsyncSession, *, conversation_id: UUID, user_id: UUID) -> None:
    if not await has_row(
        db_session, Conversation.id == conversation_id, build_conversation_visibility(user_id)
    ):
        raise NotFoundError("conversation", conversation_id)


async def lock_visible_conversation(
    db_session: AsyncSession, *, conversation_id: UUID, viewer_id: UUID
) -> Conversation:
    conversation = await db_session.scalar(
        select(Conversation)
        .where(Conversation.id == conversation_id, build_conversation_visibility(viewer_id))
        .with_for_update(key_share=True)
    )
    if conversation is None:
        raise NotFoundError("conversation", conversation_id)
    # The previous holder of the lock may have removed the viewer, which only a new statement sees.
    await require_member(db_session, conversation_id=conversation_id, user_id=viewer_id)
    return conversation
