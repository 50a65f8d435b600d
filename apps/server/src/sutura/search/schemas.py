from typing import Annotated

from fastapi import Query

from sutura.schemas import STORABLE_TEXT_PATTERN
from sutura.search.normalization import MIN_QUERY_LENGTH

SearchText = Annotated[
    str,
    Query(
        alias="q",
        max_length=200,
        pattern=STORABLE_TEXT_PATTERN,
        description=f"Prefixes of a name's words. Fewer than {MIN_QUERY_LENGTH} characters match nothing.",
    ),
]
