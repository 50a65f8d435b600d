"""Submits through the API while the real NPPES client talks to a mock transport."""

import asyncio

import httpx
import pytest

from sutura.integrations.npi_registry import NppesRegistry, PersonName
from sutura.verification.npi import is_same_name

NPI = "1234567893"
BASIC_DATA = {"first_name": "DANIEL", "middle_name": "--", "last_name": "OKAFOR", "status": "A"}


def build_result_response(**fields):
    result = {
        "number": NPI,
        "enumeration_type": "NPI-1",
        "basic": BASIC_DATA,
        "other_names": [],
        "taxonomies": [{"desc": None, "primary": False}, {"desc": "Surgery", "primary": True}],
        **fields,
    }
    return httpx.Response(200, json={"result_count": 1, "results": [result]})


def build_error_response(error_number):
    return httpx.Response(200, json={"Errors": [{"number": error_number}]})


@pytest.fixture
def mock_registry(integrations, monkeypatch):
    def install_handler(handle_request, **options):
        registry = NppesRegistry(httpx.MockTransport(handle_request), **options)
        monkeypatch.setattr(integrations.npi_registry, "fetch_record", registry.fetch_record)

    return install_handler


REGISTRY_CASES = {
    "same name": (build_result_response(), True),
    "integer number": (build_result_response(number=int(NPI)), True),
    "former name": (
        build_result_response(basic=BASIC_DATA | {"last_name": "EZE"}, other_names=[BASIC_DATA]),
        True,
    ),
    "different name": (build_result_response(basic=BASIC_DATA | {"last_name": "EZE"}), False),
    "inactive status": (build_result_response(basic=BASIC_DATA | {"status": "D"}), False),
    "organization": (build_result_response(enumeration_type="NPI-2", basic={"status": "A"}), False),
    "no result": (httpx.Response(200, json={"result_count": 0, "results": []}), False),
    "deactivated": (build_error_response("15"), False),
    "malformed number": (build_error_response("06"), False),
    "other error": (build_error_response("04"), None),
    "HTML": (httpx.Response(200, html="<h1>Maintenance</h1>"), None),
    "unknown JSON": (httpx.Response(200, json={"message": "moved"}), None),
    "server error": (httpx.Response(503), None),
}


@pytest.mark.parametrize(("response", "expected_match"), REGISTRY_CASES.values(), ids=REGISTRY_CASES)
async def test_registry_answer_only_flags_the_request(api, mock_registry, response, expected_match):
    mock_registry(lambda _request: response)

    request = await api.create_request(npi=NPI)

    assert (request["status"], request["registryMatch"]) == ("pending", expected_match)


async def stall_request(_request):
    await asyncio.Event().wait()


def refuse_connection(_request):
    raise httpx.ConnectError("connection refused")


@pytest.mark.parametrize("handle_request", [stall_request, refuse_connection])
async def test_unanswered_lookup_leaves_the_match_null(api, mock_registry, handle_request):
    mock_registry(handle_request, timeout_seconds=0.01)

    request = await api.create_request(npi=NPI)

    assert (request["status"], request["registryMatch"]) == ("pending", None)


async def test_lookup_requests_version_2_1_by_number(api, mock_registry):
    urls = []

    def record_url(request):
        urls.append(str(request.url))
        return build_result_response()

    mock_registry(record_url)
    await api.create_request(npi=NPI)

    assert urls == [f"https://npiregistry.cms.hhs.gov/api/?version=2.1&number={NPI}"]


async def test_reviewer_sees_the_registry_record(api, mock_registry):
    mock_registry(lambda _request: build_result_response())

    review = await api.get_review(await api.create_request(npi=NPI))

    assert (review["registryName"], review["registrySpecialty"]) == ("DANIEL OKAFOR", "Surgery")


async def test_repeated_check_stores_the_answer_after_an_outage(api, mock_registry):
    mock_registry(refuse_connection)
    request = await api.create_request(npi=NPI)
    mock_registry(lambda _request: build_result_response())

    response = await api.decide_request(request, "registry-check")

    assert response.json()["flags"] == ["match"]


@pytest.mark.parametrize(
    ("legal_name", "first_name", "last_name", "expected_match"),
    [
        ("José Ángel Núñez", "JOSE", "NUNEZ", True),
        ("Dr. Siobhán O’Brien, MD", "SIOBHAN", "OBRIEN", True),
        ("Ana de la Cruz", "ANA", "DELACRUZ", True),
        ("Mary Smith-Jones", "MARY ANN", "SMITH JONES", True),
        ("Linh Do", "LINH", "DO", True),
        ("Daniel Ortiz", "JOSE", "ORTIZ", False),
        ("Ann Goldsmith", "ANN", "SMITH", False),
        ("Okafor", "--", "OKAFOR", False),
        ("?", "--", "--", False),
    ],
)
def test_name_matches_only_with_the_same_first_and_last_name(
    legal_name, first_name, last_name, expected_match
):
    assert is_same_name(legal_name, PersonName(first_name=first_name, last_name=last_name)) == expected_match
