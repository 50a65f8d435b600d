"""The values that profile pickers offer. Phones' JavaScript runtimes cannot list them."""

import unicodedata
from functools import cache
from importlib.resources import files
from zoneinfo import available_timezones

from babel import Locale

from sutura.reference.schemas import OptionResponse

ENGLISH = Locale("en")

# Territories of the CLDR that are not countries.
NON_COUNTRY_CODES = {"EU", "EZ", "QO", "UN", "XA", "XB", "ZZ"}

COUNTRY_NAMES: dict[str, str] = {
    code: name
    for code, name in ENGLISH.territories.items()
    if code.isalpha() and code not in NON_COUNTRY_CODES
}

# ISO 639-1, and two widely spoken languages that it lacks: Filipino and Cantonese.
LANGUAGE_NAMES: dict[str, str] = {
    code: name for code, name in ENGLISH.languages.items() if len(code) == 2 or code in {"fil", "yue"}
}

# Includes legacy names such as Asia/Calcutta, which phones still report.
TIMEZONE_NAMES = available_timezones() - {"Factory", "localtime"}

SPECIALTIES = [
    "Anaesthesia",
    "Biomedical engineering",
    "Breast surgery",
    "Cardiothoracic surgery",
    "Colorectal surgery",
    "Critical care",
    "Ear, nose and throat surgery",
    "Emergency medicine",
    "Endocrine surgery",
    "General surgery",
    "Global health",
    "Hepatobiliary surgery",
    "Midwifery",
    "Neurosurgery",
    "Obstetrics and gynaecology",
    "Ophthalmology",
    "Oral and maxillofacial surgery",
    "Orthopaedic surgery",
    "Paediatric surgery",
    "Perioperative nursing",
    "Plastic and reconstructive surgery",
    "Radiology",
    "Surgical education",
    "Surgical oncology",
    "Transplant surgery",
    "Trauma surgery",
    "Urology",
    "Vascular surgery",
    "Other",
]


def build_sorted_options(labels_by_value: dict[str, str]) -> list[OptionResponse]:
    options = [OptionResponse(value=value, label=label) for value, label in labels_by_value.items()]
    return sorted(options, key=lambda option: unicodedata.normalize("NFKD", option.label))


@cache
def list_timezone_options() -> list[OptionResponse]:
    """List UTC and the zones of the IANA zone.tab table, each labelled with its city and country."""
    labels_by_zone = {"UTC": "UTC"}
    for line in files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines():
        if not line.startswith("#"):
            country_code, _coordinates, zone_name, *_comments = line.split("\t")
            city = zone_name.rpartition("/")[2].replace("_", " ")
            labels_by_zone[zone_name] = f"{city}, {COUNTRY_NAMES[country_code]}"
    return build_sorted_options(labels_by_zone)
