from uuid import UUID

import pytest
from sqlalchemy import delete

from sutura.auth.models import Account
from sutura.cases.models import CaseLog
from sutura.legal_holds.models import HeldCase
from sutura.legal_holds.service import release_legal_hold
from sutura.media.models import MediaFile
from tests.helpers.account_data import MARKER
from tests.helpers.audit import list_audit_actions
from tests.helpers.cases import create_case
from tests.helpers.deletion import delete_and_purge
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.locks import run_during_transaction


@pytest.fixture
async def staff_headers(factory):
    return build_auth_headers(await factory.create_staff_user())


@pytest.fixture
async def legal_hold(client, staff_headers, filled_user):
    return await set_legal_hold(client, staff_headers, filled_user)


async def set_legal_hold(client, staff_headers, user):
    body = {"email": user.account.email, "reason": "Inquest"}
    return (await client.post("/staff/legal-holds", json=body, headers=staff_headers)).json()


async def test_purge_flags_a_held_case(factory, filled_user, legal_hold):
    await delete_and_purge(factory, filled_user)

    [case] = await factory.list_rows(CaseLog, CaseLog.procedure == MARKER)
    assert [held_case.case_id for held_case in await factory.list_rows(HeldCase)] == [case.id]


async def test_purge_keeps_only_the_files_of_held_cases(factory, filled_user, legal_hold):
    await delete_and_purge(factory, filled_user)

    assert [media_file.record_type for media_file in await factory.list_rows(MediaFile)] == ["case_log"]


async def test_hold_is_listed_without_an_address_after_the_purge(
    client, factory, staff_headers, filled_user, legal_hold
):
    await delete_and_purge(factory, filled_user)

    assert get_item_values(await client.get("/staff/legal-holds", headers=staff_headers), "email") == [None]


async def test_release_after_the_purge_deletes_the_cases(
    client, factory, staff_headers, filled_user, legal_hold
):
    await delete_and_purge(factory, filled_user)

    await client.delete(f"/staff/legal-holds/{legal_hold['id']}", headers=staff_headers)

    assert await factory.list_rows(CaseLog, CaseLog.procedure == MARKER) == []


async def test_release_keeps_the_cases_of_an_open_account(client, factory, staff_headers, legal_hold):
    await client.delete(f"/staff/legal-holds/{legal_hold['id']}", headers=staff_headers)

    assert len(await factory.list_rows(CaseLog, CaseLog.procedure == MARKER)) == 1


async def test_hold_for_an_unknown_address_returns_404(client, staff_headers):
    body = {"email": "unknown@example.com", "reason": "Inquest"}

    assert get_error(await client.post("/staff/legal-holds", json=body, headers=staff_headers)) == (
        404,
        "not_found",
    )


async def test_hold_that_waits_for_the_purge_returns_404(client, context, factory, staff_headers):
    user = await factory.create_user()
    request = client.post(
        "/staff/legal-holds", json={"email": user.account.email, "reason": "Inquest"}, headers=staff_headers
    )

    async def delete_account(db_session):
        await db_session.execute(delete(Account).where(Account.id == user.auth_id))

    assert get_error(await run_during_transaction(context, request, delete_account)) == (404, "not_found")


async def test_release_that_waits_for_another_returns_404(
    client, context, colleague, staff_headers, legal_hold
):
    request = client.delete(f"/staff/legal-holds/{legal_hold['id']}", headers=staff_headers)

    async def release_hold(db_session):
        await release_legal_hold(db_session, legal_hold_id=UUID(legal_hold["id"]), staff_id=colleague.id)

    assert get_error(await run_during_transaction(context, request, release_hold)) == (404, "not_found")


async def test_each_change_of_a_hold_is_audited(client, factory, colleague):
    staff = await factory.create_staff_user()
    legal_hold = await set_legal_hold(client, build_auth_headers(staff), colleague)

    await client.delete(f"/staff/legal-holds/{legal_hold['id']}", headers=build_auth_headers(staff))

    assert await list_audit_actions(factory, staff) == ["legal_hold_set", "legal_hold_released"]


async def test_release_keeps_the_cases_of_another_hold(client, factory, staff_headers, colleague):
    owner = await factory.create_verified_provider()
    await create_case(client, owner)
    await set_legal_hold(client, staff_headers, owner)
    await delete_and_purge(factory, owner)
    legal_hold = await set_legal_hold(client, staff_headers, colleague)

    (await client.delete(f"/staff/legal-holds/{legal_hold['id']}", headers=staff_headers)).raise_for_status()

    assert len(await factory.list_rows(CaseLog)) == 1


async def test_hold_of_another_account_keeps_no_case(client, factory, staff_headers, colleague):
    owner = await factory.create_verified_provider()
    await create_case(client, owner)
    await set_legal_hold(client, staff_headers, colleague)

    await delete_and_purge(factory, owner)

    assert await factory.list_rows(CaseLog) == []
