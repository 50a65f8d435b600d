from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey
from sutura.integrations.npi_registry import NpiStatus
from sutura.media.columns import MediaRefList
from sutura.media.schemas import MediaRef


class Profession(StrEnum):
    SURGEON = auto()
    ANAESTHETIST = auto()
    PHYSICIAN = auto()
    CLINICAL_OFFICER = auto()
    NURSE = auto()
    MIDWIFE = auto()
    TRAINEE = auto()
    OTHER = auto()


class VerificationRequestStatus(StrEnum):
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class VerificationRequest(Base):
    __tablename__ = "verification_requests"
    __table_args__ = (
        CheckConstraint("npi IS NOT NULL OR licence_number IS NOT NULL", name="number_present"),
        CheckConstraint("(status = 'rejected') = (reason IS NOT NULL)", name="rejection_reason"),
        CheckConstraint("(status = 'pending') = (reviewed_at IS NULL)", name="review_time"),
        Index(None, "user_id", unique=True, postgresql_where=text("status <> 'rejected'")),
        Index(None, "user_id", "created_at"),
        Index(None, "status", "created_at", "id", postgresql_include=["user_id"]),
        Index("ix_verification_requests_revoked", "user_id", postgresql_where=text("is_revoked")),
        Index(None, "status", "reviewed_at", "id"),
        Index(
            "ix_verification_requests_legal_name_words",
            text("to_tsvector('simple'::regconfig, legal_name)"),
            postgresql_using="gin",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    legal_name: Mapped[str]
    profession: Mapped[Profession]
    country: Mapped[str]
    specialty: Mapped[str]
    npi: Mapped[str | None] = mapped_column(index=True)
    licence_number: Mapped[str | None]
    # Without case and punctuation, for finding another account with the same licence.
    normalized_licence_number: Mapped[str | None] = mapped_column(index=True)
    media: Mapped[list[MediaRef]] = mapped_column(MediaRefList)

    # None without an NPI, and when the registry did not answer.
    registry_match: Mapped[bool | None]
    registry_status: Mapped[NpiStatus | None]
    registry_name: Mapped[str | None]
    registry_specialty: Mapped[str | None]

    status: Mapped[VerificationRequestStatus] = mapped_column(default=VerificationRequestStatus.PENDING)
    reason: Mapped[str | None]
    # A revoked request was verified and is now rejected.
    is_revoked: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]
    reviewed_at: Mapped[datetime | None]

    @property
    def document(self) -> MediaRef:
        return self.media[0]
