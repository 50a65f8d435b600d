from uuid import UUID, uuid4

import pytest

from sutura.errors import ServiceUnavailableError
from sutura.media.files import read_media_content
from sutura.media.models import MediaFile
from sutura.media.tasks import purge_media_files
from tests.helpers.clock import advance_clock
from tests.helpers.http import build_auth_headers, get_error


@pytest.fixture
async def uploader(factory):
    return await factory.create_user()


@pytest.fixture
async def key(factory, uploader):
    return await factory.upload_media(uploader)


async def attach_to_post(client, user, key):
    body = {"clientId": str(uuid4()), "text": "A photo", "mediaKeys": [key]}
    return await client.post("/posts", json=body, headers=build_auth_headers(user))


async def test_unattached_upload_is_hidden_from_other_users(client, factory, key):
    response = await client.get(f"/media/{key}", headers=build_auth_headers(await factory.create_user()))

    assert response.status_code == 404


async def test_file_of_a_visible_post_is_served(client, factory, uploader, key):
    await attach_to_post(client, uploader, key)

    response = await client.get(f"/media/{key}", headers=build_auth_headers(await factory.create_user()))

    assert response.status_code == 200


async def test_only_the_uploader_can_attach_a_file(client, factory, key):
    response = await attach_to_post(client, await factory.create_user(), key)

    assert get_error(response) == (422, "media_not_attachable")


async def test_file_can_be_attached_only_once(client, uploader, key):
    await attach_to_post(client, uploader, key)

    assert get_error(await attach_to_post(client, uploader, key)) == (422, "media_not_attachable")


async def test_file_of_a_deleted_post_is_no_longer_served(client, factory, uploader, key):
    post = await factory.create_post(uploader, mediaKeys=[key])

    await client.delete(f"/posts/{post['id']}", headers=build_auth_headers(uploader))

    assert (await client.get(f"/media/{key}", headers=build_auth_headers(uploader))).status_code == 404


async def test_purge_deletes_the_stored_file_of_a_deleted_post(client, context, factory, uploader, key):
    post = await factory.create_post(uploader, mediaKeys=[key])
    await client.delete(f"/posts/{post['id']}", headers=build_auth_headers(uploader))

    await purge_media_files(context)

    with pytest.raises(ServiceUnavailableError):
        await read_media_content(context, UUID(key), "original")


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
async def test_unattached_upload_is_purged_after_24_hours(context, factory, key, age_hours, expected_count):
    with advance_clock(hours=age_hours):
        await purge_media_files(context)

    assert len(await factory.list_rows(MediaFile)) == expected_count


async def test_purge_keeps_an_attached_file(client, context, factory, uploader, key):
    await attach_to_post(client, uploader, key)

    with advance_clock(days=30):
        await purge_media_files(context)

    assert len(await factory.list_rows(MediaFile)) == 1


async def test_expired_upload_cannot_be_attached(client, uploader, key):
    with advance_clock(hours=25):
        response = await attach_to_post(client, uploader, key)

    assert get_error(response) == (422, "media_not_attachable")


async def test_file_of_a_deleted_post_cannot_be_attached_again(client, factory, uploader, key):
    post = await factory.create_post(uploader, mediaKeys=[key])
    await client.delete(f"/posts/{post['id']}", headers=build_auth_headers(uploader))

    assert get_error(await attach_to_post(client, uploader, key)) == (422, "media_not_attachable")
