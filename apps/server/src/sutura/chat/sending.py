from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

import structlog
from redis.exceptions import RedisError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection

from sutura.auth.sessions import get_session_user
from sutura.chat.delivery import publish_message_event, queue_message_update
from sutura.chat.events import MessageNewEvent, MessageSendEvent
from sutura.chat.messages import find_sent_message
from sutura.chat.schemas import MessageResponse
from sutura.chat.send_statement import SEND_MESSAGE
from sutura.chat.timestamps import get_millisecond_time
from sutura.chat.visibility import lock_visible_conversation
from sutura.context import AppContext, open_transaction
from sutura.encryption import Cipher
from sutura.errors import ErrorCode, ForbiddenError
from sutura.media.attachments import attach_media
from sutura.media.models import MediaRecordType
from sutura.media.schemas import MediaRef
from sutura.patient_identifiers.service import require_no_identifiers
from sutura.users.schemas import UserSummary

logger = structlog.get_logger()


@dataclass(frozen=True)
class Sender:
    # As of the socket's handshake. It is only shown; each send reads the permissions from the database.
    user: UserSummary
    auth_session_id: UUID


@dataclass(frozen=True)
class StoredMessage:
    message: MessageResponse
    # Empty for a duplicate, which must not be announced as new again.
    reachable_ids: Sequence[UUID] = ()
    unreachable_ids: Sequence[UUID] = ()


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
            "message_sender_id": sender.user.id,
            "message_encrypted_text": cipher.encrypt_text(event.text, message_id) if event.text else None,
            "message_media": media,
            "sender_auth_session_id": sender.auth_session_id,
            "current_time": get_millisecond_time(),
        },
    )
    row = result.one_or_none()
    if row is None:
        return None
    sent_at, reachable_ids, unreachable_ids = row
    message = MessageResponse(
        id=message_id,
        client_id=event.client_id,
        conversation_id=event.conversation_id,
        sender_id=sender.user.id,
        sender=sender.user,
        text=event.text or None,
        media=media[0] if media else None,
        is_removed=False,
        sent_at=sent_at,
        updated_at=sent_at,
    )
    return StoredMessage(message, reachable_ids, unreachable_ids)


async def store_optimistically(
    context: AppContext, sender: Sender, event: MessageSendEvent
) -> StoredMessage | None:
    """Store a text message in one round trip. None means that store_under_lock has to decide."""
    if event.media_key:
        return None
    try:
        async with context.autocommit_engine.connect() as connection:
            return await insert_message(
                connection, context.cipher, sender, event, message_id=uuid4(), media=[]
            )
    except DBAPIError as error:
        # The pool cannot detect a connection that was dropped without being closed.
        if error.connection_invalidated:
            return None
        raise


async def store_under_lock(context: AppContext, sender: Sender, event: MessageSendEvent) -> StoredMessage:
    """Handle an attachment, a duplicate or a concurrent change, or raise the reason for a refusal."""
    async with open_transaction(context) as db_session:
        await get_session_user(db_session, sender.auth_session_id)
        await lock_visible_conversation(
            db_session, conversation_id=event.conversation_id, viewer_id=sender.user.id
        )
        if message := await find_sent_message(db_session, context.cipher, event, sender_id=sender.user.id):
            # The earlier attempt can have failed between its commit and its publish.
            await queue_message_update(db_session, message)
            return StoredMessage(message)

        message_id = uuid4()
        media = await attach_media(
            db_session,
            [event.media_key] if event.media_key else [],
            uploader_id=sender.user.id,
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
            reachable_ids=stored_message.reachable_ids,
            unreachable_ids=stored_message.unreachable_ids,
        )
    except RedisError:
        # Sockets close when Redis fails, so the recipients fetch the message when they reconnect.
        logger.exception("message_publish_failed")
    return stored_message.message
