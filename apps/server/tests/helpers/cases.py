from uuid import uuid4

from tests.helpers.http import build_auth_headers

CASE_FIELDS = {
    "date": "2026-01-08",
    "procedure": "Open appendicectomy",
    "role": "primary",
    "outcome": "uncomplicated",
}


async def post_case(client, owner, **fields):
    body = {"clientId": str(uuid4()), **CASE_FIELDS, **fields}
    return await client.post("/cases", json=body, headers=build_auth_headers(owner))


async def create_case(client, owner, **fields):
    """Create a case through the API and return its JSON."""
    return (await post_case(client, owner, **fields)).raise_for_status().json()


async def get_case(client, viewer, case):
    return await client.get(f"/cases/{case['id']}", headers=build_auth_headers(viewer))


async def put_case(client, user, case, **changes):
    body = {**case, "mediaKeys": [media_ref["key"] for media_ref in case["media"]], **changes}
    return await client.put(f"/cases/{case['id']}", json=body, headers=build_auth_headers(user))


async def list_cases(client, owner, **params):
    return await client.get("/cases", params=params, headers=build_auth_headers(owner))


async def request_review(client, owner, case, reviewer):
    return await client.put(
        f"/cases/{case['id']}/review",
        json={"reviewerId": str(reviewer.id)},
        headers=build_auth_headers(owner),
    )


async def withdraw_access(client, owner, case):
    return await client.delete(f"/cases/{case['id']}/review", headers=build_auth_headers(owner))


async def decide_review(client, reviewer, case, status="signed_off"):
    return await client.put(
        f"/cases/{case['id']}/review/decision",
        json={"status": status, "version": case["version"]},
        headers=build_auth_headers(reviewer),
    )


async def post_case_comment(client, author, case, **fields):
    body = {"clientId": str(uuid4()), "text": "How did you close?", **fields}
    return await client.post(f"/cases/{case['id']}/comments", json=body, headers=build_auth_headers(author))


async def list_case_comments(client, viewer, case):
    return await client.get(f"/cases/{case['id']}/comments", headers=build_auth_headers(viewer))


async def download_case_file(client, viewer, case):
    return await client.get(f"/media/{case['media'][0]['key']}", headers=build_auth_headers(viewer))


async def delete_case(client, user, case):
    return await client.delete(f"/cases/{case['id']}", headers=build_auth_headers(user))
