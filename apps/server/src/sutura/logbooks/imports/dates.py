import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, timedelta
from typing import NamedTuple

from sutura.logbooks.imports.schemas import AmbiguousDate, DateOrder

MAX_DATE_LENGTH = 60
SPREADSHEET_EPOCH = date(1899, 12, 30)
# The pivot of POSIX strptime.
FIRST_TWO_DIGIT_YEAR = 1969

MONTH_NAMES = "january february march april may june july august september october november december"
MONTHS_BY_NAME = {
    name[:length]: number
    for number, name in enumerate(MONTH_NAMES.split(), start=1)
    for length in (3, 4, None)
}

SERIAL_NUMBER_PATTERN = re.compile(r"(\d{5})(?:[.,]\d+)?")
COMPACT_DATE_PATTERN = re.compile(r"(\d{4})(\d\d)(\d\d)")
# A case's date is a calendar date, so a time of day and its offset are dropped, never converted.
IGNORED_TEXT_PATTERN = re.compile(
    r"[t\s]\d{1,2}:\d\d.*|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th)\b|\bof\b"
)
DATE_PART_PATTERN = re.compile(r"\d+|[a-z]+")


class DateOrderDetection(NamedTuple):
    """Exactly one of the two is set."""

    date_order: DateOrder | None
    ambiguous_date: AmbiguousDate | None


def split_date(text: str, date_order: DateOrder) -> tuple[str, str, str]:
    """Return the year, month and day of text. Raise ValueError unless it has three parts."""
    date_text = IGNORED_TEXT_PATTERN.sub("", text.lower()).strip()
    compact_match = COMPACT_DATE_PATTERN.fullmatch(date_text)
    first, second, third = compact_match.groups() if compact_match else DATE_PART_PATTERN.findall(date_text)
    if first.isdigit() and len(first) == len("yyyy"):
        return first, second, third
    if first.isalpha() or (second.isdigit() and date_order == DateOrder.MONTH_FIRST):
        return third, first, second
    return third, second, first


def parse_year(text: str) -> int:
    if len(text) == len("yy"):
        return FIRST_TWO_DIGIT_YEAR + (int(text) - FIRST_TWO_DIGIT_YEAR) % 100
    return int(text)


def parse_date(text: str, date_order: DateOrder) -> date | None:
    """date_order applies only to numeric dates that end with the year."""
    if len(text) > MAX_DATE_LENGTH:
        return None
    if serial_match := SERIAL_NUMBER_PATTERN.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(serial_match[1]))
    with suppress(ValueError, OverflowError):
        year, month, day = split_date(text, date_order)
        return date(parse_year(year), MONTHS_BY_NAME.get(month) or int(month), int(day))
    return None


def detect_date_order(texts: Iterable[str]) -> DateOrderDetection:
    """A date such as 25/01/2026 settles the order for the file, unless another date contradicts it."""
    proven_orders = set()
    example = None
    for text in dict.fromkeys(texts):
        day_first, month_first = (
            parse_date(text, DateOrder.DAY_FIRST),
            parse_date(text, DateOrder.MONTH_FIRST),
        )
        if day_first == month_first:
            continue
        if not (day_first and month_first):
            proven_orders.add(DateOrder.DAY_FIRST if day_first else DateOrder.MONTH_FIRST)
        if not (example and example.day_first and example.month_first):
            example = AmbiguousDate(text=text, day_first=day_first, month_first=month_first)

    if len(proven_orders) == 1:
        return DateOrderDetection(proven_orders.pop(), None)
    return DateOrderDetection(None, example) if example else DateOrderDetection(DateOrder.DAY_FIRST, None)
