"""Lists what a user wrote and can no longer open, so that they can still delete it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import LargeBinary, Text, cast, literal, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.account.schemas import ContentKind, InaccessibleContentResponse
from sutura.chat.models import Message
from sutura.chat.visibility import build_message_visibility
from sutura.database import force_custom_plans
from sutura.encryption import Cipher
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.posts.models import Comment, Post
from sutura.posts.visibility import build_comment_visibility, build_ownership_condition, build_post_visibility
from sutura.users.visibility import VIEWER_ID

NO_TEXT = cast(null(), Text)
NO_ENCRYPTED_TEXT = cast(null(), LargeBinary)

# Its columns are the arguments of build_item.
CONTENT = union_all(
    select(Post.id, literal(ContentKind.POST.value), Post.text, NO_ENCRYPTED_TEXT, Post.created_at).where(
        build_ownership_condition(VIEWER_ID), ~build_post_visibility(VIEWER_ID)
    ),
    select(
        Comment.id, literal(ContentKind.COMMENT.value), Comment.text, NO_ENCRYPTED_TEXT, Comment.created_at
    )
    .join(Post)
    .where(Comment.author_id == VIEWER_ID, ~build_comment_visibility(VIEWER_ID)),
    select(
        Message.id, literal(ContentKind.MESSAGE.value), NO_TEXT, Message.encrypted_text, Message.sent_at
    ).where(Message.sender_id == VIEWER_ID, ~Message.is_removed, ~build_message_visibility(VIEWER_ID)),
).subquery("content")


async def list_inaccessible_content(
    db_session: AsyncSession, cipher: Cipher, page_request: PageRequest, *, author_id: UUID
) -> Page[InaccessibleContentResponse]:
    def build_item(
        record_id: UUID, kind: str, text: str | None, encrypted_text: bytes | None, created_at: datetime
    ) -> InaccessibleContentResponse:
        return InaccessibleContentResponse(
            id=record_id,
            kind=ContentKind(kind),
            text=cipher.decrypt_text(encrypted_text, record_id) if encrypted_text else text,
            created_at=created_at,
        )

    await force_custom_plans(db_session)
    return await fetch_page(
        db_session,
        select(CONTENT).params(viewer_id=author_id),
        page_request,
        sort_columns=[CONTENT.c.created_at, CONTENT.c.id],
        build_item=build_item,
    )
