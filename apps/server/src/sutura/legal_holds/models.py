from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey


class LegalHold(Base):
    """Keeps an account's cases when the account is purged."""

    __tablename__ = "legal_holds"

    id: Mapped[UuidPrimaryKey]
    # None once the account is purged.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), unique=True)
    reason: Mapped[str]
    created_at: Mapped[CreationTime]


class HeldCase(Base):
    """Flags a case that outlived its owner's account. No route shows such a case."""

    __tablename__ = "held_cases"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("case_logs.id", ondelete="CASCADE"), primary_key=True)
    legal_hold_id: Mapped[UUID] = mapped_column(ForeignKey("legal_holds.id"), index=True)
