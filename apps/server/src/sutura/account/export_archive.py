"""Streams the zip of "Download my data". Memory holds only the compressed records and one file."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from pathlib import PurePath
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json
from sqlalchemy import RowMapping, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.account.export_records import (
    RecordStatement,
    build_export_conditions,
    decrypt_record,
    select_records,
)
from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.context import AppContext, commit_transaction
from sutura.database import Base
from sutura.encryption import Cipher
from sutura.media.files import read_media_content
from sutura.media.models import MediaFile, MediaVariant
from sutura.users.models import User

BATCH_SIZE = 500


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


def encode_records(cipher: Cipher, model: type[Base], rows: Sequence[RowMapping]) -> bytes:
    return b",\n".join(to_json(decrypt_record(cipher, model, dict(row)), indent=2) for row in rows)


async def write_records(
    db_session: AsyncSession, cipher: Cipher, model: type[Base], statement: RecordStatement, file: IO[bytes]
) -> None:
    """Write a JSON array, one batch of records at a time."""
    result = await db_session.stream(statement)
    separator = b""
    file.write(b"[")
    async for rows in result.mappings().partitions(BATCH_SIZE):
        content = await asyncio.to_thread(encode_records, cipher, model, rows)
        await asyncio.to_thread(file.write, separator + content)
        separator = b",\n"
    file.write(b"]")


async def stream_archive(context: AppContext, db_session: AsyncSession, user: User) -> AsyncIterator[bytes]:
    """The first chunk holds the records and the first file. The later chunks do not use db_session."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for model, condition in build_export_conditions(user).items():
            with archive.open(f"records/{model.__tablename__}.json", "w") as file:
                await write_records(db_session, context.cipher, model, select_records(model, condition), file)
        media_files = await db_session.scalars(
            select(MediaFile).where(MediaFile.uploader_id == user.id, MediaFile.purge_at.is_(None))
        )
        await commit_transaction(db_session)
        for media_file in media_files:
            content = await read_media_content(context, media_file.key, MediaVariant.ORIGINAL)
            path = f"files/{media_file.key}{PurePath(media_file.file_name).suffix}"
            await asyncio.to_thread(archive.writestr, path, content, ZIP_STORED)
            yield buffer.take_bytes()
    yield buffer.take_bytes()


async def prepend_chunk(first_chunk: bytes, chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    yield first_chunk
    async for chunk in chunks:
        yield chunk


async def export_account(context: AppContext, db_session: AsyncSession, user: User) -> AsyncIterator[bytes]:
    chunks = stream_archive(context, db_session, user)
    # Once the response has started, an outage of the database or the file store can only truncate it.
    first_chunk = await anext(chunks)
    record_audit_event(db_session, AuditAction.DATA_EXPORTED, actor_id=user.id)
    return prepend_chunk(first_chunk, chunks)
