import asyncio

import pytest

from dev.prepare import run_diagnosis_code_loader
from sutura.cases.commands import store_diagnosis_codes
from tests.helpers.http import build_auth_headers

DESCRIPTIONS_BY_CODE = {
    "C15": "Malignant neoplasm of esophagus",
    "E04.9": "Nontoxic goiter, unspecified",
    "K35": "Acute appendicitis",
    "K35.2": "Acute appendicitis with generalized peritonitis",
    "K50": "Crohn's disease [regional enteritis]",
    "K64.9": "Unspecified hemorrhoids",
    "N44.0": "Torsion of testis",
    "O66.9": "Obstructed labor, unspecified",
    "S92.4": "Fracture of great toe",
}


@pytest.fixture(autouse=True)
async def diagnosis_codes(client, settings):
    await store_diagnosis_codes(settings, DESCRIPTIONS_BY_CODE)


async def search_codes(client, user, query):
    response = await client.get("/diagnosis-codes", params={"q": query}, headers=build_auth_headers(user))
    return [item["code"] for item in response.raise_for_status().json()]


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ("k3", ["K35", "K35.2"]),
        ("K352", ["K35.2"]),
        ("append acu", ["K35", "K35.2"]),
        ("haemorrhoids", ["K64.9"]),
        ("hemorr", ["K64.9"]),
        ("obstructed labour", ["O66.9"]),
        ("goitre", ["E04.9"]),
        ("generalised", ["K35.2"]),
        ("oesophagus cancer", ["C15"]),
        ("Crohn’s", ["K50"]),
        ("toe", ["S92.4"]),
        ("%_", []),
    ],
)
async def test_search_finds_expected_codes(client, owner, query, expected_codes):
    assert await search_codes(client, owner, query) == expected_codes


async def test_command_replaces_loaded_codes_with_classification(client, settings, owner):
    await asyncio.to_thread(run_diagnosis_code_loader, settings)

    assert (await search_codes(client, owner, "breast cancer"))[0] == "C50"
