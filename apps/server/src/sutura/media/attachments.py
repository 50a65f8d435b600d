from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.errors import ErrorCode, InvalidInputError
from sutura.media.models import MediaFile, MediaKind, MediaRecordType
from sutura.media.schemas import MediaRef


async def attach_media(
    db_session: AsyncSession,
    keys: Sequence[UUID],
    *,
    uploader_id: UUID,
    record_type: MediaRecordType,
    record_id: UUID,
) -> list[MediaRef]:
    """Attach unattached uploads of uploader_id to a record, and return them in the order of keys."""
    if not keys:
        return []
    media_files = await db_session.scalars(
        update(MediaFile)
        .where(
            MediaFile.key.in_(keys),
            MediaFile.uploader_id == uploader_id,
            MediaFile.record_id.is_(None),
            MediaFile.purge_at > get_current_time(),
        )
        .values(record_type=record_type, record_id=record_id, purge_at=None)
        .returning(MediaFile)
    )
    media_refs_by_key = {media_file.key: MediaRef.model_validate(media_file) for media_file in media_files}
    if len(media_refs_by_key) != len(keys):
        raise InvalidInputError(
            ErrorCode.MEDIA_NOT_ATTACHABLE,
            "each media key must be a distinct, unattached upload of the current user",
        )
    return [media_refs_by_key[key] for key in keys]


async def discard_media(
    db_session: AsyncSession,
    record_type: MediaRecordType,
    record_ids: Sequence[UUID] | Select[UUID],
    *,
    kept_keys: Sequence[UUID] = (),
) -> None:
    """Stop serving the records' files at once, and leave them to the next purge."""
    await db_session.execute(
        update(MediaFile)
        .where(
            MediaFile.record_type == record_type,
            MediaFile.record_id.in_(record_ids),
            MediaFile.key.not_in(kept_keys),
        )
        .values(purge_at=get_current_time())
    )


def require_images(media_refs: Sequence[MediaRef]) -> None:
    for media_ref in media_refs:
        if media_ref.kind != MediaKind.IMAGE:
            raise InvalidInputError(
                ErrorCode.MEDIA_NOT_ATTACHABLE,
                f"media {media_ref.key} must be an image, got {media_ref.kind}",
            )


async def replace_image(
    db_session: AsyncSession,
    key: UUID | None,
    *,
    uploader_id: UUID,
    record_type: MediaRecordType,
    record_id: UUID,
) -> None:
    """Replace a record's single image, such as a profile photo. A key of None only removes it."""
    await discard_media(db_session, record_type, [record_id])
    if key:
        media_refs = await attach_media(
            db_session, [key], uploader_id=uploader_id, record_type=record_type, record_id=record_id
        )
        require_images(media_refs)
