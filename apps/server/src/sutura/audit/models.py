from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from sutura.database import Base, CreationTime, UuidPrimaryKey


class AuditAction(StrEnum):
    SIGNED_IN = auto()
    PASSWORD_CHANGED = auto()
    DATA_EXPORTED = auto()
    DELETION_REQUESTED = auto()
    ACCOUNT_PURGED = auto()

    STAFF_CREATED = auto()
    LICENCE_VIEWED = auto()
    VERIFICATION_APPROVED = auto()
    VERIFICATION_REJECTED = auto()
    VERIFICATION_REVOKED = auto()
    REPORT_VIEWED = auto()
    REPORT_DISMISSED = auto()
    CONTENT_HIDDEN = auto()
    USER_SUSPENDED = auto()
    USER_RESTORED = auto()
    TICKET_ANSWERED = auto()
    TICKET_CLOSED = auto()
    ORGANIZATION_CREATED = auto()
    ORGANIZATION_UPDATED = auto()
    ORGANIZATION_ADMIN_ADDED = auto()
    ORGANIZATION_ADMIN_REMOVED = auto()
    GROUP_OWNER_ASSIGNED = auto()
    LEGAL_HOLD_SET = auto()
    LEGAL_HOLD_RELEASED = auto()

    CASES_LISTED = auto()
    CASE_VIEWED = auto()
    CASE_FILE_VIEWED = auto()
    CASE_CREATED = auto()
    CASE_UPDATED = auto()
    CASE_DELETED = auto()
    CASES_EXPORTED = auto()
    CASES_IMPORTED = auto()
    CASE_IMPORT_UNDONE = auto()
    CASE_REVIEW_REQUESTED = auto()
    CASE_REVIEW_WITHDRAWN = auto()
    CASE_SIGNED_OFF = auto()
    CASE_RETURNED = auto()


class AuditEvent(Base):
    """Ids only, without foreign keys, so that events outlive their records. A trigger refuses changes."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "actor_id", "created_at", "id"),
        Index(None, "action", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    action: Mapped[AuditAction]
    # None for the server's own jobs and its CLI.
    actor_id: Mapped[UUID | None]
    target_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
