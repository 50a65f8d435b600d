from typing import Generic, TypeVar

from pydantic import TypeAdapter
from redis.asyncio import Redis

from sutura.config import Settings

RecordT = TypeVar("RecordT")

MAX_RECORD_COUNT = 1000


class RecordLog(Generic[RecordT]):
    """What a fake was asked to send. It lives in Redis, so that the API can list the worker's records too."""

    def __init__(self, settings: Settings, record_type: type[RecordT]) -> None:
        self._redis_url = settings.redis_url
        self._key = f"{settings.redis_key_prefix}:fake:{record_type.__name__}"
        self._adapter = TypeAdapter(record_type)

    async def append_record(self, record: RecordT) -> None:
        async with Redis.from_url(self._redis_url) as redis, redis.pipeline() as pipeline:
            pipeline.lpush(self._key, self._adapter.dump_json(record))
            pipeline.ltrim(self._key, 0, MAX_RECORD_COUNT - 1)
            await pipeline.execute()

    async def list_records(self) -> list[RecordT]:
        """Return the records, newest first."""
        async with Redis.from_url(self._redis_url) as redis, redis.pipeline() as pipeline:
            pipeline.lrange(self._key, 0, -1)
            [items] = await pipeline.execute()
        return [self._adapter.validate_json(item) for item in items]
