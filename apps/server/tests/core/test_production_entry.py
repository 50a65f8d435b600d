import ssl
import subprocess
import sys

from sutura.celery_app import create_celery_app


def test_production_entry_names_its_missing_secrets():
    result = subprocess.run(
        [sys.executable, "-m", "sutura.main"], env={}, capture_output=True, text=True, timeout=120
    )

    assert result.returncode == 1
    assert "token_secret" in result.stderr
    assert "encryption_keys" in result.stderr


def test_worker_verifies_the_certificate_of_redis(settings, integrations):
    tls_settings = settings.model_copy(update={"redis_url": "rediss://localhost"})

    connection = create_celery_app(tls_settings, integrations).connection_for_read()

    assert connection.ssl["ssl_cert_reqs"] == ssl.CERT_REQUIRED
