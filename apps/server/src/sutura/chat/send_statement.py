"""The one statement that authorizes and stores a message, records its pushes and lists its recipients.

It returns no row, and changes nothing, unless every condition of ADVANCED_CONVERSATION holds.
"""

from typing import Any

from sqlalchemy import ColumnElement, LargeBinary, Uuid, bindparam, exists, insert, or_, select, true, update
from sqlalchemy.orm import aliased

from sutura.auth.models import AuthSession
from sutura.chat.delivery import build_audience_columns
from sutura.chat.models import Conversation, ConversationKind, ConversationMember, Message
from sutura.chat.timestamps import NEXT_TIMESTAMP
from sutura.chat.visibility import build_conversation_visibility
from sutura.media.columns import MediaRefList
from sutura.push.service import build_message_push_insert
from sutura.users.models import User
from sutura.users.visibility import IS_ACTIVE_USER, build_user_visibility

# SQLAlchemy reserves the names of a table's columns in its INSERT and UPDATE, hence the prefix.
CONVERSATION_ID = bindparam("message_conversation_id", type_=Uuid())
SENDER_ID = bindparam("message_sender_id", type_=Uuid())
CLIENT_ID = bindparam("message_client_id", type_=Uuid())

SENDER_COLUMNS = (User.id, User.display_name, User.headline, User.photo_key, User.verification, User.timezone)

SENDER = (
    select(*SENDER_COLUMNS)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("sender_auth_session_id"), User.id == SENDER_ID, IS_ACTIVE_USER)
    .cte("sender")
)

SELECT_REACHABLE_RECIPIENT_IDS = (
    select(ConversationMember.user_id)
    .join(User, User.id == ConversationMember.user_id)
    .where(
        ConversationMember.conversation_id == CONVERSATION_ID,
        ConversationMember.user_id != SENDER_ID,
        build_user_visibility(SENDER_ID),
    )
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
        select(SENDER.c.id).exists(),
        build_conversation_visibility(SENDER_ID),
        or_(Conversation.kind == ConversationKind.GROUP, SELECT_REACHABLE_RECIPIENT_IDS.exists()),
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
    "text_ciphertext": bindparam("message_text_ciphertext", type_=LargeBinary()),
    "media": bindparam("message_media", type_=MediaRefList()),
    "sent_at": SENT_AT,
    "updated_at": SENT_AT,
}
INSERT_MESSAGE = insert(Message).from_select(list(MESSAGE_VALUES), select(*MESSAGE_VALUES.values()))

INSERT_PUSHES = build_message_push_insert(
    SELECT_REACHABLE_RECIPIENT_IDS.where(
        ~ConversationMember.is_muted, select(SENT_AT).correlate(None).exists()
    ),
    sender_id=SENDER_ID,
    conversation_id=CONVERSATION_ID,
)

SEND_MESSAGE = (
    select(SENT_AT, *build_audience_columns(CONVERSATION_ID, SENDER_ID), SENDER)
    .join_from(ADVANCED_CONVERSATION, SENDER, true())
    .add_cte(INSERT_MESSAGE.cte("inserted_message"), INSERT_PUSHES.cte("inserted_pushes"))
)
