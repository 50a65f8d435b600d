from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base


class SearchTargetType(StrEnum):
    USER = auto()
    GROUP = auto()
    ORGANIZATION = auto()


class SearchToken(Base):
    """One normalized word of a name. The C collation makes a prefix a contiguous range of the primary key."""

    __tablename__ = "search_tokens"
    __table_args__ = (Index(None, "target_id", "token"),)

    target_type: Mapped[SearchTargetType] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    target_id: Mapped[UUID] = mapped_column(primary_key=True)
