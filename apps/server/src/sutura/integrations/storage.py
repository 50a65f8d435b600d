from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from typing import Protocol

import structlog
from obstore.exceptions import BaseError as ObjectStoreError
from obstore.store import LocalStore, S3Store

from sutura.errors import ErrorCode, ServiceUnavailableError

logger = structlog.get_logger()


class FileStorage(Protocol):
    """Every method raises ServiceUnavailableError when the store fails."""

    async def write_file(self, path: str, content: bytes) -> None: ...

    async def read_file(self, path: str) -> bytes: ...

    async def delete_file(self, path: str) -> None:
        """Succeeds when the file is already absent."""


def open_store(storage_url: str) -> LocalStore | S3Store:
    if storage_url.startswith("file://"):
        return LocalStore.from_url(storage_url, mkdir=True)
    # The default timeouts block for three minutes on an unresponsive store.
    return S3Store.from_url(
        storage_url,
        client_options={
            # Takes effect only when AWS_ENDPOINT is an http URL.
            "allow_http": True,
            "connect_timeout": timedelta(seconds=2),
            "timeout": timedelta(seconds=15),
        },
        retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=5)},
    )


@contextmanager
def translate_store_errors() -> Iterator[None]:
    try:
        yield
    except (ObjectStoreError, OSError) as error:
        logger.exception("file_store_failed")
        raise ServiceUnavailableError(
            ErrorCode.STORAGE_UNAVAILABLE, f"the file store failed with {type(error).__name__}"
        ) from error


class ObjectFileStorage:
    """A directory (file://) or an S3-compatible bucket (s3://, configured by the AWS_* variables)."""

    def __init__(self, storage_url: str) -> None:
        self._store = open_store(storage_url)

    async def write_file(self, path: str, content: bytes) -> None:
        with translate_store_errors():
            await self._store.put_async(path, content, use_multipart=False)

    async def read_file(self, path: str) -> bytes:
        with translate_store_errors():
            response = await self._store.get_async(path)
            return bytes(await response.bytes_async())

    async def delete_file(self, path: str) -> None:
        with translate_store_errors(), suppress(FileNotFoundError):
            await self._store.delete_async(path)
