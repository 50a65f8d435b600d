from uuid import uuid4

from sutura.audit.models import AuditEvent
from sutura.notifications.models import Notification
from tests.helpers.deletion import request_deletion
from tests.helpers.http import get_item_values
from tests.helpers.queries import record_queries


async def test_staff_reply_marks_the_ticket_answered(member, staff):
    await staff.send_reply(await member.create_ticket())

    assert get_item_values(await member.read_tickets(), "status") == ["answered"]


async def test_staff_reply_notifies_the_member(factory, member, staff):
    await staff.send_reply(await member.create_ticket())

    [notification] = await factory.list_rows(Notification)
    assert (notification.user_id, notification.kind) == (member.user.id, "ticket_answered")


async def test_each_staff_action_is_audited_once(factory, member, staff):
    ticket = await member.create_ticket()

    await staff.send_reply(ticket)
    await staff.close_ticket(ticket)
    await staff.close_ticket(ticket)

    events = await factory.list_rows(AuditEvent, AuditEvent.actor_id == staff.user.id)
    assert sorted(event.action for event in events) == ["ticket_answered", "ticket_closed"]


async def test_follow_up_keeps_an_open_ticket_first_in_the_queue(member, staff):
    tickets = [await member.create_ticket() for _ in range(2)]

    await member.send_reply(tickets[0])

    assert get_item_values(await staff.read_tickets(), "id") == [ticket["id"] for ticket in tickets]


async def test_queue_filters_by_status(member, staff):
    await member.create_ticket()
    await staff.close_ticket(await member.create_ticket())

    assert get_item_values(await staff.read_tickets(status="closed"), "status") == ["closed"]


async def test_queue_filters_by_type(member, staff):
    await member.create_ticket(type="issue")
    await member.create_ticket(type="help")

    assert get_item_values(await staff.read_tickets(type="help"), "type") == ["help"]


async def test_queue_shows_the_email_of_the_member(member, staff):
    await member.create_ticket()

    assert get_item_values(await staff.read_tickets(), "userEmail") == ["member@example.com"]


async def test_queue_omits_an_account_that_awaits_deletion(client, member, staff):
    await member.create_ticket()

    await request_deletion(client, member.user)

    assert get_item_values(await staff.read_tickets(), "id") == []


async def test_summary_omits_an_account_that_awaits_deletion(client, member, staff):
    await member.create_ticket()

    await request_deletion(client, member.user)

    assert (await staff.read_tickets("/summary")).json()["openCount"] == 0


async def test_summary_counts_only_open_tickets(member, staff):
    await member.create_ticket()
    await staff.send_reply(await member.create_ticket())

    assert (await staff.read_tickets("/summary")).json()["openCount"] == 1


async def test_queue_runs_3_queries(member, other_member, staff):
    for author in (member, other_member):
        await author.send_reply(await author.create_ticket())

    with record_queries() as statements:
        await staff.read_tickets()

    assert len(statements) == 3


async def test_retried_staff_reply_keeps_a_reopened_ticket_open(member, staff):
    ticket = await member.create_ticket()
    client_id = str(uuid4())
    await staff.send_reply(ticket, clientId=client_id)
    await member.send_reply(ticket)

    response = await staff.send_reply(ticket, clientId=client_id)

    assert response.json()["status"] == "open"
