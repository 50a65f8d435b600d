from sqlalchemy import select

from sutura.clock import get_current_time
from sutura.context import AppContext, open_transaction
from sutura.media.files import delete_media_content
from sutura.media.models import MediaFile
from sutura.sweeps import Sweep

PURGE_BATCH_SIZE = 500


async def purge_media_files(context: AppContext) -> None:
    """Remove uploads that were never attached, and the files of deleted records."""
    async with open_transaction(context) as db_session:
        media_files = await db_session.scalars(
            select(MediaFile)
            .where(MediaFile.purge_at <= get_current_time())
            .limit(PURGE_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        for media_file in media_files:
            await delete_media_content(context, media_file.key)
            await db_session.delete(media_file)


SWEEPS = [Sweep(purge_media_files, interval_seconds=60)]
