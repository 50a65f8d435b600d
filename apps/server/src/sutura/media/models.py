from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey


class MediaKind(StrEnum):
    IMAGE = auto()
    PDF = auto()


class MediaVariant(StrEnum):
    ORIGINAL = auto()
    THUMBNAIL = auto()


class MediaRecordType(StrEnum):
    USER = auto()
    POST = auto()
    ORGANIZATION = auto()
    VERIFICATION_REQUEST = auto()
    SUPPORT_TICKET = auto()
    MESSAGE = auto()
    CASE_LOG = auto()


class MediaFile(Base):
    """An upload. It is attached to at most one record, whose visibility it then shares."""

    __tablename__ = "media_files"
    __table_args__ = (
        CheckConstraint("(record_type IS NULL) = (record_id IS NULL)", name="complete_record"),
        Index(None, "purge_at", postgresql_where=text("purge_at IS NOT NULL")),
    )

    key: Mapped[UuidPrimaryKey]
    # The row outlives its uploader, since the purge needs it to find the stored files.
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    kind: Mapped[MediaKind]
    mime: Mapped[str]
    file_name: Mapped[str]
    size_bytes: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    record_type: Mapped[MediaRecordType | None]
    record_id: Mapped[UUID | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    # From this time on the file is not served, and the purge removes it. None while it is attached.
    purge_at: Mapped[datetime | None]
