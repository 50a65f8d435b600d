from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey


class CodePurpose(StrEnum):
    REGISTRATION = auto()
    PASSWORD_RESET = auto()
    STAFF_LOGIN = auto()


class ClientKind(StrEnum):
    PHONE = auto()
    BROWSER = auto()


class Account(Base):
    """A user's credentials, kept apart from the User row that every request loads."""

    __tablename__ = "accounts"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    terms_accepted_at: Mapped[CreationTime]


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    client_kind: Mapped[ClientKind]
    device_name: Mapped[str] = mapped_column(server_default="")
    refresh_generation: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreationTime]
    last_refreshed_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class EmailCode(Base):
    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
