from datetime import timedelta

import pytest

from sutura.surgical_sessions.tasks import record_session_reminders
from tests.helpers.clock import advance_clock
from tests.helpers.push import deliver_pushes, register_device
from tests.helpers.surgical_sessions import (
    cancel_session,
    create_session,
    get_future_time,
    reply_to_session,
    update_session,
)


@pytest.fixture(autouse=True)
async def invitee_token(client, invitee):
    return await register_device(client, invitee)


async def deliver_reminders(context, **clock_offset):
    """Run the sweeps with the clock advanced, and return every push sent so far."""
    with advance_clock(**clock_offset):
        await record_session_reminders(context)
        return await deliver_pushes(context)


async def test_one_reminder_is_sent_15_minutes_before_the_start(context, session):
    push_counts = [
        len(await deliver_reminders(context, days=3, minutes=-lead_min)) for lead_min in (17, 15, 14, 5)
    ]

    assert push_counts == [0, 1, 1, 1]


async def test_host_is_reminded_too(client, context, host, invitee_token, session):
    host_token = await register_device(client, host)

    pushes = await deliver_reminders(context, days=3, minutes=-14)

    assert {push.endpoint_id for push in pushes} == {host_token, invitee_token}


async def test_moved_session_is_reminded_only_at_the_new_time(client, context, host, session):
    await update_session(client, host, session, startAt=get_future_time(days=5).isoformat())

    push_counts = [len(await deliver_reminders(context, days=day_count, minutes=-14)) for day_count in (3, 5)]

    assert push_counts == [0, 1]


async def test_session_moved_after_its_reminder_is_reminded_again(client, context, host, session):
    await deliver_reminders(context, days=3, minutes=-14)
    await update_session(client, host, session, startAt=get_future_time(days=5).isoformat())

    assert len(await deliver_reminders(context, days=5, minutes=-14)) == 2


async def test_cancelled_session_has_no_reminder(client, context, host, session):
    await cancel_session(client, host, session)

    assert await deliver_reminders(context, days=3, minutes=-14) == []


async def test_cancellation_discards_an_undelivered_reminder(client, context, host, session):
    with advance_clock(days=3, minutes=-14):
        await record_session_reminders(context)
        await cancel_session(client, host, session)

        assert await deliver_pushes(context) == []


async def test_declined_invitee_is_not_reminded(client, context, invitee, session):
    await reply_to_session(client, invitee, session, "declined")

    assert await deliver_reminders(context, days=3, minutes=-14) == []


async def test_invitee_who_blocked_the_host_is_not_reminded(context, factory, host, invitee, session):
    await factory.create_block(invitee, host)

    assert await deliver_reminders(context, days=3, minutes=-14) == []


@pytest.mark.parametrize("field", ["title", "procedure"])
async def test_reminder_omits_clinical_text(context, session, field):
    [push] = await deliver_reminders(context, days=3, minutes=-14)

    assert session[field] not in repr(push)


async def test_cancellation_keeps_the_reminder_of_another_session(client, context, factory, host, session):
    later_session = await create_session(factory, host, starts_in=timedelta(days=5))
    with advance_clock(days=3, minutes=-15):
        await record_session_reminders(context)

    await cancel_session(client, host, later_session)

    assert len(await deliver_reminders(context, days=3, minutes=-14)) == 1


async def test_new_start_discards_an_undelivered_reminder(client, context, host, session):
    with advance_clock(days=3, minutes=-15):
        await record_session_reminders(context)

    await update_session(client, host, session, startAt=get_future_time(days=5).isoformat())

    assert await deliver_reminders(context, days=3, minutes=-14) == []
