import json
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
from structlog.testing import capture_logs

from sutura.clock import get_current_time
from sutura.integrations.push import HttpPushGateway, Push, PushOutcome, create_push_gateway


def build_push(platform="android"):
    return Push(
        id=uuid4(),
        endpoint_id="phone-token",
        platform=platform,
        title="New message from Kenji Sato",
        kind="message",
        target_id=uuid4(),
        expires_at=get_current_time() + timedelta(days=1),
    )


def create_gateway(handle_request):
    return HttpPushGateway(
        "http://relay.test/api/push", "org.example.app", httpx.MockTransport(handle_request)
    )


def build_relay_response(logs=()):
    return httpx.Response(200, json={"success": "ok", "counts": 1, "logs": logs})


async def capture_notification(push):
    """Return the notification that the relay receives for push."""
    requests = []

    def handle_request(request):
        requests.append(request)
        return build_relay_response()

    await create_gateway(handle_request).send_pushes([push])
    [notification] = json.loads(requests[0].content)["notifications"]
    return notification


async def test_ios_notification_has_the_relay_format():
    push = build_push("ios")

    assert await capture_notification(push) == {
        "notif_id": str(push.id),
        "tokens": ["phone-token"],
        "platform": 1,
        "topic": "org.example.app",
        "title": "New message from Kenji Sato",
        "data": {"body": {"kind": "message", "targetId": str(push.target_id)}},
        "priority": "high",
        "sound": "default",
        "thread-id": str(push.target_id),
        "expiration": int(push.expires_at.timestamp()),
    }


async def test_android_notification_is_not_broadcast_to_a_topic():
    notification = await capture_notification(build_push("android"))

    assert notification["platform"] == 2
    assert "topic" not in notification


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        ("Unregistered", PushOutcome.UNREGISTERED),
        ("Requested entity was not found.", PushOutcome.UNREGISTERED),
        ("BadDeviceToken", PushOutcome.FAILED),
        ("max capacity reached", PushOutcome.FAILED),
    ],
)
async def test_error_log_sets_the_outcome_of_its_own_push(error, expected_outcome):
    accepted_push, refused_push = build_push(), build_push()
    log = {"notif_id": str(refused_push.id), "type": "failed-push", "token": "***********", "error": error}
    gateway = create_gateway(lambda _request: build_relay_response([log]))

    outcomes = await gateway.send_pushes([accepted_push, refused_push])

    assert outcomes == {accepted_push.id: PushOutcome.ACCEPTED, refused_push.id: expected_outcome}


def raise_timeout(request):
    raise httpx.ReadTimeout("read timed out", request=request)


@pytest.mark.parametrize(
    "handle_request",
    [
        lambda _request: httpx.Response(503),
        lambda _request: httpx.Response(200, html="<html>"),
        raise_timeout,
    ],
    ids=["5xx", "html", "timeout"],
)
async def test_relay_fault_fails_the_push(handle_request):
    push = build_push()

    assert await create_gateway(handle_request).send_pushes([push]) == {push.id: PushOutcome.FAILED}


async def test_missing_relay_url_is_logged_once(monkeypatch):
    monkeypatch.delenv("PUSH_RELAY_URL", raising=False)

    with capture_logs() as logs:
        await create_push_gateway().send_pushes([build_push()])

    assert [log["event"] for log in logs] == ["push_disabled"]
