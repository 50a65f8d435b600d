"""A leading apostrophe makes a spreadsheet treat a CSV cell as text instead of a formula."""

import re

# Text that already starts with apostrophes gets one more, so that unescaping is exact.
FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_PATTERN.match(text) else text
