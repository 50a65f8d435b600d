from sutura.patient_identifiers.pattern_parts import (
    LABEL_END,
    PUNCTUATION,
    WORD_START,
    YEAR,
    compile_pattern,
    join_phrases,
)

BIRTH_DATE_LABEL = join_phrases(
    "d o b|date (?:and time )?of birth|birth (?:date|dt)|(?:fn|dn)(?=:)",
    "f(?:ec|echa)? (?:de )?nac(?:imiento)?|d(?:ata|t)? (?:de )?nasc(?:imento)?|data di nascita",
    "(?:nas?cimi?ento|naissance|nascita|lahir|出生)(?= :)",
    "date de naissance|ddn|geb(?:urts)? datum|geboortedatum|födelsedatum|fødselsdato|syntymäaika",
    "data urodzenia|datum narození|data nașterii|doğum tarihi|дата рождения|дата народження",
    "(?:tanggal|tgl|tarikh) lahir|ngày sinh|tarehe ya kuzaliwa",
    "出生日期|出生年月日?|生年月日|생년월일|تاريخ الميلاد|تاريخ الولادة|تاریخ تولد|תאריך לידה|जन्म तिथि",
)
BIRTH_VERB = join_phrases(
    r"born|née? le|né\(e\) le|nacid[oa]|nació|nascid[oa]|nasceu|nat[oa] (?:a [a-z]{2,20} )?il",
    "geb(?:oren)?|родил(?:ся|ась)|生于",
)
# These also precede ordinary dates, as in "plan B. 10 May 2027", so they count only with an early year.
AMBIGUOUS_LABEL = join_phrases(r"b\.|b d|fn|dn|birth|birthday|b'?day")
LINKING_WORD = join_phrases(
    "is|was|of|on|the|as|given|listed|recorded|confirmed|stated|reads|says|shows",
    "patient|pt|baby|child|age|sex|dob|dd|mm|yy|yyyy|el|es|em|le|est|am|ist|op",
    "(?:mon|tues?|wed|wednes|thu|thurs|fri|sat|satur|sun)(?:day)?|为|是|は",
)
LINK = rf"{LABEL_END}{PUNCTUATION}(?:{LINKING_WORD}{LABEL_END}{PUNCTUATION}){{0,5}}"
# The part between "born" and "on" in "born at home on 4 April".
BIRTH_CIRCUMSTANCE = r"(?: (?:in|at|by|via)(?: (?!and |but |then )[\w+-]{1,20}){1,3}(?= on ))?"

MONTH_NAME = join_phrases(
    "jan(?:uary?|vier|eiro|uari)?|feb(?:ruary?|rero|braio|ruari)?|fév(?:rier|ereiro)?|ene(?:ro)?|gennaio",
    "mar(?:ch|s|zo|ço|z|et)?|maart|apr(?:ile?)?|a[bv]r(?:il)?|ma[yi]o?|maggio|mei",
    "jun(?:e|io?|ho)?|juin|giugno|jul(?:y|io?|ho)?|juil(?:let)?|luglio|aug(?:ust(?:us)?)?|ago(?:sto)?",
    "août|agustus|sep(?:t|tember|ti?embre)?|set(?:embro|tembre)?|o[ck]t(?:ober|obre|ubre)?|out(?:ubro)?",
    "ottobre|nov(?:ember|i?embre|embro)?|d[ei][czs](?:ember|i?embre|embro)?",
    "(?:янв|фев|мар|апр|мая|июн|июл|авг|сен|окт|ноя|дек)[а-я]{0,5}",
)
MONTH_NUMBER = r"(?:1[0-2]|0?[1-9])"
DAY_NUMBER = r"(?:3[01]|[12]\d|0?[1-9])"
DAY = rf"{DAY_NUMBER}(?:st|nd|rd|th|er|o)?"
SHORT_OR_FULL_YEAR = rf"(?:{YEAR}|['’]?\d\d)"
NUMBER_SEPARATOR = r"(?: ?[./\\_-] ?| )"
NAME_SEPARATOR = r"[\s.,/-]{0,3}(?:(?:of|de|del|the) )?"

DAY_AND_MONTH_NAME = (
    rf"(?:{DAY}{NAME_SEPARATOR}{MONTH_NAME}(?![a-z])|{MONTH_NAME}{NAME_SEPARATOR}{DAY}(?!\d))"
)
DATE_FORMATS = [
    rf"{YEAR}{NUMBER_SEPARATOR}{MONTH_NUMBER}{NUMBER_SEPARATOR}{DAY_NUMBER}",
    # The day or the month can come first.
    rf"{DAY_NUMBER}{NUMBER_SEPARATOR}{DAY_NUMBER}{NUMBER_SEPARATOR}{SHORT_OR_FULL_YEAR}",
    rf"{DAY_AND_MONTH_NAME}(?:{NAME_SEPARATOR}{SHORT_OR_FULL_YEAR})?",
    rf"{YEAR}{NAME_SEPARATOR}{DAY_AND_MONTH_NAME}",
    rf"{YEAR}[01]\d[0-3]\d|[0-3]\d[0-3]\d{SHORT_OR_FULL_YEAR}|\d\d[01]\d[0-3]\d",
    rf"(?:昭和|平成|令和)?\d{{1,4}} ?[年년] ?{MONTH_NUMBER} ?[月월] ?{DAY_NUMBER} ?[日일]?",
]
DATE = rf"(?:{'|'.join(DATE_FORMATS)})(?!\d)"
MONTH_AND_YEAR = rf"(?:{MONTH_NUMBER}[./-]|{MONTH_NAME}{NAME_SEPARATOR}){YEAR}(?!\d)"
EARLY_YEAR = r"(?:19\d|20[01])\d"
EARLY_DATE = rf"(?:(?={EARLY_YEAR}){DATE}|{DATE}(?<={EARLY_YEAR}))"

LABELLED_BIRTH_DATE = compile_pattern(BIRTH_DATE_LABEL, LINK, f"(?:{DATE}|{MONTH_AND_YEAR})")
# Any words can stand between the label and a date that is too early to be that of the patient's care.
EARLY_DATE_NEAR_LABEL = compile_pattern(
    BIRTH_DATE_LABEL, LABEL_END, r"[^.,;\n]{1,40}?", WORD_START, EARLY_DATE
)
DATE_AFTER_BIRTH_VERB = compile_pattern(BIRTH_VERB, BIRTH_CIRCUMSTANCE, LINK, DATE)
DATE_BEFORE_LABEL = compile_pattern(r"(?=\d)", DATE, rf" ?(?:\({BIRTH_DATE_LABEL}\.?\)|出生|生まれ|г\. ?р\.)")
AMBIGUOUSLY_LABELLED_DATE = compile_pattern(AMBIGUOUS_LABEL, LINK, EARLY_DATE)
