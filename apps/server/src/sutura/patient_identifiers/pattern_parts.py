"""What the patterns share. They match folded text, and bound every repetition so that time stays linear."""

import re
import unicodedata
from functools import lru_cache

# \b would not separate a label from Chinese or Japanese text, which has no spaces.
WORD_START = r"(?<![a-z0-9])"
WORD_END = r"(?![a-z0-9])"
# A value can follow its label directly, as in MRN4471902.
LABEL_END = r"(?:(?<![a-z])|(?![a-z]))"
PUNCTUATION = r"[\W_]{0,40}+"
YEAR = r"(?:19|20)\d\d"


@lru_cache(maxsize=8192)
def fold_character(character: str) -> str:
    if character.isdecimal():
        return str(int(character))
    if unicodedata.category(character) == "Pd":
        return "-"
    parts = unicodedata.normalize("NFKD", character).lower()
    base = "".join(part for part in parts if not unicodedata.combining(part))
    return base if len(base) == 1 else character


def fold_text(text: str) -> str:
    """Remove differences of case, accent, width, dash and digit script. Every index stays the same."""
    return text.lower() if text.isascii() else "".join(map(fold_character, text))


def join_phrases(*alternatives: str) -> str:
    """Build a group of alternative patterns, in which a space stands for any short separator or none."""
    return "(?:" + fold_text("|".join(alternatives)).replace(" ", r"[\s._/-]{0,3}") + ")"


def allow_dots(abbreviations: str) -> str:
    """Let each of the |-separated abbreviations also match with dots, as in N.H.S."""
    return re.sub(r"(?<=[a-z])(?=[a-z])", r"\\.?", abbreviations)


def compile_pattern(*parts: str) -> re.Pattern[str]:
    return re.compile(WORD_START + "".join(parts))
