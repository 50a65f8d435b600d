"""Runs the spreadsheet libraries in short-lived processes.

The API process then holds neither their 35 MiB nor a file's parse tree, and a timeout can stop a parser.
"""

import asyncio
import os
import signal
import subprocess
import sys
from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from fastapi import UploadFile
from pydantic_core import from_json

from sutura.errors import ContentTooLargeError, ErrorCode, InvalidInputError
from sutura.logbooks.spreadsheets.sheets import (
    MAX_CASE_ROW_COUNT,
    MAX_FILE_SIZE_BYTES,
    PROCESS_TIMEOUT_SECONDS,
    ReaderExitCode,
    Sheet,
    SheetRow,
)

ZIP_SIGNATURE = b"PK\x03\x04"

# The pool's size bounds the number of concurrent processes.
process_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="spreadsheets")


class LogbookTooLargeError(ContentTooLargeError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.LOGBOOK_TOO_LARGE,
            f"file must have at most {MAX_CASE_ROW_COUNT} rows and {MAX_FILE_SIZE_BYTES} bytes",
        )


def build_command(module_name: str) -> list[str]:
    # openpyxl's warnings quote cell values, which must stay out of the logs.
    return [sys.executable, "-W", "ignore", "-m", f"{__package__}.{module_name}"]


def run_reader_process(file: BinaryIO) -> list[Sheet]:
    is_workbook = os.pread(file.fileno(), len(ZIP_SIGNATURE), 0) == ZIP_SIGNATURE
    command = build_command("xlsx_reader" if is_workbook else "csv_reader")
    rows_by_sheet_name: defaultdict[str, list[SheetRow]] = defaultdict(list)
    # file.seek can move only within Python's buffer, and the process reads from the descriptor's offset.
    os.lseek(file.fileno(), 0, os.SEEK_SET)
    with subprocess.Popen(command, stdin=file, stdout=subprocess.PIPE) as process:
        for sheet_name, rows in map(from_json, process.stdout or []):
            rows_by_sheet_name[sheet_name].extend(SheetRow(*row) for row in rows)

    if process.returncode in (ReaderExitCode.TOO_LARGE, -signal.SIGALRM):
        raise LogbookTooLargeError
    if process.returncode == ReaderExitCode.UNREADABLE:
        raise InvalidInputError(ErrorCode.LOGBOOK_UNREADABLE, "file must be valid CSV or XLSX")
    if process.returncode != 0:
        raise subprocess.CalledProcessError(process.returncode, command)
    return [Sheet(name, rows) for name, rows in rows_by_sheet_name.items()]


async def read_sheets(upload: UploadFile) -> list[Sheet]:
    """Return the non-empty sheets of a CSV or XLSX file. Its content decides the format, not its name."""
    if not upload.size:
        return []
    if upload.size > MAX_FILE_SIZE_BYTES:
        raise LogbookTooLargeError
    return await asyncio.get_running_loop().run_in_executor(process_executor, run_reader_process, upload.file)


async def write_workbook(json_lines: bytes) -> bytes:
    command = build_command("xlsx_writer")
    return await asyncio.get_running_loop().run_in_executor(
        process_executor,
        lambda: subprocess.check_output(command, input=json_lines, timeout=PROCESS_TIMEOUT_SECONDS),
    )
