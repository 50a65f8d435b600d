import os
from base64 import b64encode
from pathlib import Path

from sqlalchemy import make_url

from sutura.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///sutura_dev"


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or "redis://localhost:6379"


def build_dev_settings(database_name: str | None = None) -> Settings:
    """Return settings with public secrets. The database's name also separates Redis keys and stored files."""
    database_url = make_url(get_database_url()).set(database=database_name)
    return Settings.model_validate(
        {
            "database_url": database_url.render_as_string(hide_password=False),
            "redis_url": get_redis_url(),
            "redis_key_prefix": database_url.database,
            "token_secret": "development-token-secret-not-for-production",
            "encryption_keys": [b64encode(b"development-encryption-key-00001")],
            "media_storage_url": (DATA_DIRECTORY / f"{database_url.database}_media").as_uri(),
            "web_app_url": f"http://localhost:{os.environ.get('WEB_PORT', '5173')}",
            "cors_origins": [f"http://localhost:{os.environ.get('PREVIEW_PORT', '8082')}"],
            "rate_limit_multiplier": 1000,
        }
    )
