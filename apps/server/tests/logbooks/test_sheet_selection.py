import pytest

from tests.helpers.logbooks import create_xlsx, preview_logbook

HEADER = ["Date", "Procedure", "Role"]


@pytest.mark.parametrize("template_header", [HEADER, [*HEADER, "Outcome"]])
def test_sheet_with_rows_is_preferred_to_one_with_only_a_header(template_header):
    content = create_xlsx(Template=[template_header], Cases=[HEADER, ["2026-01-08", "Laparotomy", "Primary"]])

    assert preview_logbook(content).sheet_name == "Cases"
