from datetime import datetime, timedelta

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from sutura.clock import get_current_time


class RetryMixin:
    """The columns of a row that a sweep delivers with exponential backoff."""

    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(
        default=get_current_time, server_default=func.now(), index=True
    )

    def schedule_next_attempt(self, first_delay: timedelta) -> None:
        self.next_attempt_at = get_current_time() + first_delay * 2**self.attempt_count
        self.attempt_count += 1
