from dataclasses import dataclass

import structlog
from limits import RateLimitItemPerMinute
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import ConnectionPool
from redis.exceptions import RedisError

from sutura.config import Settings
from sutura.errors import ErrorCode, RateLimitedError

logger = structlog.get_logger()


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_minutes: int
    # A limit that guards credentials refuses requests while Redis is down; the others let them through.
    fails_closed: bool = False


class RateLimiter:
    def __init__(self, settings: Settings, redis_pool: ConnectionPool) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:rate_limit",
            connection_pool=redis_pool,  # type: ignore[arg-type]  # Documented, but absent from the annotation.
        )
        self._strategy = FixedWindowRateLimiter(storage)
        self._multiplier = settings.rate_limit_multiplier

    async def enforce_limit(self, limit: RateLimit, subject: object) -> None:
        """Count one request for subject (a user id, email or IP address) and refuse it past the limit."""
        max_count = limit.max_count * self._multiplier
        window = RateLimitItemPerMinute(max_count, limit.window_minutes)
        try:
            is_allowed = await self._strategy.hit(window, limit.name, str(subject))
        except RedisError:
            if limit.fails_closed:
                raise
            logger.warning("rate_limit_skipped", limit_name=limit.name)
            return
        if not is_allowed:
            raise RateLimitedError(
                ErrorCode.RATE_LIMITED,
                f"{limit.name} allows {max_count} requests per {limit.window_minutes} minutes",
            )
