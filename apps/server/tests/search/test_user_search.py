import pytest

from sutura.clock import get_current_time
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries


@pytest.fixture
async def viewer(factory):
    return await factory.create_user(display_name="Amara Phiri")


async def search_users(client, viewer, query, **parameters):
    return await client.get(
        "/search/users", params={"q": query, **parameters}, headers=build_auth_headers(viewer)
    )


async def list_matching_names(client, viewer, query, **parameters):
    return get_item_values(await search_users(client, viewer, query, **parameters), "displayName")


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("mul", "Anna Müller"),
        ("MÜL", "Anna Muller"),
        ("luk", "Łukasz Nowak"),
        ("sor", "Søren Holm"),
        ("yil", "Yusuf Yılmaz"),
        ("nguyen duc", "Nguyễn Đức"),
        ("o'b", "Siobhán O'Brien"),
        ("o’b", "Siobhán O'Brien"),
        ("obri", "Siobhán O’Brien"),
        ("brien", "Siobhán O'Brien"),
        ("villa", "María Fernández-Villaverde"),
        ("jean-pi", "Jean Pierre"),
        ("sato k", "Kenji Sato"),
        ("小明", "王小明"),
        ("민준", "김민준"),
        ("حسن", "أحمد الحسن"),
        ("احمد", "أحمد الحسن"),
        ("ков", "Олена Коваленко"),
        ("शर्", "प्रिया शर्मा"),
        ("a_", "A_Team Nurse"),
    ],
)
async def test_search_matches_a_word_prefix(client, factory, viewer, query, name):
    await factory.create_user(display_name=name)

    assert await list_matching_names(client, viewer, query) == [name]


@pytest.mark.parametrize("query", ["%%", "a%", "a_", "a:* &", "\\\\", "''"])
async def test_search_treats_operators_as_text(client, viewer, query):
    assert await list_matching_names(client, viewer, query) == []


@pytest.mark.parametrize("query", ["", "a", " a ", "a\N{COMBINING ACUTE ACCENT}"])
async def test_search_needs_2_characters(client, viewer, query):
    assert await list_matching_names(client, viewer, query) == []


@pytest.mark.parametrize("query", ["mara", "amara sato"])
async def test_each_query_word_must_start_a_word_of_the_name(client, viewer, query):
    assert await list_matching_names(client, viewer, query) == []


@pytest.mark.parametrize("query", ["am\x00", "a" * 201])
async def test_search_refuses_an_invalid_query(client, viewer, query):
    assert get_error(await search_users(client, viewer, query)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "columns",
    [{"is_staff": True}, {"suspended_at": get_current_time()}, {"deletion_requested_at": get_current_time()}],
)
async def test_search_excludes_unlisted_accounts(client, factory, viewer, columns):
    await factory.create_user(display_name="Kenji Sato", **columns)

    assert await list_matching_names(client, viewer, "kenji") == []


async def test_block_hides_both_users_from_each_other(client, factory, viewer):
    blocked_user = await factory.create_user(display_name="Kenji Sato")
    await factory.create_block(viewer, blocked_user)

    assert await list_matching_names(client, viewer, "kenji") == []
    assert await list_matching_names(client, blocked_user, "amara") == []


async def test_search_can_be_limited_to_verified_providers(client, factory, viewer):
    await factory.create_verified_provider(display_name="Amadou Diallo")

    assert await list_matching_names(client, viewer, "ama", isVerifiedOnly=True) == ["Amadou Diallo"]


@pytest.mark.parametrize(("query", "expected_names"), [("banda", ["Amara Banda"]), ("phiri", [])])
async def test_rename_updates_the_search_index(client, viewer, query, expected_names):
    await client.patch("/me", json={"displayName": "Amara Banda"}, headers=build_auth_headers(viewer))

    assert await list_matching_names(client, viewer, query) == expected_names


async def test_name_with_two_matching_words_appears_on_one_page(client, factory, viewer):
    for name in ["Maria Martin", "Mark Evans", "Mary Zulu"]:
        await factory.create_user(display_name=name)

    first_page = await search_users(client, viewer, "mar", limit=2)
    remaining_names = await list_matching_names(client, viewer, "mar", cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, "displayName") == ["Maria Martin", "Mark Evans"]
    assert remaining_names == ["Mary Zulu"]


async def test_search_runs_2_queries(client, factory, viewer):
    await factory.create_user(display_name="Amadou Diallo")

    with record_queries() as statements:
        names = await list_matching_names(client, viewer, "ama")

    assert (len(names), len(statements)) == (2, 2)
