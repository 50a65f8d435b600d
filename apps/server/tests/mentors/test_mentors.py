import pytest

from sutura.clock import get_current_time
from sutura.users.models import User
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries


@pytest.fixture
async def viewer(factory):
    return await factory.create_user()


async def create_mentor(factory, display_name="Kenji Sato", **columns):
    return await factory.create_verified_provider(
        display_name=display_name, is_open_to_mentoring=True, **columns
    )


async def list_mentor_names(client, viewer, **filters):
    response = await client.get("/mentors", params=filters, headers=build_auth_headers(viewer))
    return get_item_values(response, "displayName")


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({}, ["Kenji", "Mariam", "Moussa"]),
        ({"specialty": "Urology"}, ["Kenji", "Moussa"]),
        ({"language": "fr"}, ["Mariam", "Moussa"]),
        ({"country": "JO"}, ["Mariam"]),
        ({"specialty": "Urology", "language": "fr"}, ["Moussa"]),
    ],
)
async def test_mentors_match_every_filter(client, factory, viewer, filters, expected_names):
    await create_mentor(factory, "Moussa", specialty="Urology", languages=["fr"], country="SN")
    await create_mentor(factory, "Kenji", specialty="Urology", languages=["ja"], country="JP")
    await create_mentor(factory, "Mariam", specialty="General surgery", languages=["ar", "fr"], country="JO")

    assert await list_mentor_names(client, viewer, **filters) == expected_names


@pytest.mark.parametrize(
    "columns",
    [
        {"is_open_to_mentoring": False},
        {"verification": "rejected"},
        {"is_staff": True},
        {"suspended_at": get_current_time()},
        {"deletion_requested_at": get_current_time()},
    ],
)
async def test_unavailable_provider_is_not_listed(client, factory, viewer, columns):
    mentor = await create_mentor(factory)
    await factory.update_row(User, mentor.id, **columns)

    assert await list_mentor_names(client, viewer) == []


async def test_mentor_who_blocked_the_viewer_is_not_listed(client, factory, viewer):
    await factory.create_block(await create_mentor(factory), viewer)

    assert await list_mentor_names(client, viewer) == []


async def test_mentor_is_not_listed_for_themselves(client, factory):
    assert await list_mentor_names(client, await create_mentor(factory)) == []


@pytest.mark.parametrize("filters", [{"country": "XX"}, {"language": "english"}, {"specialty": "a\x00"}])
async def test_invalid_filter_is_refused(client, viewer, filters):
    response = await client.get("/mentors", params=filters, headers=build_auth_headers(viewer))

    assert get_error(response) == (422, "invalid_request")


async def test_list_runs_2_queries(client, factory, viewer):
    for _ in range(3):
        await create_mentor(factory)

    with record_queries() as statements:
        names = await list_mentor_names(client, viewer)

    assert (len(names), len(statements)) == (3, 2)
