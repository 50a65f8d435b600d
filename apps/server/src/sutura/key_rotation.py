import asyncio
from uuid import UUID

import typer
from sqlalchemy import func, select, update

from sutura.config import Settings
from sutura.context import AppContext, open_context, open_transaction
from sutura.database import Base
from sutura.encrypted_columns import ENCRYPTED_COLUMNS
from sutura.encryption import KEY_ID_SIZE_BYTES
from sutura.integrations.production import build_production_integrations
from sutura.media.files import get_storage_path, write_media_content
from sutura.media.models import MediaFile, MediaKind, MediaVariant

BATCH_SIZE = 200
VARIANTS_BY_KIND = {MediaKind.IMAGE: list(MediaVariant), MediaKind.PDF: [MediaVariant.ORIGINAL]}


async def reencrypt_row_batch(context: AppContext, model: type[Base]) -> int:
    id_column = model.__table__.columns["id"]
    column = model.__table__.columns[ENCRYPTED_COLUMNS[model].name]
    async with open_transaction(context) as db_session:
        result = await db_session.execute(
            select(id_column, column)
            .where(func.substr(column, 1, KEY_ID_SIZE_BYTES) != context.cipher.active_key_id)
            .limit(BATCH_SIZE)
            .with_for_update(key_share=True)
        )
        rows = result.all()
        for row_id, ciphertext in rows:
            new_ciphertext = context.cipher.encrypt_bytes(
                context.cipher.decrypt_bytes(ciphertext, row_id), row_id
            )
            await db_session.execute(
                update(model).where(id_column == row_id).values({column: new_ciphertext})
            )
    return len(rows)


async def reencrypt_media_file(context: AppContext, key: UUID) -> int:
    file_count = 0
    async with open_transaction(context) as db_session:
        # The lock keeps the purge from deleting a file that is then written again.
        media_file = await db_session.get(MediaFile, key, with_for_update=True)
        for variant in VARIANTS_BY_KIND[media_file.kind] if media_file else []:
            ciphertext = await context.integrations.storage.read_file(get_storage_path(key, variant))
            if not ciphertext.startswith(context.cipher.active_key_id):
                await write_media_content(
                    context, key, variant, context.cipher.decrypt_bytes(ciphertext, key)
                )
                file_count += 1
    return file_count


async def reencrypt_all_data(context: AppContext) -> int:
    """Rewrite what an earlier key encrypted, except unattached uploads, and return the count of items."""
    item_count = 0
    for model in ENCRYPTED_COLUMNS:
        while row_count := await reencrypt_row_batch(context, model):
            item_count += row_count
    async with open_transaction(context) as db_session:
        keys = await db_session.scalars(select(MediaFile.key).where(MediaFile.purge_at.is_(None)))
    for key in keys:
        item_count += await reencrypt_media_file(context, key)
    return item_count


async def run_reencryption(settings: Settings) -> int:
    async with open_context(settings, build_production_integrations(settings)) as context:
        return await reencrypt_all_data(context)


def reencrypt_data() -> None:
    """Encrypt all stored data with the first of ENCRYPTION_KEYS. It can run beside the API."""
    typer.echo(f"Re-encrypted {asyncio.run(run_reencryption(Settings()))} rows and files")
