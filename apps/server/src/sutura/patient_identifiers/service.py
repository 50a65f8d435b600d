from collections.abc import Mapping
from dataclasses import asdict

from sutura.errors import ErrorCode, ErrorDetails, InvalidInputError
from sutura.patient_identifiers.detector import find_patient_identifiers
from sutura.patient_identifiers.schemas import IdentifierMatchResponse


def require_no_identifiers(
    texts_by_field: Mapping[str, str | None], *, is_confirmed: bool, can_confirm_definite: bool = True
) -> None:
    """Refuse texts with a match that the user has not confirmed. Keys are the fields' names in JSON."""
    matches = [
        IdentifierMatchResponse(field=field, **asdict(match))
        for field, text in texts_by_field.items()
        for match in find_patient_identifiers(text or "")
        if not is_confirmed or (match.is_definite and not can_confirm_definite)
    ]
    if matches:
        raise InvalidInputError(
            ErrorCode.PATIENT_IDENTIFIER_DETECTED,
            f"fields {sorted({match.field for match in matches})} may identify a patient",
            ErrorDetails(identifier_matches=matches),
        )
