import asyncio
import random
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from sutura.audit.models import AuditEvent
from sutura.cases.models import CaseLog
from sutura.media.models import MediaFile
from sutura.media.tasks import purge_media_files
from tests.helpers.cases import (
    create_case,
    delete_case,
    download_case_file,
    get_case,
    list_cases,
    post_case,
    put_case,
)
from tests.helpers.http import get_error, get_item_values
from tests.helpers.notifications import list_notification_kinds

# 00:30 on 8 January in Blantyre.
AFTER_MIDNIGHT_IN_BLANTYRE = datetime(2027, 1, 7, 22, 30, tzinfo=UTC)


async def test_case_keeps_its_fields(client, owner):
    fields = {
        "date": "2026-05-04",
        "procedure": "=1+1",
        "diagnosisCode": "K35.80",
        "role": "assistant",
        "outcome": None,
        "supervisionLevel": "supervisor_scrubbed",
        "supervisor": "Kenji Sato",
        "hospital": "Zomba",
        "notes": "🩺" * 4000,
    }
    case = await create_case(client, owner, **fields)

    response = await get_case(client, owner, case)

    assert {name: response.json()[name] for name in fields} == fields


async def test_longest_incompressible_texts_fit_the_indexes(client, owner):
    four_byte_characters = [chr(code_point) for code_point in range(0x20000, 0x2A000)]
    text = "".join(random.Random(0).sample(four_byte_characters, 540))

    response = await post_case(
        client, owner, procedure=text[:300], supervisor=text[300:420], hospital=text[420:]
    )

    assert response.status_code == 201


@pytest.mark.parametrize(("code", "expected_code"), [(" k3580 ", "K35.80"), ("u99", "U99"), ("", None)])
async def test_diagnosis_code_is_normalized(client, owner, code, expected_code):
    case = await create_case(client, owner, diagnosisCode=code)

    assert case["diagnosisCode"] == expected_code


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("date", "0026-01-08"),
        ("date", "2026-02-30"),
        ("procedure", "  "),
        ("diagnosisCode", "appendicitis"),
        ("role", "surgeon"),
        ("hospital", "a\x00"),
        pytest.param("notes", "a" * 4001, id="long-notes"),
    ],
)
async def test_invalid_value_names_its_field(client, owner, field, value):
    response = await post_case(client, owner, **{field: value})

    assert [error["field"] for error in response.json()["details"]["fieldErrors"]] == [field]


async def test_date_is_accepted_once_it_begins_in_owner_time_zone(client, factory):
    with time_machine.travel(AFTER_MIDNIGHT_IN_BLANTYRE):
        owner = await factory.create_verified_provider(timezone="Africa/Blantyre")
        case = await create_case(client, owner, date="2027-01-08")

    assert case["date"] == "2027-01-08"


async def test_future_date_returns_422(client, factory):
    with time_machine.travel(AFTER_MIDNIGHT_IN_BLANTYRE):
        owner = await factory.create_verified_provider(timezone="UTC")
        response = await post_case(client, owner, date="2027-01-08")

    assert get_error(response) == (422, "case_date_in_future")


async def test_repeated_client_id_creates_one_case(client, factory, owner):
    fields = {"clientId": str(uuid4()), "mediaKeys": [await factory.upload_media(owner)]}

    cases = await asyncio.gather(*(create_case(client, owner, **fields) for _ in range(3)))

    assert len({case["id"] for case in cases}) == 1


async def test_notes_are_encrypted_at_rest(factory, case):
    (case_log,) = await factory.list_rows(CaseLog)

    assert case["notes"].encode() not in case_log.encrypted_notes


async def test_edit_increases_version(client, owner, case):
    edited_case = (await put_case(client, owner, case, notes="Drain left.")).json()

    assert (edited_case["notes"], edited_case["version"]) == ("Drain left.", 2)


async def test_edit_of_old_version_returns_409(client, owner, case):
    await put_case(client, owner, case, notes="From the laptop")

    response = await put_case(client, owner, case, notes="From the phone")

    assert get_error(response) == (409, "case_version_conflict")


async def test_only_one_concurrent_edit_succeeds(client, owner, case):
    responses = await asyncio.gather(*(put_case(client, owner, case, notes=notes) for notes in "abc"))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_repeated_edit_is_not_a_conflict(client, owner, case):
    first_response = await put_case(client, owner, case, notes="Drain left.")

    second_response = await put_case(client, owner, case, notes="Drain left.")

    assert second_response.json() == first_response.json()


async def test_edit_adds_file_after_kept_one(client, factory, owner, case):
    keys = [case["media"][0]["key"], await factory.upload_media(owner)]

    response = await put_case(client, owner, case, mediaKeys=keys)

    assert [media_ref["key"] for media_ref in response.json()["media"]] == keys


async def test_edit_refuses_upload_of_another_user(client, factory, owner, case):
    key = await factory.upload_media(await factory.create_user())

    response = await put_case(client, owner, case, mediaKeys=[key])

    assert get_error(response) == (422, "media_not_attachable")


async def test_removed_file_is_no_longer_served(client, owner, case):
    await put_case(client, owner, case, mediaKeys=[])

    assert (await download_case_file(client, owner, case)).status_code == 404


@pytest.mark.parametrize("send_request", [get_case, download_case_file])
async def test_deleted_case_returns_404(client, owner, case, send_request):
    await delete_case(client, owner, case)

    assert (await send_request(client, owner, case)).status_code == 404


async def test_each_use_of_a_case_is_audited(client, factory, owner, case):
    await list_cases(client, owner)
    await get_case(client, owner, case)
    await download_case_file(client, owner, case)
    await put_case(client, owner, case, notes="Drain left.")
    await delete_case(client, owner, case)

    events = await factory.list_rows(AuditEvent, AuditEvent.actor_id == owner.id)

    assert [event.action for event in sorted(events, key=lambda event: event.created_at)] == [
        "case_created",
        "cases_listed",
        "case_viewed",
        "case_file_viewed",
        "case_updated",
        "case_deleted",
    ]


@pytest.mark.parametrize(("file_count", "expected_status_code"), [(8, 201), (9, 422)])
async def test_case_has_at_most_8_files(client, factory, owner, file_count, expected_status_code):
    keys = [await factory.upload_media(owner) for _ in range(file_count)]

    assert (await post_case(client, owner, mediaKeys=keys)).status_code == expected_status_code


async def test_deletion_keeps_the_other_cases(client, owner, case):
    await delete_case(client, owner, await create_case(client, owner))

    assert get_item_values(await list_cases(client, owner), "id") == [case["id"]]


async def test_deletion_keeps_the_notifications_of_other_cases(client, factory, owner, reviewer):
    await delete_case(client, owner, await create_case(client, owner))

    assert await list_notification_kinds(factory, reviewer) == ["case_review_requested"]


async def test_purge_removes_the_files_of_a_deleted_case(client, context, factory, owner, case):
    await delete_case(client, owner, case)

    await purge_media_files(context)

    assert await factory.list_rows(MediaFile) == []


async def test_retry_returns_the_case_with_its_owner_and_client_id(client, factory, owner, case):
    client_id = str(uuid4())
    await create_case(client, await factory.create_verified_provider(), clientId=client_id)
    first_attempt = await create_case(client, owner, clientId=client_id)

    retry = await create_case(client, owner, clientId=client_id)

    assert retry["id"] == first_attempt["id"]


async def test_removing_a_file_keeps_the_other_file(client, factory, owner):
    keys = [await factory.upload_media(owner) for _ in range(2)]
    case = await create_case(client, owner, mediaKeys=keys)

    await put_case(client, owner, case, mediaKeys=keys[:1])

    assert (await download_case_file(client, owner, case)).status_code == 200
