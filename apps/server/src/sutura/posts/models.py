from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from sutura.database import Base, CreationTime, UuidPrimaryKey
from sutura.media.columns import MediaRefList
from sutura.media.schemas import MediaRef


class PostTargetType(StrEnum):
    PROFILE = auto()
    GROUP = auto()
    ORGANIZATION = auto()


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        CheckConstraint("author_id IS NOT NULL OR target_type = 'organization'", name="author_present"),
        # The included columns let the feed choose its posts with an index-only scan.
        Index(
            None,
            "target_id",
            "created_at",
            "id",
            postgresql_include=["author_id", "target_type", "is_clinical", "hidden"],
        ),
    )

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID]
    # None only for organization news, which outlives its author's account.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    target_type: Mapped[PostTargetType]
    # The id of the author, the group or the organization.
    target_id: Mapped[UUID]
    text: Mapped[str]
    media: Mapped[list[MediaRef]] = mapped_column(MediaRefList, server_default="[]")
    is_clinical: Mapped[bool] = mapped_column(server_default=false())
    like_count: Mapped[int] = mapped_column(server_default="0")
    comment_count: Mapped[int] = mapped_column(server_default="0")
    hidden: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (UniqueConstraint("author_id", "client_id"), Index(None, "post_id", "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    text: Mapped[str]
    # A hidden comment does not count towards Post.comment_count.
    hidden: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
