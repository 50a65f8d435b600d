from sutura.errors import ErrorCode, InvalidInputError
from sutura.integrations.npi_registry import NpiRecord, NpiStatus, PersonName
from sutura.search.normalization import APOSTROPHE, fold_text, split_words

# The card issuer prefix for US health applications, over which the check digit is also computed.
LUHN_PREFIX = "80840"
NAME_AFFIXES = {"dr", "prof", "jr", "sr", "iii", "md", "phd", "rn"}


def validate_check_digit(npi: str) -> None:
    digits = [int(digit) for digit in reversed(LUHN_PREFIX + npi)]
    checksum = sum(digits[::2]) + sum(sum(divmod(digit * 2, 10)) for digit in digits[1::2])
    if checksum % 10 != 0:
        raise InvalidInputError(ErrorCode.INVALID_NPI, "npi must end with its Luhn check digit")


def split_name(name: str) -> list[str]:
    """Return the words of name without case, accents, apostrophes, titles and degrees."""
    words = split_words(fold_text(name).replace(APOSTROPHE, ""))
    return [word for word in words if word not in NAME_AFFIXES]


def is_same_name(legal_name: str, registered_name: PersonName) -> bool:
    """Compare the first and last names. Spaces in a last name do not count: De la Cruz is DELACRUZ."""
    words = split_name(legal_name)
    possible_last_names = ["".join(words[index:]) for index in range(1, len(words))]
    return (
        words[:1] == split_name(registered_name.first_name)[:1]
        and "".join(split_name(registered_name.last_name)) in possible_last_names
    )


def is_registry_match(legal_name: str, record: NpiRecord) -> bool:
    return record.status == NpiStatus.ACTIVE and any(is_same_name(legal_name, name) for name in record.names)
