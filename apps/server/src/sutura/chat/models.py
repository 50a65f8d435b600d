from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, UuidPrimaryKey
from sutura.media.columns import MediaRefList
from sutura.media.schemas import MediaRef


class ConversationKind(StrEnum):
    DIRECT = auto()
    GROUP = auto()


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("(kind = 'direct') = (pair_key IS NOT NULL)", name="direct_pair_key"),
        CheckConstraint("(kind = 'group') = (title IS NOT NULL)", name="group_title"),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ConversationKind]
    title: Mapped[str | None]
    # A hash of both user ids, which limits each pair to one direct conversation.
    pair_key: Mapped[UUID | None] = mapped_column(unique=True)
    # The creator, or the longest-standing member once the creator has left.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    # The creation time until there is a message.
    last_message_at: Mapped[datetime]
    # The conversation's clock; see timestamps.py.
    updated_at: Mapped[datetime]


class ConversationMember(Base):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    is_muted: Mapped[bool] = mapped_column(server_default=false())
    joined_at: Mapped[datetime]
    last_read_at: Mapped[datetime]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "conversation_id", "client_id"),
        UniqueConstraint("conversation_id", "sent_at"),
        UniqueConstraint("conversation_id", "updated_at"),
    )

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    # The row outlives its sender's account, as "Message removed".
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    encrypted_text: Mapped[bytes | None]
    # At most one.
    media: Mapped[list[MediaRef]] = mapped_column(MediaRefList, server_default="[]")
    is_removed: Mapped[bool] = mapped_column(server_default=false())
    sent_at: Mapped[datetime]
    updated_at: Mapped[datetime]
