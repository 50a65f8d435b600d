from datetime import date

import pytest
from hypothesis import given, settings, strategies

from sutura.logbooks.imports.dates import detect_date_order, parse_date
from sutura.logbooks.imports.schemas import DateOrder


@pytest.mark.parametrize(
    "text",
    [
        "2026-01-08",
        "2026/1/8",
        "20260108",
        "2026年1月8日",
        "2026-01-08T00:30:00+02:00",
        "2026-01-08 11:45 PM",
        "8 Jan 2026",
        "08-JAN-26",
        "January 8, 2026",
        "Thursday, 8th of January 2026",
        "46030",
    ],
)
def test_unambiguous_spelling_is_independent_of_the_order(text):
    assert {parse_date(text, date_order) for date_order in DateOrder} == {date(2026, 1, 8)}


@pytest.mark.parametrize(
    "text", ["", "yesterday", "31/02/2026", "Jan 2026", "2026", "1/2/3/4", f"1/1/{'9' * 30}"]
)
def test_incomplete_or_impossible_date_is_not_parsed(text):
    assert parse_date(text, DateOrder.DAY_FIRST) is None


@settings(deadline=None)
@given(
    strategies.dates(date(1969, 1, 1), date(2068, 12, 31)), strategies.sampled_from(["%d/%m/%Y", "%d.%m.%y"])
)
def test_day_first_date_round_trips(expected_date, date_format):
    assert parse_date(expected_date.strftime(date_format), DateOrder.DAY_FIRST) == expected_date


@pytest.mark.parametrize(
    ("texts", "expected_order"),
    [
        (["01/02/2026", "25/02/2026"], "day_first"),
        (["01/02/2026", "02/25/2026"], "month_first"),
        (["01/02/2026", "03/04/2026"], None),
        (["25/02/2026", "02/25/2026"], None),
    ],
)
def test_order_is_detected_only_when_the_dates_prove_it(texts, expected_order):
    assert detect_date_order(texts).date_order == expected_order


def test_dates_that_read_the_same_in_both_orders_are_not_ambiguous():
    assert detect_date_order(["03/03/2026", "2026-01-02"]).ambiguous_date is None


def test_date_over_60_characters_is_not_parsed():
    assert parse_date("2026-01-08".ljust(61, "."), DateOrder.DAY_FIRST) is None
