"""The one statement that authorizes and stores a message, records its pushes and lists its recipients.

It returns no row, and changes nothing, unless every condition of ADVANCED_CONVERSATION holds.
"""

from typing import Any

from sqlalchemy import ColumnElement, LargeBinary, Uuid, bindparam, exists, insert, or_, select, update
from sqlalchemy.orm import aliased

from sutura.auth.models import AuthSession
from sutura.chat.delivery import build_audience_columns, select_audience
from sutura.chat.models import Conversation, ConversationKind, Message
from sutura.chat.timestamps import NEXT_TIMESTAMP
from sutura.media.columns import MediaRefList
from sutura.push.service import build_message_push_insert

# SQLAlchemy reserves the names of a table's columns in its INSERT and UPDATE, hence the prefix.
CONVERSATION_ID = bindparam("message_conversation_id", type_=Uuid())
SENDER_ID = bindparam("message_sender_id", type_=Uuid())
CLIENT_ID = bindparam("message_client_id", type_=Uuid())

IS_SIGNED_IN = exists().where(AuthSession.id == bindparam("sender_auth_session_id"))

AUDIENCE = select_audience(CONVERSATION_ID, SENDER_ID)
IS_ACTIVE_MEMBER = exists().where(AUDIENCE.c.is_reachable, AUDIENCE.c.user_id == SENDER_ID)
SELECT_RECIPIENT_IDS = select(AUDIENCE.c.user_id).where(
    AUDIENCE.c.is_reachable, AUDIENCE.c.user_id != SENDER_ID
)

IS_DUPLICATE = exists().where(
    Message.sender_id == SENDER_ID, Message.conversation_id == CONVERSATION_ID, Message.client_id == CLIENT_ID
)

# After waiting for the row lock, PostgreSQL rereads only the locked row. If that row has changed, the
# statement's view of the members and messages is outdated too.
SNAPSHOT = aliased(Conversation)
IS_SNAPSHOT_CURRENT = (
    Conversation.updated_at
    == select(SNAPSHOT.updated_at).where(SNAPSHOT.id == CONVERSATION_ID).scalar_subquery()
)

ADVANCED_CONVERSATION = (
    update(Conversation)
    .where(
        Conversation.id == CONVERSATION_ID,
        IS_SIGNED_IN,
        IS_ACTIVE_MEMBER,
        or_(Conversation.kind == ConversationKind.GROUP, SELECT_RECIPIENT_IDS.exists()),
        ~IS_DUPLICATE,
        IS_SNAPSHOT_CURRENT,
    )
    .values(updated_at=NEXT_TIMESTAMP, last_message_at=NEXT_TIMESTAMP)
    .returning(Conversation.updated_at.label("sent_at"))
    .cte("advanced_conversation")
)
SENT_AT = ADVANCED_CONVERSATION.c.sent_at

MESSAGE_VALUES: dict[str, ColumnElement[Any]] = {
    "id": bindparam("message_id", type_=Uuid()),
    "client_id": CLIENT_ID,
    "conversation_id": CONVERSATION_ID,
    "sender_id": SENDER_ID,
    "encrypted_text": bindparam("message_encrypted_text", type_=LargeBinary()),
    "media": bindparam("message_media", type_=MediaRefList()),
    "sent_at": SENT_AT,
    "updated_at": SENT_AT,
}
INSERT_MESSAGE = insert(Message).from_select(list(MESSAGE_VALUES), select(*MESSAGE_VALUES.values()))

INSERT_PUSHES = build_message_push_insert(
    SELECT_RECIPIENT_IDS.where(~AUDIENCE.c.is_muted, select(SENT_AT).correlate(None).exists()),
    sender_id=SENDER_ID,
    conversation_id=CONVERSATION_ID,
)

SEND_MESSAGE = select(SENT_AT, *build_audience_columns(AUDIENCE)).add_cte(
    INSERT_MESSAGE.cte("inserted_message"), INSERT_PUSHES.cte("inserted_pushes")
)
