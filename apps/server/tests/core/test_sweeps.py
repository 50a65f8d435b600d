from structlog.testing import capture_logs

from sutura.celery_app import run_sweep
from sutura.logs import summarize_exception
from sutura.sweeps import Sweep


async def test_failed_sweep_is_logged_without_its_message(settings, integrations):
    async def raise_error(_context):
        raise ValueError("amara@example.com")

    with capture_logs(processors=[summarize_exception]) as events:
        await run_sweep(Sweep(raise_error, interval_seconds=1), settings, integrations)

    assert [event["event"] for event in events] == ["sweep_failed"]
    assert "amara" not in str(events)
