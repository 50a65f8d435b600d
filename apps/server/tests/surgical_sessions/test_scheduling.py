from datetime import timedelta

import pytest

from sutura.context import open_transaction
from sutura.surgical_sessions.models import SurgicalSession
from sutura.surgical_sessions.service import cancel_hosted_sessions
from sutura.surgical_sessions.tasks import end_elapsed_sessions
from tests.helpers.clock import advance_clock
from tests.helpers.http import get_error
from tests.helpers.surgical_sessions import (
    cancel_session,
    create_session,
    get_future_time,
    get_session,
    post_session,
    update_session,
)


async def test_start_is_returned_in_utc(factory, host):
    session = await create_session(factory, host, startAt="2099-01-12T09:00:00+09:00")

    assert session["startAt"] == "2099-01-12T00:00:00Z"


@pytest.mark.parametrize("duration_min", [15, 480])
async def test_duration_at_its_limit_is_accepted(client, host, duration_min):
    assert (await post_session(client, host, durationMin=duration_min)).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("durationMin", 14),
        ("durationMin", 481),
        ("title", "  "),
        ("procedure", "a\x00"),
        ("startAt", "2099-01-12T09:00:00"),
        ("startAt", "9999-12-31T23:59:00-12:00"),
    ],
)
async def test_invalid_value_is_refused_at_its_field(client, host, field, value):
    response = await post_session(client, host, **{field: value})

    assert [error["field"] for error in response.json()["details"]["fieldErrors"]] == [field]


async def test_start_in_the_past_is_refused(client, host):
    response = await post_session(client, host, starts_in=timedelta(minutes=-2))

    assert get_error(response) == (422, "session_start_in_past")


@pytest.mark.parametrize("field", ["title", "procedure"])
async def test_patient_identifier_is_refused(client, host, field):
    response = await post_session(client, host, **{field: "Hernia, MRN 4471902"})

    assert get_error(response) == (422, "patient_identifier_detected")


async def test_patient_identifier_is_refused_in_an_edit(client, host, session):
    response = await update_session(client, host, session, title="Hernia, MRN 4471902")

    assert get_error(response) == (422, "patient_identifier_detected")


async def test_confirmed_title_is_not_checked_again_while_unchanged(client, factory, host):
    session = await create_session(factory, host, title="MRN 4471902", confirmNoIdentifiers=True)

    response = await update_session(client, host, session, title="MRN 4471902", durationMin=90)

    assert response.status_code == 200


async def test_group_needs_the_hosts_membership(client, factory, host):
    group = await factory.create_group(await factory.create_verified_provider())

    assert get_error(await post_session(client, host, group=group)) == (403, "membership_required")


@pytest.mark.parametrize(("fields", "expected_name"), [({"groupId": None}, None), ({}, "Cleft Care")])
async def test_group_is_removed_only_by_an_explicit_null(client, factory, host, fields, expected_name):
    session = await create_session(factory, host, group=await factory.create_group(host, name="Cleft Care"))

    response = await update_session(client, host, session, **fields)

    assert response.json()["groupName"] == expected_name


@pytest.mark.parametrize("send_request", [update_session, cancel_session])
async def test_invitee_cannot_change_the_session(client, factory, host, send_request):
    invitee = await factory.create_verified_provider()
    session = await create_session(factory, host, [invitee])

    assert get_error(await send_request(client, invitee, session)) == (403, "forbidden")


@pytest.mark.parametrize("send_request", [get_session, update_session, cancel_session])
async def test_session_is_not_found_for_an_unrelated_user(client, factory, session, send_request):
    response = await send_request(client, await factory.create_verified_provider(), session)

    assert get_error(response) == (404, "not_found")


async def test_session_in_progress_can_be_extended(client, host, session):
    with advance_clock(days=3, minutes=50):
        response = await update_session(client, host, session, startAt=session["startAt"], durationMin=90)

    assert response.json()["durationMin"] == 90


async def test_session_cannot_be_shortened_below_the_elapsed_time(client, host, session):
    with advance_clock(days=3, minutes=50):
        response = await update_session(client, host, session, durationMin=30)

    assert get_error(response) == (422, "invalid_request")


async def test_rescheduled_live_session_is_scheduled_again(client, factory, host, session):
    await factory.update_row(SurgicalSession, session["id"], status="live")

    response = await update_session(client, host, session, startAt=get_future_time(days=4).isoformat())

    assert response.json()["status"] == "scheduled"


async def test_status_is_ended_once_the_duration_passes(client, host, session):
    with advance_clock(days=3, minutes=60):
        response = await get_session(client, host, session)

    assert response.json()["status"] == "ended"


@pytest.mark.parametrize(("elapsed_min", "expected_status"), [(58, "scheduled"), (60, "ended")])
async def test_sweep_ends_a_session_once_its_duration_passes(
    context, factory, session, elapsed_min, expected_status
):
    with advance_clock(days=3, minutes=elapsed_min):
        await end_elapsed_sessions(context)

    assert [row.status for row in await factory.list_rows(SurgicalSession)] == [expected_status]


@pytest.mark.parametrize("send_request", [update_session, cancel_session])
async def test_ended_session_cannot_be_changed(client, host, session, send_request):
    with advance_clock(days=4):
        response = await send_request(client, host, session)

    assert get_error(response) == (409, "session_closed")


async def test_repeated_cancellation_succeeds(client, host, session):
    await cancel_session(client, host, session)

    assert (await cancel_session(client, host, session)).json()["status"] == "cancelled"


async def test_cancel_hosted_sessions_keeps_ended_ones(client, context, factory, host, session):
    past_session = await create_session(factory, host, starts_in=timedelta(hours=1))

    with advance_clock(days=1):
        async with open_transaction(context) as db_session:
            await cancel_hosted_sessions(db_session, host.id)
        statuses = [
            (await get_session(client, host, item)).json()["status"] for item in (past_session, session)
        ]

    assert statuses == ["ended", "cancelled"]


async def test_cancelled_session_stays_cancelled_after_its_end(client, host, session):
    await cancel_session(client, host, session)

    with advance_clock(days=4):
        response = await get_session(client, host, session)

    assert response.json()["status"] == "cancelled"
