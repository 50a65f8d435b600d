import pytest

from tests.helpers.logbooks import create_csv, get_example_values, get_problems, preview_logbook

VALID_CELLS = {"date": "2026-01-08", "procedure": "Laparotomy", "role": "Primary"}
POSSIBLE_IDENTIFIER = "See 943 476 5919"


def create_logbook(**changed_cells):
    cells = VALID_CELLS | changed_cells
    return create_csv(",".join(cells), ",".join(cells.values()))


@pytest.mark.parametrize(
    ("field", "text", "expected_code"),
    [
        ("date", "", "missing"),
        ("date", "last week", "invalid"),
        ("date", "1926-01-08", "invalid"),
        ("date", "2026-12-02", "future_date"),
        ("procedure", "", "missing"),
        ("procedure", "a" * 301, "too_long"),
        ("role", "", "missing"),
        ("role", "Scrub nurse", "invalid"),
        ("outcome", "Discharged", "invalid"),
        ("diagnosis_code", "Appendicitis", "invalid"),
        ("supervision_level", "Remote", "invalid"),
        ("notes", "MRN 4471902", "definite_identifier"),
        ("hospital", "DOB 12/03/1984", "definite_identifier"),
        ("notes", POSSIBLE_IDENTIFIER, "possible_identifier"),
    ],
)
def test_problem_names_its_row_and_field(field, text, expected_code):
    preview = preview_logbook(create_logbook(**{field: text}))

    assert get_problems(preview) == [(2, field, expected_code)]


def test_row_with_two_problems_counts_once():
    preview = preview_logbook(create_logbook(date="", role=""))

    assert (len(preview.problems), preview.counts.problem_count) == (2, 1)


@pytest.mark.parametrize("text", ["", "-", "N/A", "Not recorded"])
def test_missing_outcome_is_null(text):
    assert get_example_values(preview_logbook(create_logbook(outcome=text)), "outcome") == [None]


@pytest.mark.parametrize("text", ["Scrub nurse", "", "Primary"])
def test_user_corrects_a_role(text):
    preview = preview_logbook(create_logbook(role=text), roles={text: "observer"})

    assert get_example_values(preview, "role") == ["observer"]


@pytest.mark.parametrize("outcome", ["uncomplicated", None])
def test_user_corrects_an_outcome(outcome):
    preview = preview_logbook(create_logbook(outcome="Discharged"), outcomes={"Discharged": outcome})

    assert get_example_values(preview, "outcome") == [outcome]


@pytest.mark.parametrize(("notes", "expected_count"), [(POSSIBLE_IDENTIFIER, 1), ("MRN 4471902", 0)])
def test_confirmation_admits_only_possible_identifiers(notes, expected_count):
    preview = preview_logbook(create_logbook(notes=notes), confirm_no_identifiers=True)

    assert preview.counts.new_count == expected_count
