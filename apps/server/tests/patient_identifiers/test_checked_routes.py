from uuid import uuid4

import pytest

from sutura.cases.models import CaseLog
from tests.helpers.cases import create_case, post_case, post_case_comment, put_case, request_review
from tests.helpers.http import build_auth_headers, get_error

DEFINITE_TEXT = "🩺 MRN 4471902"
POSSIBLE_TEXT = "Follow up 44719023 in clinic"
REFUSAL = (422, "patient_identifier_detected")


async def send_post(client, factory, user, fields):
    body = {"clientId": str(uuid4()), **fields}
    return await client.post("/posts", json=body, headers=build_auth_headers(user))


async def send_post_edit(client, factory, user, fields):
    post = await factory.create_post(user)
    return await client.patch(f"/posts/{post['id']}", json=fields, headers=build_auth_headers(user))


async def send_comment(client, factory, user, fields):
    post = await factory.create_post(user)
    body = {"clientId": str(uuid4()), **fields}
    return await client.post(f"/posts/{post['id']}/comments", json=body, headers=build_auth_headers(user))


async def send_case(client, factory, user, fields):
    return await post_case(client, user, **fields)


async def send_case_edit(client, factory, user, fields):
    return await put_case(client, user, await create_case(client, user), **fields)


async def send_case_comment(client, factory, user, fields):
    case = await create_case(client, user)
    await request_review(client, user, case, await factory.create_verified_provider())
    return await post_case_comment(client, user, case, **fields)


POST_FIELDS = [(send_post, "text"), (send_post_edit, "text"), (send_comment, "text")]
CASE_FIELDS = [
    *((send_case, field) for field in ["procedure", "supervisor", "hospital", "notes"]),
    (send_case_edit, "notes"),
    (send_case_comment, "text"),
]


@pytest.fixture
async def user(factory):
    return await factory.create_verified_provider()


@pytest.mark.parametrize(("send_text", "field"), POST_FIELDS + CASE_FIELDS)
async def test_refusal_locates_the_match(client, factory, user, send_text, field):
    response = await send_text(client, factory, user, {field: DEFINITE_TEXT})

    assert response.json()["details"]["identifierMatches"] == [
        {"field": field, "kind": "record_number", "start": 2, "end": 13, "isDefinite": True}
    ]


@pytest.mark.parametrize(("send_text", "field"), POST_FIELDS)
async def test_definite_match_can_be_confirmed_outside_cases(client, factory, user, send_text, field):
    response = await send_text(client, factory, user, {field: DEFINITE_TEXT, "confirmNoIdentifiers": True})

    assert response.is_success


@pytest.mark.parametrize(("send_text", "field"), CASE_FIELDS)
async def test_definite_match_cannot_be_confirmed_in_a_case(client, factory, user, send_text, field):
    response = await send_text(client, factory, user, {field: DEFINITE_TEXT, "confirmNoIdentifiers": True})

    assert get_error(response) == REFUSAL


async def test_unconfirmed_possible_match_saves_no_case(client, factory, user):
    await post_case(client, user, notes=POSSIBLE_TEXT)

    assert await factory.list_rows(CaseLog) == []


async def test_possible_match_can_be_confirmed_in_a_case(client, user):
    case = await create_case(client, user, notes=POSSIBLE_TEXT, confirmNoIdentifiers=True)

    assert case["notes"] == POSSIBLE_TEXT
