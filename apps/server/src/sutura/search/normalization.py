"""Turns names into tokens and queries into prefixes. A name matches when each prefix starts a token."""

import re
import unicodedata
from itertools import groupby

MIN_QUERY_LENGTH = 2
MAX_TOKEN_LENGTH = 40
ARABIC_ARTICLE = "ال"
APOSTROPHE = "'"

# Letters that Unicode does not decompose, and variants that people type interchangeably.
VARIANTS_BY_REPLACEMENT = {
    "ae": "æ",
    "b": "ɓ",
    "d": "đðɖɗ",
    "e": "ɛə",
    "h": "ħ",
    "i": "ı",
    "k": "ƙ",
    "l": "ł",
    "n": "ŋ",
    "o": "øɔ",
    "oe": "œ",
    "th": "þ",
    "ا": "ٱ",
    "ك": "ک",
    "ه": "ة",
    "ي": "ىی",
    APOSTROPHE: "‘’ʻʼ`",
    "": "\N{ARABIC TATWEEL}",
}
REPLACEMENTS_BY_CODE_POINT = {
    ord(variant): replacement
    for replacement, variants in VARIANTS_BY_REPLACEMENT.items()
    for variant in variants
}

# Scripts that write names without spaces: Thai, Lao, Myanmar, Khmer, kana, Han and Hangul.
UNSPACED_LETTER = "[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af\U00020000-\U000323af]"
UNSPACED_BOUNDARY_PATTERN = re.compile(f"(?={UNSPACED_LETTER})|(?<={UNSPACED_LETTER})")


def fold_text(text: str) -> str:
    """Remove the differences of case, accent and character width."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    unaccented_text = "".join(
        character for character in decomposed_text if not unicodedata.combining(character)
    )
    # NFC restores the Hangul syllables that NFKD split into letters.
    return unicodedata.normalize("NFC", unaccented_text).translate(REPLACEMENTS_BY_CODE_POINT)


def is_word_character(character: str) -> bool:
    # The vowel signs of Indic scripts are marks, which str.isalnum and \w exclude.
    return unicodedata.category(character).startswith(("L", "M", "N"))


def split_words(text: str) -> list[str]:
    return ["".join(characters) for is_word, characters in groupby(text, is_word_character) if is_word]


def build_name_tokens(name: str) -> set[str]:
    """Return each spelling at which a search can start, such as "obrien" and "brien" for O'Brien."""
    tokens = set()
    for compound in fold_text(name).split():
        tokens.add(compound)
        words = split_words(compound)
        for index, word in enumerate(words):
            tokens.add("".join(words[index:]))
            tokens.add(word.removeprefix(ARABIC_ARTICLE))
            tokens.update(word[match.start() :] for match in UNSPACED_BOUNDARY_PATTERN.finditer(word))
    return {token[:MAX_TOKEN_LENGTH] for token in tokens if token}


def build_query_prefixes(query: str) -> list[str]:
    """Return the prefixes, longest first, or none when the query is shorter than MIN_QUERY_LENGTH.

    Punctuation only separates words, unless the query is too short without it, as "c++" is.
    """
    folded_query = fold_text(query)
    for prefixes in (split_words(folded_query.replace(APOSTROPHE, "")), folded_query.split()):
        if len("".join(prefixes)) >= MIN_QUERY_LENGTH:
            return sorted((prefix[:MAX_TOKEN_LENGTH] for prefix in prefixes), key=len, reverse=True)
    return []
