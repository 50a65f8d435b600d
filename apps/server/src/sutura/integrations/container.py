from dataclasses import dataclass

from sutura.integrations.mail import Mailer
from sutura.integrations.media_server import MediaServer
from sutura.integrations.npi_registry import NpiRegistry
from sutura.integrations.push import PushGateway
from sutura.integrations.storage import FileStorage


@dataclass(frozen=True)
class Integrations:
    """The external systems. Jobs run each in a new event loop, so no client keeps state bound to a loop."""

    mailer: Mailer
    npi_registry: NpiRegistry
    push_gateway: PushGateway
    media_server: MediaServer
    storage: FileStorage
