import asyncio
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated, Literal, Protocol

import httpx
import structlog
from pydantic import BaseModel, BeforeValidator, Field, ValidationError

NPPES_URL = "https://npiregistry.cms.hhs.gov/api/"
NPPES_API_VERSION = "2.1"
NPPES_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()


class NpiStatus(StrEnum):
    ACTIVE = auto()
    ORGANIZATION = auto()
    DEACTIVATED = auto()
    NOT_FOUND = auto()


NPI_STATUSES_BY_ERROR_NUMBER = {"15": NpiStatus.DEACTIVATED, "06": NpiStatus.NOT_FOUND}

# NPPES sends "--" for an empty name part.
NamePart = Annotated[str, BeforeValidator(lambda value: "" if value in (None, "--") else value)]


class PersonName(BaseModel):
    first_name: NamePart = ""
    middle_name: NamePart = ""
    last_name: NamePart = ""

    @property
    def full_name(self) -> str:
        return " ".join(filter(None, [self.first_name, self.middle_name, self.last_name]))


@dataclass(frozen=True)
class NpiRecord:
    status: NpiStatus
    # The current name, then former and professional ones.
    names: tuple[PersonName, ...] = ()
    specialty: str | None = None


class NpiRegistry(Protocol):
    async def fetch_record(self, npi: str) -> NpiRecord | None:
        """Return None when the registry gives no usable answer."""


class NppesBasicData(PersonName):
    status: str


class NppesTaxonomy(BaseModel):
    desc: str | None = None
    primary: bool = False


class NppesResult(BaseModel):
    enumeration_type: Literal["NPI-1", "NPI-2"]
    basic: NppesBasicData
    other_names: list[PersonName] = []
    taxonomies: list[NppesTaxonomy] = []


class NppesError(BaseModel):
    number: str


class NppesResponse(BaseModel):
    """NPPES also reports errors with HTTP 200."""

    results: list[NppesResult] | None = None
    errors: list[NppesError] = Field(default=[], alias="Errors")


def parse_nppes_result(result: NppesResult) -> NpiRecord:
    if result.enumeration_type == "NPI-2":
        return NpiRecord(NpiStatus.ORGANIZATION)
    return NpiRecord(
        NpiStatus.ACTIVE if result.basic.status == "A" else NpiStatus.DEACTIVATED,
        names=(result.basic, *result.other_names),
        specialty=next((taxonomy.desc for taxonomy in result.taxonomies if taxonomy.primary), None),
    )


def parse_nppes_response(response: NppesResponse) -> NpiRecord | None:
    for error in response.errors:
        if error.number in NPI_STATUSES_BY_ERROR_NUMBER:
            return NpiRecord(NPI_STATUSES_BY_ERROR_NUMBER[error.number])
    if response.errors or response.results is None:
        logger.warning("npi_lookup_refused", error_numbers=[error.number for error in response.errors])
        return None
    return parse_nppes_result(response.results[0]) if response.results else NpiRecord(NpiStatus.NOT_FOUND)


class NppesRegistry:
    def __init__(
        self,
        transport: httpx.AsyncBaseTransport | None = None,
        timeout_seconds: float = NPPES_TIMEOUT_SECONDS,
    ) -> None:
        self._transport = transport
        self._timeout_seconds = timeout_seconds

    async def fetch_record(self, npi: str) -> NpiRecord | None:
        try:
            # httpx's own timeout restarts with each chunk, so it does not bound a slow response.
            async with (
                asyncio.timeout(self._timeout_seconds),
                httpx.AsyncClient(transport=self._transport) as client,
            ):
                response = await client.get(NPPES_URL, params={"version": NPPES_API_VERSION, "number": npi})
            body = NppesResponse.model_validate_json(response.raise_for_status().content)
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            logger.warning("npi_lookup_failed", exception_type=type(error).__name__)
            return None
        return parse_nppes_response(body)
