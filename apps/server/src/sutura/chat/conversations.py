from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.chat.events import ConversationReadEvent, ConversationUpdatedEvent
from sutura.chat.members import (
    insert_members,
    notify_members,
    require_group_chat_owner,
    require_reachable_users,
    validate_member_count,
)
from sutura.chat.models import Conversation, ConversationKind, ConversationMember, Message
from sutura.chat.schemas import ConversationCreateRequest
from sutura.chat.timestamps import get_millisecond_time
from sutura.chat.visibility import lock_visible_conversation, require_member, select_member_ids
from sutura.errors import (
    InvalidFieldError,
    NotFoundError,
)
from sutura.realtime.publisher import queue_event


async def find_empty_group_chat(
    db_session: AsyncSession, *, owner_id: UUID, title: str | None, member_ids: set[UUID]
) -> UUID | None:
    """Return the id of a chat without messages that the same request created, as before a lost response."""
    conversation_ids = await db_session.scalars(
        select(Conversation.id)
        .filter_by(kind=ConversationKind.GROUP, owner_id=owner_id, title=title)
        .where(~exists().where(Message.conversation_id == Conversation.id))
    )
    for conversation_id in conversation_ids:
        if set(await db_session.scalars(select_member_ids(conversation_id))) == member_ids:
            return conversation_id
    return None


async def create_conversation(
    db_session: AsyncSession, request: ConversationCreateRequest, *, creator_id: UUID
) -> UUID:
    """Return the id of the new conversation, the pair's direct one, or an identical empty group chat."""
    member_ids = {creator_id, *request.member_ids}
    is_direct = len(member_ids) == 2
    if len(member_ids) == 1:
        raise InvalidFieldError("memberIds", "memberIds must include another user")
    validate_member_count(len(member_ids))
    if not is_direct and request.title is None:
        raise InvalidFieldError("title", f"title is required for a conversation of {len(member_ids)} members")
    await require_reachable_users(db_session, member_ids, actor_id=creator_id)
    if not is_direct:
        empty_chat_id = await find_empty_group_chat(
            db_session, owner_id=creator_id, title=request.title, member_ids=member_ids
        )
        if empty_chat_id:
            return empty_chat_id

    pair_key = uuid5(min(member_ids), str(max(member_ids))) if is_direct else None
    created_at = get_millisecond_time()
    conversation_id = await db_session.scalar(
        insert(Conversation)
        .values(
            kind=ConversationKind.DIRECT if is_direct else ConversationKind.GROUP,
            title=None if is_direct else request.title,
            pair_key=pair_key,
            owner_id=creator_id,
            last_message_at=created_at,
            updated_at=created_at,
        )
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if conversation_id is None:
        existing_ids = await db_session.scalars(
            select(Conversation.id).where(Conversation.pair_key == pair_key)
        )
        return existing_ids.one()

    await insert_members(db_session, conversation_id, member_ids, created_at)
    if not is_direct:
        await notify_members(db_session, conversation_id)
    return conversation_id


async def rename_conversation(
    db_session: AsyncSession, title: str, *, conversation_id: UUID, user_id: UUID
) -> None:
    conversation = await lock_visible_conversation(
        db_session, conversation_id=conversation_id, viewer_id=user_id
    )
    require_group_chat_owner(conversation, user_id)
    conversation.title = title
    await notify_members(db_session, conversation_id)


async def set_muted(
    db_session: AsyncSession, *, conversation_id: UUID, user_id: UUID, is_muted: bool
) -> None:
    await require_member(db_session, conversation_id=conversation_id, user_id=user_id)
    await db_session.execute(
        update(ConversationMember)
        .filter_by(conversation_id=conversation_id, user_id=user_id)
        .values(is_muted=is_muted)
    )
    queue_event(db_session, [user_id], ConversationUpdatedEvent(conversation_id=conversation_id))


async def mark_read(
    db_session: AsyncSession, read_at: datetime, *, conversation_id: UUID, user_id: UUID
) -> None:
    """Move the member's read marker to read_at, but never backwards or past the last message."""
    last_read_at = await db_session.scalar(
        update(ConversationMember)
        .where(
            ConversationMember.conversation_id == Conversation.id,
            Conversation.id == conversation_id,
            ConversationMember.user_id == user_id,
        )
        .values(
            last_read_at=func.greatest(
                ConversationMember.last_read_at, func.least(read_at, Conversation.last_message_at)
            )
        )
        .returning(ConversationMember.last_read_at)
    )
    if last_read_at is None:
        raise NotFoundError("conversation", conversation_id)
    queue_event(
        db_session,
        [user_id],
        ConversationReadEvent(conversation_id=conversation_id, last_read_at=last_read_at),
    )
