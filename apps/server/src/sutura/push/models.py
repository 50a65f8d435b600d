from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, UuidPrimaryKey
from sutura.integrations.push import DevicePlatform, PushKind
from sutura.retries import RetryMixin


class DeviceToken(Base):
    """A token belongs to one sign-in, so a sign-out or a revocation deletes it with its pending pushes."""

    __tablename__ = "device_tokens"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
    endpoint_id: Mapped[str]


class PendingPush(RetryMixin, Base):
    """A push that the gateway has not accepted yet. It holds ids only, so it cannot carry content."""

    __tablename__ = "pending_pushes"

    id: Mapped[UuidPrimaryKey]
    device_token_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_tokens.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[PushKind]
    target_id: Mapped[UUID]
    # None for a reminder.
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
