from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey
from sutura.media.urls import build_media_url


class OrganizationType(StrEnum):
    HOSPITAL = auto()
    UNIVERSITY = auto()
    SOCIETY = auto()
    OTHER = auto()


class OrganizationRole(StrEnum):
    MEMBER = auto()
    ADMIN = auto()


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    type: Mapped[OrganizationType]
    description: Mapped[str] = mapped_column(server_default="")
    logo_key: Mapped[UUID | None]
    member_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreationTime]

    @property
    def logo_url(self) -> str | None:
        return build_media_url(self.logo_key)


class OrganizationMembership(Base):
    __tablename__ = "organization_memberships"
    __table_args__ = (Index(None, "organization_id", "role"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    organization_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True
    )
    role: Mapped[OrganizationRole] = mapped_column(server_default=OrganizationRole.MEMBER.value)
    created_at: Mapped[CreationTime]
