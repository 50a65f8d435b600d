"""Calls every route as every role. The tables in routes/ list each route under the access that it needs."""

import re
import tomllib
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from sutura.clock import get_current_time
from sutura.routes import api_router
from tests.helpers.http import build_auth_headers

ACCESS_BY_ROUTE = {
    route: access
    for table_path in sorted((Path(__file__).parent / "routes").glob("*.toml"))
    for access, routes in tomllib.loads(table_path.read_text()).items()
    for route in routes
}

COLUMNS_BY_ROLE = {
    "onboarding": {"display_name": "", "role": None},
    "supporter": {},
    "pending": {"role": "provider", "verification": "pending"},
    "rejected": {"role": "provider", "verification": "rejected"},
    "verified": {"role": "provider", "verification": "verified"},
    "suspended": {"role": "provider", "verification": "verified", "suspended_at": get_current_time()},
    "staff": {"is_staff": True},
}

INVALID_TOKEN = (401, "invalid_token")
SUSPENDED = (403, "account_suspended")
PROFILE_REQUIRED = (403, "profile_required")
VERIFICATION_REQUIRED = (403, "verification_required")
STAFF_REQUIRED = (403, "staff_required")
GUARD_REFUSALS = {INVALID_TOKEN, SUSPENDED, PROFILE_REQUIRED, VERIFICATION_REQUIRED, STAFF_REQUIRED}

AUTHENTICATED_ACCESS = ["signed_in", "member", "verified_provider", "staff"]
UNVERIFIED_REFUSALS = {"verified_provider": VERIFICATION_REQUIRED, "staff": STAFF_REQUIRED}
REFUSALS_BY_ROLE = {
    "anonymous": dict.fromkeys(AUTHENTICATED_ACCESS, INVALID_TOKEN),
    "suspended": dict.fromkeys(AUTHENTICATED_ACCESS, SUSPENDED),
    "onboarding": {
        "member": PROFILE_REQUIRED,
        "verified_provider": PROFILE_REQUIRED,
        "staff": STAFF_REQUIRED,
    },
    "supporter": UNVERIFIED_REFUSALS,
    "pending": UNVERIFIED_REFUSALS,
    "rejected": UNVERIFIED_REFUSALS,
    "verified": {"staff": STAFF_REQUIRED},
    "staff": {"verified_provider": VERIFICATION_REQUIRED},
}


async def get_guard_refusal(client, route, headers):
    """Call route with unknown ids and an empty body. Return None when the request passes the role guards."""
    method, path = route.split()
    response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path), headers=headers)
    assert response.status_code < 500, route
    refusal = (response.status_code, response.json()["code"]) if response.is_error else None
    return refusal if refusal in GUARD_REFUSALS else None


def test_tables_list_every_route():
    served_routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(api_router.routes)
        for method in route.methods or []
    }

    assert set(ACCESS_BY_ROUTE) == served_routes


@pytest.mark.parametrize("role", REFUSALS_BY_ROLE)
async def test_role_passes_only_the_guards_of_its_routes(client, factory, role):
    headers = (
        {} if role == "anonymous" else build_auth_headers(await factory.create_user(**COLUMNS_BY_ROLE[role]))
    )
    # A cookie or a signature is the credential of these routes, so no access token opens them.
    expected_refusals = {"other_credential": INVALID_TOKEN, **REFUSALS_BY_ROLE[role]}

    refusals = {route: await get_guard_refusal(client, route, headers) for route in ACCESS_BY_ROUTE}

    assert refusals == {route: expected_refusals.get(access) for route, access in ACCESS_BY_ROUTE.items()}
