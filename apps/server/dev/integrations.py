from dev.fakes.mail import FakeMailer
from sutura.config import Settings
from sutura.integrations.container import Integrations
from sutura.integrations.storage import ObjectFileStorage


def build_dev_integrations(settings: Settings) -> Integrations:
    return Integrations(
        mailer=FakeMailer(settings),
        storage=ObjectFileStorage(settings.media_storage_url),
    )
