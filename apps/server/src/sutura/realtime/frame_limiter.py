from collections import Counter
from time import monotonic
from uuid import UUID

from sutura.config import Settings
from sutura.errors import ErrorCode, RateLimitedError

MAX_FRAME_COUNT = 600
WINDOW_SECONDS = 60


class FrameLimiter:
    """Counts each user's frames in this worker's memory, which saves a Redis round trip per message."""

    def __init__(self) -> None:
        self._frame_counts: Counter[UUID] = Counter()
        self._window_end_time = 0.0

    def enforce_limit(self, settings: Settings, user_id: UUID) -> None:
        if (current_time := monotonic()) >= self._window_end_time:
            self._frame_counts.clear()
            self._window_end_time = current_time + WINDOW_SECONDS
        self._frame_counts[user_id] += 1
        max_count = MAX_FRAME_COUNT * settings.rate_limit_multiplier
        if self._frame_counts[user_id] > max_count:
            raise RateLimitedError(
                ErrorCode.RATE_LIMITED, f"a user can send {max_count} frames per {WINDOW_SECONDS} seconds"
            )
