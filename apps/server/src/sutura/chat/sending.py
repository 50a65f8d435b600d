from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

import structlog
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncConnection

from sutura.auth.sessions import get_session_user
from sutura.chat.delivery import publish_message_event
from sutura.chat.events import MessageNewEvent, MessageSendEvent
from sutura.chat.messages import find_sent_message
from sutura.chat.schemas import MessageResponse
from sutura.chat.send_statement import SEND_MESSAGE, SENDER_COLUMNS
from sutura.chat.timestamps import get_millisecond_time
from sutura.chat.visibility import lock_visible_conversation
from sutura.context import AppContext, open_transaction
from sutura.encryption import Cipher
from sutura.errors import ErrorCode, ForbiddenError
from sutura.media.attachments import attach_media
from sutura.media.models import MediaRecordType
from sutura.media.schemas import MediaRef
from sutura.patient_identifiers.service import require_no_identifiers
from sutura.users.models import User
from sutura.users.summaries import build_user_summary

logger = structlog.get_logger()


@dataclass(frozen=True)
class Sender:
    user_id: UUID
    auth_session_id: UUID


@dataclass(frozen=True)
class StoredMessage:
    message: MessageResponse
    # Empty for a duplicate, which the members have already received.
    member_ids: Sequence[UUID] = ()
    blocked_member_ids: Sequence[UUID] = ()


async def insert_message(
    connection: AsyncConnection,
    cipher: Cipher,
    sender: Sender,
    event: MessageSendEvent,
    *,
    message_id: UUID,
    media: list[MediaRef],
) -> StoredMessage | None:
    result = await connection.execute(
        SEND_MESSAGE,
        {
            "message_id": message_id,
            "message_client_id": event.client_id,
            "message_conversation_id": event.conversation_id,
            "message_sender_id": sender.user_id,
            "message_text_ciphertext": cipher.encrypt_text(event.text, message_id) if event.text else None,
            "message_media": media,
            "sender_auth_session_id": sender.auth_session_id,
            "current_time": get_millisecond_time(),
        },
    )
    row = result.mappings().one_or_none()
    if row is None:
        return None
    message = MessageResponse(
        id=message_id,
        client_id=event.client_id,
        conversation_id=event.conversation_id,
        sender_id=sender.user_id,
        sender=build_user_summary(User(**{column.key: row[column.key] for column in SENDER_COLUMNS})),
        text=event.text or None,
        media=media[0] if media else None,
        is_removed=False,
        sent_at=row["sent_at"],
        updated_at=row["sent_at"],
    )
    return StoredMessage(message, row["member_ids"], row["blocked_member_ids"])


async def store_optimistically(
    context: AppContext, sender: Sender, event: MessageSendEvent
) -> StoredMessage | None:
    """Store a text message in one round trip. None means that store_under_lock has to decide."""
    if event.media_key:
        return None
    async with context.engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        return await insert_message(connection, context.cipher, sender, event, message_id=uuid4(), media=[])


async def store_under_lock(context: AppContext, sender: Sender, event: MessageSendEvent) -> StoredMessage:
    """Handle an attachment, a duplicate or a concurrent change, or raise the reason for a refusal."""
    async with open_transaction(context) as db_session:
        await get_session_user(db_session, sender.auth_session_id)
        await lock_visible_conversation(
            db_session, conversation_id=event.conversation_id, viewer_id=sender.user_id
        )
        if message := await find_sent_message(db_session, context.cipher, event, sender_id=sender.user_id):
            return StoredMessage(message)

        message_id = uuid4()
        media = await attach_media(
            db_session,
            [event.media_key] if event.media_key else [],
            uploader_id=sender.user_id,
            record_type=MediaRecordType.MESSAGE,
            record_id=message_id,
        )
        stored_message = await insert_message(
            await db_session.connection(), context.cipher, sender, event, message_id=message_id, media=media
        )
        if stored_message is None:
            raise ForbiddenError(
                ErrorCode.USER_UNAVAILABLE,
                f"the other member of conversation {event.conversation_id} cannot be contacted",
            )
        return stored_message


async def send_message(context: AppContext, sender: Sender, event: MessageSendEvent) -> MessageResponse:
    """Commit the message and then publish it. A repeated client_id returns the earlier message."""
    require_no_identifiers({"text": event.text}, is_confirmed=event.confirm_no_identifiers)
    stored_message = await store_optimistically(context, sender, event)
    if stored_message is None:
        stored_message = await store_under_lock(context, sender, event)
    try:
        await publish_message_event(
            context,
            event=MessageNewEvent(message=stored_message.message),
            member_ids=stored_message.member_ids,
            blocked_member_ids=stored_message.blocked_member_ids,
        )
    except RedisError:
        # Sockets close when Redis fails, so the recipients fetch the message when they reconnect.
        logger.exception("message_publish_failed")
    return stored_message.message
