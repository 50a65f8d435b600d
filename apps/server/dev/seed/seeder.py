import tomllib
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.context import AppContext
from sutura.media.uploads import store_upload
from sutura.users.models import User


def get_past_time(*, days: float = 0, hours: float = 0, minutes: float = 0) -> datetime:
    return get_current_time() - timedelta(days=days, hours=hours, minutes=minutes)


def load_seed_data(name: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / "data" / f"{name}.toml").read_text("utf-8"))


@dataclass
class Seeder:
    """What every seed step receives."""

    context: AppContext
    db_session: AsyncSession
    # Keyed by the local part of the email address, such as "mentor".
    users: dict[str, User] = field(default_factory=dict)

    async def upload_file(self, uploader: User, content: bytes, file_name: str = "") -> UUID:
        media_file = await store_upload(
            self.context, self.db_session, uploader_id=uploader.id, content=content, file_name=file_name
        )
        return media_file.key
