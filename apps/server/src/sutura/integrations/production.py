from sutura.config import Settings
from sutura.integrations.container import Integrations
from sutura.integrations.mail import SmtpMailer, SmtpSettings
from sutura.integrations.media_server import create_media_server
from sutura.integrations.npi_registry import NppesRegistry
from sutura.integrations.push import create_push_gateway
from sutura.integrations.storage import ObjectFileStorage


def build_production_integrations(settings: Settings) -> Integrations:
    return Integrations(
        mailer=SmtpMailer(SmtpSettings()),
        npi_registry=NppesRegistry(),
        push_gateway=create_push_gateway(),
        media_server=create_media_server(),
        storage=ObjectFileStorage(settings.media_storage_url),
    )
