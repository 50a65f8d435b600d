from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base


class Room(Base):
    """A session's room on the media server. The row is deleted once the media server has deleted the room."""

    __tablename__ = "rooms"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("surgical_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    last_occupied_at: Mapped[datetime]
    is_closed: Mapped[bool] = mapped_column(server_default=false())


class RoomParticipant(Base):
    """A user who has joined the room, connected or not."""

    __tablename__ = "room_participants"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("rooms.session_id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Counts from 0 in order of first join. The apps choose the drawing colour by it.
    join_index: Mapped[int]
