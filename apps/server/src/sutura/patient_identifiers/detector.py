import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from enum import StrEnum, auto

from sutura.patient_identifiers import birth_dates, record_numbers
from sutura.patient_identifiers.pattern_parts import fold_text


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


@dataclass(frozen=True)
class Rule:
    pattern: re.Pattern[str]
    # None for text that identifies no patient, which later rules then cannot match.
    kind: IdentifierKind | None
    min_digit_count: int
    is_definite: bool = False
    check_digits: Callable[[str], bool] | None = None


NON_DIGITS = re.compile(r"\D+")
# From a digit to the end of its word, and on through any words that start with a digit.
NUMBER_SEQUENCE = re.compile(r"\d\S*+(?:\s\d\S*+)*+")
CAPITALIZED_WORD = r"(?!(?:MRN|DOB|NHS|SSN)\b)[^\W\d_a-z][\w'’-]{1,30}"
LABELLED_PATIENT_NAME = re.compile(
    r"\b(?i:(?:patient|pt)(?:['’]s)? (?:(?:full )?name|named|is called)|name of (?:the )?patient"
    r"|nombre del? (?:la )?paciente|nom du patient|nome d[oa] paciente)(?: is| was)?[ :=-]{1,5}"
    r"(?!(?i:withheld|removed|redacted|unknown|anonym|not\b|xx))"
    rf"{CAPITALIZED_WORD}(?: {CAPITALIZED_WORD}){{0,3}}"
)
NAME_RULE = Rule(LABELLED_PATIENT_NAME, IdentifierKind.PATIENT_NAME, min_digit_count=0)

# Of two overlapping matches, the earlier rule's is kept. A vaguer label needs a longer number.
NUMBER_RULES = [
    Rule(birth_dates.LABELLED_BIRTH_DATE, IdentifierKind.BIRTH_DATE, 1, is_definite=True),
    Rule(birth_dates.DATE_AFTER_BIRTH_VERB, IdentifierKind.BIRTH_DATE, 1, is_definite=True),
    Rule(birth_dates.DATE_BEFORE_LABEL, IdentifierKind.BIRTH_DATE, 4, is_definite=True),
    Rule(record_numbers.LABELLED_SSN, IdentifierKind.SOCIAL_SECURITY_NUMBER, 9, is_definite=True),
    Rule(record_numbers.LABELLED_RECORD_NUMBER, IdentifierKind.RECORD_NUMBER, 3, is_definite=True),
    Rule(record_numbers.NUMBER_AFTER_CLINICAL_NOUN, IdentifierKind.RECORD_NUMBER, 4, is_definite=True),
    Rule(record_numbers.NUMBER_BEFORE_LABEL, IdentifierKind.RECORD_NUMBER, 5, is_definite=True),
    Rule(birth_dates.EARLY_DATE_NEAR_LABEL, IdentifierKind.BIRTH_DATE, 4, is_definite=True),
    Rule(record_numbers.NUMBER_NEAR_LABEL, IdentifierKind.RECORD_NUMBER, 5, is_definite=True),
    Rule(record_numbers.NON_PATIENT_NUMBER, None, 5),
    Rule(record_numbers.NUMBER_AFTER_AMBIGUOUS_LABEL, IdentifierKind.RECORD_NUMBER, 5, is_definite=True),
    Rule(record_numbers.CODE_AFTER_AMBIGUOUS_LABEL, IdentifierKind.RECORD_NUMBER, 4),
    Rule(birth_dates.AMBIGUOUSLY_LABELLED_DATE, IdentifierKind.BIRTH_DATE, 4),
    Rule(record_numbers.UNLABELLED_SSN, IdentifierKind.SOCIAL_SECURITY_NUMBER, 9),
    Rule(record_numbers.NUMBER_AFTER_UNKNOWN_LABEL, IdentifierKind.RECORD_NUMBER, 5),
    Rule(record_numbers.UNLABELLED_NUMBER, IdentifierKind.RECORD_NUMBER, 6),
    Rule(
        record_numbers.UNLABELLED_NHS_NUMBER,
        IdentifierKind.RECORD_NUMBER,
        10,
        check_digits=record_numbers.has_nhs_check_digit,
    ),
]


def count_longest_number_digits(text: str) -> int:
    return max((len(NON_DIGITS.sub("", number)) for number in NUMBER_SEQUENCE.findall(text)), default=0)


def find_candidates(text: str) -> Iterator[tuple[Rule, re.Match[str]]]:
    """Yield every rule's matches, in order of priority."""
    # Most texts have no number that is long enough for most rules.
    if digit_count := count_longest_number_digits(text):
        folded_text = fold_text(text)
        for rule in NUMBER_RULES:
            if digit_count < rule.min_digit_count:
                continue
            for match in rule.pattern.finditer(folded_text):
                digits = NON_DIGITS.sub("", match.group())
                if len(digits) >= rule.min_digit_count and (
                    not rule.check_digits or rule.check_digits(digits)
                ):
                    yield rule, match
    # Only capital letters tell where a name ends, so this rule reads the original text.
    for match in NAME_RULE.pattern.finditer(text):
        yield NAME_RULE, match


def find_patient_identifiers(text: str) -> list[IdentifierMatch]:
    """Return matches that do not overlap, in text order. A span counts code points and includes its label."""
    matches = []
    matched_indexes: set[int] = set()
    for rule, match in find_candidates(text):
        indexes = range(*match.span())
        if matched_indexes.isdisjoint(indexes):
            matched_indexes.update(indexes)
            if rule.kind:
                matches.append(IdentifierMatch(match.start(), match.end(), rule.kind, rule.is_definite))
    return sorted(matches, key=lambda identifier_match: identifier_match.start)
