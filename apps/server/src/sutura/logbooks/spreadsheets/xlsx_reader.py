import io
from collections.abc import Iterable, Iterator
from datetime import datetime
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from sutura.logbooks.spreadsheets.sheets import (
    MAX_COLUMN_COUNT,
    MAX_FILE_SIZE_BYTES,
    MAX_ROW_COUNT,
    MAX_STORED_ROW_COUNT,
    Sheet,
    collect_rows,
    require_at_most,
    run_reader,
)

# 20,000 eLogbook rows expand to 16 MB.
MAX_EXPANDED_SIZE_BYTES = 32 * 1024 * 1024
MAX_PART_COUNT = 500
# Bounds one row, and each part without rows, of which the string table is the largest.
MAX_SEGMENT_TAG_COUNT = 400_000


def validate_workbook_size(content: bytes) -> None:
    """Refuse an oversized workbook by counting bytes and tags, which is far cheaper than parsing it."""
    with ZipFile(io.BytesIO(content)) as archive:
        parts = archive.infolist()
        require_at_most("part_count", len(parts), MAX_PART_COUNT)
        require_at_most("expanded_size_bytes", sum(part.file_size for part in parts), MAX_EXPANDED_SIZE_BYTES)
        # The explicit size stops decompression of a part that is longer than it declares.
        documents = [archive.open(part).read(part.file_size) for part in parts]

    stored_row_count = sum(max(document.count(b"<row"), document.count(b"</row>")) for document in documents)
    require_at_most("stored_row_count", stored_row_count, MAX_STORED_ROW_COUNT)
    row_count = 0
    for document in documents:
        for segment in document.split(b"</row>"):
            require_at_most("segment_tag_count", segment.count(b"<"), MAX_SEGMENT_TAG_COUNT)
            row_count += b"</v>" in segment or b"</is>" in segment
    require_at_most("row_count", row_count, MAX_ROW_COUNT)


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


def read_workbook(content: bytes) -> list[Sheet]:
    validate_workbook_size(content)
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


if __name__ == "__main__":
    run_reader(read_workbook)
