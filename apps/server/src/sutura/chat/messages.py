from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.chat.delivery import queue_message_update
from sutura.chat.events import MessageSendEvent
from sutura.chat.models import Message
from sutura.chat.schemas import MessageResponse
from sutura.chat.timestamps import allocate_timestamp
from sutura.chat.visibility import build_message_visibility, require_member
from sutura.encryption import Cipher
from sutura.errors import ErrorCode, ForbiddenError, NotFoundError
from sutura.media.attachments import discard_media
from sutura.media.models import MediaRecordType
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import IS_ACTIVE_USER, VIEWER_ID, build_user_visibility

# Selects the last two arguments of decrypt_message.
SELECT_VISIBLE_MESSAGE_ROWS = (
    select(Message, USER_SUMMARY)
    .outerjoin(User, and_(User.id == Message.sender_id, build_user_visibility(VIEWER_ID)))
    .where(build_message_visibility(VIEWER_ID))
)


def decrypt_message_text(cipher: Cipher, message: Message) -> str | None:
    return cipher.decrypt_text(message.encrypted_text, message.id) if message.encrypted_text else None


def build_message_response(message: Message, sender: UserSummary | None, text: str | None) -> MessageResponse:
    return MessageResponse(
        id=message.id,
        client_id=message.client_id,
        conversation_id=message.conversation_id,
        sender_id=message.sender_id,
        sender=sender,
        text=text,
        media=message.media[0] if message.media else None,
        is_removed=message.is_removed,
        sent_at=message.sent_at,
        updated_at=message.updated_at,
    )


def decrypt_message(cipher: Cipher, message: Message, sender: UserSummary | None) -> MessageResponse:
    return build_message_response(message, sender, decrypt_message_text(cipher, message))


async def list_messages(
    db_session: AsyncSession,
    cipher: Cipher,
    page_request: PageRequest,
    *,
    conversation_id: UUID,
    viewer_id: UUID,
    since: datetime | None,
    before: datetime | None,
) -> Page[MessageResponse]:
    await require_member(db_session, conversation_id=conversation_id, user_id=viewer_id)
    statement = SELECT_VISIBLE_MESSAGE_ROWS.where(Message.conversation_id == conversation_id)
    if since:
        statement = statement.where(Message.updated_at > since)
    if before:
        statement = statement.where(Message.sent_at < before)
    return await fetch_page(
        db_session,
        statement.params(viewer_id=viewer_id),
        page_request,
        sort_columns=[Message.updated_at if since else Message.sent_at],
        is_descending=since is None,
        build_item=partial(decrypt_message, cipher),
    )


async def find_sent_message(
    db_session: AsyncSession, cipher: Cipher, event: MessageSendEvent, *, sender_id: UUID
) -> MessageResponse | None:
    result = await db_session.execute(
        SELECT_VISIBLE_MESSAGE_ROWS.where(
            Message.sender_id == sender_id,
            Message.conversation_id == event.conversation_id,
            Message.client_id == event.client_id,
        ),
        {"viewer_id": sender_id},
    )
    row = result.one_or_none()
    return decrypt_message(cipher, *row) if row else None


async def remove_message(db_session: AsyncSession, message_id: UUID) -> None:
    """Erase the message's text and file, and tell the members. The caller checks the permission."""
    message = await db_session.get(Message, message_id)
    if message is None or message.is_removed:
        return
    message.updated_at = await allocate_timestamp(db_session, message.conversation_id)
    message.is_removed = True
    message.encrypted_text = None
    message.media = []
    await discard_media(db_session, MediaRecordType.MESSAGE, [message_id])

    sender = await db_session.scalar(select(USER_SUMMARY).where(User.id == message.sender_id, IS_ACTIVE_USER))
    await queue_message_update(db_session, build_message_response(message, sender, text=None))


async def remove_own_message(db_session: AsyncSession, *, message_id: UUID, user_id: UUID) -> None:
    """A sender can remove their message even after leaving its conversation."""
    message = await db_session.scalar(
        select(Message).where(
            Message.id == message_id, or_(Message.sender_id == user_id, build_message_visibility(user_id))
        )
    )
    if message is None:
        raise NotFoundError("message", message_id)
    if message.sender_id != user_id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user {user_id} did not send message {message_id}")
    await remove_message(db_session, message_id)
