from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sutura.clock import get_current_time
from sutura.database import Base, CreationTime, UuidPrimaryKey
from sutura.media.columns import MediaRefList
from sutura.media.schemas import MediaRef
from sutura.users.models import User


class TicketType(StrEnum):
    ISSUE = auto()
    SUGGESTION = auto()
    HELP = auto()


class TicketStatus(StrEnum):
    OPEN = auto()
    ANSWERED = auto()
    CLOSED = auto()


class TicketAuthorRole(StrEnum):
    USER = auto()
    STAFF = auto()


class TicketReply(Base):
    __tablename__ = "ticket_replies"
    __table_args__ = (UniqueConstraint("ticket_id", "client_id"),)

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID]
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("support_tickets.id", ondelete="CASCADE"))
    # Staff answer as a team. The audit log records which of them replied.
    author_role: Mapped[TicketAuthorRole]
    text: Mapped[str]
    created_at: Mapped[CreationTime]


class SupportTicket(Base):
    __tablename__ = "support_tickets"
    __table_args__ = (
        UniqueConstraint("user_id", "client_id"),
        Index(None, "user_id", "status_changed_at", "id"),
        Index(None, "status", "status_changed_at", "id", postgresql_include=["user_id"]),
    )

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[TicketType]
    message: Mapped[str]
    media: Mapped[list[MediaRef]] = mapped_column(MediaRefList, server_default="[]")
    status: Mapped[TicketStatus] = mapped_column(server_default=TicketStatus.OPEN.value)
    created_at: Mapped[CreationTime]
    # Lists sort by this, so that adding to an open ticket keeps its position in the queue.
    status_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="raise")
    replies: Mapped[list[TicketReply]] = relationship(
        lazy="raise", order_by=TicketReply.created_at, passive_deletes=True
    )

    @property
    def screenshot(self) -> MediaRef | None:
        return self.media[0] if self.media else None
