from uuid import UUID

from fastapi import APIRouter, Response, UploadFile, status

from sutura.auth.dependencies import CurrentUser
from sutura.context import Context, DatabaseSession, commit_transaction
from sutura.downloads import build_download_headers
from sutura.errors import NotFoundError
from sutura.media import uploads
from sutura.media.access import get_visible_media_file
from sutura.media.files import read_media_content
from sutura.media.models import MediaKind, MediaVariant
from sutura.media.schemas import MediaRef
from sutura.rate_limits import RateLimit

UPLOAD_LIMIT = RateLimit("upload_per_user", max_count=120, window_minutes=10)
MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(prefix="/media", tags=["media"])


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    max_body_size=uploads.MAX_PDF_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_media(
    file: UploadFile, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> MediaRef:
    await commit_transaction(db_session)
    await context.rate_limiter.enforce_limit(UPLOAD_LIMIT, current_user.id)
    media_file = await uploads.store_upload(
        context,
        db_session,
        uploader_id=current_user.id,
        content=await file.read(),
        file_name=file.filename or "",
    )
    return MediaRef.model_validate(media_file)


@router.get(
    "/{key}",
    response_class=Response,
    responses={status.HTTP_200_OK: {"content": {"image/jpeg": {}, "image/webp": {}, "application/pdf": {}}}},
)
async def download_media(
    key: UUID,
    current_user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
    variant: MediaVariant = MediaVariant.ORIGINAL,
) -> Response:
    media_file = await get_visible_media_file(db_session, current_user, key)
    is_thumbnail = variant == MediaVariant.THUMBNAIL
    if is_thumbnail and media_file.kind != MediaKind.IMAGE:
        raise NotFoundError("thumbnail", key)
    await commit_transaction(db_session)
    return Response(
        await read_media_content(context, key, variant),
        media_type="image/webp" if is_thumbnail else media_file.mime,
        headers=build_download_headers(media_file.file_name),
    )
