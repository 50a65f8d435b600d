import pytest

from sutura.audit.models import AuditEvent
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries
from tests.helpers.sockets import open_socket, receive_close_frame


def send_suspension_request(client, staff, user, method="PUT"):
    return client.request(method, f"/staff/members/{user.id}/suspension", headers=build_auth_headers(staff))


def list_members(client, staff, **params):
    return client.get("/staff/members", params=params, headers=build_auth_headers(staff))


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [("mul", ["Anna Müller"]), (" Anna@Example.com ", ["Anna Müller"]), ("%%", []), ("%@%", [])],
)
async def test_search_matches_a_name_or_an_email(client, factory, staff, query, expected_names):
    await factory.create_user("anna@example.com", display_name="Anna Müller")

    assert get_item_values(await list_members(client, staff, q=query), "displayName") == expected_names


async def test_search_refuses_a_nul_character(client, staff):
    assert get_error(await list_members(client, staff, q="a\x00@b")) == (422, "invalid_request")


@pytest.mark.parametrize("query", ["", "sa"])
async def test_filter_lists_only_suspended_members(client, staff, author, query):
    await send_suspension_request(client, staff, author)

    response = await list_members(client, staff, q=query, isSuspendedOnly=True)

    assert get_item_values(response, "id") == [str(author.id)]


async def test_list_runs_2_queries(client, staff, author, reporter):
    with record_queries() as statements:
        await list_members(client, staff)

    assert len(statements) == 2


async def test_suspension_closes_an_open_socket(client, staff, author):
    async with open_socket(client.base_url, author) as socket:
        await send_suspension_request(client, staff, author)

        _close_code, close_reason = await receive_close_frame(socket)

    assert close_reason == "account_suspended"


async def test_restored_member_has_access_again(client, staff, author):
    await send_suspension_request(client, staff, author)

    await send_suspension_request(client, staff, author, "DELETE")

    assert (await client.get("/me", headers=build_auth_headers(author))).status_code == 200


async def test_each_change_of_suspension_is_audited_once(client, factory, staff, author):
    for method in ["PUT", "PUT", "DELETE", "DELETE"]:
        await send_suspension_request(client, staff, author, method)

    events = await factory.list_rows(AuditEvent, AuditEvent.target_id == author.id)
    assert sorted(event.action for event in events) == ["user_restored", "user_suspended"]


async def test_staff_cannot_suspend_themselves(client, staff):
    assert get_error(await send_suspension_request(client, staff, staff)) == (403, "forbidden")
