from datetime import timedelta

import time_machine

from sutura.clock import get_current_time


def advance_clock(**duration):
    """Return a context manager in which the server's clock is ahead by timedelta(**duration)."""
    return time_machine.travel(get_current_time() + timedelta(**duration))
