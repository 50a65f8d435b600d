from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey


class LogbookImport(Base):
    """An import that can still be undone. The file itself is never stored."""

    __tablename__ = "logbook_imports"
    __table_args__ = (Index(None, "owner_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    case_count: Mapped[int]
    created_at: Mapped[CreationTime]
