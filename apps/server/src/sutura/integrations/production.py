from sutura.config import Settings
from sutura.integrations.container import Integrations
from sutura.integrations.mail import SmtpMailer, SmtpSettings
from sutura.integrations.storage import ObjectFileStorage


def build_production_integrations(settings: Settings) -> Integrations:
    return Integrations(
        mailer=SmtpMailer(SmtpSettings()),
        storage=ObjectFileStorage(settings.media_storage_url),
    )
