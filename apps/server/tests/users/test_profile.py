import pytest

from sutura.clock import get_current_time
from sutura.users.models import User
from tests.helpers.files import create_pdf
from tests.helpers.http import build_auth_headers, get_error


@pytest.fixture
async def user(factory):
    return await factory.create_user(headline="District surgeon")


async def update_profile(client, user, **fields):
    return await client.patch("/me", json=fields, headers=build_auth_headers(user))


async def test_update_keeps_the_fields_that_are_absent(client, user):
    response = await update_profile(client, user, bio="Zomba Central Hospital")

    assert response.json()["headline"] == "District surgeon"


@pytest.mark.parametrize("timezone", ["Asia/Calcutta", "Asia/Kolkata", "Europe/Kyiv", "UTC"])
async def test_timezone_is_accepted(client, user, timezone):
    assert (await update_profile(client, user, timezone=timezone)).json()["timezone"] == timezone


@pytest.mark.parametrize(
    ("field", "value"),
    [("timezone", "Mars/Olympus"), ("country", "ZZ"), ("displayName", " "), ("theme", "sepia")],
)
async def test_invalid_field_is_named_in_the_error(client, user, field, value):
    response = await update_profile(client, user, **{field: value})

    assert [error["field"] for error in response.json()["details"]["fieldErrors"]] == [field]


async def test_user_cannot_raise_their_own_privileges(client, user):
    profile = (
        await update_profile(client, user, role="provider", verification="verified", isStaff=True)
    ).json()

    assert (profile["verification"], profile["isStaff"]) == ("none", False)


async def test_verified_provider_cannot_become_a_supporter(client, factory):
    response = await update_profile(client, await factory.create_verified_provider(), role="supporter")

    assert get_error(response) == (409, "conflict")


async def test_unverified_user_cannot_offer_mentoring(client, user):
    response = await update_profile(client, user, isOpenToMentoring=True)

    assert get_error(response) == (403, "verification_required")


async def test_profile_of_another_user_has_no_email(client, factory, user):
    response = await client.get(f"/users/{user.id}", headers=build_auth_headers(await factory.create_user()))

    assert user.account.email not in response.raise_for_status().text


async def test_photo_url_serves_the_photo_to_other_users(client, factory, user):
    profile = (await update_profile(client, user, photoKey=await factory.upload_media(user))).json()

    response = await client.get(
        client.base_url.join(profile["photoUrl"]), headers=build_auth_headers(await factory.create_user())
    )

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_photo_is_not_served_to_a_blocked_user(client, factory, user):
    key = await factory.upload_media(user)
    (await update_profile(client, user, photoKey=key)).raise_for_status()
    viewer = await factory.create_user()
    await factory.create_block(user, viewer)

    assert (await client.get(f"/media/{key}", headers=build_auth_headers(viewer))).status_code == 404


async def test_removed_photo_is_no_longer_served(client, factory, user):
    key = await factory.upload_media(user)
    await update_profile(client, user, photoKey=key)

    await update_profile(client, user, photoKey=None)

    assert (await client.get(f"/media/{key}", headers=build_auth_headers(user))).status_code == 404


async def test_pdf_cannot_be_a_photo(client, factory, user):
    response = await update_profile(client, user, photoKey=await factory.upload_media(user, create_pdf()))

    assert get_error(response) == (422, "media_not_attachable")


async def test_staff_can_load_the_photo_of_a_suspended_user(client, factory, user):
    key = await factory.upload_media(user)
    await update_profile(client, user, photoKey=key)
    await factory.update_row(User, user.id, suspended_at=get_current_time())

    response = await client.get(
        f"/media/{key}", headers=build_auth_headers(await factory.create_staff_user())
    )

    assert response.status_code == 200


async def test_update_without_a_photo_key_keeps_the_photo(client, factory, user):
    profile = (await update_profile(client, user, photoKey=await factory.upload_media(user))).json()

    response = await update_profile(client, user, bio="Zomba Central Hospital")

    assert response.json()["photoUrl"] == profile["photoUrl"]


async def test_provider_without_a_request_can_become_a_supporter(client, factory):
    provider = await factory.create_user(role="provider")

    assert (await update_profile(client, provider, role="supporter")).json()["role"] == "supporter"


async def test_update_can_repeat_the_current_photo_key(client, factory, user):
    key = await factory.upload_media(user)
    await update_profile(client, user, photoKey=key)

    assert (await update_profile(client, user, photoKey=key)).status_code == 200
