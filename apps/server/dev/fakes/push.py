from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter

from dev.fakes.record_log import RecordLog
from sutura.config import Settings
from sutura.context import Context
from sutura.integrations.push import DevicePlatform, Push, PushOutcome

router = APIRouter()


class FakePushGateway:
    def __init__(self, settings: Settings) -> None:
        self._log = RecordLog(settings, Push)

    async def register_token(self, token: str, platform: DevicePlatform) -> str:
        return token

    async def send_pushes(self, pushes: Sequence[Push]) -> dict[UUID, PushOutcome]:
        for push in pushes:
            await self._log.append_record(push)
        return {push.id: PushOutcome.ACCEPTED for push in pushes}

    async def list_pushes(self, token: str | None = None) -> list[Push]:
        """Return the sent pushes, newest first."""
        return [push for push in await self._log.list_records() if token in (None, push.endpoint_id)]


@router.get("/dev/push")
async def list_pushes(context: Context, token: str | None = None) -> list[Push]:
    return await FakePushGateway(context.settings).list_pushes(token)
