import asyncio
import ssl

import structlog
from celery import Celery

from sutura.account import tasks as account_tasks
from sutura.auth import tasks as auth_tasks
from sutura.config import Settings
from sutura.context import open_context
from sutura.integrations.container import Integrations
from sutura.live_sessions import tasks as live_session_tasks
from sutura.media import tasks as media_tasks
from sutura.push import tasks as push_tasks
from sutura.surgical_sessions import tasks as surgical_session_tasks
from sutura.sweeps import Sweep

SWEEPS = [
    *account_tasks.SWEEPS,
    *auth_tasks.SWEEPS,
    *media_tasks.SWEEPS,
    *push_tasks.SWEEPS,
    *surgical_session_tasks.SWEEPS,
    *live_session_tasks.SWEEPS,
]

logger = structlog.get_logger()


async def run_sweep(sweep: Sweep, settings: Settings, integrations: Integrations) -> None:
    # Each task runs in a new event loop, which cannot reuse pooled connections.
    async with open_context(settings, integrations, is_pooled=False) as context:
        try:
            await sweep.run(context)
        except Exception:
            # Celery would log the exception's message, which can quote users' values.
            logger.exception("sweep_failed", sweep_name=sweep.run.__name__)


def create_celery_app(settings: Settings, integrations: Integrations) -> Celery:
    celery_app = Celery("sutura", broker=settings.redis_url)
    sweeps_by_name = {sweep.run.__name__: sweep for sweep in SWEEPS}

    @celery_app.task(name="run_sweep", ignore_result=True, shared=False)
    def run_sweep_task(sweep_name: str) -> None:
        asyncio.run(run_sweep(sweeps_by_name[sweep_name], settings, integrations))

    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:celery:"},
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        beat_schedule={
            sweep_name: {
                "task": run_sweep_task.name,
                "args": [sweep_name],
                "schedule": sweep.interval_seconds,
                "options": {"expires": sweep.interval_seconds},
            }
            for sweep_name, sweep in sweeps_by_name.items()
        },
    )
    if settings.redis_url.startswith("rediss://"):
        # By default, Celery accepts any certificate.
        celery_app.conf.update(broker_use_ssl={"ssl_cert_reqs": ssl.CERT_REQUIRED})
    return celery_app
