import asyncio
from uuid import UUID

import pytest

from sutura.audit.models import AuditEvent
from sutura.notifications.models import Notification
from sutura.surgical_sessions.models import SurgicalSession
from sutura.users.models import User
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.surgical_sessions import create_session, get_session, reply_to_session

EVENTS_BY_ACTION = {
    "approve": "verification_approved",
    "reject": "verification_rejected",
    "revoke": "verification_revoked",
}


async def create_decided_request(api, applicant, action):
    request = await api.create_request(applicant)
    if action == "revoke":
        await api.decide_request(request, "approve")
    (await api.decide_request(request, action)).raise_for_status()
    return request


@pytest.mark.parametrize(
    ("action", "expected_status"), [("approve", "verified"), ("reject", "rejected"), ("revoke", "rejected")]
)
async def test_decision_sets_the_status_of_the_user(api, applicant, action, expected_status):
    await create_decided_request(api, applicant, action)

    assert (await api.get_user(applicant))["verification"] == expected_status


@pytest.mark.parametrize(("action", "event"), EVENTS_BY_ACTION.items())
async def test_decision_notifies_the_applicant(api, factory, applicant, action, event):
    await create_decided_request(api, applicant, action)

    [notification] = await factory.list_rows(Notification, Notification.kind == event)
    assert notification.user_id == applicant.id


@pytest.mark.parametrize(("action", "event"), EVENTS_BY_ACTION.items())
async def test_decision_is_audited(api, factory, applicant, action, event):
    request = await create_decided_request(api, applicant, action)

    [audit_event] = await factory.list_rows(AuditEvent, AuditEvent.action == event)
    assert (audit_event.actor_id, audit_event.target_id) == (api.reviewer.id, UUID(request["id"]))


@pytest.mark.parametrize("action", ["reject", "revoke"])
async def test_applicant_sees_the_reason(api, applicant, action):
    await create_decided_request(api, applicant, action)

    assert (await api.get_verification(applicant))["latestRequest"]["reason"] == "The licence has expired."


@pytest.mark.parametrize("action", ["reject", "revoke"])
async def test_blank_reason_returns_422(api, action):
    response = await api.decide_request(await api.create_request(), action, reason="  ")

    assert get_error(response) == (422, "invalid_request")


async def test_second_of_concurrent_decisions_returns_409(api):
    request = await api.create_request()

    responses = await asyncio.gather(
        *(api.decide_request(request, action) for action in ["approve", "reject"])
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_revoking_a_pending_request_returns_409(api):
    response = await api.decide_request(await api.create_request(), "revoke")

    assert get_error(response) == (409, "already_decided")


async def test_approving_own_request_returns_403(api):
    response = await api.decide_request(await api.create_request(api.reviewer), "approve")

    assert get_error(response) == (403, "forbidden")


async def test_revocation_cancels_future_sessions(api, factory, applicant):
    request = await create_decided_request(api, applicant, "approve")
    await create_session(factory, applicant, [await factory.create_user()])

    await api.decide_request(request, "revoke")

    assert [session.status for session in await factory.list_rows(SurgicalSession)] == ["cancelled"]


async def test_revocation_makes_an_owned_group_ownerless(api, client, factory, applicant):
    request = await create_decided_request(api, applicant, "approve")
    group = await factory.create_group(applicant)

    await api.decide_request(request, "revoke")

    response = await client.get("/staff/groups/ownerless", headers=build_auth_headers(api.reviewer))
    assert get_item_values(response, "id") == [str(group.id)]


async def test_approval_after_a_revocation_restores_the_group_owner(api, client, factory, applicant):
    await factory.create_group(applicant)
    await create_decided_request(api, applicant, "revoke")

    await create_decided_request(api, applicant, "approve")

    response = await client.get("/staff/groups/ownerless", headers=build_auth_headers(api.reviewer))
    assert get_item_values(response, "id") == []


async def test_revocation_removes_the_user_from_self_added_sessions(api, client, factory, applicant):
    request = await create_decided_request(api, applicant, "approve")
    host = await factory.create_verified_provider()
    session = await create_session(factory, host, group=await factory.create_group(host, [applicant]))
    (await reply_to_session(client, applicant, session, "accepted")).raise_for_status()

    await api.decide_request(request, "revoke")

    assert (await get_session(client, applicant, session)).status_code == 404


async def test_revocation_withdraws_the_mentoring_offer(api, factory, applicant):
    request = await create_decided_request(api, applicant, "approve")
    await factory.update_row(User, applicant.id, is_open_to_mentoring=True)

    await api.decide_request(request, "revoke")

    assert (await api.get_user(applicant))["isOpenToMentoring"] is False


@pytest.mark.parametrize(("viewer", "expected_status"), [("applicant", 200), ("staff", 200), ("other", 404)])
async def test_licence_download_depends_on_the_viewer(
    api, client, factory, applicant, viewer, expected_status
):
    users = {"applicant": applicant, "staff": api.reviewer, "other": await factory.create_verified_provider()}
    document_key = (await api.create_request(applicant))["document"]["key"]

    response = await client.get(f"/media/{document_key}", headers=build_auth_headers(users[viewer]))

    assert response.status_code == expected_status


async def test_licence_download_is_audited(api, client, factory):
    request = await api.create_request()

    await client.get(f"/media/{request['document']['key']}", headers=build_auth_headers(api.reviewer))

    [audit_event] = await factory.list_rows(AuditEvent, AuditEvent.action == "licence_viewed")
    assert (audit_event.actor_id, audit_event.target_id) == (api.reviewer.id, UUID(request["id"]))


async def test_revocation_keeps_the_mentoring_offers_of_others(api, factory, applicant):
    mentor = await factory.create_verified_provider(is_open_to_mentoring=True)

    await create_decided_request(api, applicant, "revoke")

    assert (await api.get_user(mentor))["isOpenToMentoring"] is True


async def test_applicant_cannot_download_the_licence_of_another(api, client, factory, applicant):
    await api.create_request(applicant)
    other_applicant = await factory.create_user()
    key = await factory.upload_media(other_applicant)
    await api.create_request(other_applicant, documentKey=key)

    response = await client.get(f"/media/{key}", headers=build_auth_headers(applicant))

    assert get_error(response) == (404, "not_found")
