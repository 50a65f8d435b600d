from uuid import UUID

from sutura.config import API_PATH_PREFIX


def build_media_url(key: UUID | None) -> str | None:
    """Return the download URL, relative to the server's origin."""
    return f"{API_PATH_PREFIX}/media/{key}" if key else None
