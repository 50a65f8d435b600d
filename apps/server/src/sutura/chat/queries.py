"""Reads conversations with everything that the chats list shows."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Uuid, and_, any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.chat.messages import SELECT_VISIBLE_MESSAGE_ROWS, decrypt_message
from sutura.chat.models import Conversation, ConversationKind, ConversationMember, Message
from sutura.chat.schemas import ConversationResponse
from sutura.chat.visibility import select_member_ids
from sutura.encryption import Cipher
from sutura.errors import NotFoundError
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import VIEWER_ID, build_user_visibility

CONVERSATION_IDS = any_(bindparam("conversation_ids", type_=ARRAY(Uuid())))

LAST_ACTIVITY_AT = func.greatest(
    Conversation.last_message_at, ConversationMember.joined_at, type_=DateTime(timezone=True)
)

# The limit bounds the work per conversation. A badge shows "99+" long before it.
MAX_UNREAD_COUNT = 1000
UNREAD_MESSAGES = (
    select(Message.sent_at)
    .where(
        Message.conversation_id == ConversationMember.conversation_id,
        Message.sent_at > ConversationMember.last_read_at,
        Message.sender_id != ConversationMember.user_id,
        ~Message.is_removed,
    )
    .order_by(Message.sent_at)
    .limit(MAX_UNREAD_COUNT)
    .correlate(ConversationMember)
    .subquery()
)
UNREAD_COUNT = select(func.count()).select_from(UNREAD_MESSAGES).scalar_subquery()

# Selects the arguments of build_conversation_response.
SELECT_CONVERSATION_ROWS = (
    select(
        Conversation,
        ConversationMember,
        LAST_ACTIVITY_AT.label("last_activity_at"),
        func.array(select_member_ids(Conversation.id).scalar_subquery(), type_=ARRAY(Uuid())),
        UNREAD_COUNT,
    )
    .join_from(Conversation, ConversationMember)
    .where(ConversationMember.user_id == VIEWER_ID)
)

SELECT_LAST_MESSAGE_ROWS = SELECT_VISIBLE_MESSAGE_ROWS.join(
    Conversation,
    and_(Conversation.id == Message.conversation_id, Conversation.last_message_at == Message.sent_at),
).where(Conversation.id == CONVERSATION_IDS)

SELECT_PEERS = (
    select(ConversationMember.conversation_id, USER_SUMMARY)
    .join_from(ConversationMember, User)
    .where(
        ConversationMember.conversation_id == CONVERSATION_IDS,
        ConversationMember.user_id != VIEWER_ID,
        build_user_visibility(VIEWER_ID),
    )
)

SELECT_TOTAL_UNREAD_COUNT = (
    select(func.sum(UNREAD_COUNT))
    .select_from(ConversationMember)
    .where(ConversationMember.user_id == VIEWER_ID, ~ConversationMember.is_muted)
)


def build_conversation_response(
    conversation: Conversation,
    member: ConversationMember,
    last_activity_at: datetime,
    member_ids: Sequence[UUID],
    unread_count: int,
) -> ConversationResponse:
    return ConversationResponse(
        id=conversation.id,
        kind=conversation.kind,
        title=conversation.title,
        owner_id=conversation.owner_id,
        member_ids=list(member_ids),
        last_message_at=last_activity_at,
        unread_count=unread_count,
        last_read_at=member.last_read_at,
        is_muted=member.is_muted,
    )


async def load_previews(
    db_session: AsyncSession, cipher: Cipher, conversations: list[ConversationResponse], viewer_id: UUID
) -> None:
    """Set last_message and peer. As joins they would run for all of the viewer's chats, not for one page."""
    conversations_by_id = {conversation.id: conversation for conversation in conversations}
    for message, sender in await db_session.execute(
        SELECT_LAST_MESSAGE_ROWS, {"viewer_id": viewer_id, "conversation_ids": list(conversations_by_id)}
    ):
        conversations_by_id[message.conversation_id].last_message = decrypt_message(cipher, message, sender)

    direct_ids = [item.id for item in conversations if item.kind == ConversationKind.DIRECT]
    for conversation_id, peer in await db_session.execute(
        SELECT_PEERS, {"viewer_id": viewer_id, "conversation_ids": direct_ids}
    ):
        conversations_by_id[conversation_id].peer = peer


async def list_conversations(
    db_session: AsyncSession, cipher: Cipher, page_request: PageRequest, *, viewer_id: UUID
) -> Page[ConversationResponse]:
    # An empty direct chat is listed only for the user who opened it.
    is_listed = or_(
        Conversation.kind == ConversationKind.GROUP,
        Conversation.owner_id == VIEWER_ID,
        Conversation.last_message_at > ConversationMember.joined_at,
    )
    page = await fetch_page(
        db_session,
        SELECT_CONVERSATION_ROWS.where(is_listed).params(viewer_id=viewer_id),
        page_request,
        sort_columns=[LAST_ACTIVITY_AT, Conversation.id],
        build_item=build_conversation_response,
    )
    await load_previews(db_session, cipher, page.items, viewer_id)
    return page


async def get_conversation(
    db_session: AsyncSession, cipher: Cipher, *, conversation_id: UUID, viewer_id: UUID
) -> ConversationResponse:
    result = await db_session.execute(
        SELECT_CONVERSATION_ROWS.where(Conversation.id == conversation_id), {"viewer_id": viewer_id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("conversation", conversation_id)
    conversation = build_conversation_response(*row)
    await load_previews(db_session, cipher, [conversation], viewer_id)
    return conversation


async def count_unread_messages(db_session: AsyncSession, viewer_id: UUID) -> int:
    return int(await db_session.scalar(SELECT_TOTAL_UNREAD_COUNT, {"viewer_id": viewer_id}) or 0)
