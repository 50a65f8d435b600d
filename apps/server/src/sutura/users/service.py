from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.errors import ConflictError, ErrorCode
from sutura.media.attachments import replace_image
from sutura.media.models import MediaRecordType
from sutura.search.index import index_name
from sutura.search.models import SearchTargetType
from sutura.users.models import Follow, User, UserRole, VerificationStatus
from sutura.users.permissions import require_verification
from sutura.users.schemas import CurrentUserResponse, UserProfileResponse, UserUpdateRequest
from sutura.users.visibility import get_visible_user


async def insert_user(db_session: AsyncSession, user: User) -> None:
    """Insert a user who already has a display_name, and index that name for search."""
    db_session.add(user)
    await db_session.flush()
    await index_name(db_session, SearchTargetType.USER, user.id, user.display_name)


async def build_current_user_response(db_session: AsyncSession, user: User) -> CurrentUserResponse:
    await db_session.refresh(user, ["account"])
    return CurrentUserResponse.model_validate(user)


async def get_user_profile(
    db_session: AsyncSession, *, user_id: UUID, viewer_id: UUID
) -> UserProfileResponse:
    user = await get_visible_user(db_session, user_id=user_id, viewer_id=viewer_id)
    profile = UserProfileResponse.model_validate(user)
    profile.is_followed = await db_session.get(Follow, (viewer_id, user_id)) is not None
    return profile


async def update_user(db_session: AsyncSession, user: User, request: UserUpdateRequest) -> None:
    # The row lock serializes a retried request with its original.
    await db_session.refresh(user, with_for_update={"key_share": True})
    if request.role == UserRole.SUPPORTER and user.verification != VerificationStatus.NONE:
        raise ConflictError(
            ErrorCode.CONFLICT, f"role cannot become supporter while verification is {user.verification}"
        )
    if request.is_open_to_mentoring:
        require_verification(user)

    if "photo_key" in request.model_fields_set and request.photo_key != user.photo_key:
        await replace_image(
            db_session,
            request.photo_key,
            uploader_id=user.id,
            record_type=MediaRecordType.USER,
            record_id=user.id,
        )
        user.photo_key = request.photo_key
    if request.display_name and request.display_name != user.display_name:
        await index_name(db_session, SearchTargetType.USER, user.id, request.display_name)
    for field_name, value in request.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, field_name, value)
