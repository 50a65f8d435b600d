from datetime import UTC, datetime

import time_machine

from tests.helpers.cases import create_case
from tests.helpers.http import build_auth_headers


async def get_suggestions(client, owner):
    return (await client.get("/case-suggestions", headers=build_auth_headers(owner))).json()


async def test_summary_uses_month_of_owner_time_zone(client, factory, settings):
    with time_machine.travel(datetime(2026, 1, 31, 20, tzinfo=UTC)):
        owner = await factory.create_verified_provider(timezone="Asia/Tokyo")
        await create_case(client, owner, date="2026-02-01")
        await create_case(client, owner, date="2026-01-31")
        await create_case(client, owner, date="2026-01-31", role="assistant")

        response = await client.get("/case-summary", headers=build_auth_headers(owner))

    assert response.json() == {
        "caseCount": 3,
        "currentMonthCount": 1,
        "primaryCount": 2,
        "dashboardUrl": settings.web_app_url,
    }


async def test_most_frequent_procedure_is_suggested_first(client, owner):
    for procedure in ["Fasciotomy", "Laparotomy", "Laparotomy"]:
        await create_case(client, owner, procedure=procedure)

    assert (await get_suggestions(client, owner))["procedures"] == ["Laparotomy", "Fasciotomy"]


async def test_each_field_suggests_its_own_non_empty_values(client, owner):
    await create_case(client, owner, supervisor="Kenji Sato")
    await create_case(client, owner, hospital="Zomba")

    suggestions = await get_suggestions(client, owner)

    assert (suggestions["supervisors"], suggestions["hospitals"]) == (["Kenji Sato"], ["Zomba"])


async def test_last_role_comes_from_case_logged_last(client, owner):
    await create_case(client, owner, date="2026-02-01", role="primary")
    await create_case(client, owner, date="2026-01-01", role="observer")

    assert (await get_suggestions(client, owner))["lastRole"] == "observer"


async def test_suggestions_exclude_cases_of_other_providers(client, factory, owner):
    await create_case(client, owner, supervisor="Kenji Sato", hospital="Zomba")

    suggestions = await get_suggestions(client, await factory.create_verified_provider())

    assert suggestions == {"procedures": [], "supervisors": [], "hospitals": [], "lastRole": None}


async def test_summary_excludes_cases_of_other_providers(client, factory, owner):
    await create_case(client, owner)
    other_provider = await factory.create_verified_provider()

    response = await client.get("/case-summary", headers=build_auth_headers(other_provider))

    assert response.json()["caseCount"] == 0
