from typing import Any

from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from sutura.media.schemas import MediaRef


class MediaRefList(TypeDecorator[list[MediaRef]]):
    """A record's own copy of its MediaRefs. They are immutable, so lists need no join to media_files."""

    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: list[MediaRef] | None, dialect: Dialect) -> list[dict[str, Any]]:
        return [media_ref.model_dump(mode="json") for media_ref in value or []]

    def process_result_value(self, value: list[dict[str, Any]] | None, dialect: Dialect) -> list[MediaRef]:
        return [MediaRef.model_validate(item) for item in value or []]
