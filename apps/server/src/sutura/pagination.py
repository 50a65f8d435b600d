from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from sutura.errors import ErrorCode, InvalidInputError
from sutura.schemas import STORABLE_TEXT_PATTERN, ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]

# A cursor comes from the client, so its values must also fit the PostgreSQL column.
STORABLE_TYPES: dict[object, Any] = {
    str: Annotated[str, Field(pattern=STORABLE_TEXT_PATTERN)],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
}


@cache
def get_value_adapter(value_type: object) -> TypeAdapter[Any]:
    return TypeAdapter(STORABLE_TYPES.get(value_type, value_type))


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> list[Any]:
    value_types: list[Any] = [column.type.python_type for column in sort_columns]
    try:
        return [
            get_value_adapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, from_json(urlsafe_b64decode(cursor)), strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, "cursor must be the nextCursor of a page of the same list"
        ) from error


def build_page(
    rows: Sequence[Sequence[Any]], *, limit: int, sort_column_count: int, build_item: Callable[..., ItemT]
) -> Page[ItemT]:
    """Build a page from up to limit + 1 rows. Each row holds build_item's arguments, then its sort values."""
    return Page(
        items=[build_item(*row[:-sort_column_count]) for row in rows[:limit]],
        next_cursor=encode_cursor(rows[limit - 1][-sort_column_count:]) if len(rows) > limit else None,
    )


async def fetch_page(
    db_session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page_request: PageRequest,
    *,
    sort_columns: Sequence[SortColumn],
    build_item: Callable[..., ItemT],
    is_descending: bool = True,
) -> Page[ItemT]:
    """Fetch one keyset page. sort_columns must be non-null and unique together.

    build_item receives the entities and columns that statement selects as positional arguments.
    """
    if page_request.cursor:
        values = decode_cursor(page_request.cursor, sort_columns)
        sort_key = tuple_(*sort_columns)
        cursor_key = tuple_(*map(literal, values, [column.type for column in sort_columns]))
        statement = statement.where(sort_key < cursor_key if is_descending else sort_key > cursor_key)
    result = await db_session.execute(
        statement.add_columns(*sort_columns)
        .order_by(*(column.desc() if is_descending else column.asc() for column in sort_columns))
        .limit(page_request.limit + 1)
    )
    return build_page(
        result.all(), limit=page_request.limit, sort_column_count=len(sort_columns), build_item=build_item
    )
