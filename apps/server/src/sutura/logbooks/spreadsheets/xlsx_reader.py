import io
from zipfile import ZipFile

from sutura.logbooks.spreadsheets.sheets import (
    MAX_ROW_COUNT,
    MAX_STORED_ROW_COUNT,
    Sheet,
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


def read_workbook(content: bytes) -> list[Sheet]:
    validate_workbook_size(content)
    # Importing openpyxl takes several times as long as refusing an oversized workbook.
    from sutura.logbooks.spreadsheets.xlsx_parser import parse_workbook

    return parse_workbook(content)


if __name__ == "__main__":
    run_reader(read_workbook)
