from datetime import date

import pytest

from tests.helpers.logbooks import create_csv, create_xlsx, get_example_values, get_problems, preview_logbook

LOGBOOK = (
    "Date,Procedure,Role,Outcome,Hospital\n"
    "2026-01-08,Césarienne,Primary,Uncomplicated,Hôpital général de référence\n"
    "2026-01-25,Skin graft,Assistant,,Lakeside\n"
)
ELOGBOOK_HEADER = ["Operation Date", "Operation", "Supervision", "Notes", "Complication Notes", "Patient Sex"]
ACGME_HEADER = "CaseID,ProcedureDate,Code,CPTDesc,Role,AttendingLName"

LOGBOOK_VARIANTS = {
    "semicolons": LOGBOOK.replace(",", ";").encode(),
    "tabs in UTF-16": LOGBOOK.replace(",", "\t").encode("utf-16"),
    "byte-order mark": LOGBOOK.encode("utf-8-sig"),
    "Windows-1252 with CRLF": LOGBOOK.replace("\n", "\r\n").encode("cp1252"),
    "letter case": LOGBOOK.replace("Date,Procedure", "DATE,procedure").replace("Primary", "PRIMARY").encode(),
    "empty rows": LOGBOOK.replace("\n", "\n\n,,,,\n").encode(),
    "no-break spaces": LOGBOOK.replace(" ", "\N{NO-BREAK SPACE}").encode(),
    "full-width letters": LOGBOOK.replace("Primary", "Ｐｒｉｍａｒｙ").encode(),
    "padded cells": LOGBOOK.replace(",", " , ").encode(),
    "title": f"Logbook, 2026\nHospital;Lakeside\n\n{LOGBOOK.replace(',', ';')}".encode(),
    "repeated header": (LOGBOOK + LOGBOOK.splitlines()[0]).encode(),
    "day first": LOGBOOK.replace("2026-01-08", "08.01.2026").replace("2026-01-25", "25.01.2026").encode(),
    "month first": LOGBOOK.replace("2026-01-08", "1/8/26").replace("2026-01-25", "1/25/26").encode(),
    "workbook": create_xlsx(Cover=[["My logbook"]], Cases=[line.split(",") for line in LOGBOOK.splitlines()]),
}


@pytest.mark.parametrize("variant_name", LOGBOOK_VARIANTS)
def test_variant_gives_the_same_cases(variant_name):
    expected_cases = [example.fields for example in preview_logbook(LOGBOOK.encode()).examples]

    preview = preview_logbook(LOGBOOK_VARIANTS[variant_name])

    assert [example.fields for example in preview.examples] == expected_cases
    assert (preview.counts.new_count, preview.problems) == (2, [])


@pytest.mark.parametrize(
    ("supervision", "expected_role", "expected_level"),
    [
        ("Observed", "observer", None),
        ("Assisting (A)", "assistant", None),
        ("S-TS", "primary", "supervisor_scrubbed"),
        ("Supervised-trainer unscrubbed but in theatre", "primary", "supervisor_unscrubbed"),
        ("Performed", "primary", "independent"),
        ("Training a trainee", "primary", "teaching"),
    ],
)
def test_elogbook_supervision_is_mapped(supervision, expected_role, expected_level):
    content = create_xlsx(OperationList=[ELOGBOOK_HEADER, [date(2026, 1, 8), "Laparotomy", supervision]])

    [example] = preview_logbook(content).examples

    assert (example.fields.role, example.fields.supervision_level) == (expected_role, expected_level)


def test_elogbook_complication_notes_join_the_notes_without_setting_an_outcome():
    row = [date(2026, 1, 8), "Laparotomy", "Performed", "Dense adhesions", "nil", "F"]

    [example] = preview_logbook(create_xlsx(OperationList=[ELOGBOOK_HEADER, row])).examples

    assert (example.fields.notes, example.fields.outcome) == (
        "Dense adhesions\nComplication Notes: nil",
        None,
    )


def test_acgme_roles_are_mapped():
    roles = ["Surgeon Chief", "Surgeon Junior", "Teaching Assistant", "First Assistant"]
    content = create_csv(ACGME_HEADER, *(f"1,1/8/2026,44950,Appendectomy,{role},Cole" for role in roles))

    assert get_example_values(preview_logbook(content), "role") == [
        "primary",
        "primary",
        "primary",
        "assistant",
    ]


def test_acgme_dates_default_to_month_first():
    content = create_csv(ACGME_HEADER, "1,1/8/2026,44950,Appendectomy,Surgeon Chief,Cole")

    assert get_example_values(preview_logbook(content), "date") == [date(2026, 1, 8)]


@pytest.mark.parametrize("header", ["CaseID", "Patient Years", "Patient Days", "Patient Sex", "MRN"])
def test_patient_column_is_excluded_even_when_the_user_maps_it(header):
    content = create_csv(f"Date,Procedure,Role,{header}", "2026-01-08,Laparotomy,Primary,4471902")

    preview = preview_logbook(content, column_fields=["date", "procedure", "role", "notes"])

    assert preview.counts.new_count == 1
    assert "4471902" not in preview.model_dump_json()


@pytest.mark.parametrize("leading_lines", [["Carnet opératoire", "Jour,Acte,Fonction"], []])
def test_user_maps_columns_with_an_unknown_or_absent_header(leading_lines):
    content = create_csv(*leading_lines, "2026-01-08,Laparotomy,Primary", "2026-01-09,Skin graft,Primary")

    preview = preview_logbook(content, column_fields=["date", "procedure", "role"])

    assert (get_example_values(preview, "procedure"), preview.problems) == (["Laparotomy", "Skin graft"], [])


def test_user_selects_another_sheet():
    header = ["Date", "Procedure", "Role"]
    content = create_xlsx(
        First=[header, ["2025-01-08", "Laparotomy", "Primary"]],
        Second=[header, ["2026-01-08", "Skin graft", "Primary"]],
    )

    preview = preview_logbook(content, sheet_name="Second")

    assert get_example_values(preview, "procedure") == ["Skin graft"]


def test_row_numbers_count_titles_and_empty_rows():
    content = create_xlsx(Cases=[["My logbook"], [], ELOGBOOK_HEADER, [], [None, "Laparotomy", "Performed"]])

    assert get_problems(preview_logbook(content)) == [(5, "date", "missing")]
