import pytest

from sutura.audit.models import AuditEvent
from tests.helpers.files import create_pdf
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.queries import record_queries


@pytest.fixture
async def staff_user(client, factory):
    """The client sends this user's token by default."""
    user = await factory.create_staff_user()
    client.headers.update(build_auth_headers(user))
    return user


@pytest.fixture
async def logo_key(factory, staff_user):
    return await factory.upload_media(staff_user)


@pytest.fixture
async def organization_path(client, logo_key):
    body = {"name": "Lakeside Hospital", "type": "hospital", "logoKey": logo_key}
    response = await client.post("/staff/organizations", json=body)
    return f"/organizations/{response.raise_for_status().json()['id']}"


@pytest.fixture
async def admin(client, factory, organization_path):
    provider = await factory.create_verified_provider()
    await client.put(f"/staff{organization_path}/admins/{provider.id}")
    return provider


@pytest.mark.usefixtures("organization_path")
async def test_any_member_can_load_the_logo(client, factory, logo_key):
    response = await client.get(f"/media/{logo_key}", headers=build_auth_headers(await factory.create_user()))

    assert response.status_code == 200


async def test_edit_without_a_logo_key_keeps_the_logo(client, organization_path, logo_key):
    response = await client.patch(f"/staff{organization_path}", json={"type": "university"})

    assert (response.json()["type"], response.json()["logoUrl"]) == (
        "university",
        f"/api/v1/media/{logo_key}",
    )


async def test_removed_logo_is_no_longer_served(client, organization_path, logo_key):
    await client.patch(f"/staff{organization_path}", json={"logoKey": None})

    assert get_error(await client.get(f"/media/{logo_key}")) == (404, "not_found")


async def test_pdf_cannot_be_a_logo(client, factory, staff_user, organization_path):
    pdf_key = await factory.upload_media(staff_user, create_pdf())

    response = await client.patch(f"/staff{organization_path}", json={"logoKey": pdf_key})

    assert get_error(response) == (422, "media_not_attachable")


@pytest.mark.parametrize(("query", "expected_names"), [("hopi", ["Hôpital du Lac"]), ("lakeside", [])])
async def test_rename_updates_the_search_index(client, organization_path, query, expected_names):
    await client.patch(f"/staff{organization_path}", json={"name": "Hôpital du Lac"})

    response = await client.get("/staff/organizations", params={"q": query})

    assert get_item_values(response, "name") == expected_names


async def test_added_admin_can_publish(client, admin, organization_path):
    response = await client.get(organization_path, headers=build_auth_headers(admin))

    assert response.json()["canPublish"] is True


async def test_list_has_only_the_organizations_own_admins(client, factory, admin, organization_path):
    await factory.create_organization(admins=[await factory.create_verified_provider()])

    response = await client.get(f"/staff{organization_path}/admins")

    assert [user["id"] for user in response.json()] == [str(admin.id)]


async def test_unverified_user_cannot_be_an_admin(client, factory, organization_path):
    supporter = await factory.create_user()

    response = await client.put(f"/staff{organization_path}/admins/{supporter.id}")

    assert get_error(response) == (422, "user_not_verified")


async def test_removed_admin_stays_a_member(client, admin, organization_path):
    await client.delete(f"/staff{organization_path}/admins/{admin.id}")

    organization = (await client.get(organization_path)).json()
    assert (organization["adminIds"], organization["memberCount"]) == ([], 1)


async def test_each_change_is_audited_once(client, factory, staff_user, admin, organization_path):
    await client.patch(f"/staff{organization_path}", json={"description": "A teaching hospital"})
    for method in ["PUT", "DELETE", "DELETE"]:
        await client.request(method, f"/staff{organization_path}/admins/{admin.id}")

    events = await factory.list_rows(AuditEvent, AuditEvent.actor_id == staff_user.id)

    assert sorted(event.action for event in events) == [
        "organization_admin_added",
        "organization_admin_removed",
        "organization_created",
        "organization_updated",
    ]


@pytest.mark.usefixtures("admin")
async def test_list_runs_2_queries(client, factory):
    await factory.create_organization()

    with record_queries() as statements:
        response = await client.get("/staff/organizations")

    assert (len(response.json()["items"]), len(statements)) == (2, 2)


async def test_new_organization_is_found_by_its_name(client, factory, organization_path):
    await factory.create_organization(name="Royal College")

    response = await client.get("/staff/organizations", params={"q": "lakes"})

    assert get_item_values(response, "name") == ["Lakeside Hospital"]


async def test_admin_list_omits_members(client, factory, organization_path, admin):
    member_headers = build_auth_headers(await factory.create_user())
    await client.put(f"{organization_path}/membership", headers=member_headers)

    response = await client.get(f"/staff{organization_path}/admins")

    assert [user["id"] for user in response.json()] == [str(admin.id)]


async def test_removing_an_admin_who_has_left_succeeds(client, organization_path, admin):
    await client.delete(f"{organization_path}/membership", headers=build_auth_headers(admin))

    assert (await client.delete(f"/staff{organization_path}/admins/{admin.id}")).status_code == 204
