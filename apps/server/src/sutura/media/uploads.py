import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import magic
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.context import AppContext, commit_transaction
from sutura.errors import ContentTooLargeError, ErrorCode, UnsupportedMediaTypeError
from sutura.media.file_names import sanitize_pdf_name
from sutura.media.files import write_media_content
from sutura.media.images import process_image
from sutura.media.models import MediaFile, MediaKind, MediaVariant

BYTES_PER_MB = 1024 * 1024
MAX_IMAGE_SIZE_BYTES = 10 * BYTES_PER_MB
MAX_PDF_SIZE_BYTES = 20 * BYTES_PER_MB
SNIFFED_SIZE_BYTES = 2048
UNATTACHED_LIFETIME = timedelta(hours=24)

PDF_MIME_TYPE = "application/pdf"
IMAGE_MIME_TYPES = {
    "image/jpeg",
    "image/png",
    "image/webp",
    "image/gif",
    "image/heic",
    "image/heif",
    "image/avif",
}

# A small pool bounds the memory that decoded images take.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="images")

PreparedUpload = tuple[MediaFile, dict[MediaVariant, bytes]]


def validate_size(content: bytes, max_size_bytes: int, error_code: ErrorCode) -> None:
    if len(content) > max_size_bytes:
        raise ContentTooLargeError(
            error_code, f"size_bytes must be at most {max_size_bytes}, got {len(content)}"
        )


def prepare_pdf(content: bytes, file_name: str) -> PreparedUpload:
    validate_size(content, MAX_PDF_SIZE_BYTES, ErrorCode.PDF_TOO_LARGE)
    media_file = MediaFile(
        kind=MediaKind.PDF,
        mime=PDF_MIME_TYPE,
        file_name=sanitize_pdf_name(file_name),
        size_bytes=len(content),
    )
    return media_file, {MediaVariant.ORIGINAL: content}


async def prepare_image(content: bytes) -> PreparedUpload:
    validate_size(content, MAX_IMAGE_SIZE_BYTES, ErrorCode.IMAGE_TOO_LARGE)
    image = await asyncio.get_running_loop().run_in_executor(image_executor, process_image, content)
    media_file = MediaFile(
        kind=MediaKind.IMAGE,
        mime="image/jpeg",
        # The uploaded name is metadata too: it can hold a date or a patient's name.
        file_name="Photo.jpg",
        size_bytes=len(image.jpeg),
        width=image.width,
        height=image.height,
    )
    return media_file, {MediaVariant.ORIGINAL: image.jpeg, MediaVariant.THUMBNAIL: image.thumbnail}


async def prepare_upload(content: bytes, file_name: str) -> PreparedUpload:
    mime_type = magic.from_buffer(content[:SNIFFED_SIZE_BYTES], mime=True)
    if mime_type == PDF_MIME_TYPE:
        return prepare_pdf(content, file_name)
    if mime_type in IMAGE_MIME_TYPES:
        return await prepare_image(content)
    raise UnsupportedMediaTypeError(
        ErrorCode.UNSUPPORTED_MEDIA_TYPE, f"file must be a photo or a PDF, got {mime_type}"
    )


async def store_upload(
    context: AppContext, db_session: AsyncSession, *, uploader_id: UUID, content: bytes, file_name: str
) -> MediaFile:
    media_file, contents_by_variant = await prepare_upload(content, file_name)
    media_file.uploader_id = uploader_id
    media_file.purge_at = get_current_time() + UNATTACHED_LIFETIME
    db_session.add(media_file)
    # The row is committed first, so that the purge also finds the files of an interrupted upload.
    await commit_transaction(db_session)
    for variant, variant_content in contents_by_variant.items():
        await write_media_content(context, media_file.key, variant, variant_content)
    return media_file
