"""What the API shares with its reader processes. It imports only the standard library, to start quickly."""

import json
import signal
import sys
from collections.abc import Callable, Iterable
from enum import IntEnum
from typing import NamedTuple

MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024
MAX_CASE_ROW_COUNT = 20_000
# Titles and the header.
MAX_LEADING_ROW_COUNT = 30
MAX_ROW_COUNT = MAX_CASE_ROW_COUNT + MAX_LEADING_ROW_COUNT
# Includes empty rows, which spreadsheets store when they are formatted.
MAX_STORED_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 64
PROCESS_TIMEOUT_SECONDS = 60
OUTPUT_BATCH_SIZE = 500


class SheetRow(NamedTuple):
    # Starts at 1 and counts empty rows, as a spreadsheet does.
    number: int
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


class Sheet(NamedTuple):
    name: str
    rows: list[SheetRow]


class ReaderExitCode(IntEnum):
    UNREADABLE = 3
    TOO_LARGE = 4


class SizeLimitError(Exception):
    pass


def require_at_most(name: str, value: int, limit: int) -> None:
    if value > limit:
        raise SizeLimitError(f"{name} must be at most {limit}, got {value}")


def collect_rows(cell_rows: Iterable[Iterable[str]]) -> list[SheetRow]:
    """Trim each cell, and drop trailing empty cells and empty rows."""
    rows: list[SheetRow] = []
    for number, raw_cells in enumerate(cell_rows, start=1):
        require_at_most("stored_row_count", number, MAX_STORED_ROW_COUNT)
        cells = [cell.replace("\N{NO-BREAK SPACE}", " ").strip() for cell in raw_cells]
        if not any(cells):
            continue
        while not cells[-1]:
            cells.pop()
        rows.append(SheetRow(number, cells))
        require_at_most("row_count", len(rows), MAX_ROW_COUNT)
    return rows


def run_reader(read_sheets: Callable[[bytes], list[Sheet]]) -> None:
    """Read a file from standard input, and write JSON lines, each with a sheet's name and a batch of rows."""
    signal.alarm(PROCESS_TIMEOUT_SECONDS)
    try:
        sheets = read_sheets(sys.stdin.buffer.read())
        require_at_most("row_count", sum(len(sheet.rows) for sheet in sheets), MAX_ROW_COUNT)
    except SizeLimitError:
        sys.exit(ReaderExitCode.TOO_LARGE)
    except Exception:
        # A damaged file makes the parsers raise many types, with messages that can quote its cells.
        sys.exit(ReaderExitCode.UNREADABLE)
    for name, rows in sheets:
        for start_index in range(0, len(rows), OUTPUT_BATCH_SIZE):
            line = json.dumps([name, rows[start_index : start_index + OUTPUT_BATCH_SIZE]], ensure_ascii=False)
            sys.stdout.buffer.write(line.encode(errors="replace") + b"\n")
