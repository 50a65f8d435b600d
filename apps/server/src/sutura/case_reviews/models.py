from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text, true
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey


class CaseReviewStatus(StrEnum):
    REQUESTED = auto()
    SIGNED_OFF = auto()
    RETURNED = auto()


class CaseReview(Base):
    """The current review of a case. Only a sign-off outlasts the reviewer's access."""

    __tablename__ = "case_reviews"
    __table_args__ = (
        CheckConstraint("(status = 'requested') = (decided_at IS NULL)", name="decision_time"),
        CheckConstraint("has_access OR status = 'signed_off'", name="access_status"),
        Index(None, "reviewer_id", "status", "requested_at", "case_id"),
        Index(
            None, "reviewer_id", "requested_at", "case_id", postgresql_where=text("decided_at IS NOT NULL")
        ),
    )

    case_id: Mapped[UUID] = mapped_column(ForeignKey("case_logs.id", ondelete="CASCADE"), primary_key=True)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    status: Mapped[CaseReviewStatus]
    has_access: Mapped[bool] = mapped_column(server_default=true())
    requested_at: Mapped[CreationTime]
    decided_at: Mapped[datetime | None]


class CaseComment(Base):
    __tablename__ = "case_comments"
    __table_args__ = (
        UniqueConstraint("author_id", "case_id", "client_id"),
        Index(None, "case_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("case_logs.id", ondelete="CASCADE"))
    # The reviewer when the comment was written. A later reviewer does not see the comment.
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    encrypted_text: Mapped[bytes]
    created_at: Mapped[CreationTime]
