import io
from collections.abc import Iterable, Iterator
from datetime import datetime

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from sutura.logbooks.spreadsheets.sheets import (
    MAX_COLUMN_COUNT,
    MAX_FILE_SIZE_BYTES,
    Sheet,
    collect_rows,
    require_at_most,
)


def format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    return unescape(str(value))


def format_rows(value_rows: Iterable[tuple[object, ...]]) -> Iterator[list[str]]:
    text_length = 0
    for values in value_rows:
        cells = ["" if value is None else format_cell(value) for value in values] if any(values) else []
        # Any number of cells can refer to one long shared string.
        text_length += sum(map(len, cells))
        require_at_most("text_length", text_length, MAX_FILE_SIZE_BYTES)
        yield cells


def parse_workbook(content: bytes) -> list[Sheet]:
    workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    sheets = []
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state == "visible":
            # A wrong stored dimension would drop rows silently.
            worksheet.reset_dimensions()
            rows = worksheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
            sheets.append(Sheet(worksheet.title, collect_rows(format_rows(rows))))
    total_text_length = sum(len(cell) for sheet in sheets for row in sheet.rows for cell in row.cells)
    require_at_most("total_text_length", total_text_length, MAX_FILE_SIZE_BYTES)
    return sheets
