from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from sutura.auth.dependencies import CurrentUser
from sutura.chat import conversations, members, messages, queries
from sutura.chat.schemas import (
    ConversationCreateRequest,
    ConversationMemberResponse,
    ConversationMembersAddRequest,
    ConversationReadRequest,
    ConversationResponse,
    ConversationUpdateRequest,
    MessageResponse,
    TimestampInput,
    UnreadMessageCountResponse,
)
from sutura.context import Context, DatabaseSession
from sutura.pagination import Page, PageQuery

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    page_request: PageQuery, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> Page[ConversationResponse]:
    return await queries.list_conversations(
        db_session, context.cipher, page_request, viewer_id=current_user.id
    )


@router.post("/conversations", status_code=status.HTTP_201_CREATED)
async def create_conversation(
    body: ConversationCreateRequest, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> ConversationResponse:
    conversation_id = await conversations.create_conversation(db_session, body, creator_id=current_user.id)
    return await get_conversation(conversation_id, current_user, context, db_session)


@router.get("/conversations/unread-count")
async def count_unread_messages(
    current_user: CurrentUser, db_session: DatabaseSession
) -> UnreadMessageCountResponse:
    return UnreadMessageCountResponse(
        unread_count=await queries.count_unread_messages(db_session, current_user.id)
    )


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> ConversationResponse:
    return await queries.get_conversation(
        db_session, context.cipher, conversation_id=conversation_id, viewer_id=current_user.id
    )


@router.patch("/conversations/{conversation_id}")
async def rename_conversation(
    conversation_id: UUID,
    body: ConversationUpdateRequest,
    current_user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
) -> ConversationResponse:
    await conversations.rename_conversation(
        db_session, body.title, conversation_id=conversation_id, user_id=current_user.id
    )
    return await get_conversation(conversation_id, current_user, context, db_session)


@router.put("/conversations/{conversation_id}/mute", status_code=status.HTTP_204_NO_CONTENT)
async def mute_conversation(
    conversation_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> None:
    await conversations.set_muted(
        db_session, conversation_id=conversation_id, user_id=current_user.id, is_muted=True
    )


@router.delete("/conversations/{conversation_id}/mute", status_code=status.HTTP_204_NO_CONTENT)
async def unmute_conversation(
    conversation_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> None:
    await conversations.set_muted(
        db_session, conversation_id=conversation_id, user_id=current_user.id, is_muted=False
    )


@router.put("/conversations/{conversation_id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_conversation_read(
    conversation_id: UUID,
    body: ConversationReadRequest,
    current_user: CurrentUser,
    db_session: DatabaseSession,
) -> None:
    await conversations.mark_read(
        db_session, body.last_read_at, conversation_id=conversation_id, user_id=current_user.id
    )


@router.get("/conversations/{conversation_id}/members")
async def list_conversation_members(
    conversation_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> list[ConversationMemberResponse]:
    return await members.list_members(db_session, conversation_id=conversation_id, viewer_id=current_user.id)


@router.post("/conversations/{conversation_id}/members", status_code=status.HTTP_204_NO_CONTENT)
async def add_conversation_members(
    conversation_id: UUID,
    body: ConversationMembersAddRequest,
    current_user: CurrentUser,
    db_session: DatabaseSession,
) -> None:
    await members.add_members(
        db_session, set(body.member_ids), conversation_id=conversation_id, actor_id=current_user.id
    )


@router.delete("/conversations/{conversation_id}/members/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_conversation_member(
    conversation_id: UUID, user_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> None:
    await members.remove_member(
        db_session, user_id, conversation_id=conversation_id, actor_id=current_user.id
    )


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID,
    page_request: PageQuery,
    current_user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
    since: Annotated[
        TimestampInput | None, Query(description="Only messages with a later updatedAt.")
    ] = None,
    before: Annotated[
        TimestampInput | None, Query(description="Only messages with an earlier sentAt.")
    ] = None,
) -> Page[MessageResponse]:
    """List messages by descending sentAt or, when since is set, by ascending updatedAt."""
    return await messages.list_messages(
        db_session,
        context.cipher,
        page_request,
        conversation_id=conversation_id,
        viewer_id=current_user.id,
        since=since,
        before=before,
    )


@router.delete("/messages/{message_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_message(message_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await messages.remove_own_message(db_session, message_id=message_id, user_id=current_user.id)
