from tests.helpers.cases import create_case
from tests.helpers.http import build_auth_headers
from tests.helpers.logbooks import create_csv, post_logbook

LOGBOOK = create_csv("Date,Procedure,Role", "2020-01-09,Skin graft,Observer")


async def get_last_role(client, owner):
    return (await client.get("/case-suggestions", headers=build_auth_headers(owner))).json()["lastRole"]


async def test_import_keeps_last_role_of_logged_case(client, owner):
    await create_case(client, owner, role="primary")

    await post_logbook(client, owner, LOGBOOK)

    assert await get_last_role(client, owner) == "primary"


async def test_last_role_comes_from_import_without_logged_case(client, owner):
    await post_logbook(client, owner, LOGBOOK)

    assert await get_last_role(client, owner) == "observer"
