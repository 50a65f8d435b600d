"""Finds the sheet, the header row and the field of each column."""

from dataclasses import dataclass

from sutura.errors import ErrorCode, InvalidInputError
from sutura.logbooks.imports.dates import parse_date
from sutura.logbooks.imports.schemas import DateOrder, ImportColumn, ImportField, ImportOptions
from sutura.logbooks.imports.vocabulary import (
    FIELDS_BY_HEADER,
    MAX_TERM_LENGTH,
    PATIENT_DATA_HEADERS,
    normalize_term,
)
from sutura.logbooks.spreadsheets.processes import LogbookTooLargeError
from sutura.logbooks.spreadsheets.sheets import MAX_CASE_ROW_COUNT, MAX_LEADING_ROW_COUNT, Sheet, SheetRow

# One known word, as in "Hospital: | Lakeside", can also be a title.
MIN_HEADER_FIELD_COUNT = 2


@dataclass(frozen=True)
class LogbookTable:
    sheet_names: list[str]
    sheet_name: str
    columns: list[ImportColumn]
    rows: list[SheetRow]

    def list_cells(self, field: ImportField) -> list[str]:
        """Return the field's cell of each row. The cells are empty when no column has the field."""
        column = next((column for column in self.columns if column.field == field), None)
        return [row.get_cell(column.index) if column else "" for row in self.rows]


def normalize_header(header: str) -> str:
    """Ignore a remark in parentheses, as in "Date (dd/mm/yyyy)"."""
    return normalize_term(header.partition("(")[0])


def detect_fields(headers: list[str]) -> list[ImportField | None]:
    fields: list[ImportField | None] = []
    for header in headers:
        field = FIELDS_BY_HEADER.get(normalize_header(header))
        fields.append(field if field not in fields or field == ImportField.NOTES else None)
    # eLogbook calls its role column Supervision.
    if ImportField.ROLE not in fields and ImportField.SUPERVISION_LEVEL in fields:
        fields[fields.index(ImportField.SUPERVISION_LEVEL)] = ImportField.ROLE
    return fields


def count_header_fields(row: SheetRow) -> int:
    return len(set(detect_fields(row.cells)) - {None})


def find_header(rows: list[SheetRow]) -> SheetRow:
    """Return the header, or an empty row before the first when the sheet has none."""
    no_header = SheetRow(0, [])
    leading_rows = rows[:MAX_LEADING_ROW_COUNT]
    header = max(leading_rows, key=count_header_fields, default=no_header)
    if count_header_fields(header) >= MIN_HEADER_FIELD_COUNT:
        return header
    widest_row = max(leading_rows, key=lambda row: len(row.cells), default=no_header)
    has_date = any(parse_date(cell, date_order) for cell in widest_row.cells for date_order in DateOrder)
    return no_header if has_date else widest_row


def list_case_rows(sheet: Sheet, header: SheetRow) -> list[SheetRow]:
    # Paged reports and concatenated exports repeat their header.
    return [row for row in sheet.rows if row.number > header.number and row.cells != header.cells]


def select_sheet(sheets: list[Sheet], sheet_name: str | None) -> Sheet:
    """Return the named sheet, or else the first one with case rows and the most recognized columns."""
    return max(
        sheets,
        key=lambda sheet: (
            sheet.name == sheet_name,
            bool(list_case_rows(sheet, find_header(sheet.rows))),
            max(map(count_header_fields, sheet.rows[:MAX_LEADING_ROW_COUNT])),
        ),
        default=Sheet("", []),
    )


def build_column(index: int, header: str, field: ImportField | None, rows: list[SheetRow]) -> ImportColumn:
    is_patient_data = normalize_header(header) in PATIENT_DATA_HEADERS
    example = "" if is_patient_data else next(filter(None, (row.get_cell(index) for row in rows)), "")
    return ImportColumn(
        index=index,
        header=header[:MAX_TERM_LENGTH],
        example=example[:MAX_TERM_LENGTH],
        field=None if is_patient_data else field,
        is_patient_data=is_patient_data,
    )


def build_table(sheets: list[Sheet], options: ImportOptions) -> LogbookTable:
    sheet = select_sheet(sheets, options.sheet_name)
    header = find_header(sheet.rows)
    rows = list_case_rows(sheet, header)
    if not rows:
        raise InvalidInputError(ErrorCode.LOGBOOK_EMPTY, "file must have a row below its header")
    if len(rows) > MAX_CASE_ROW_COUNT:
        raise LogbookTooLargeError

    column_count = max(len(row.cells) for row in [header, *rows])
    headers = [header.get_cell(index) for index in range(column_count)]
    fields = options.column_fields or detect_fields(headers)
    if len(fields) != column_count:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, f"columnFields must have {column_count} items, got {len(fields)}"
        )
    return LogbookTable(
        sheet_names=[name for name, _rows in sheets],
        sheet_name=sheet.name,
        columns=[build_column(index, headers[index], field, rows) for index, field in enumerate(fields)],
        rows=rows,
    )
