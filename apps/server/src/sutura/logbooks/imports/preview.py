from collections import Counter

from sutura.logbooks.imports.duplicates import DuplicateIndex
from sutura.logbooks.imports.parser import LogbookParser
from sutura.logbooks.imports.schemas import (
    ExampleCase,
    ImportField,
    ImportPreviewResponse,
    OutcomeMapping,
    RoleMapping,
)
from sutura.logbooks.imports.vocabulary import MAX_TERM_LENGTH, OUTCOMES_BY_TERM, normalize_term

EXAMPLE_COUNT = 5
MAX_MAPPED_VALUE_COUNT = 50


def count_terms(cells: list[str]) -> list[tuple[str, str, int]]:
    """Return the commonest terms, each with its first spelling and its row count."""
    texts_by_term: dict[str, str] = {}
    row_counts: Counter[str] = Counter()
    for cell, row_count in Counter(cells).items():
        term = normalize_term(cell)
        texts_by_term.setdefault(term, cell[:MAX_TERM_LENGTH])
        row_counts[term] += row_count
    return [
        (term, texts_by_term[term], count) for term, count in row_counts.most_common(MAX_MAPPED_VALUE_COUNT)
    ]


def build_preview(parser: LogbookParser, duplicate_index: DuplicateIndex) -> ImportPreviewResponse:
    table = parser.table
    examples = [
        ExampleCase(row_number=new_case.row_number, fields=new_case.fields)
        for index, new_case in enumerate(parser.parse_new_cases(duplicate_index))
        if index < EXAMPLE_COUNT
    ]
    return ImportPreviewResponse(
        counts=parser.counts,
        sheet_names=table.sheet_names,
        sheet_name=table.sheet_name,
        columns=table.columns,
        ambiguous_date=parser.ambiguous_date,
        date_order=parser.date_order,
        roles=[
            RoleMapping(text=text, row_count=row_count, role=parser.roles_by_term.get(term))
            for term, text, row_count in count_terms(table.list_cells(ImportField.ROLE))
        ],
        outcomes=[
            OutcomeMapping(
                text=text,
                row_count=row_count,
                outcome=parser.outcomes_by_term.get(term),
                is_recognized=term in OUTCOMES_BY_TERM,
            )
            for term, text, row_count in count_terms(table.list_cells(ImportField.OUTCOME))
            if term
        ],
        problems=parser.problems,
        examples=examples,
    )
