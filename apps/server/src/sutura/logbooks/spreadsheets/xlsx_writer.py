"""Reads rows from standard input as JSON lines, and writes a workbook to standard output.

The first row is the header. The first cell of every other row is an ISO 8601 date.
"""

import io
import json
import sys
from collections.abc import Iterator
from datetime import date

from xlsxwriter import Workbook

DATE_COLUMN_WIDTH = 12
TEXT_COLUMN_WIDTH = 26


def escape_rich_text(text: str) -> str:
    """XlsxWriter writes a string of the form <r>...</r> as XML, without escaping it."""
    return f"{text} " if text.startswith("<r>") else text


def build_workbook(rows: Iterator[list[str]]) -> bytes:
    output = io.BytesIO()
    # in_memory keeps case notes out of temporary files.
    with Workbook(output, {"in_memory": True, "default_date_format": "yyyy-mm-dd"}) as workbook:
        header = next(rows)
        worksheet = workbook.add_worksheet("Cases")
        worksheet.write_row(0, 0, header, workbook.add_format({"bold": True}))
        worksheet.freeze_panes(1, 0)
        worksheet.set_column(0, 0, DATE_COLUMN_WIDTH)
        worksheet.set_column(1, len(header) - 1, TEXT_COLUMN_WIDTH)
        for row_index, (date_text, *texts) in enumerate(rows, start=1):
            worksheet.write_datetime(row_index, 0, date.fromisoformat(date_text))
            for column_index, text in enumerate(texts, start=1):
                if text:
                    worksheet.write_string(row_index, column_index, escape_rich_text(text))
    return output.getvalue()


if __name__ == "__main__":
    sys.stdout.buffer.write(build_workbook(map(json.loads, sys.stdin.buffer)))
