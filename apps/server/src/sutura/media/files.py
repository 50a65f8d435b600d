"""Encrypted reads and writes of a MediaFile's content."""

import asyncio
from uuid import UUID

from sutura.context import AppContext
from sutura.media.models import MediaVariant


def get_storage_path(key: UUID, variant: MediaVariant) -> str:
    return f"{variant}/{key.hex[:2]}/{key}"


async def write_media_content(context: AppContext, key: UUID, variant: MediaVariant, content: bytes) -> None:
    ciphertext = await asyncio.to_thread(context.cipher.encrypt_bytes, content, key)
    await context.integrations.storage.write_file(get_storage_path(key, variant), ciphertext)


async def read_media_content(context: AppContext, key: UUID, variant: MediaVariant) -> bytes:
    ciphertext = await context.integrations.storage.read_file(get_storage_path(key, variant))
    return await asyncio.to_thread(context.cipher.decrypt_bytes, ciphertext, key)


async def delete_media_content(context: AppContext, key: UUID) -> None:
    for variant in MediaVariant:
        await context.integrations.storage.delete_file(get_storage_path(key, variant))
