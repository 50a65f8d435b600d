from dataclasses import dataclass

from sutura.integrations.mail import Mailer
from sutura.integrations.storage import FileStorage


@dataclass(frozen=True)
class Integrations:
    """The external systems. Jobs run each in a new event loop, so no client keeps state bound to a loop."""

    mailer: Mailer
    storage: FileStorage
