from dev.fakes.mail import FakeMailer
from dev.fakes.media_server import create_dev_media_server
from dev.fakes.npi_registry import FakeNpiRegistry
from dev.fakes.push import FakePushGateway
from sutura.config import Settings
from sutura.integrations.container import Integrations
from sutura.integrations.storage import ObjectFileStorage


def build_dev_integrations(settings: Settings) -> Integrations:
    return Integrations(
        mailer=FakeMailer(settings),
        npi_registry=FakeNpiRegistry(),
        push_gateway=FakePushGateway(settings),
        media_server=create_dev_media_server(settings),
        storage=ObjectFileStorage(settings.media_storage_url),
    )
