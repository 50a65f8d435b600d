"""Streams the zip of "Download my data", so that neither memory nor disk holds more than one file of it."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from pathlib import PurePath
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.account.export_records import Record, decrypt_record, fetch_export_records
from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.context import AppContext, commit_transaction
from sutura.database import Base
from sutura.encryption import Cipher
from sutura.media.files import read_media_content
from sutura.media.models import MediaFile, MediaVariant
from sutura.users.models import User


class ChunkBuffer:
    """A stream without seek, to which ZipFile therefore only appends."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: bytes, /) -> int:
        self._chunks.append(data)
        return len(data)

    def flush(self) -> None: ...

    def close(self) -> None: ...

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


def write_records(archive: ZipFile, cipher: Cipher, records_by_model: dict[type[Base], list[Record]]) -> None:
    for model, records in records_by_model.items():
        content = to_json([decrypt_record(cipher, model, record) for record in records], indent=2)
        archive.writestr(f"records/{model.__tablename__}.json", content, ZIP_DEFLATED)


async def stream_archive(
    context: AppContext, records_by_model: dict[type[Base], list[Record]], media_files: Sequence[MediaFile]
) -> AsyncIterator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        await asyncio.to_thread(write_records, archive, context.cipher, records_by_model)
        for media_file in media_files:
            yield buffer.take_bytes()
            content = await read_media_content(context, media_file.key, MediaVariant.ORIGINAL)
            path = f"files/{media_file.key}{PurePath(media_file.file_name).suffix}"
            await asyncio.to_thread(archive.writestr, path, content)
    yield buffer.take_bytes()


async def export_account(context: AppContext, db_session: AsyncSession, user: User) -> AsyncIterator[bytes]:
    """Read the database now, and return the archive's chunks, which need no connection."""
    records_by_model = await fetch_export_records(db_session, user)
    result = await db_session.scalars(
        select(MediaFile).where(MediaFile.uploader_id == user.id, MediaFile.purge_at.is_(None))
    )
    media_files = result.all()
    await commit_transaction(db_session)
    if media_files:
        # Once the response has started, an outage of the file store can only truncate it.
        await read_media_content(context, media_files[0].key, MediaVariant.ORIGINAL)
    record_audit_event(db_session, AuditAction.DATA_EXPORTED, actor_id=user.id)
    return stream_archive(context, records_by_model, media_files)
