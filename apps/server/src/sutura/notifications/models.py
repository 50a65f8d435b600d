from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey


class NotificationKind(StrEnum):
    """The first word names the record that Notification.target_id refers to."""

    USER_FOLLOWED = auto()
    POST_COMMENTED = auto()
    GROUP_JOIN_REQUESTED = auto()
    GROUP_JOIN_APPROVED = auto()
    VERIFICATION_APPROVED = auto()
    VERIFICATION_REJECTED = auto()
    VERIFICATION_REVOKED = auto()
    TICKET_ANSWERED = auto()
    SESSION_INVITED = auto()
    SESSION_CHANGED = auto()
    SESSION_CANCELLED = auto()
    CASE_REVIEW_REQUESTED = auto()
    CASE_COMMENTED = auto()
    CASE_SIGNED_OFF = auto()
    CASE_RETURNED = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "actor_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # None when staff or the server acted.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    target_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
