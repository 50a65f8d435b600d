import subprocess
import sys


def test_production_entry_names_its_missing_secrets():
    result = subprocess.run(
        [sys.executable, "-m", "sutura.main"], env={}, capture_output=True, text=True, timeout=120
    )

    assert result.returncode == 1
    assert "token_secret" in result.stderr
    assert "encryption_keys" in result.stderr
