import pytest
from sqlalchemy import delete

from sutura.cases.models import CaseLog
from sutura.clock import get_current_time
from sutura.context import open_transaction
from sutura.users.models import User
from tests.helpers.cases import (
    create_case,
    decide_review,
    delete_case,
    download_case_file,
    get_case,
    list_case_comments,
    post_case_comment,
    put_case,
    request_review,
    withdraw_access,
)
from tests.helpers.http import get_error

SHARED_REQUESTS = [get_case, download_case_file, list_case_comments, post_case_comment]
OWNER_REQUESTS = [put_case, withdraw_access, delete_case]
ALL_REQUESTS = [*SHARED_REQUESTS, decide_review, *OWNER_REQUESTS]


async def collect_status_codes(client, user, case, requests=ALL_REQUESTS):
    return {(await send_request(client, user, case)).status_code for send_request in requests}


async def delete_user(context, user):
    async with open_transaction(context) as db_session:
        await db_session.execute(delete(User).where(User.id == user.id))


@pytest.mark.usefixtures("reviewer")
async def test_another_provider_gets_404(client, factory, case):
    assert await collect_status_codes(client, await factory.create_verified_provider(), case) == {404}


async def test_staff_get_404(client, factory, case):
    assert await collect_status_codes(client, await factory.create_staff_user(), case) == {404}


async def test_reviewer_can_access_the_case(client, case, reviewer):
    assert await collect_status_codes(client, reviewer, case, SHARED_REQUESTS) == {200, 201}


async def test_reviewer_cannot_change_the_case(client, case, reviewer):
    assert await collect_status_codes(client, reviewer, case, OWNER_REQUESTS) == {404}


async def test_reviewer_gets_404_for_another_case_of_the_owner(client, owner, reviewer):
    other_case = await create_case(client, owner)

    assert (await get_case(client, reviewer, other_case)).status_code == 404


async def test_reviewer_loses_the_case_when_access_is_withdrawn(client, owner, case, reviewer):
    await withdraw_access(client, owner, case)

    assert await collect_status_codes(client, reviewer, case) == {404}


async def test_reviewer_loses_a_signed_case_when_access_is_withdrawn(client, owner, case, reviewer):
    await decide_review(client, reviewer, case)

    await withdraw_access(client, owner, case)

    assert await collect_status_codes(client, reviewer, case) == {404}


async def test_reviewer_loses_the_case_to_a_new_reviewer(client, factory, owner, case, reviewer):
    await request_review(client, owner, case, await factory.create_verified_provider())

    assert await collect_status_codes(client, reviewer, case) == {404}


async def test_reviewer_loses_the_case_when_blocked(client, factory, owner, case, reviewer):
    await factory.create_block(owner, reviewer)

    assert await collect_status_codes(client, reviewer, case) == {404}


@pytest.mark.parametrize("column", ["suspended_at", "deletion_requested_at"])
async def test_reviewer_loses_the_case_of_a_former_member(client, factory, owner, case, reviewer, column):
    await factory.update_row(User, owner.id, **{column: get_current_time()})

    assert await collect_status_codes(client, reviewer, case) == {404}


async def test_revoked_reviewer_is_refused(client, factory, case, reviewer):
    await factory.update_row(User, reviewer.id, verification="rejected")

    assert await collect_status_codes(client, reviewer, case) == {403, 404}


async def test_reviewer_loses_the_case_of_a_revoked_owner(client, factory, owner, case, reviewer):
    await factory.update_row(User, owner.id, verification="rejected")

    assert await collect_status_codes(client, reviewer, case) == {404}


async def test_revoked_owner_needs_verification(client, factory, owner, case):
    await factory.update_row(User, owner.id, verification="rejected")

    assert get_error(await get_case(client, owner, case)) == (403, "verification_required")


@pytest.mark.usefixtures("case")
async def test_case_outlives_its_owner_row(context, factory, owner):
    await delete_user(context, owner)

    assert [case_log.owner_id for case_log in await factory.list_rows(CaseLog)] == [None]


async def test_case_without_owner_is_hidden_from_its_reviewer(client, context, owner, case, reviewer):
    await delete_user(context, owner)

    assert await collect_status_codes(client, reviewer, case) == {404}


async def test_own_case_does_not_open_the_file_of_another_case(client, factory, case):
    provider = await factory.create_verified_provider()
    await create_case(client, provider)

    assert get_error(await download_case_file(client, provider, case)) == (404, "not_found")


async def test_own_case_does_not_allow_deleting_another_case(client, factory, case):
    provider = await factory.create_verified_provider()
    await create_case(client, provider)

    assert get_error(await delete_case(client, provider, case)) == (404, "not_found")


async def test_review_request_of_another_provider_does_not_reveal_a_sign_off(client, factory, case, reviewer):
    await decide_review(client, reviewer, case)

    response = await request_review(client, await factory.create_verified_provider(), case, reviewer)

    assert get_error(response) == (404, "not_found")
