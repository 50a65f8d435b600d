from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sutura.patient_identifiers.detector import find_patient_identifiers

BIRTH_DATES = [
    "DOB 03/14/1962",
    "d.o.b.: 14.3.62",
    "DOB:19620314",
    "DOB 14MAR1962",
    "DOB (dd/mm/yyyy):\n21/06/1958",
    "DOB 03/1962",
    "Date of birth 14 March 1962",
    "birth date is 1962-03-14",
    "date of birth on the card is 4/6/2019",
    "born on March 14th, 1962",
    "born at home on the 3rd of May",
    "14/03/1962 (DOB)",
    "fecha de nacimiento: 14 de marzo de 1962",
    "née le 1er février 1962",
    "geb. 14.03.1962",
    "Дата рождения: 14 марта 1962",
    "出生日期:1962年3月14日",
    "تاريخ الميلاد: ١٤/٠٣/١٩٦٢",
]
RECORD_NUMBERS = [
    "MRN 4471902",
    "MRN4471902",
    "mrn#A-00412877",
    "MRN\u00a04471902",
    "medical record number is 55-21-09-83",
    "Hospital no. K123456",
    "folder no. KBTH/2291/26",
    "UHID: 2026/004512",
    "NHS number 943 476 5871",
    "I.P. No. 44120",
    "MRN for this patient is 3349120",
    "CHI 1503809913",
    "Patient ID: 88120457",
    "Medicare ID 1EG4-TE5-MK73",
    "insurance policy number 77-1209",
    "4471902 (MRN)",
    "N.º de historia clínica: 55-2109",
    "住院号:20260412",
]
ORDINARY_TEXTS = [
    "",
    "Closed with 3-0 Vicryl and 4/0 PDS",
    "BP 120/80, review in 6/52",
    "POD 3, Hb 9.8, platelets 250000",
    "K35.80, CPT 47562, pT3N1M0",
    "See PMID 34741714 and NCT01234567",
    "doi:10.1007/s00268-020-05809-3",
    "https://example.org/video?id=88120457",
    "Chi-square 12.4, p=0.002",
    "Journal club is on 14/03/2027 at 18:00",
    "Born at 32 weeks, 1450 g",
    "Born at term and operated on 14/03/2026",
    "DOB checked before theatre on 14/03/2026",
    "Plan B. 10 May 2027",
    "Never write the MRN or DOB in a post",
    "62-year-old man, dobutamine 5 mcg/kg/min",
    "Adrenaline 1:200000, penicillin 1200000 units",
    "Viral load 1234567 copies/ml",
    "Patient number 3 on the list",
    "For this patient no 5000 unit bolus",
    "The NHS 2025-2030 plan",
    "Seen in OPD 14/03/2026",
    "GMC registration number 7012345",
    "Mesh lot number 22081144",
    "Call +254712345678",
    "Drain 943 476 5871",
    "Patient name: Withheld",
]


def list_matches(text):
    return [
        (text[match.start : match.end], match.kind, match.is_definite)
        for match in find_patient_identifiers(text)
    ]


@pytest.mark.parametrize(
    ("identifier", "kind", "is_definite"),
    [
        *((identifier, "birth_date", True) for identifier in BIRTH_DATES),
        *((identifier, "record_number", True) for identifier in RECORD_NUMBERS),
        ("SSN 536-90-4399", "social_security_number", True),
        ("536-90-4399", "social_security_number", False),
        ("b. 24 July 1951", "birth_date", False),
        ("943 476 5870", "record_number", False),
        ("No. 551209", "record_number", False),
        ("NHI: ZAC5361", "record_number", False),
        ("44719023", "record_number", False),
        ("Patient name: Jane Roe", "patient_name", False),
    ],
)
def test_identifier_is_matched_with_its_label(identifier, kind, is_definite):
    assert list_matches(f"🩺 İlk visit, {identifier}, for review") == [(identifier, kind, is_definite)]


@pytest.mark.parametrize("text", ORDINARY_TEXTS)
def test_ordinary_text_has_no_match(text):
    assert list_matches(text) == []


def test_adjacent_identifiers_are_separate_matches():
    matches = list_matches("Patient name: Jane Roe MRN 4471902 DOB 14/03/1962 62 years")

    assert [text for text, *_ in matches] == ["Patient name: Jane Roe", "MRN 4471902", "DOB 14/03/1962"]


@settings(deadline=None, derandomize=True, database=None)
@given(st.lists(st.sampled_from([*BIRTH_DATES, *RECORD_NUMBERS, *ORDINARY_TEXTS, " ", "-"])).map("".join))
def test_matches_are_ordered_without_overlap(text):
    assert all(first.end <= second.start for first, second in pairwise(find_patient_identifiers(text)))


@pytest.mark.parametrize("fragment", ["1", "1-", " ", "DOB ", "MRN-", "a/"])
def test_identifier_is_found_after_long_repetition(fragment):
    assert list_matches(fragment * 10_000 + "; then SSN 536-90-4399")[-1][0] == "SSN 536-90-4399"
