import pytest

from sutura.audit.models import AuditEvent
from tests.helpers.http import build_auth_headers
from tests.helpers.reports import create_private_content, create_report, decide_report


@pytest.fixture(params=["post", "message"])
def target_type(request):
    return request.param


@pytest.fixture
async def media_key(factory, author):
    return await factory.upload_media(author)


@pytest.fixture
async def content(factory, author, reporter, target_type, media_key):
    fields = {"mediaKeys": [media_key]} if target_type == "post" else {"mediaKey": media_key}
    return await create_private_content(factory, target_type, author, reporter, **fields)


@pytest.fixture
async def report(client, reporter, target_type, content):
    return await create_report(client, reporter, target_type, content["id"])


async def get_download_status(client, viewer, media_key):
    response = await client.get(f"/media/{media_key}", headers=build_auth_headers(viewer))
    return response.status_code


async def test_staff_cannot_download_an_unreported_file(client, staff, content, media_key):
    assert await get_download_status(client, staff, media_key) == 404


async def test_staff_download_a_reported_file(client, staff, report, media_key):
    assert await get_download_status(client, staff, media_key) == 200


async def test_report_opens_the_file_to_no_other_member(client, factory, report, media_key):
    assert await get_download_status(client, await factory.create_user(), media_key) == 404


async def test_download_of_a_reported_file_is_audited(client, factory, staff, report, media_key):
    await get_download_status(client, staff, media_key)

    [event] = await factory.list_rows(AuditEvent)
    assert (event.action, event.actor_id) == ("report_viewed", staff.id)


async def test_staff_lose_access_to_the_file_after_the_decision(client, staff, report, media_key):
    await decide_report(client, staff, report, "dismiss")

    assert await get_download_status(client, staff, media_key) == 404


async def test_report_of_another_target_does_not_open_the_file(
    client, author, reporter, staff, content, media_key
):
    await create_report(client, reporter, "user", author.id)

    assert await get_download_status(client, staff, media_key) == 404
