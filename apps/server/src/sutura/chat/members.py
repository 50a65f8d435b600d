from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.chat.events import ConversationUpdatedEvent
from sutura.chat.models import Conversation, ConversationKind, ConversationMember
from sutura.chat.schemas import MAX_MEMBER_COUNT, ConversationMemberResponse
from sutura.chat.timestamps import allocate_timestamp
from sutura.chat.visibility import lock_visible_conversation, require_member, select_member_ids
from sutura.errors import ConflictError, ErrorCode, ForbiddenError
from sutura.realtime.publisher import queue_event
from sutura.users.models import User
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import IS_ACTIVE_USER, build_user_visibility


def require_group_chat(conversation: Conversation) -> None:
    if conversation.kind != ConversationKind.GROUP:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"conversation {conversation.id} is not a group chat")


def require_group_chat_owner(conversation: Conversation, user_id: UUID) -> None:
    require_group_chat(conversation)
    if conversation.owner_id != user_id:
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, f"user {user_id} does not own conversation {conversation.id}"
        )


def validate_member_count(member_count: int) -> None:
    if member_count > MAX_MEMBER_COUNT:
        raise ConflictError(
            ErrorCode.CONVERSATION_MEMBER_LIMIT_EXCEEDED,
            f"member_count must be at most {MAX_MEMBER_COUNT}, got {member_count}",
        )


async def require_reachable_users(db_session: AsyncSession, user_ids: set[UUID], *, actor_id: UUID) -> None:
    reachable_ids = await db_session.scalars(
        select(User.id).where(User.id.in_(user_ids), User.display_name != "", build_user_visibility(actor_id))
    )
    if unreachable_ids := user_ids.difference(reachable_ids):
        raise ForbiddenError(ErrorCode.USER_UNAVAILABLE, f"user {min(unreachable_ids)} cannot be contacted")


async def insert_members(
    db_session: AsyncSession, conversation_id: UUID, user_ids: Collection[UUID], joined_at: datetime
) -> None:
    db_session.add_all(
        ConversationMember(
            conversation_id=conversation_id, user_id=user_id, joined_at=joined_at, last_read_at=joined_at
        )
        for user_id in user_ids
    )
    await db_session.flush()


async def notify_members(db_session: AsyncSession, conversation_id: UUID) -> None:
    member_ids = await db_session.scalars(select_member_ids(conversation_id))
    queue_event(db_session, member_ids.all(), ConversationUpdatedEvent(conversation_id=conversation_id))


async def list_members(
    db_session: AsyncSession, *, conversation_id: UUID, viewer_id: UUID
) -> list[ConversationMemberResponse]:
    await require_member(db_session, conversation_id=conversation_id, user_id=viewer_id)
    rows = await db_session.execute(
        select(ConversationMember.user_id, USER_SUMMARY)
        .outerjoin(User, and_(User.id == ConversationMember.user_id, build_user_visibility(viewer_id)))
        .where(ConversationMember.conversation_id == conversation_id)
        .order_by(User.display_name, ConversationMember.user_id)
    )
    return [ConversationMemberResponse(user_id=user_id, user=user) for user_id, user in rows]


async def add_members(
    db_session: AsyncSession, user_ids: set[UUID], *, conversation_id: UUID, actor_id: UUID
) -> None:
    conversation = await lock_visible_conversation(
        db_session, conversation_id=conversation_id, viewer_id=actor_id
    )
    require_group_chat_owner(conversation, actor_id)
    member_ids = set(await db_session.scalars(select_member_ids(conversation_id)))
    validate_member_count(len(member_ids | user_ids))
    await require_reachable_users(db_session, user_ids - member_ids, actor_id=actor_id)
    joined_at = await allocate_timestamp(db_session, conversation_id)
    await insert_members(db_session, conversation_id, user_ids - member_ids, joined_at)
    await notify_members(db_session, conversation_id)


async def remove_member(
    db_session: AsyncSession, user_id: UUID, *, conversation_id: UUID, actor_id: UUID
) -> None:
    """Any member removes themselves, and the owner removes anyone."""
    conversation = await lock_visible_conversation(
        db_session, conversation_id=conversation_id, viewer_id=actor_id
    )
    if user_id == actor_id:
        require_group_chat(conversation)
    else:
        require_group_chat_owner(conversation, actor_id)
    # A concurrent send detects the change by the new timestamp, and reads the members again.
    await allocate_timestamp(db_session, conversation_id)
    await notify_members(db_session, conversation_id)
    await db_session.execute(
        delete(ConversationMember).filter_by(conversation_id=conversation_id, user_id=user_id)
    )
    if user_id == conversation.owner_id:
        conversation.owner_id = await db_session.scalar(
            select_member_ids(conversation_id)
            .join(User)
            .where(IS_ACTIVE_USER)
            .order_by(ConversationMember.joined_at, ConversationMember.user_id)
            .limit(1)
        )
