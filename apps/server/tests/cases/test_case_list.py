import pytest

from tests.helpers.cases import create_case, list_cases
from tests.helpers.http import get_item_values
from tests.helpers.queries import record_queries

APPENDIX, CAESAREAN, GRAFT = "Open appendicectomy", "caesarean section", "Skin graft, 10% burn"


@pytest.fixture(autouse=True)
async def logbook(client, owner):
    await create_case(client, owner, procedure=APPENDIX, date="2026-01-07", diagnosisCode="K35.80")
    await create_case(
        client,
        owner,
        procedure=CAESAREAN,
        date="2026-03-01",
        diagnosisCode="O82",
        role="assistant",
        outcome="complication",
    )
    await create_case(client, owner, procedure=GRAFT, date="2026-02-10", role="observer", outcome=None)


async def test_list_starts_with_latest_date(client, owner):
    response = await list_cases(client, owner)

    assert get_item_values(response, "procedure") == [CAESAREAN, GRAFT, APPENDIX]


async def test_list_excludes_cases_of_other_providers(client, factory):
    response = await list_cases(client, await factory.create_verified_provider())

    assert response.json() == {"items": [], "nextCursor": None, "totalCount": 0}


@pytest.mark.parametrize(
    ("params", "expected_procedures"),
    [
        ({"q": "APPEND open"}, [APPENDIX]),
        ({"q": "k35"}, [APPENDIX]),
        ({"q": "%"}, [GRAFT]),
        ({"q": "_"}, []),
        ({"dateFrom": "2026-02-10"}, [CAESAREAN, GRAFT]),
        ({"dateTo": "2026-02-10"}, [GRAFT, APPENDIX]),
        ({"role": "assistant"}, [CAESAREAN]),
        ({"outcome": "uncomplicated"}, [APPENDIX]),
        ({"outcome": "not_recorded"}, [GRAFT]),
    ],
)
async def test_list_applies_filter(client, owner, params, expected_procedures):
    response = await list_cases(client, owner, **params)

    assert get_item_values(response, "procedure") == expected_procedures


@pytest.mark.parametrize(
    ("sort", "expected_procedures"),
    [
        ("date", [APPENDIX, GRAFT, CAESAREAN]),
        ("procedure", [CAESAREAN, APPENDIX, GRAFT]),
        ("diagnosis_code", [GRAFT, APPENDIX, CAESAREAN]),
        ("role", [CAESAREAN, GRAFT, APPENDIX]),
        ("outcome", [GRAFT, CAESAREAN, APPENDIX]),
    ],
)
async def test_sort_continues_across_pages(client, owner, sort, expected_procedures):
    params = {"sort": sort, "order": "asc", "limit": 2}

    first_page = await list_cases(client, owner, **params)
    second_page = await list_cases(client, owner, **params, cursor=first_page.json()["nextCursor"])

    procedures = get_item_values(first_page, "procedure") + get_item_values(second_page, "procedure")
    assert procedures == expected_procedures


async def test_total_count_covers_all_pages_of_filter(client, owner):
    response = await list_cases(client, owner, dateFrom="2026-02-01", limit=1)

    assert response.json()["totalCount"] == 2


async def test_search_with_nul_returns_422(client, owner):
    response = await list_cases(client, owner, q="a\x00")

    assert response.status_code == 422


async def test_list_runs_4_queries(client, owner):
    with record_queries() as statements:
        await list_cases(client, owner)

    assert len(statements) == 4
