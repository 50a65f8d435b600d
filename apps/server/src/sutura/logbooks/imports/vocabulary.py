import tomllib
import unicodedata
from collections.abc import Callable
from importlib.resources import files
from typing import TypeVar

from sutura.cases.models import CaseOutcome, CaseRole, SupervisionLevel
from sutura.logbooks.imports.schemas import ImportField

MAX_TERM_LENGTH = 100
VOCABULARY = tomllib.loads(files("sutura.logbooks.imports").joinpath("vocabulary.toml").read_text("utf-8"))

ValueT = TypeVar("ValueT")


def normalize_term(text: str) -> str:
    """Keep only letters and digits, in one letter case and width."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text[:MAX_TERM_LENGTH]).casefold()))


def load_terms(key: str) -> set[str]:
    return set(map(normalize_term, VOCABULARY[key]))


def load_values_by_term(key: str, convert_value: Callable[[str], ValueT]) -> dict[str, ValueT]:
    return {
        normalize_term(text): convert_value(value)
        for value, texts in VOCABULARY[key].items()
        for text in texts
    }


ACGME_HEADERS = load_terms("acgme_headers")
GENERAL_NOTES_HEADERS = load_terms("general_notes_headers")
PATIENT_DATA_HEADERS = load_terms("patient_data_headers")
MISSING_VALUE_TERMS = load_terms("missing_values")

FIELDS_BY_HEADER = {
    **load_values_by_term("headers", ImportField),
    **dict.fromkeys(GENERAL_NOTES_HEADERS, ImportField.NOTES),
}
SUPERVISION_LEVELS_BY_TERM = load_values_by_term("supervision_levels", SupervisionLevel)
ROLES_BY_TERM = {
    **load_values_by_term("roles", CaseRole),
    # eLogbook has one column for both: a supervision level implies the primary role.
    **dict.fromkeys(SUPERVISION_LEVELS_BY_TERM, CaseRole.PRIMARY),
}
OUTCOMES_BY_TERM = load_values_by_term("outcomes", CaseOutcome) | dict.fromkeys(MISSING_VALUE_TERMS)
