from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, UuidPrimaryKey

MIN_EVENT_DURATION_MIN = 15
MAX_EVENT_DURATION_MIN = 1440


class CalendarEvent(Base):
    """An entry that only its owner can see."""

    __tablename__ = "calendar_events"
    __table_args__ = (
        CheckConstraint(
            f"duration_min BETWEEN {MIN_EVENT_DURATION_MIN} AND {MAX_EVENT_DURATION_MIN}", name="duration"
        ),
        Index(None, "owner_id", "start_at"),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    start_at: Mapped[datetime]
    duration_min: Mapped[int]
    note: Mapped[str] = mapped_column(server_default="")
