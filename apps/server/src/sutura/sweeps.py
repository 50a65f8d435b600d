from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from sutura.context import AppContext


@dataclass(frozen=True)
class Sweep:
    """A periodic job. It claims due rows with SKIP LOCKED, so overlapping runs are safe."""

    run: Callable[[AppContext], Awaitable[None]]
    interval_seconds: float
