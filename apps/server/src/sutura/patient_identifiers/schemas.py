from pydantic import Field

from sutura.patient_identifiers.detector import IdentifierKind
from sutura.schemas import ApiModel


class IdentifierCheckedRequest(ApiModel):
    confirm_no_identifiers: bool = Field(
        default=False, description="The user confirmed that the matched text identifies no patient."
    )


class IdentifierMatchResponse(ApiModel):
    """start and end count code points in the field's text, without its leading and trailing whitespace."""

    field: str
    kind: IdentifierKind
    start: int
    end: int
    is_definite: bool
