import pytest

from tests.helpers.cases import create_case
from tests.helpers.logbooks import get_logbook, insert_review
from tests.helpers.queries import record_queries


async def test_overview_counts_cases_by_month_and_role(client, owner):
    await create_case(client, owner, date="2026-03-01", role="observer")
    await create_case(client, owner, date="2026-01-31", role="primary")
    await create_case(client, owner, date="2026-01-01", role="assistant")

    months = (await get_logbook(client, owner, "overview")).json()["months"]

    assert [
        (month["month"], month["primaryCount"], month["assistantCount"], month["observerCount"])
        for month in months
    ] == [("2026-01-01", 1, 1, 0), ("2026-03-01", 0, 0, 1)]


async def test_complication_rate_excludes_unrecorded_outcomes(client, owner):
    for outcome in ["complication", "uncomplicated", None]:
        await create_case(client, owner, outcome=outcome)

    totals = (await get_logbook(client, owner, "overview")).json()["totals"]

    assert (totals["complicationCount"], totals["recordedOutcomeCount"], totals["caseCount"]) == (1, 2, 3)


async def test_top_procedures_ignore_letter_case(client, owner):
    for procedure in ["Laparotomy", "skin graft", "Skin graft"]:
        await create_case(client, owner, procedure=procedure)

    overview = (await get_logbook(client, owner, "overview")).json()

    assert overview["topProcedures"] == [
        {"procedure": "Skin graft", "caseCount": 2},
        {"procedure": "Laparotomy", "caseCount": 1},
    ]


@pytest.mark.parametrize("resource", ["overview", "report"])
async def test_date_range_includes_both_ends(client, owner, resource):
    for date in ["2026-01-31", "2026-02-01", "2026-02-28", "2026-03-01"]:
        await create_case(client, owner, date=date)

    response = await get_logbook(client, owner, resource, dateFrom="2026-02-01", dateTo="2026-02-28")

    assert response.json()["totals"]["caseCount"] == 2


@pytest.mark.parametrize("resource", ["overview", "report"])
async def test_statistics_exclude_cases_that_the_user_only_reviewed(
    client, factory, owner, reviewer, resource
):
    await insert_review(factory, await create_case(client, owner), reviewer)

    response = await get_logbook(client, reviewer, resource)

    assert set(response.json()["totals"].values()) == {0}


async def test_report_splits_only_the_primary_role_by_supervision(client, owner):
    await create_case(client, owner, role="primary", supervisionLevel="independent")
    await create_case(client, owner, role="primary")
    await create_case(client, owner, role="assistant", supervisionLevel="supervisor_scrubbed")

    [row] = (await get_logbook(client, owner, "report")).json()["rows"]

    assert {field: value for field, value in row.items() if value} == {
        "procedure": "Open appendicectomy",
        "assistantCount": 1,
        "independentCount": 1,
        "unrecordedSupervisionCount": 1,
        "caseCount": 3,
    }


async def test_report_counts_sign_offs_by_reviewer(client, factory, owner, reviewer):
    for status in ["signed_off", "signed_off", "returned"]:
        await insert_review(factory, await create_case(client, owner), reviewer, status)

    [sign_offs] = (await get_logbook(client, owner, "report")).json()["signOffs"]

    assert (sign_offs["reviewer"]["displayName"], sign_offs["caseCount"]) == ("Kenji Sato", 2)


@pytest.mark.parametrize("resource", ["overview", "report"])
async def test_returned_case_does_not_count_as_signed_off(client, factory, owner, reviewer, resource):
    for status in ["signed_off", "returned"]:
        await insert_review(factory, await create_case(client, owner), reviewer, status)

    response = await get_logbook(client, owner, resource)

    assert response.json()["totals"]["signedOffCount"] == 1


async def test_report_hides_the_name_of_a_blocked_reviewer(client, factory, owner, reviewer):
    await insert_review(factory, await create_case(client, owner), reviewer)
    await factory.create_block(reviewer, owner)

    [sign_offs] = (await get_logbook(client, owner, "report")).json()["signOffs"]

    assert (sign_offs["reviewer"], sign_offs["caseCount"]) == (None, 1)


@pytest.mark.parametrize(("resource", "expected_count"), [("overview", 4), ("report", 5), ("imports", 2)])
async def test_query_count_is_constant(client, factory, owner, resource, expected_count):
    for procedure in ["Laparotomy", "Skin graft"]:
        case = await create_case(client, owner, procedure=procedure)
        await insert_review(factory, case, await factory.create_verified_provider())

    with record_queries() as statements:
        await get_logbook(client, owner, resource)

    assert len(statements) == expected_count


async def test_assisted_case_has_no_unrecorded_supervision(client, owner):
    await create_case(client, owner, role="assistant")

    assert (await get_logbook(client, owner, "report")).json()["totals"]["unrecordedSupervisionCount"] == 0
