import csv
import io

import chardet
from clevercsv.detect import Detector

from sutura.logbooks.spreadsheets.formulas import unescape_formula
from sutura.logbooks.spreadsheets.sheets import MAX_COLUMN_COUNT, Sheet, collect_rows, run_reader

DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 16_000


def read_csv(content: bytes) -> list[Sheet]:
    encoding = chardet.detect(content, max_bytes=len(content), prefer_superset=True)["encoding"]
    if encoding is None:
        raise ValueError("content must be text")
    text = content.decode(encoding)
    dialect = Detector().detect(text[:DIALECT_SAMPLE_LENGTH], delimiters=DELIMITERS)
    # Without strict, an unclosed quote silently turns every later row into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=(dialect.delimiter if dialect else None) or ",",
        skipinitialspace=True,
        strict=True,
    )
    return [Sheet("", collect_rows(map(unescape_formula, cells[:MAX_COLUMN_COUNT]) for cells in reader))]


if __name__ == "__main__":
    run_reader(read_csv)
