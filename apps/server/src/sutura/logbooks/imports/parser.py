"""Turns the rows of a table into cases or problems."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from functools import lru_cache

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from sutura.cases.schemas import CaseFields
from sutura.logbooks.imports import vocabulary
from sutura.logbooks.imports.dates import detect_date_order, parse_date
from sutura.logbooks.imports.duplicates import DuplicateIndex
from sutura.logbooks.imports.schemas import (
    DateOrder,
    ImportCounts,
    ImportField,
    ImportOptions,
    RowProblem,
    RowProblemCode,
)
from sutura.logbooks.imports.table import LogbookTable, normalize_header
from sutura.logbooks.imports.vocabulary import normalize_term
from sutura.logbooks.spreadsheets.sheets import SheetRow
from sutura.patient_identifiers.detector import find_patient_identifiers

MAX_EXCERPT_LENGTH = 60
IDENTIFIER_CACHE_SIZE = 4096

RowTexts = dict[str, str]
# The field, what is wrong with it, and the text concerned.
FieldProblem = tuple[str, RowProblemCode, str]


@dataclass(frozen=True)
class NewCase:
    row_number: int
    fields: CaseFields
    import_key: str


def drop_placeholder(text: str) -> str | None:
    return None if normalize_term(text) in vocabulary.MISSING_VALUE_TERMS else text


def convert_supervision_level(texts: RowTexts) -> str | None:
    level_text = drop_placeholder(texts[ImportField.SUPERVISION_LEVEL])
    term = normalize_term(level_text or texts[ImportField.ROLE])
    # A known role such as "Assisting" is valid here, and has no level.
    return vocabulary.SUPERVISION_LEVELS_BY_TERM.get(term) if term in vocabulary.ROLES_BY_TERM else level_text


def list_validation_problems(error: ValidationError, texts: RowTexts) -> Iterator[FieldProblem]:
    for details in error.errors():
        field = to_snake(str(details["loc"][0]))
        if not texts[field]:
            yield field, RowProblemCode.MISSING, ""
        elif details["type"] == "string_too_long":
            yield field, RowProblemCode.TOO_LONG, texts[field]
        else:
            yield field, RowProblemCode.INVALID, texts[field]


class LogbookParser:
    """Makes one pass over a table. counts and problems are complete once parse_new_cases is exhausted."""

    def __init__(self, table: LogbookTable, options: ImportOptions, today: date) -> None:
        self.table = table
        self.counts = ImportCounts()
        self.problems: list[RowProblem] = []
        self.roles_by_term = vocabulary.ROLES_BY_TERM | {
            normalize_term(text): role for text, role in options.roles.items()
        }
        self.outcomes_by_term = vocabulary.OUTCOMES_BY_TERM | {
            normalize_term(text): outcome for text, outcome in options.outcomes.items()
        }
        self._today = today
        self._is_confirmed = options.confirm_no_identifiers
        # Procedures, supervisors and hospitals repeat throughout a logbook.
        self._find_identifiers = lru_cache(IDENTIFIER_CACHE_SIZE)(find_patient_identifiers)
        self._header_terms = [normalize_header(column.header) for column in table.columns]

        date_texts = dict.fromkeys(table.list_cells(ImportField.DATE))
        detected_order, self.ambiguous_date = detect_date_order(date_texts)
        layout_order = (
            DateOrder.MONTH_FIRST if vocabulary.ACGME_HEADERS.issubset(self._header_terms) else None
        )
        self.date_order = detected_order or options.date_order or layout_order
        # Without an order, the preview is provisional and the import is refused.
        self._dates_by_text = {
            text: parse_date(text, self.date_order or DateOrder.DAY_FIRST) for text in date_texts
        }

    def parse_new_cases(self, duplicate_index: DuplicateIndex) -> Iterator[NewCase]:
        for row in self.table.rows:
            texts = self._read_texts(row)
            case_date = self._dates_by_text[texts[ImportField.DATE]]
            role = self.roles_by_term.get(normalize_term(texts[ImportField.ROLE]))
            import_key = None
            # A row with another problem also takes its occurrence index, so correcting it changes no key.
            if case_date and role:
                import_key = duplicate_index.assign_import_key(case_date, texts[ImportField.PROCEDURE], role)
                if import_key is None:
                    self.counts.duplicate_count += 1
                    continue

            fields, problems = self._validate_row(texts, {"date": case_date, "role": role})
            if fields and import_key and not problems:
                self.counts.new_count += 1
                yield NewCase(row.number, fields, import_key)
            else:
                self.counts.problem_count += 1
                self.problems.extend(
                    RowProblem(row.number, ImportField(field), code, text[:MAX_EXCERPT_LENGTH])
                    for field, code, text in problems
                )

    def _read_texts(self, row: SheetRow) -> RowTexts:
        texts: RowTexts = dict.fromkeys(CaseFields.model_fields, "")
        general_notes, labelled_notes = [], []
        for column, header_term, cell in zip(self.table.columns, self._header_terms, row.cells, strict=False):
            if not (cell and column.field):
                continue
            if column.field != ImportField.NOTES:
                texts[column.field] = cell
            elif header_term and header_term not in vocabulary.GENERAL_NOTES_HEADERS:
                labelled_notes.append(f"{column.header}: {cell}")
            else:
                general_notes.append(cell)
        return texts | {ImportField.NOTES: "\n".join(general_notes + labelled_notes)}

    def _validate_row(
        self, texts: RowTexts, converted_values: dict[str, object]
    ) -> tuple[CaseFields | None, list[FieldProblem]]:
        # An unrecognized text stays as it is, so that CaseFields refuses it.
        outcome_text = texts[ImportField.OUTCOME]
        values = {
            **texts,
            **converted_values,
            "outcome": self.outcomes_by_term.get(normalize_term(outcome_text), outcome_text),
            "diagnosis_code": drop_placeholder(texts[ImportField.DIAGNOSIS_CODE]),
            "supervision_level": convert_supervision_level(texts),
        }
        try:
            fields = CaseFields.model_validate(values)
        except ValidationError as error:
            return None, list(list_validation_problems(error, texts))
        return fields, list(self._list_rule_problems(fields))

    def _list_rule_problems(self, fields: CaseFields) -> Iterator[FieldProblem]:
        if fields.date > self._today:
            yield ImportField.DATE, RowProblemCode.FUTURE_DATE, fields.date.isoformat()
        for field, text in fields.get_free_texts().items():
            matches = self._find_identifiers(text)
            match = max(matches, key=lambda match: match.is_definite, default=None)
            if match and match.is_definite:
                yield field, RowProblemCode.DEFINITE_IDENTIFIER, text[match.start : match.end]
            elif match and not self._is_confirmed:
                yield field, RowProblemCode.POSSIBLE_IDENTIFIER, text[match.start : match.end]
