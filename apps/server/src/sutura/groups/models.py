from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey


class GroupVisibility(StrEnum):
    PUBLIC = auto()
    PRIVATE = auto()


class GroupRole(StrEnum):
    MEMBER = auto()
    MANAGER = auto()


class MembershipStatus(StrEnum):
    ACTIVE = auto()
    REQUESTED = auto()


class Group(Base):
    __tablename__ = "groups"
    __table_args__ = (Index(None, "member_count", "id"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(server_default="")
    visibility: Mapped[GroupVisibility]
    # The owner also has a manager's membership. None until staff assign a group whose owner was deleted.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    member_count: Mapped[int] = mapped_column(server_default="0")
    hidden: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]


class GroupMembership(Base):
    __tablename__ = "group_memberships"
    __table_args__ = (Index(None, "group_id", "status", "role", "created_at", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True)
    role: Mapped[GroupRole] = mapped_column(server_default=GroupRole.MEMBER.value)
    status: Mapped[MembershipStatus]
    # The time of the request, and from its approval on the time of joining.
    created_at: Mapped[CreationTime]


class GroupRemoval(Base):
    """A manager removed the user, who needs approval to rejoin even a public group."""

    __tablename__ = "group_removals"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True, index=True
    )
