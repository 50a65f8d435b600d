"""Dev entry of the jobs: `celery --app dev.worker worker --pool solo`, and `beat`."""

from dev.integrations import build_dev_integrations
from dev.settings import build_dev_settings
from sutura.celery_app import create_celery_app
from sutura.logs import configure_logging

configure_logging()
settings = build_dev_settings()
app = create_celery_app(settings, build_dev_integrations(settings))
