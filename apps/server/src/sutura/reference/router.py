from fastapi import APIRouter

from sutura.reference import options
from sutura.reference.schemas import OptionResponse

router = APIRouter(prefix="/reference", tags=["reference"])


@router.get("/countries")
async def list_countries() -> list[OptionResponse]:
    return options.build_sorted_options(options.COUNTRY_NAMES)


@router.get("/languages")
async def list_languages() -> list[OptionResponse]:
    return options.build_sorted_options(options.LANGUAGE_NAMES)


@router.get("/specialties")
async def list_specialties() -> list[OptionResponse]:
    return [OptionResponse(value=specialty, label=specialty) for specialty in options.SPECIALTIES]


@router.get("/timezones")
async def list_timezones() -> list[OptionResponse]:
    return options.list_timezone_options()
