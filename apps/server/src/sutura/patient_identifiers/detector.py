import re
from dataclasses import dataclass
from enum import StrEnum, auto


class IdentifierKind(StrEnum):
    BIRTH_DATE = auto()
    RECORD_NUMBER = auto()
    SOCIAL_SECURITY_NUMBER = auto()
    PATIENT_NAME = auto()


@dataclass(frozen=True)
class IdentifierMatch:
    start: int
    end: int
    kind: IdentifierKind
    is_definite: bool


PATTERNS_BY_KIND = {
    IdentifierKind.BIRTH_DATE: re.compile(r"\bDOB:? ?\d{1,2}[./-]\d{1,2}[./-]\d{2,4}", re.IGNORECASE),
    IdentifierKind.RECORD_NUMBER: re.compile(r"\bMRN:? ?\d{4,12}", re.IGNORECASE),
}


def find_patient_identifiers(text: str) -> list[IdentifierMatch]:
    return [
        IdentifierMatch(start=match.start(), end=match.end(), kind=kind, is_definite=True)
        for kind, pattern in PATTERNS_BY_KIND.items()
        for match in pattern.finditer(text)
    ]
