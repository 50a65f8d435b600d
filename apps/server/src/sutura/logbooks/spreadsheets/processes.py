"""Runs the spreadsheet libraries in short-lived processes.

The API process then holds neither their 35 MiB nor a file's parse tree, and a timeout can stop a parser.
"""

import asyncio
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

from pydantic_core import from_json

from sutura.errors import ContentTooLargeError, ErrorCode, InvalidInputError
from sutura.logbooks.spreadsheets.sheets import (
    MAX_CASE_ROW_COUNT,
    MAX_FILE_SIZE_BYTES,
    ReaderExitCode,
    Sheet,
    SheetRow,
)

PROCESS_TIMEOUT_SECONDS = 60
ZIP_SIGNATURE = b"PK\x03\x04"

# The pool's size bounds the number of concurrent processes.
process_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="spreadsheets")


class LogbookTooLargeError(ContentTooLargeError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.LOGBOOK_TOO_LARGE,
            f"file must have at most {MAX_CASE_ROW_COUNT} rows and {MAX_FILE_SIZE_BYTES} bytes",
        )


async def run_module(module_name: str, standard_input: bytes) -> bytes:
    # openpyxl's warnings quote cell values, which must stay out of the logs.
    command = [sys.executable, "-W", "ignore", "-m", f"{__package__}.{module_name}"]
    return await asyncio.get_running_loop().run_in_executor(
        process_executor,
        lambda: subprocess.check_output(command, input=standard_input, timeout=PROCESS_TIMEOUT_SECONDS),
    )


async def read_sheets(content: bytes) -> list[Sheet]:
    """Return the non-empty sheets of a CSV or XLSX file. Its content decides the format, not its name."""
    if len(content) > MAX_FILE_SIZE_BYTES:
        raise LogbookTooLargeError
    if not content:
        return []
    try:
        output = await run_module(
            "xlsx_reader" if content.startswith(ZIP_SIGNATURE) else "csv_reader", content
        )
    except subprocess.TimeoutExpired as error:
        raise LogbookTooLargeError from error
    except subprocess.CalledProcessError as error:
        if error.returncode == ReaderExitCode.TOO_LARGE:
            raise LogbookTooLargeError from error
        if error.returncode == ReaderExitCode.UNREADABLE:
            raise InvalidInputError(ErrorCode.LOGBOOK_UNREADABLE, "file must be valid CSV or XLSX") from error
        raise
    return [Sheet(name, [SheetRow(*row) for row in rows]) for name, rows in from_json(output)]


async def write_workbook(json_lines: bytes) -> bytes:
    return await run_module("xlsx_writer", json_lines)
