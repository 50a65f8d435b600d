from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL. Matching a pattern also makes Pydantic refuse lone surrogates.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"

UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=STORABLE_TEXT_PATTERN)]


class ApiModel(BaseModel):
    """Base of every request, response and event: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )
