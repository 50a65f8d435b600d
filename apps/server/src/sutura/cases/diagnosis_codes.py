"""ICD-10 suggestions. The table lacks some WHO codes, so it never validates a case's code."""

import re
from collections.abc import Mapping

from sqlalchemy import ARRAY, Text, delete, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.cases.models import DiagnosisCode

MAX_SUGGESTION_COUNT = 8
CODE_PREFIX_PATTERN = re.compile(r"([A-Z][0-9][0-9A-Z]?)\.?([0-9A-Z]*)")

# Descriptions and queries get the same replacements, so British and American spellings become equal.
SPELLING_REPLACEMENTS = {
    re.compile(r"(?<!\bt)[ao]e"): "e",  # haemorrhoids and oesophagus, but not toe
    re.compile(r"ou"): "o",  # labour
    re.compile(r"z"): "s",  # localized
    re.compile(r"leuc"): "leuk",  # leucoplakia
}

# The search terms that a description gains when it contains the key.
SYNONYMS = {
    "malignant": "cancer carcinoma",
    "neoplasm": "tumor",
    "goiter": "goitre",
    "calculus": "stones",
    "calculus of gallbladder": "gallstones cholelithiasis",
    "cholelithiasis": "gallstones",
    "intestin": "bowel",
    "hemorrhoid": "piles",
    "hemorrhage": "bleeding",
    "cesarean": "section",
}


def list_normalized_words(text: str) -> list[str]:
    text = text.lower()
    for pattern, replacement in SPELLING_REPLACEMENTS.items():
        text = pattern.sub(replacement, text)
    return re.findall(r"[^\W_]+", re.sub(r"['’]", "", text))


def build_search_text(description: str) -> str:
    synonyms = [terms for key, terms in SYNONYMS.items() if key in description.lower()]
    return "".join(f" {word}" for word in list_normalized_words(" ".join([description, *synonyms])))


async def replace_diagnosis_codes(db_session: AsyncSession, descriptions_by_code: Mapping[str, str]) -> None:
    codes, descriptions = list(descriptions_by_code), list(descriptions_by_code.values())
    search_texts = [build_search_text(description) for description in descriptions]
    # One array per column inserts all rows in a single statement.
    columns = [func.unnest(literal(values, ARRAY(Text))) for values in (codes, descriptions, search_texts)]
    await db_session.execute(delete(DiagnosisCode))
    await db_session.execute(
        insert(DiagnosisCode).from_select(["code", "description", "search_text"], select(*columns))
    )


async def search_diagnosis_codes(db_session: AsyncSession, query: str) -> list[DiagnosisCode]:
    """Match the beginning of a code, or the beginnings of a description's words in any order."""
    statement = select(DiagnosisCode).limit(MAX_SUGGESTION_COUNT)
    if code_match := CODE_PREFIX_PATTERN.fullmatch(query.upper()):
        code_prefix = ".".join(filter(None, code_match.groups()))
        statement = statement.where(DiagnosisCode.code.startswith(code_prefix))
    elif words := list_normalized_words(query):
        # The shortest description has the fewest words beyond those of the query.
        statement = statement.where(
            *(DiagnosisCode.search_text.contains(f" {word}") for word in words)
        ).order_by(func.length(DiagnosisCode.description))
    else:
        return []
    return list(await db_session.scalars(statement.order_by(DiagnosisCode.code)))
