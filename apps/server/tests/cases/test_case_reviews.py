import pytest

from sutura.users.models import User
from tests.helpers.audit import list_audit_actions
from tests.helpers.cases import (
    create_case,
    decide_review,
    delete_case,
    get_case,
    put_case,
    request_review,
    withdraw_access,
)
from tests.helpers.http import get_error
from tests.helpers.notifications import list_notification_kinds


async def test_request_notifies_reviewer(factory, reviewer):
    assert await list_notification_kinds(factory, reviewer) == ["case_review_requested"]


async def test_reviewer_must_be_verified(client, factory, owner, case):
    response = await request_review(client, owner, case, await factory.create_user())

    assert get_error(response) == (422, "user_not_verified")


async def test_owner_cannot_be_the_reviewer(client, owner, case):
    assert get_error(await request_review(client, owner, case, owner)) == (422, "user_unavailable")


async def test_provider_who_blocked_the_owner_cannot_be_asked(client, factory, owner, case):
    provider = await factory.create_verified_provider()
    await factory.create_block(provider, owner)

    assert get_error(await request_review(client, owner, case, provider)) == (422, "user_unavailable")


@pytest.mark.usefixtures("reviewer")
async def test_owner_cannot_sign_off(client, owner, case):
    assert (await decide_review(client, owner, case)).status_code == 404


@pytest.mark.parametrize("status", ["signed_off", "returned"])
async def test_owner_sees_who_decided(client, owner, case, reviewer, status):
    await decide_review(client, reviewer, case, status)

    review = (await get_case(client, owner, case)).json()["review"]

    assert (review["status"], review["reviewer"]["displayName"]) == (status, "Kenji Sato")


@pytest.mark.parametrize("status", ["signed_off", "returned"])
async def test_decision_notifies_owner(client, factory, owner, case, reviewer, status):
    await decide_review(client, reviewer, case, status)

    assert await list_notification_kinds(factory, owner) == [f"case_{status}"]


async def test_sign_off_of_old_version_returns_409(client, owner, case, reviewer):
    await put_case(client, owner, case, procedure="Laparotomy")

    assert get_error(await decide_review(client, reviewer, case)) == (409, "case_version_conflict")


async def test_signed_case_cannot_be_returned(client, case, reviewer):
    await decide_review(client, reviewer, case)

    assert get_error(await decide_review(client, reviewer, case, "returned")) == (409, "already_decided")


async def test_new_request_does_not_replace_sign_off(client, factory, owner, case, reviewer):
    await decide_review(client, reviewer, case)

    response = await request_review(client, owner, case, await factory.create_verified_provider())

    assert get_error(response) == (409, "already_decided")


async def test_returned_case_can_be_sent_again(client, owner, case, reviewer):
    await decide_review(client, reviewer, case, "returned")

    response = await request_review(client, owner, case, reviewer)

    assert response.json()["review"]["status"] == "requested"


async def test_edit_turns_sign_off_into_request(client, owner, case, reviewer):
    await decide_review(client, reviewer, case)

    response = await put_case(client, owner, case, role="assistant")

    assert response.json()["review"]["status"] == "requested"


async def test_edit_without_change_keeps_sign_off(client, owner, case, reviewer):
    await decide_review(client, reviewer, case)

    response = await put_case(client, owner, case)

    assert response.json()["review"]["status"] == "signed_off"


async def test_withdrawal_keeps_sign_off(client, owner, case, reviewer):
    await decide_review(client, reviewer, case)

    review = (await withdraw_access(client, owner, case)).json()["review"]

    assert (review["status"], review["hasAccess"]) == ("signed_off", False)


async def test_edit_after_withdrawal_removes_review(client, owner, case, reviewer):
    await decide_review(client, reviewer, case)
    await withdraw_access(client, owner, case)

    response = await put_case(client, owner, case, role="assistant")

    assert response.json()["review"] is None


async def test_edit_does_not_ask_a_revoked_reviewer_again(client, factory, owner, case, reviewer):
    await decide_review(client, reviewer, case)
    await factory.update_row(User, reviewer.id, verification="rejected")

    response = await put_case(client, owner, case, role="assistant")

    assert response.json()["review"] is None


async def test_withdrawal_deletes_notifications_of_reviewer(client, factory, owner, case, reviewer):
    await withdraw_access(client, owner, case)

    assert await list_notification_kinds(factory, reviewer) == []


async def test_case_deletion_deletes_notifications_of_reviewer(client, factory, owner, case, reviewer):
    await delete_case(client, owner, case)

    assert await list_notification_kinds(factory, reviewer) == []


async def test_staff_cannot_be_the_reviewer(client, factory, owner, case):
    staff_user = await factory.create_staff_user(role="provider", verification="verified")

    assert get_error(await request_review(client, owner, case, staff_user)) == (422, "user_unavailable")


async def test_blocked_reviewer_is_a_former_member(client, factory, owner, case, reviewer):
    await factory.create_block(reviewer, owner)

    assert (await get_case(client, owner, case)).json()["review"]["reviewer"] is None


async def test_each_change_of_access_is_audited_once(client, factory, owner, case, reviewer):
    await decide_review(client, reviewer, case)

    await withdraw_access(client, owner, case)
    await withdraw_access(client, owner, case)

    assert await list_audit_actions(factory, owner) == [
        "case_created",
        "case_review_requested",
        "case_review_withdrawn",
    ]


@pytest.mark.parametrize("status", ["signed_off", "returned"])
async def test_repeated_decision_is_audited_once(client, factory, case, reviewer, status):
    await decide_review(client, reviewer, case, status)

    (await decide_review(client, reviewer, case, status)).raise_for_status()

    assert await list_audit_actions(factory, reviewer) == [f"case_{status}"]


async def test_withdrawal_keeps_the_notifications_of_the_owner(client, factory, owner, case, reviewer):
    await decide_review(client, reviewer, case)

    await withdraw_access(client, owner, case)

    assert await list_notification_kinds(factory, owner) == ["case_signed_off"]


async def test_withdrawal_keeps_the_notifications_of_other_cases(client, factory, owner, case, reviewer):
    await request_review(client, owner, await create_case(client, owner), reviewer)

    await withdraw_access(client, owner, case)

    assert await list_notification_kinds(factory, reviewer) == ["case_review_requested"]


async def test_new_request_deletes_notifications_of_the_previous_reviewer(
    client, factory, owner, case, reviewer
):
    await request_review(client, owner, case, await factory.create_verified_provider())

    assert await list_notification_kinds(factory, reviewer) == []


async def test_edit_keeps_a_returned_case_returned(client, owner, case, reviewer):
    await decide_review(client, reviewer, case, "returned")

    response = await put_case(client, owner, case, notes="Drain left.")

    assert response.json()["review"]["status"] == "returned"
