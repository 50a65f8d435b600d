import pytest

from tests.helpers.cases import (
    create_case,
    decide_review,
    list_cases,
    request_review,
    withdraw_access,
)
from tests.helpers.http import build_auth_headers, get_item_values
from tests.helpers.queries import record_queries


async def list_assigned_cases(client, reviewer, **params):
    return await client.get("/case-reviews", params=params, headers=build_auth_headers(reviewer))


async def test_withdrawal_removes_case_from_decided_list(client, owner, case, reviewer):
    await decide_review(client, reviewer, case)

    await withdraw_access(client, owner, case)

    assert get_item_values(await list_assigned_cases(client, reviewer, isDecided=True), "id") == []


@pytest.fixture
async def pending_case(client, owner, case, reviewer):
    """A second case for reviewer, who has signed off the first."""
    await decide_review(client, reviewer, case)
    second_case = await create_case(client, owner, procedure="Laparotomy")
    await request_review(client, owner, second_case, reviewer)


@pytest.mark.usefixtures("pending_case")
@pytest.mark.parametrize(("is_decided", "expected"), [(False, "Laparotomy"), (True, "Open appendicectomy")])
async def test_assigned_cases_are_split_by_decision(client, reviewer, is_decided, expected):
    response = await list_assigned_cases(client, reviewer, isDecided=is_decided)

    assert get_item_values(response, "procedure") == [expected]


@pytest.mark.usefixtures("pending_case")
async def test_pending_count_excludes_decided_cases(client, reviewer):
    response = await client.get("/case-reviews/pending-count", headers=build_auth_headers(reviewer))

    assert response.json() == {"count": 1}


@pytest.mark.usefixtures("pending_case")
@pytest.mark.parametrize(
    ("review_status", "expected"),
    [("requested", "Laparotomy"), ("signed_off", "Open appendicectomy"), ("none", "Fasciotomy")],
)
async def test_own_cases_are_filtered_by_review_status(client, owner, review_status, expected):
    await create_case(client, owner, procedure="Fasciotomy")

    response = await list_cases(client, owner, reviewStatus=review_status)

    assert get_item_values(response, "procedure") == [expected]


async def test_assigned_list_runs_3_queries(client, reviewer):
    with record_queries() as statements:
        await list_assigned_cases(client, reviewer)

    assert len(statements) == 3


async def test_block_removes_case_from_assigned_list(client, factory, owner, reviewer):
    await factory.create_block(owner, reviewer)

    assert get_item_values(await list_assigned_cases(client, reviewer), "id") == []
