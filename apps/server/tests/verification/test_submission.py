import asyncio

import pytest

from tests.helpers.http import get_error


async def test_status_is_none_before_any_request(api, applicant):
    assert await api.get_verification(applicant) == {"status": "none", "latestRequest": None}


async def test_submission_makes_a_supporter_a_pending_provider(api, applicant):
    await api.create_request(applicant)

    user = await api.get_user(applicant)
    assert (user["role"], user["verification"]) == ("provider", "pending")


async def test_submission_fills_only_empty_profile_fields(api, factory):
    applicant = await factory.create_user(country="MW")

    await api.create_request(applicant, country="KE", specialty="Urology")

    user = await api.get_user(applicant)
    assert (user["country"], user["specialty"]) == ("MW", "Urology")


@pytest.mark.parametrize(
    "fields",
    [
        {"licenceNumber": None},
        {"licenceNumber": "  "},
        {"legalName": ""},
        {"legalName": "a\x00"},
        {"specialty": ""},
        {"country": "XX"},
        {"npi": "123456789"},
        {"npi": "١٢٣٤٥٦٧٨٩٣"},
        {"npi": "1234567893", "country": "MW"},
    ],
)
async def test_invalid_submission_returns_422(api, applicant, fields):
    assert get_error(await api.submit_request(applicant, **fields)) == (422, "invalid_request")


@pytest.mark.parametrize("npi", ["1234567893", "1999999984", "1999999992"])
async def test_npi_with_valid_check_digit_is_accepted(api, npi):
    assert (await api.create_request(npi=npi, licenceNumber=None))["status"] == "pending"


async def test_npi_with_wrong_check_digit_returns_422(api, applicant):
    assert get_error(await api.submit_request(applicant, npi="1234567890")) == (422, "invalid_npi")


async def test_document_of_another_user_returns_422(api, factory, applicant):
    document_key = await factory.upload_media(await factory.create_user())

    response = await api.submit_request(applicant, documentKey=document_key)

    assert get_error(response) == (422, "media_not_attachable")


async def test_concurrent_submissions_create_one_request(api, applicant):
    responses = await asyncio.gather(*(api.submit_request(applicant) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_submission_of_verified_provider_returns_409(api, factory):
    response = await api.submit_request(await factory.create_verified_provider())

    assert get_error(response) == (409, "verification_already_submitted")


async def test_resubmission_becomes_the_latest_request(api, applicant):
    await api.decide_request(await api.create_request(applicant), "reject")

    request = await api.create_request(applicant)

    assert await api.get_verification(applicant) == {"status": "pending", "latestRequest": request}


async def test_status_omits_the_request_of_another_user(api, applicant):
    await api.create_request()

    assert (await api.get_verification(applicant))["latestRequest"] is None


async def test_submission_keeps_the_specialty_of_the_profile(api, factory):
    applicant = await factory.create_user(specialty="Urology")

    await api.create_request(applicant)

    assert (await api.get_user(applicant))["specialty"] == "Urology"
