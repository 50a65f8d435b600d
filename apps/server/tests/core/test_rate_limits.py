from uuid import uuid4

import pytest

from sutura.account.router import EXPORT_LIMIT
from sutura.auth.dependencies import WRITE_LIMIT
from sutura.auth.throttling import IP_ADDRESS_LIMIT, LOGIN_LIMIT
from sutura.logbooks.imports.router import UPLOAD_LIMIT as LOGBOOK_UPLOAD_LIMIT
from sutura.logbooks.router import EXPORT_LIMIT as LOGBOOK_EXPORT_LIMIT
from sutura.media.router import UPLOAD_LIMIT
from sutura.moderation.router import REPORT_LIMIT
from sutura.realtime.connection import HANDSHAKE_LIMIT
from sutura.support.router import MESSAGE_LIMIT
from sutura.surgical_sessions.router import SCHEDULING_LIMIT
from tests.helpers.factory import PASSWORD
from tests.helpers.files import create_jpeg
from tests.helpers.http import build_auth_headers, get_error
from tests.helpers.sockets import open_socket, receive_close_frame

RATE_LIMITED = (429, "rate_limited")
RECORD_ID = str(uuid4())


@pytest.fixture
async def user(factory):
    return await factory.create_verified_provider()


async def exhaust_limit(context, limit, subject):
    for _ in range(limit.max_count):
        await context.rate_limiter.enforce_limit(limit, subject)


async def test_write_limit_is_keyed_by_user(client, context, factory, user):
    users = [user, await factory.create_user()]
    await exhaust_limit(context, WRITE_LIMIT, user.id)

    responses = [await client.patch("/me", json={}, headers=build_auth_headers(writer)) for writer in users]

    assert [response.status_code for response in responses] == [429, 200]


@pytest.mark.parametrize(
    ("limit", "path"), [(UPLOAD_LIMIT, "/media"), (LOGBOOK_UPLOAD_LIMIT, "/logbook/imports")]
)
async def test_upload_past_its_limit_returns_429(client, context, user, limit, path):
    await exhaust_limit(context, limit, user.id)

    response = await client.post(path, files={"file": create_jpeg()}, headers=build_auth_headers(user))

    assert get_error(response) == RATE_LIMITED


@pytest.mark.parametrize(
    ("limit", "route", "body"),
    [
        (EXPORT_LIMIT, "GET /me/export", None),
        (LOGBOOK_EXPORT_LIMIT, "GET /logbook/export?format=csv", None),
        (REPORT_LIMIT, "POST /reports", {"targetType": "post", "targetId": RECORD_ID, "reason": "spam"}),
        (
            MESSAGE_LIMIT,
            "POST /support-tickets",
            {"clientId": RECORD_ID, "type": "help", "message": "a" * 10},
        ),
        (MESSAGE_LIMIT, "POST /support-tickets/{id}/replies", {"clientId": RECORD_ID, "text": "Any news?"}),
        (SCHEDULING_LIMIT, "POST /sessions", {}),
        (SCHEDULING_LIMIT, "PATCH /sessions/{id}", {}),
    ],
)
async def test_request_past_its_routes_limit_returns_429(client, context, user, limit, route, body):
    method, path = route.format(id=RECORD_ID).split()
    await exhaust_limit(context, limit, user.id)

    response = await client.request(method, path, json=body, headers=build_auth_headers(user))

    assert get_error(response) == RATE_LIMITED


async def test_password_change_shares_the_login_limit(client, context, user):
    await exhaust_limit(context, LOGIN_LIMIT, user.account.email)
    body = {"currentPassword": PASSWORD, "newPassword": PASSWORD}

    response = await client.put("/me/password", json=body, headers=build_auth_headers(user))

    assert get_error(response) == RATE_LIMITED


async def test_credential_routes_share_the_ip_address_limit(client, context):
    await exhaust_limit(context, IP_ADDRESS_LIMIT, "127.0.0.1")
    paths = [
        "/auth/login",
        "/auth/browser/login",
        "/auth/register",
        "/auth/register/confirm",
        "/auth/password-reset",
        "/auth/password-reset/confirm",
        "/account/deletion",
    ]

    errors = {path: get_error(await client.post(path, json={})) for path in paths}

    assert errors == dict.fromkeys(paths, RATE_LIMITED)


async def test_handshake_past_its_limit_is_closed(api_url, context, user):
    await exhaust_limit(context, HANDSHAKE_LIMIT, user.id)

    async with open_socket(api_url, user) as socket:
        assert await receive_close_frame(socket) == (1008, "rate_limited")
