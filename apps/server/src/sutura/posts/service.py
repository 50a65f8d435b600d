from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.database import has_row
from sutura.errors import ErrorCode, ForbiddenError, InvalidInputError
from sutura.groups.permissions import require_group_member
from sutura.media.attachments import attach_media, discard_media
from sutura.media.models import MediaKind, MediaRecordType
from sutura.media.schemas import MediaRef
from sutura.notifications.models import Notification
from sutura.organizations.models import Organization
from sutura.organizations.visibility import select_administered_organization_ids
from sutura.patient_identifiers.service import require_no_identifiers
from sutura.posts.models import Post, PostTargetType
from sutura.posts.queries import get_visible_post
from sutura.posts.schemas import PostCreateRequest, PostUpdateRequest
from sutura.posts.visibility import build_ownership_condition
from sutura.users.models import User
from sutura.users.permissions import require_verification


async def require_target_access(
    db_session: AsyncSession, author: User, target_type: PostTargetType, target_id: UUID
) -> None:
    match target_type:
        case PostTargetType.PROFILE:
            if target_id != author.id:
                raise ForbiddenError(
                    ErrorCode.FORBIDDEN, f"target_id must be the author's id, got {target_id}"
                )
        case PostTargetType.GROUP:
            await require_group_member(db_session, group_id=target_id, user_id=author.id)
        case PostTargetType.ORGANIZATION:
            require_verification(author)
            administered_ids = select_administered_organization_ids(author.id)
            if not await has_row(
                db_session, Organization.id == target_id, Organization.id.in_(administered_ids)
            ):
                raise ForbiddenError(
                    ErrorCode.FORBIDDEN, f"user {author.id} is not an admin of organization {target_id}"
                )


def validate_media_combination(media_refs: list[MediaRef]) -> None:
    if len(media_refs) > 1 and any(media_ref.kind == MediaKind.PDF for media_ref in media_refs):
        raise InvalidInputError(
            ErrorCode.INVALID_MEDIA_COMBINATION,
            f"a PDF must be the only media key, got {len(media_refs)} keys",
        )


async def create_post(db_session: AsyncSession, author: User, request: PostCreateRequest) -> Post:
    """Create the post, or return the one that an earlier request with the same client_id created."""
    target_id = request.target_id or author.id
    await require_target_access(db_session, author, request.target_type, target_id)
    if request.is_clinical:
        require_verification(author)
    require_no_identifiers({"text": request.text}, is_confirmed=request.confirm_no_identifiers)

    post = await db_session.scalar(
        insert(Post)
        .values(
            client_id=request.client_id,
            author_id=author.id,
            target_type=request.target_type,
            target_id=target_id,
            text=request.text,
            is_clinical=request.is_clinical,
        )
        .on_conflict_do_nothing()
        .returning(Post)
    )
    if post is None:
        existing_posts = await db_session.scalars(
            select(Post).where(Post.author_id == author.id, Post.client_id == request.client_id)
        )
        return existing_posts.one()

    post.media = await attach_media(
        db_session,
        request.media_keys,
        uploader_id=author.id,
        record_type=MediaRecordType.POST,
        record_id=post.id,
    )
    validate_media_combination(post.media)
    return post


async def update_post(
    db_session: AsyncSession, request: PostUpdateRequest, *, post_id: UUID, user_id: UUID
) -> None:
    post = await get_visible_post(db_session, post_id=post_id, viewer_id=user_id)
    if not post.can_edit:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user {user_id} cannot edit post {post_id}")
    require_no_identifiers({"text": request.text}, is_confirmed=request.confirm_no_identifiers)
    await db_session.execute(
        update(Post)
        .where(Post.id == post_id, Post.text != request.text)
        .values(text=request.text, edited_at=get_current_time())
    )


async def delete_post(db_session: AsyncSession, *, post_id: UUID, user_id: UUID) -> None:
    """An author can delete their post even when they can no longer see it."""
    if not await has_row(db_session, Post.id == post_id, build_ownership_condition(user_id)):
        post = await get_visible_post(db_session, post_id=post_id, viewer_id=user_id)
        if not post.can_delete:
            raise ForbiddenError(ErrorCode.FORBIDDEN, f"user {user_id} cannot delete post {post_id}")
    await delete_posts(db_session, Post.id == post_id)


async def delete_posts(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching posts with their files and notifications. Comments and likes cascade."""
    post_ids = select(Post.id).where(condition)
    # Posts are locked before their notifications, in the same order as when a comment is created.
    await db_session.execute(post_ids.order_by(Post.id).with_for_update())
    await discard_media(db_session, MediaRecordType.POST, post_ids)
    await db_session.execute(delete(Notification).where(Notification.target_id.in_(post_ids)))
    await db_session.execute(delete(Post).where(condition))
