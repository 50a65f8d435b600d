from uuid import uuid4

import pytest

from sutura.users.models import User
from tests.helpers.http import build_auth_headers, get_error, get_item_values
from tests.helpers.reports import create_report, submit_report

CLINICAL_FIELDS = {"isClinical": True, "hasPatientConsent": True}


@pytest.fixture
async def author(factory):
    return await factory.create_verified_provider()


@pytest.fixture
async def supporter(factory, author):
    return await factory.create_user(following=[author])


@pytest.fixture
async def provider(factory, author):
    return await factory.create_verified_provider(following=[author])


@pytest.fixture
async def post(factory, author):
    return await factory.create_post(
        author, mediaKeys=[await factory.upload_media(author)], **CLINICAL_FIELDS
    )


@pytest.fixture
async def record_ids(factory, author, post):
    comment = await factory.create_comment(author, post)
    return {"post": post["id"], "comment": comment["id"], "media": post["media"][0]["key"]}


def send_request(client, user, method, path, **fields):
    body = {
        "POST": {"clientId": str(uuid4()), "text": "A question", **fields},
        "PATCH": {"text": "A question"},
    }.get(method)
    return client.request(method, path, json=body, headers=build_auth_headers(user))


@pytest.mark.parametrize("path", ["/feed", "/{collection}/{target_id}/posts"])
@pytest.mark.parametrize("collection", ["users", "groups", "organizations"])
async def test_list_shows_clinical_post_only_to_verified_provider(
    client, factory, author, supporter, provider, collection, path
):
    viewers = [supporter, provider]
    targets = {
        "users": {},
        "groups": {"group": await factory.create_group(author, members=viewers)},
        "organizations": {"organization": await factory.create_organization([author], members=viewers)},
    }
    post = await factory.create_post(author, **targets[collection], **CLINICAL_FIELDS)
    url = path.format(collection=collection, target_id=post["targetId"])

    post_ids = [get_item_values(await send_request(client, viewer, "GET", url), "id") for viewer in viewers]

    assert post_ids == [[], [post["id"]]]


@pytest.mark.parametrize(
    ("method", "path", "provider_status"),
    [
        ("GET", "/posts/{post}", 200),
        ("PATCH", "/posts/{post}", 403),
        ("DELETE", "/posts/{post}", 403),
        ("PUT", "/posts/{post}/like", 204),
        ("DELETE", "/posts/{post}/like", 204),
        ("GET", "/posts/{post}/comments", 200),
        ("POST", "/posts/{post}/comments", 201),
        ("DELETE", "/comments/{comment}", 403),
        ("GET", "/media/{media}", 200),
        ("GET", "/media/{media}?variant=thumbnail", 200),
    ],
)
async def test_route_returns_404_only_for_supporter(
    client, supporter, provider, record_ids, method, path, provider_status
):
    url = path.format(**record_ids)

    responses = [await send_request(client, viewer, method, url) for viewer in (supporter, provider)]

    assert [response.status_code for response in responses] == [404, provider_status]


@pytest.mark.parametrize("target_type", ["post", "comment"])
async def test_report_returns_404_for_supporter(client, supporter, record_ids, target_type):
    response = await submit_report(client, supporter, target_type, record_ids[target_type])

    assert get_error(response) == (404, "not_found")


async def test_comment_deletion_error_omits_post_id(client, supporter, record_ids):
    response = await send_request(client, supporter, "DELETE", f"/comments/{record_ids['comment']}")

    assert record_ids["post"] not in response.text


async def test_open_report_does_not_expose_file_to_supporter(client, supporter, provider, record_ids):
    await create_report(client, provider, "post", record_ids["post"])

    response = await send_request(client, supporter, "GET", f"/media/{record_ids['media']}")

    assert get_error(response) == (404, "not_found")


async def test_supporter_cannot_attach_clinical_file_to_own_post(client, supporter, record_ids):
    response = await send_request(client, supporter, "POST", "/posts", mediaKeys=[record_ids["media"]])

    assert response.json()["code"] == "media_not_attachable"


async def test_supporter_gets_no_notification(client, factory, supporter, provider, post):
    await factory.create_comment(provider, post)

    response = await send_request(client, supporter, "GET", "/notifications")

    assert get_item_values(response, "id") == []


async def test_notification_omits_excerpt_after_verification_is_lost(client, factory, author, post):
    await factory.create_comment(await factory.create_verified_provider(), post)
    await factory.update_row(User, author.id, verification="rejected")

    response = await send_request(client, author, "GET", "/notifications")

    assert get_item_values(response, "targetTitle") == [None]


@pytest.mark.parametrize("path", ["/posts/{post}", "/media/{media}"])
@pytest.mark.parametrize(
    "columns",
    [
        pytest.param({"role": "provider", "verification": "pending"}, id="pending"),
        pytest.param({"role": "provider", "verification": "rejected"}, id="rejected"),
        pytest.param({"is_staff": True}, id="staff"),
    ],
)
async def test_route_returns_404_for_other_unverified_users(client, factory, record_ids, columns, path):
    viewer = await factory.create_user(**columns)

    response = await send_request(client, viewer, "GET", path.format(**record_ids))

    assert get_error(response) == (404, "not_found")


async def test_supporter_cannot_create_clinical_post(client, supporter):
    response = await send_request(client, supporter, "POST", "/posts", **CLINICAL_FIELDS)

    assert get_error(response) == (403, "verification_required")


async def test_clinical_post_without_consent_returns_422(client, author):
    response = await send_request(client, author, "POST", "/posts", isClinical=True)

    assert get_error(response) == (422, "invalid_request")


async def test_edited_post_stays_clinical(client, author, post):
    response = await send_request(client, author, "PATCH", f"/posts/{post['id']}")

    assert response.json()["isClinical"] is True
