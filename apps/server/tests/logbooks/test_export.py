import csv
import io

import pytest
from openpyxl import load_workbook

from sutura.audit.models import AuditEvent
from sutura.cases.schemas import CaseFields
from tests.helpers.cases import create_case, list_cases
from tests.helpers.logbooks import get_logbook, insert_review, post_logbook

VARIED_CASES = [
    {
        "diagnosisCode": "K35.80",
        "supervisionLevel": "supervisor_unscrubbed",
        "supervisor": "Dr Müller",
        "hospital": "北京协和医院",
        "notes": 'First line; "quoted", with a comma\r\nالسطر الثاني 🙂\nThird line',
    },
    {"procedure": "=1+1", "role": "observer", "outcome": None, "notes": "- drain left in"},
    {"procedure": "'=1+1", "role": "assistant", "outcome": "other", "supervisionLevel": "teaching"},
    {"procedure": "007", "outcome": "complication", "hospital": "N/A", "notes": "<r>a & b</r>"},
    {},
    {},
]


async def list_case_fields(client, owner):
    return [CaseFields.model_validate(case) for case in (await list_cases(client, owner)).json()["items"]]


async def export_csv_rows(client, owner, **params):
    response = await get_logbook(client, owner, "export", format="csv", **params)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


@pytest.mark.parametrize("export_format", ["csv", "xlsx"])
async def test_export_imported_into_an_empty_account_gives_the_same_cases(
    client, factory, owner, export_format
):
    for fields in VARIED_CASES:
        await create_case(client, owner, **fields)
    new_owner = await factory.create_verified_provider()

    export = await get_logbook(client, owner, "export", format=export_format)
    await post_logbook(client, new_owner, export.content)

    assert await list_case_fields(client, new_owner) == await list_case_fields(client, owner)


async def test_xlsx_export_writes_a_formula_as_text(client, owner):
    await create_case(client, owner, procedure="=1+1")

    export = await get_logbook(client, owner, "export", format="xlsx")

    cell = load_workbook(io.BytesIO(export.content)).active["B2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")


@pytest.mark.parametrize("procedure", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_csv_export_writes_a_formula_as_text(client, owner, procedure):
    await create_case(client, owner, procedure=procedure)

    [row] = await export_csv_rows(client, owner)

    assert row["Procedure"] == f"'{procedure}"


async def test_export_excludes_cases_that_the_user_only_reviewed(client, factory, owner, reviewer):
    await insert_review(factory, await create_case(client, owner), reviewer)

    assert await export_csv_rows(client, reviewer) == []


async def test_export_applies_the_filter(client, owner):
    await create_case(client, owner, procedure="Laparotomy", role="assistant")
    await create_case(client, owner, role="primary")

    rows = await export_csv_rows(client, owner, role="assistant")

    assert [row["Procedure"] for row in rows] == ["Laparotomy"]


async def test_export_names_who_signed_off(client, factory, owner, reviewer):
    await insert_review(factory, await create_case(client, owner), reviewer)

    [row] = await export_csv_rows(client, owner)

    assert row["Signed off by"] == "Kenji Sato"


async def test_export_is_audited(client, factory, owner):
    await export_csv_rows(client, owner)

    [event] = await factory.list_rows(AuditEvent)
    assert (event.action, event.actor_id) == ("cases_exported", owner.id)


async def test_export_hides_the_name_of_a_blocked_reviewer(client, factory, owner, reviewer):
    await insert_review(factory, await create_case(client, owner), reviewer)
    await factory.create_block(reviewer, owner)

    [row] = await export_csv_rows(client, owner)

    assert row["Signed off by"] == "Former member"
