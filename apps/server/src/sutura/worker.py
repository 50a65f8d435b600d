"""Production entry of the jobs: `celery --app sutura.worker worker`, and one `beat`."""

from sutura.celery_app import create_celery_app
from sutura.config import Settings
from sutura.integrations.production import build_production_integrations
from sutura.logs import configure_logging

configure_logging()
settings = Settings()
app = create_celery_app(settings, build_production_integrations(settings))
