import pytest

from tests.helpers.logbooks import create_csv, preview_logbook


@pytest.mark.parametrize("header", ["Age", "Age (years)", "Sex", "Gender", "Birth date", "Birthdate"])
def test_demographic_column_cannot_be_mapped_to_notes(header):
    content = create_csv(f"Date,Procedure,Role,{header}", "2026-01-08,Laparotomy,Primary,47")

    preview = preview_logbook(content, column_fields=["date", "procedure", "role", "notes"])

    assert preview.columns[-1].field is None
