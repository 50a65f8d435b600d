from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

import httpx
import structlog
from pydantic import BaseModel, Field, ValidationError

from sutura.clock import get_current_time
from sutura.config import EnvironmentSettings

RELAY_TIMEOUT_SECONDS = 10
# The default of gorush's core.max_notification.
MAX_BATCH_SIZE = 100
# gorush passes on the reason of APNs and the error message of FCM.
UNREGISTERED_ERRORS = {"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found."}

logger = structlog.get_logger()


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class PushKind(StrEnum):
    """Each value is also the id of a notification channel of the Android app."""

    MESSAGE = auto()
    SESSION_REMINDER = auto()


class PushOutcome(StrEnum):
    ACCEPTED = auto()
    FAILED = auto()
    UNREGISTERED = auto()


@dataclass(frozen=True)
class Push:
    id: UUID
    endpoint_id: str
    platform: DevicePlatform
    title: str
    kind: PushKind
    # The conversation or the surgical session that a tap opens.
    target_id: UUID
    expires_at: datetime


class PushGateway(Protocol):
    async def register_token(self, token: str, platform: DevicePlatform) -> str:
        """Return the endpoint_id that addresses the device."""

    async def send_pushes(self, pushes: Sequence[Push]) -> dict[UUID, PushOutcome]:
        """Send 1 to MAX_BATCH_SIZE pushes, and return each outcome by Push.id."""


class PushSettings(EnvironmentSettings):
    push_relay_url: str | None = Field(default=None, pattern=r"^https?://", repr=False)
    push_ios_bundle_id: str = "org.sutura.app"


class RelayFailure(BaseModel):
    notif_id: UUID
    error: str


class RelayResponse(BaseModel):
    logs: list[RelayFailure]


def build_relay_notification(push: Push, ios_bundle_id: str) -> dict[str, object]:
    notification: dict[str, object] = {
        "notif_id": str(push.id),
        "tokens": [push.endpoint_id],
        "title": push.title,
        "priority": "high",
        "sound": "default",
        # expo-notifications reads custom data only from the key "body".
        "data": {"body": {"kind": push.kind, "targetId": str(push.target_id)}},
    }
    if push.platform == DevicePlatform.IOS:
        return notification | {
            "platform": 1,
            # Only for iOS: for Android, gorush would also broadcast to the FCM topic of this name.
            "topic": ios_bundle_id,
            "thread-id": str(push.target_id),
            "expiration": int(push.expires_at.timestamp()),
        }
    ttl_seconds = max(0, int((push.expires_at - get_current_time()).total_seconds()))
    return notification | {
        "platform": 2,
        "android": {
            "ttl": f"{ttl_seconds}s",
            "notification": {"channel_id": push.kind, "tag": str(push.target_id)},
        },
    }


class HttpPushGateway:
    """Posts to a gorush relay. The relay reports failed pushes only when its core.sync setting is true."""

    def __init__(
        self, relay_url: str, ios_bundle_id: str, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._relay_url = relay_url
        self._ios_bundle_id = ios_bundle_id
        self._transport = transport

    async def register_token(self, token: str, platform: DevicePlatform) -> str:
        """The relay keeps no registry, so a token is its own endpoint."""
        return token

    async def send_pushes(self, pushes: Sequence[Push]) -> dict[UUID, PushOutcome]:
        try:
            failures = await self._post_notifications(pushes)
        except (httpx.HTTPError, ValidationError):
            logger.exception("push_relay_failed")
            return {push.id: PushOutcome.FAILED for push in pushes}

        outcomes = {push.id: PushOutcome.ACCEPTED for push in pushes}
        for failure in failures:
            is_unregistered = failure.error in UNREGISTERED_ERRORS
            outcomes[failure.notif_id] = PushOutcome.UNREGISTERED if is_unregistered else PushOutcome.FAILED
        return outcomes

    async def _post_notifications(self, pushes: Sequence[Push]) -> list[RelayFailure]:
        notifications = [build_relay_notification(push, self._ios_bundle_id) for push in pushes]
        async with httpx.AsyncClient(timeout=RELAY_TIMEOUT_SECONDS, transport=self._transport) as client:
            response = await client.post(self._relay_url, json={"notifications": notifications})
        return RelayResponse.model_validate_json(response.raise_for_status().content).logs


class DisabledPushGateway:
    """Discards pushes. Tokens are still stored, so that push works as soon as a relay is configured."""

    async def register_token(self, token: str, platform: DevicePlatform) -> str:
        return token

    async def send_pushes(self, pushes: Sequence[Push]) -> dict[UUID, PushOutcome]:
        return {push.id: PushOutcome.ACCEPTED for push in pushes}


def create_push_gateway() -> PushGateway:
    settings = PushSettings()
    if settings.push_relay_url is None:
        logger.warning("push_disabled", reason="PUSH_RELAY_URL is not set")
        return DisabledPushGateway()
    return HttpPushGateway(settings.push_relay_url, settings.push_ios_bundle_id)
