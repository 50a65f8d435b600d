from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey


class ReportTargetType(StrEnum):
    POST = auto()
    COMMENT = auto()
    MESSAGE = auto()
    USER = auto()
    GROUP = auto()


class ReportReason(StrEnum):
    PATIENT_IDENTIFIERS = auto()
    HARASSMENT = auto()
    UNSAFE_ADVICE = auto()
    IMPERSONATION = auto()
    SPAM = auto()
    OTHER = auto()


class ReportDecision(StrEnum):
    DISMISS = auto()
    HIDE = auto()
    # Also hides the reported content.
    SUSPEND = auto()


class Report(Base):
    """Holds no copy of the reported content, so content that its author deletes is gone for staff too."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(decision IS NULL) = (decided_at IS NULL)", name="complete_decision"),
        Index(None, "target_id", "reporter_id", unique=True, postgresql_where=text("decided_at IS NULL")),
        Index(None, "priority", "created_at", "id", postgresql_where=text("decided_at IS NULL")),
        Index(None, "decided_at", "id", postgresql_where=text("decided_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The author, the sender, the reported user or the group's owner.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(server_default="")
    # The queue lists lower values first.
    priority: Mapped[int] = mapped_column(
        Computed("CASE WHEN reason = 'patient_identifiers'::reportreason THEN 0 ELSE 1 END", persisted=True)
    )
    created_at: Mapped[CreationTime]
    decision: Mapped[ReportDecision | None]
    decided_at: Mapped[datetime | None]


IS_OPEN_REPORT = Report.decided_at.is_(None)
