import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from sutura.account.export_archive import BATCH_SIZE
from sutura.users.models import User
from tests.helpers.account_data import MARKER
from tests.helpers.http import build_auth_headers
from tests.helpers.logbooks import create_csv, post_logbook


async def download_archive(client, user):
    response = await client.get("/me/export", headers=build_auth_headers(user))
    return ZipFile(BytesIO(response.raise_for_status().content))


def read_records(archive, table_name):
    return json.loads(archive.read(f"records/{table_name}.json"))


@pytest.mark.parametrize(
    ("table_name", "field"), [("posts", "text"), ("messages", "text"), ("case_logs", "notes")]
)
async def test_archive_holds_only_the_users_own_text(client, filled_user, table_name, field):
    archive = await download_archive(client, filled_user)

    assert [record[field] for record in read_records(archive, table_name)] == [MARKER]


async def test_archive_holds_each_attachment_decrypted(client, filled_user):
    archive = await download_archive(client, filled_user)

    [case] = read_records(archive, "case_logs")
    assert archive.read(f"files/{case['media'][0]['key']}.pdf").startswith(b"%PDF")


async def test_archive_omits_the_password_hash(client, colleague):
    [account] = read_records(await download_archive(client, colleague), "accounts")

    assert account.keys() == {"id", "email", "terms_accepted_at"}


async def test_archive_omits_computed_columns(client, filled_user):
    [case] = read_records(await download_archive(client, filled_user), "case_logs")

    assert "lowercase_procedure" not in case


async def test_revoked_provider_still_gets_their_cases(client, factory, filled_user):
    await factory.update_row(User, filled_user.id, verification="rejected")

    assert len(read_records(await download_archive(client, filled_user), "case_logs")) == 1


@pytest.mark.parametrize("case_count", [0, BATCH_SIZE + 1])
async def test_archive_holds_every_record(client, factory, case_count):
    owner = await factory.create_verified_provider()
    rows = ["2026-01-08,Laparotomy,Primary"] * case_count
    await post_logbook(client, owner, create_csv("Date,Procedure,Role", *rows))

    archive = await download_archive(client, owner)

    assert len(read_records(archive, "case_logs")) == case_count


async def test_archive_omits_files_of_other_users(client, factory):
    author = await factory.create_user()
    await factory.create_post(author, mediaKeys=[await factory.upload_media(author)])

    archive = await download_archive(client, await factory.create_user())

    assert [name for name in archive.namelist() if name.startswith("files/")] == []
