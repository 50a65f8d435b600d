"""Request field types whose values must come from the reference lists."""

from collections.abc import Container
from typing import Annotated

from pydantic import AfterValidator, Field

from sutura.reference.options import COUNTRY_NAMES, LANGUAGE_NAMES, TIMEZONE_NAMES
from sutura.schemas import UserText


def build_membership_validator(allowed_values: Container[str], description: str) -> AfterValidator:
    def validate_value(value: str) -> str:
        if value not in allowed_values:
            raise ValueError(f"must be {description}")
        return value

    return AfterValidator(validate_value)


CountryCode = Annotated[str, build_membership_validator(COUNTRY_NAMES, "an ISO 3166-1 alpha-2 code")]
LanguageCode = Annotated[str, build_membership_validator(LANGUAGE_NAMES, "a code of /reference/languages")]
TimezoneName = Annotated[str, build_membership_validator(TIMEZONE_NAMES, "an IANA time zone name")]
Specialty = Annotated[UserText, Field(max_length=80)]
