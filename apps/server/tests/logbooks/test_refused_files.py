import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from sutura.logbooks.spreadsheets.sheets import MAX_CASE_ROW_COUNT, MAX_FILE_SIZE_BYTES, SizeLimitError
from sutura.logbooks.spreadsheets.xlsx_reader import read_workbook
from sutura.logbooks.spreadsheets.xlsx_writer import build_workbook
from tests.helpers.files import create_jpeg
from tests.helpers.http import get_error
from tests.helpers.logbooks import create_csv, create_xlsx, post_logbook, preview_logbook

HEADER = "Date,Procedure,Role"
ROW = "2026-01-08,Laparotomy,Primary"
CELL_XML = b"<c><v>1</v></c>"
TOO_LARGE = (413, "logbook_too_large")
UNREADABLE = (422, "logbook_unreadable")
EMPTY = (422, "logbook_empty")


def create_modified_workbook(old_xml, new_xml):
    source = ZipFile(io.BytesIO(create_xlsx(Cases=[HEADER.split(","), ROW.split(",")])))
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            archive.writestr(name, source.read(name).replace(old_xml, new_xml))
    return output.getvalue()


def create_workbook_with_rows(rows_xml):
    return create_modified_workbook(b"</sheetData>", rows_xml + b"</sheetData>")


REFUSED_FILES = {
    "one row too many": (lambda: create_csv(HEADER, *[ROW] * (MAX_CASE_ROW_COUNT + 1)), TOO_LARGE),
    "one byte too many": (lambda: b"a" * (MAX_FILE_SIZE_BYTES + 1), TOO_LARGE),
    "decompression bomb": (lambda: create_workbook_with_rows(b" " * 40_000_000), TOO_LARGE),
    "photo": (create_jpeg, UNREADABLE),
    "truncated workbook": (lambda: create_workbook_with_rows(b"")[:-100], UNREADABLE),
    "XML entity": (
        lambda: create_modified_workbook(b"<worksheet", b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet'),
        UNREADABLE,
    ),
    "unclosed quote": (lambda: create_csv(HEADER, '2026-01-08,"Laparotomy,Primary', ROW), UNREADABLE),
    "no bytes": (bytes, EMPTY),
    "header only": (lambda: create_csv(HEADER), EMPTY),
}

OVERSIZED_ROWS_XML = {
    "many rows": b"<row>%s</row>" % CELL_XML * 25_000,
    "many empty rows": b"<row/>" * 200_000,
    "many cells in a row": b"<row>%s</row>" % (CELL_XML * 200_000),
    "huge row number": b'<row r="2000000000">%s</row>' % CELL_XML,
}


@pytest.mark.parametrize("file_name", REFUSED_FILES)
async def test_file_is_refused_with_its_reason(client, owner, file_name):
    create_content, expected_error = REFUSED_FILES[file_name]

    assert get_error(await post_logbook(client, owner, create_content())) == expected_error


@pytest.mark.parametrize("variant_name", OVERSIZED_ROWS_XML)
def test_oversized_worksheet_is_refused(variant_name):
    with pytest.raises(SizeLimitError):
        read_workbook(create_workbook_with_rows(OVERSIZED_ROWS_XML[variant_name]))


def test_workbook_that_repeats_a_long_shared_string_is_refused():
    rows = [["Date", "Notes"], *[["2026-01-08", "a" * 30_000]] * 400]

    with pytest.raises(SizeLimitError):
        read_workbook(build_workbook(iter(rows)))


def test_logbook_at_the_row_limit_is_accepted():
    preview = preview_logbook(create_csv("My logbook", HEADER, *[ROW] * MAX_CASE_ROW_COUNT))

    assert preview.counts.new_count == MAX_CASE_ROW_COUNT


def test_wrong_stored_dimension_drops_no_row():
    content = create_modified_workbook(b"<sheetViews>", b'<dimension ref="A1:A1"/><sheetViews>')

    assert preview_logbook(content).counts.new_count == 1


def test_workbook_with_too_many_parts_is_refused():
    workbook = io.BytesIO(create_workbook_with_rows(b""))
    with ZipFile(workbook, "a") as archive:
        for index in range(500):
            archive.writestr(f"part{index}.xml", b"")

    with pytest.raises(SizeLimitError):
        read_workbook(workbook.getvalue())


def test_hidden_worksheet_is_not_read():
    assert read_workbook(create_modified_workbook(b'state="visible"', b'state="hidden"')) == []
