from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from sutura.audit.models import AuditEvent
from tests.helpers.http import build_auth_headers, get_item_values
from tests.helpers.queries import record_queries


@pytest.fixture
async def staff(factory):
    return await factory.create_staff_user(display_name="Sam Rivera")


def list_events(client, staff, **params):
    return client.get("/staff/audit-events", params=params, headers=build_auth_headers(staff))


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET actor_id = NULL", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
async def test_log_is_append_only(context, factory, statement):
    await factory.insert_rows(AuditEvent(action="signed_in", actor_id=uuid4()))

    async with context.engine.connect() as connection:
        with pytest.raises(DBAPIError, match="append-only"):
            await connection.execute(text(statement))


async def test_event_has_the_names_of_its_users(client, factory, staff):
    member = await factory.create_user(display_name="Kenji Sato")
    await factory.insert_rows(AuditEvent(action="user_suspended", actor_id=staff.id, target_id=member.id))

    [event] = (await list_events(client, staff)).json()["items"]

    assert (event["actorName"], event["targetName"]) == ("Sam Rivera", "Kenji Sato")


async def test_event_of_a_purged_account_is_listed_without_a_name(client, factory, staff):
    await factory.insert_rows(AuditEvent(action="signed_in", actor_id=uuid4()))

    assert get_item_values(await list_events(client, staff), "actorName") == [None]


async def test_list_matches_every_filter(client, factory, staff):
    expected_event = AuditEvent(action="signed_in", actor_id=staff.id)
    await factory.insert_rows(
        expected_event,
        AuditEvent(action="licence_viewed", actor_id=staff.id),
        AuditEvent(action="signed_in", actor_id=uuid4()),
    )

    response = await list_events(client, staff, action="signed_in", actorId=str(staff.id))

    assert get_item_values(response, "id") == [str(expected_event.id)]


async def test_list_runs_2_queries(client, factory, staff):
    await factory.insert_rows(*(AuditEvent(action="signed_in", actor_id=uuid4()) for _ in range(3)))

    with record_queries() as statements:
        await list_events(client, staff)

    assert len(statements) == 2


async def test_event_has_the_name_of_its_target(client, factory, staff):
    group = await factory.create_group(await factory.create_verified_provider())
    organization = await factory.create_organization()
    for target_id in (group.id, organization.id, uuid4()):
        await factory.insert_rows(AuditEvent(action="content_hidden", target_id=target_id))

    assert get_item_values(await list_events(client, staff), "targetName") == [
        None,
        organization.name,
        group.name,
    ]
