from unittest.mock import AsyncMock, patch

import pytest

from sutura.errors import ErrorCode, ServiceUnavailableError
from sutura.surgical_sessions.mails import MAX_ATTEMPT_COUNT, SUBJECTS, send_session_mails
from sutura.users.models import User
from tests.helpers.clock import advance_clock
from tests.helpers.notifications import list_notification_kinds
from tests.helpers.surgical_sessions import (
    cancel_session,
    create_session,
    get_future_time,
    reply_to_session,
    update_session,
)

SMTP_ERROR = ServiceUnavailableError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed")


async def reschedule_session(client, host, session):
    await update_session(client, host, session, startAt=get_future_time(days=5).isoformat())


async def extend_session(client, host, session):
    await update_session(client, host, session, durationMin=90)


async def remove_all_invitees(client, host, session):
    await update_session(client, host, session, inviteeIds=[])


async def deliver_mails(context):
    """Run the sweep, and return every mail sent so far, oldest first."""
    await send_session_mails(context)
    return (await context.integrations.mailer.list_mails())[::-1]


@pytest.mark.parametrize(
    ("change_session", "expected_kinds"),
    [
        (update_session, {"session_invited"}),
        (reschedule_session, {"session_invited", "session_changed"}),
        (extend_session, {"session_invited", "session_changed"}),
        (cancel_session, {"session_invited", "session_cancelled"}),
        (remove_all_invitees, set()),
    ],
)
async def test_change_updates_the_invitees_notifications(
    client, factory, host, invitee, session, change_session, expected_kinds
):
    await change_session(client, host, session)

    assert set(await list_notification_kinds(factory, invitee)) == expected_kinds


@pytest.mark.parametrize(
    ("change_session", "mail_kind"),
    [
        (reschedule_session, "rescheduled"),
        (extend_session, "changed"),
        (cancel_session, "cancelled"),
        (remove_all_invitees, "uninvited"),
    ],
)
async def test_change_is_mailed_once(client, context, host, session, change_session, mail_kind):
    await deliver_mails(context)
    await change_session(client, host, session)
    await deliver_mails(context)

    mails = await deliver_mails(context)

    assert [mail.subject for mail in mails] == [SUBJECTS["invited"], SUBJECTS[mail_kind]]


async def test_invitee_added_with_a_change_gets_only_the_invitation(client, factory, host, session):
    new_invitee = await factory.create_user()

    await update_session(client, host, session, durationMin=90, inviteeIds=[str(new_invitee.id)])

    assert await list_notification_kinds(factory, new_invitee) == ["session_invited"]


async def test_declined_invitee_is_not_notified_of_the_cancellation(client, factory, host, invitee, session):
    await reply_to_session(client, invitee, session, "declined")

    await cancel_session(client, host, session)

    assert await list_notification_kinds(factory, invitee) == ["session_invited"]


async def test_mail_shows_the_start_in_the_recipients_time_zone(context, factory, host, invitee):
    await create_session(factory, host, [invitee], startAt="2099-01-12T09:00:00+09:00")

    [mail] = await deliver_mails(context)

    assert "Monday 12 January 2099, 01:00 (Africa/Lagos)" in mail.body


@pytest.mark.parametrize("field", ["title", "procedure"])
async def test_mail_omits_clinical_text(context, session, field):
    [mail] = await deliver_mails(context)

    assert session[field] not in mail.subject + mail.body


async def test_no_mail_is_sent_when_session_emails_are_off(context, factory, invitee, session):
    await factory.update_row(User, invitee.id, is_session_email_enabled=False)

    assert await deliver_mails(context) == []


async def test_no_mail_is_sent_after_a_block(client, context, factory, host, invitee, session):
    await factory.create_block(invitee, host)
    await reschedule_session(client, host, session)

    assert await deliver_mails(context) == []


async def test_unsent_invitation_is_dropped_after_a_cancellation(client, context, host, session):
    await cancel_session(client, host, session)

    assert [mail.subject for mail in await deliver_mails(context)] == [SUBJECTS["cancelled"]]


@pytest.mark.parametrize(("elapsed_min", "expected_count"), [(0, 0), (2, 1)])
async def test_failed_mail_is_retried_after_a_delay(context, mailer, session, elapsed_min, expected_count):
    with patch.object(mailer, "send_mail", AsyncMock(side_effect=SMTP_ERROR)):
        await send_session_mails(context)

    with advance_clock(minutes=elapsed_min):
        mails = await deliver_mails(context)

    assert len(mails) == expected_count


async def test_mail_is_abandoned_after_the_last_attempt(context, factory, mailer, host, invitee):
    await create_session(factory, host, [invitee], startAt=get_future_time(days=30).isoformat())

    with patch.object(mailer, "send_mail", AsyncMock(side_effect=SMTP_ERROR)) as send_mail:
        for day_count in range(MAX_ATTEMPT_COUNT + 1):
            with advance_clock(days=day_count):
                await send_session_mails(context)

    assert send_mail.await_count == MAX_ATTEMPT_COUNT
