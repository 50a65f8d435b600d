from uuid import uuid4

import pytest

from tests.helpers.files import create_pdf
from tests.helpers.http import get_error, get_item_values
from tests.helpers.queries import record_queries

IDENTIFYING_TEXT = "I cannot save the case with MRN 4829173."


async def test_new_ticket_is_listed_as_open(member):
    await member.create_ticket()

    assert get_item_values(await member.read_tickets(), "status") == ["open"]


@pytest.mark.parametrize(("length", "expected_status"), [(9, 422), (10, 201), (3000, 201), (3001, 422)])
async def test_message_takes_10_to_3000_characters(member, length, expected_status):
    assert (await member.submit_ticket(message="🩺" * length)).status_code == expected_status


async def test_repeated_client_id_returns_the_same_ticket(member, factory):
    fields = {"clientId": str(uuid4()), "screenshotKey": await factory.upload_media(member.user)}

    assert await member.create_ticket(**fields) == await member.create_ticket(**fields)


async def test_message_with_identifier_returns_422(member):
    response = await member.submit_ticket(message=IDENTIFYING_TEXT)

    assert get_error(response) == (422, "patient_identifier_detected")


async def test_confirmed_message_with_identifier_is_saved(member):
    response = await member.submit_ticket(message=IDENTIFYING_TEXT, confirmNoIdentifiers=True)

    assert response.status_code == 201


async def test_reply_with_identifier_returns_422(member):
    response = await member.send_reply(await member.create_ticket(), text=IDENTIFYING_TEXT)

    assert get_error(response) == (422, "patient_identifier_detected")


async def test_pdf_as_screenshot_returns_422(member, factory):
    response = await member.submit_ticket(screenshotKey=await factory.upload_media(member.user, create_pdf()))

    assert get_error(response) == (422, "media_not_attachable")


async def test_screenshot_is_hidden_only_from_other_members(client, factory, member, staff, other_member):
    key = await factory.upload_media(member.user)
    await member.create_ticket(screenshotKey=key)

    responses = [
        await client.get(f"/media/{key}", headers=viewer.headers) for viewer in (member, staff, other_member)
    ]

    assert [response.status_code for response in responses] == [200, 200, 404]


async def test_list_omits_tickets_of_other_members(member, other_member):
    await member.create_ticket()

    assert get_item_values(await other_member.read_tickets(), "id") == []


async def test_reading_ticket_of_other_member_returns_404(member, other_member):
    ticket = await member.create_ticket()

    assert get_error(await other_member.read_tickets(f"/{ticket['id']}")) == (404, "not_found")


async def test_replying_to_ticket_of_other_member_returns_404(member, other_member):
    assert get_error(await other_member.send_reply(await member.create_ticket())) == (404, "not_found")


@pytest.mark.parametrize("staff_action", ["send_reply", "close_ticket"])
async def test_member_reply_reopens_the_ticket(member, staff, staff_action):
    ticket = await member.create_ticket()
    await getattr(staff, staff_action)(ticket)

    assert (await member.send_reply(ticket)).json()["status"] == "open"


async def test_retried_reply_changes_nothing(member, staff):
    ticket = await member.create_ticket()
    client_id = str(uuid4())
    await member.send_reply(ticket, clientId=client_id)
    await staff.close_ticket(ticket)

    retried_ticket = (await member.send_reply(ticket, clientId=client_id)).json()

    assert (retried_ticket["status"], len(retried_ticket["replies"])) == ("closed", 1)


async def test_replies_are_listed_oldest_first(member, staff):
    ticket = await member.create_ticket()
    await staff.send_reply(ticket)

    response = await member.send_reply(ticket)

    assert [reply["by"] for reply in response.json()["replies"]] == ["staff", "user"]


async def test_ticket_list_runs_3_queries(member):
    for _ in range(3):
        await member.send_reply(await member.create_ticket())

    with record_queries() as statements:
        await member.read_tickets()

    assert len(statements) == 3


async def test_own_ticket_does_not_open_the_screenshot_of_another(client, factory, member, other_member):
    key = await factory.upload_media(member.user)
    await member.create_ticket(screenshotKey=key)
    await other_member.create_ticket()

    assert get_error(await client.get(f"/media/{key}", headers=other_member.headers)) == (404, "not_found")


@pytest.mark.parametrize("reader_role", ["member", "staff"])
async def test_ticket_is_read_by_its_id(member, staff, reader_role):
    reader = {"member": member, "staff": staff}[reader_role]
    await member.create_ticket()
    await member.create_ticket()
    ticket_ids = get_item_values(await member.read_tickets(), "id")

    responses = [await reader.read_tickets(f"/{ticket_id}") for ticket_id in ticket_ids]

    assert [response.json()["id"] for response in responses] == ticket_ids


async def test_retry_returns_the_ticket_with_its_author_and_client_id(member, other_member):
    client_id = str(uuid4())
    await member.create_ticket()
    await other_member.create_ticket(clientId=client_id)
    first_attempt = await member.create_ticket(clientId=client_id)

    retry = await member.create_ticket(clientId=client_id)

    assert retry["id"] == first_attempt["id"]
