from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, false, text, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sutura.auth.models import Account
from sutura.database import Base, CreationTime, UuidPrimaryKey
from sutura.media.urls import build_media_url


class UserRole(StrEnum):
    SUPPORTER = auto()
    PROVIDER = auto()


class VerificationStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class ThemePreference(StrEnum):
    SYSTEM = auto()
    LIGHT = auto()
    DARK = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("verification = 'none' OR role = 'provider'", name="verification_role"),
        Index(None, "suspended_at", postgresql_where=text("suspended_at IS NOT NULL")),
        Index(None, "deletion_requested_at", postgresql_where=text("deletion_requested_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    auth_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), unique=True)
    # role is None, and display_name is empty, until onboarding sets them.
    role: Mapped[UserRole | None]
    verification: Mapped[VerificationStatus] = mapped_column(server_default=VerificationStatus.NONE.value)
    is_staff: Mapped[bool] = mapped_column(server_default=false())

    display_name: Mapped[str] = mapped_column(server_default="")
    headline: Mapped[str] = mapped_column(server_default="")
    specialty: Mapped[str] = mapped_column(server_default="")
    bio: Mapped[str] = mapped_column(server_default="")
    photo_key: Mapped[UUID | None]
    timezone: Mapped[str] = mapped_column(server_default="UTC")
    country: Mapped[str | None]
    languages: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    is_open_to_mentoring: Mapped[bool] = mapped_column(server_default=false())

    theme: Mapped[ThemePreference] = mapped_column(server_default=ThemePreference.SYSTEM.value)
    is_message_push_enabled: Mapped[bool] = mapped_column(server_default=true())
    is_reminder_push_enabled: Mapped[bool] = mapped_column(server_default=true())
    is_session_email_enabled: Mapped[bool] = mapped_column(server_default=true())

    follower_count: Mapped[int] = mapped_column(server_default="0")
    following_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreationTime]
    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]

    account: Mapped[Account] = relationship(lazy="raise")

    @property
    def is_verified(self) -> bool:
        return self.verification == VerificationStatus.VERIFIED

    @property
    def photo_url(self) -> str | None:
        return build_media_url(self.photo_key)


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="distinct_users"),
        Index(None, "followee_id", "created_at", "follower_id"),
        Index(None, "follower_id", "created_at", "followee_id"),
    )

    follower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    followee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    created_at: Mapped[CreationTime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
