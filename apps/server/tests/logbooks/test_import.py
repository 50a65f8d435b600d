import asyncio

import pytest

from sutura.audit.models import AuditEvent
from sutura.cases.models import CaseLog
from sutura.logbooks.imports.service import lock_logbook
from tests.helpers.cases import create_case, list_cases, put_case
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.locks import run_during_transaction
from tests.helpers.logbooks import create_csv, get_logbook, insert_review, post_logbook

HEADER = "Date,Procedure,Role,Notes"
LAPAROTOMY = "2026-01-08,Laparotomy,Primary,Dense adhesions"
SKIN_GRAFT = "2026-01-09,Skin graft,Assistant,"
LOGBOOK = create_csv(HEADER, LAPAROTOMY, LAPAROTOMY, SKIN_GRAFT)
AMBIGUOUS_LOGBOOK = create_csv(HEADER, "01/02/2026,Laparotomy,Primary,")


@pytest.fixture
async def import_id(client, owner):
    """The id of an import of LOGBOOK."""
    await post_logbook(client, owner, LOGBOOK)
    [created_id] = get_item_values(await get_logbook(client, owner, "imports"), "id")
    return created_id


async def get_latest_case(client, owner):
    return (await list_cases(client, owner)).json()["items"][0]


async def undo_import(client, user, import_id):
    return await client.delete(f"/logbook/imports/{import_id}", headers=build_auth_headers(user))


async def test_preview_counts_only_rows_that_the_logbook_lacks(client, owner):
    await post_logbook(client, owner, create_csv(HEADER, SKIN_GRAFT))

    response = await post_logbook(client, owner, LOGBOOK, "/logbook/imports/preview")

    assert response.json()["counts"] == {"newCount": 2, "duplicateCount": 1, "problemCount": 0}


async def test_preview_saves_nothing(client, factory, owner):
    (await post_logbook(client, owner, LOGBOOK, "/logbook/imports/preview")).raise_for_status()

    assert await factory.list_rows(CaseLog) == []


async def test_identical_rows_all_count(client, owner, import_id):
    procedures = get_item_values(await list_cases(client, owner), "procedure")

    assert procedures == ["Skin graft", "Laparotomy", "Laparotomy"]


async def test_imported_notes_are_encrypted(factory, import_id):
    case_logs = await factory.list_rows(CaseLog, CaseLog.procedure == "Laparotomy")

    assert [b"adhesions" in case_log.encrypted_notes for case_log in case_logs] == [False, False]


async def test_importing_again_in_another_letter_case_adds_nothing(client, owner, import_id):
    response = await post_logbook(client, owner, LOGBOOK.upper())

    assert response.json() == {"newCount": 0, "duplicateCount": 3, "problemCount": 0}


async def test_import_without_new_cases_is_not_listed(client, owner, import_id):
    (await post_logbook(client, owner, LOGBOOK)).raise_for_status()

    assert get_item_values(await get_logbook(client, owner, "imports"), "id") == [import_id]


async def test_longer_export_adds_only_its_new_cases(client, owner, import_id):
    content = create_csv(HEADER, "2026-02-01,Thyroidectomy,Observer,", SKIN_GRAFT, *[LAPAROTOMY] * 3)

    response = await post_logbook(client, owner, content)

    assert response.json() == {"newCount": 2, "duplicateCount": 3, "problemCount": 0}


async def test_edited_case_is_not_imported_again(client, owner, import_id):
    case = await get_latest_case(client, owner)
    await put_case(client, owner, case, procedure="Split-thickness skin graft")

    response = await post_logbook(client, owner, LOGBOOK)

    assert response.json()["newCount"] == 0


async def test_typed_case_matches_one_of_two_identical_rows(client, owner):
    await create_case(client, owner, date="2026-01-08", procedure="Laparotomy", role="primary")

    response = await post_logbook(client, owner, LOGBOOK)

    assert response.json() == {"newCount": 2, "duplicateCount": 1, "problemCount": 0}


async def test_corrected_row_is_added_beside_an_identical_imported_row(client, owner):
    await post_logbook(client, owner, create_csv(HEADER, f"{LAPAROTOMY} MRN 4471902", LAPAROTOMY))

    await post_logbook(client, owner, create_csv(HEADER, f"{LAPAROTOMY} divided", LAPAROTOMY))

    notes = get_item_values(await list_cases(client, owner), "notes")
    assert notes == ["Dense adhesions divided", "Dense adhesions"]


async def test_concurrent_imports_add_each_case_once(client, owner):
    responses = await asyncio.gather(*(post_logbook(client, owner, LOGBOOK) for _ in range(2)))

    assert sorted(response.json()["newCount"] for response in responses) == [0, 3]


async def test_ambiguous_dates_are_refused_without_an_order(client, owner):
    assert get_error(await post_logbook(client, owner, AMBIGUOUS_LOGBOOK)) == (422, "invalid_request")


async def test_ambiguous_dates_follow_the_chosen_order(client, owner):
    await post_logbook(client, owner, AMBIGUOUS_LOGBOOK, dateOrder="month_first")

    assert get_item_values(await list_cases(client, owner), "date") == ["2026-01-02"]


@pytest.mark.parametrize("column_fields", [["date"], ["date", "date", "role", None], ["age"] * 4])
async def test_invalid_column_fields_are_refused(client, owner, column_fields):
    response = await post_logbook(client, owner, LOGBOOK, columnFields=column_fields)

    assert get_error(response) == (422, "invalid_request")


async def test_undo_removes_only_the_cases_of_that_import(client, owner, import_id):
    typed_case = await create_case(client, owner)

    await undo_import(client, owner, import_id)

    assert get_item_values(await list_cases(client, owner), "id") == [typed_case["id"]]


async def test_undo_keeps_an_edited_case(client, owner, import_id):
    await put_case(client, owner, await get_latest_case(client, owner), notes="Good take at day 5")

    response = await undo_import(client, owner, import_id)

    assert response.json() == {"removedCount": 2, "keptCount": 1}


async def test_undo_keeps_a_reviewed_case(client, factory, owner, reviewer, import_id):
    await insert_review(factory, await get_latest_case(client, owner), reviewer)

    response = await undo_import(client, owner, import_id)

    assert response.json() == {"removedCount": 2, "keptCount": 1}


async def test_undo_returns_404_for_another_provider(client, reviewer, import_id):
    assert get_error(await undo_import(client, reviewer, import_id)) == (404, "not_found")


async def test_import_list_excludes_other_providers(client, reviewer, import_id):
    assert get_item_values(await get_logbook(client, reviewer, "imports"), "id") == []


async def test_import_life_cycle_is_audited(client, factory, owner, import_id):
    await undo_import(client, owner, import_id)

    events = await factory.list_rows(AuditEvent, AuditEvent.target_id == import_id)
    assert {event.action for event in events} == {"cases_imported", "case_import_undone"}


async def test_cases_of_another_provider_are_not_duplicates(client, reviewer, import_id):
    response = await post_logbook(client, reviewer, LOGBOOK)

    assert response.json()["newCount"] == 3


async def test_undo_keeps_the_cases_of_another_import_undoable(client, owner, import_id):
    await post_logbook(client, owner, create_csv(HEADER, "2026-01-10,Tracheostomy,Primary,"))
    later_import_id, _ = get_item_values(await get_logbook(client, owner, "imports"), "id")
    await undo_import(client, owner, import_id)

    response = await undo_import(client, owner, later_import_id)

    assert response.json() == {"removedCount": 1, "keptCount": 0}


async def test_import_needs_no_options(client, owner):
    response = await client.post(
        "/logbook/imports", files={"file": LOGBOOK}, headers=build_auth_headers(owner)
    )

    assert response.json()["newCount"] == 3


@pytest.mark.parametrize("action", ["import", "undo"])
async def test_change_waits_for_the_logbook_lock(client, context, owner, import_id, action):
    request = (
        post_logbook(client, owner, LOGBOOK) if action == "import" else undo_import(client, owner, import_id)
    )

    response = await run_during_transaction(
        context, request, lambda db_session: lock_logbook(db_session, owner.id)
    )

    assert response.status_code == 200
