from uuid import uuid4

import pytest

from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries
from tests.helpers.surgical_sessions import cancel_session, create_session


@pytest.fixture
async def owner(factory):
    return await factory.create_verified_provider()


@pytest.fixture
async def event(client, owner):
    return (await save_event(client, owner)).raise_for_status().json()


def build_timestamp(time):
    return f"2099-01-12T{time}:00Z"


async def save_event(client, user, event_id=None, **fields):
    body = {"title": "Ward round", "startAt": build_timestamp("09:00"), "durationMin": 60, **fields}
    return await client.put(
        f"/calendar/events/{event_id or uuid4()}", json=body, headers=build_auth_headers(user)
    )


async def list_entries(client, user, **params):
    return await client.get(
        "/calendar",
        params={"endsAfter": build_timestamp("00:00"), **params},
        headers=build_auth_headers(user),
    )


async def test_entries_of_both_kinds_are_paged_soonest_first(client, factory, owner, event):
    await create_session(factory, owner, startAt=build_timestamp("11:00"))
    await create_session(
        factory, await factory.create_verified_provider(), [owner], startAt=build_timestamp("07:00")
    )

    first_page = await list_entries(client, owner, limit=2)
    second_page = await list_entries(client, owner, cursor=first_page.json()["nextCursor"])

    assert [get_item_values(page, "kind") for page in (first_page, second_page)] == [
        ["session", "event"],
        ["session"],
    ]


@pytest.mark.parametrize(
    ("start_time", "end_time", "expected_count"),
    [("08:00", "09:00", 0), ("08:00", "09:01", 2), ("09:59", "11:00", 2), ("10:00", "11:00", 0)],
)
async def test_interval_lists_only_overlapping_entries(
    client, factory, owner, event, start_time, end_time, expected_count
):
    await create_session(factory, owner, startAt=build_timestamp("09:00"))

    response = await list_entries(
        client, owner, endsAfter=build_timestamp(start_time), startsBefore=build_timestamp(end_time)
    )

    assert len(response.json()["items"]) == expected_count


async def test_calendar_omits_cancelled_sessions(client, factory, owner):
    await cancel_session(
        client, owner, await create_session(factory, owner, startAt=build_timestamp("09:00"))
    )

    assert get_item_values(await list_entries(client, owner), "id") == []


async def test_calendar_omits_entries_of_other_users(client, factory, owner, event):
    await create_session(factory, owner, startAt=build_timestamp("09:00"))

    assert get_item_values(await list_entries(client, await factory.create_verified_provider()), "id") == []


async def test_calendar_runs_2_queries(client, factory, owner, event):
    for time in ["10:00", "11:00"]:
        await create_session(factory, owner, startAt=build_timestamp(time))

    with record_queries() as statements:
        response = await list_entries(client, owner)

    assert (len(response.json()["items"]), len(statements)) == (3, 2)


@pytest.mark.parametrize("ends_after", ["0001-01-01T00:00:00Z", "2099-01-12T00:00:00", "soon"])
async def test_invalid_interval_is_refused(client, owner, ends_after):
    assert get_error(await list_entries(client, owner, endsAfter=ends_after)) == (422, "invalid_request")


async def test_saving_the_same_id_replaces_the_event(client, owner, event):
    await save_event(client, owner, event["id"], title="Clinic")

    assert get_item_values(await list_entries(client, owner), "title") == ["Clinic"]


async def test_event_is_read_by_its_id(client, owner, event):
    second_event = (await save_event(client, owner, title="Clinic")).json()

    response = await client.get(f"/calendar/events/{second_event['id']}", headers=build_auth_headers(owner))

    assert response.json()["title"] == "Clinic"


async def test_deleted_event_is_not_listed(client, owner, event):
    await client.delete(f"/calendar/events/{event['id']}", headers=build_auth_headers(owner))

    assert get_item_values(await list_entries(client, owner), "id") == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_event_is_not_found_for_another_user(client, factory, event, method):
    headers = build_auth_headers(await factory.create_verified_provider())

    response = await client.request(method, f"/calendar/events/{event['id']}", json=event, headers=headers)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"title": " "}, {"durationMin": 1441}, {"note": "a" * 2001}])
async def test_invalid_event_is_refused(client, owner, fields):
    assert get_error(await save_event(client, owner, **fields)) == (422, "invalid_request")


async def test_patient_identifier_in_the_note_is_refused(client, owner):
    assert get_error(await save_event(client, owner, note="MRN 4471902")) == (
        422,
        "patient_identifier_detected",
    )
