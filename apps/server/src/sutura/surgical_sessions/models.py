from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey
from sutura.retries import RetryMixin

MIN_DURATION_MIN = 15
MAX_DURATION_MIN = 480
# The host plus the invitees who have not declined.
MAX_PARTICIPANT_COUNT = 16


class SessionStatus(StrEnum):
    SCHEDULED = auto()
    LIVE = auto()
    ENDED = auto()
    CANCELLED = auto()


class InviteResponse(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class SessionMailKind(StrEnum):
    INVITED = auto()
    RESCHEDULED = auto()
    CHANGED = auto()
    UNINVITED = auto()
    CANCELLED = auto()


def generate_channel_name() -> str:
    return uuid4().hex


class SurgicalSession(Base):
    __tablename__ = "surgical_sessions"
    __table_args__ = (
        CheckConstraint(f"duration_min BETWEEN {MIN_DURATION_MIN} AND {MAX_DURATION_MIN}", name="duration"),
        Index(None, "host_id", "start_at"),
        Index(None, "group_id", "start_at"),
        Index(None, "start_at", postgresql_where=text("status IN ('scheduled', 'live')")),
    )

    id: Mapped[UuidPrimaryKey]
    host_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id", ondelete="SET NULL"))
    title: Mapped[str]
    procedure: Mapped[str]
    start_at: Mapped[datetime]
    duration_min: Mapped[int]
    # A sweep stores ENDED some time after end_at, so read it through timing.get_current_status.
    status: Mapped[SessionStatus] = mapped_column(server_default=SessionStatus.SCHEDULED.value)
    channel_name: Mapped[str] = mapped_column(unique=True, default=generate_channel_name)
    # The SEQUENCE of the .ics file, by which a calendar app replaces its earlier copy.
    revision: Mapped[int] = mapped_column(server_default="0")
    reminded_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @property
    def end_at(self) -> datetime:
        return self.start_at + timedelta(minutes=self.duration_min)


class SessionInvite(Base):
    __tablename__ = "session_invites"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("surgical_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    response: Mapped[InviteResponse] = mapped_column(server_default=InviteResponse.PENDING.value)
    # The user added themselves as a verified member of the session's group.
    is_self_added: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]


class SessionRemoval(Base):
    """The host uninvited the user, whose membership of the session's group no longer gives them access."""

    __tablename__ = "session_removals"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("surgical_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class SessionMail(RetryMixin, Base):
    """A mail that waits for the sweep, so that SMTP never delays or fails a request."""

    __tablename__ = "session_mails"

    id: Mapped[UuidPrimaryKey]
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("surgical_sessions.id", ondelete="CASCADE"), index=True
    )
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[SessionMailKind]
