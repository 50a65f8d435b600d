"""Fuzzes every route with Schemathesis. SCHEMATHESIS_OPTIONS replaces QUICK_OPTIONS for a longer run."""

import asyncio
import json
import os
import shlex
import subprocess
import sys

import pytest
from sqlalchemy import text

from sutura.app import create_app
from sutura.legal_holds.models import LegalHold
from sutura.openapi import build_openapi_document
from tests.helpers.account_data import create_filled_account
from tests.helpers.http import build_auth_headers, create_tokens
from tests.helpers.server import serve_app

QUICK_OPTIONS = "--seed 1 --phases fuzzing --max-examples 3 --warnings off"
CHECKS = "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance"

# A random UUID only ever gets 404, so these parameters mostly take the ids that their query selects.
PARAMETERS_BY_ID_QUERY = {
    "SELECT id FROM users WHERE role = 'provider'": [
        "path.user_id",
        "body.userId",
        "body.reviewerId",
        "body.memberIds[*]",
        "body.inviteeIds[*]",
    ],
    "SELECT id FROM calendar_events": ["path.event_id"],
    "SELECT id FROM case_logs": ["path.case_id"],
    "SELECT id FROM comments": ["path.comment_id"],
    "SELECT id FROM conversations": ["path.conversation_id"],
    "SELECT id FROM groups": ["path.group_id", "body.groupId", "body.targetId"],
    "SELECT id FROM legal_holds": ["path.legal_hold_id"],
    "SELECT id FROM logbook_imports": ["path.import_id"],
    "SELECT key FROM media_files": ["path.key", "body.mediaKeys[*]"],
    "SELECT id FROM messages": ["path.message_id"],
    "SELECT id FROM organizations": ["path.organization_id"],
    "SELECT id FROM posts": ["path.post_id"],
    "SELECT id FROM reports": ["path.report_id"],
    "SELECT id FROM support_tickets": ["path.ticket_id"],
    "SELECT id FROM surgical_sessions": ["path.session_id"],
    "SELECT id FROM verification_requests": ["path.request_id"],
}


@pytest.fixture
async def unthrottled_api_url(settings, integrations):
    app = create_app(settings.model_copy(update={"rate_limit_multiplier": 1000}), integrations)
    async with serve_app(app) as origin:
        yield f"{origin}/api/v1"


@pytest.fixture
async def users_by_role(factory):
    colleague = await factory.create_verified_provider()
    await factory.insert_rows(LegalHold(user_id=colleague.id, reason="Court order"))
    return {
        "provider": await create_filled_account(factory, colleague),
        "staff": await factory.create_staff_user(),
    }


async def build_config_toml(factory, user):
    second_auth_session = await factory.create_auth_session(user)
    lines = [
        "analysis.constants.enabled = false",
        "auth.auto-signup = false",
        # Otherwise Schemathesis finds its own sign-in in a response, and revokes it.
        f'parameters.auth_session_id = "{second_auth_session.id}"',
    ]
    async with factory.context.engine.connect() as connection:
        for index, (id_query, parameters) in enumerate(PARAMETERS_BY_ID_QUERY.items()):
            ids = await connection.scalars(text(id_query))
            lines.append(f"dictionaries.ids_{index}.values = {json.dumps(list(map(str, ids)))}")
            lines.extend(
                f'parameters."{parameter}" = {{ dictionary = "ids_{index}", probability = 0.9 }}'
                for parameter in parameters
            )
    return "\n".join(lines)


@pytest.mark.parametrize(
    ("role", "path_filter"),
    [("provider", "--exclude-path-regex=^/staff/"), ("staff", "--include-path-regex=^/staff/")],
    ids=["provider", "staff"],
)
async def test_routes_answer_within_their_schema(
    client, factory, tmp_path, unthrottled_api_url, users_by_role, role, path_filter
):
    user = users_by_role[role]
    (tmp_path / "openapi.json").write_text(json.dumps(build_openapi_document()))
    (tmp_path / "schemathesis.toml").write_text(await build_config_toml(factory, user))
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "run", "openapi.json"),
        f"--url={unthrottled_api_url}",
        f"--header=Authorization: Bearer {create_tokens(user).access_token}",
        f"--checks={CHECKS}",
        "--suppress-health-check=all",
        "--request-timeout=60",
        path_filter,
        *shlex.split(os.environ.get("SCHEMATHESIS_OPTIONS", QUICK_OPTIONS)),
    ]

    result = await asyncio.to_thread(
        subprocess.run, command, cwd=tmp_path, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True
    )

    assert result.returncode == 0, result.stdout
    # Had the run revoked its own sign-in, it would have tested only the 401 response.
    assert (await client.get("/me", headers=build_auth_headers(user))).status_code == 200
