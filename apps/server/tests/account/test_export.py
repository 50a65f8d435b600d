import json
from io import BytesIO
from pathlib import Path
from uuid import uuid4
from zipfile import ZipFile

import pytest

from sutura.account.export_archive import BATCH_SIZE
from sutura.support.models import SupportTicket, TicketReply
from sutura.users.models import User
from tests.helpers.account_data import MARKER
from tests.helpers.audit import list_audit_actions
from tests.helpers.chat import create_conversation, delete_message, send_message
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


async def test_archive_of_a_new_user_holds_only_their_account(client, factory, filled_user):
    [ticket] = await factory.list_rows(SupportTicket)
    await factory.insert_rows(
        TicketReply(client_id=uuid4(), ticket_id=ticket.id, author_role="staff", text=MARKER)
    )

    archive = await download_archive(client, await factory.create_user())

    records_by_table = {Path(name).stem: json.loads(archive.read(name)) for name in archive.namelist()}
    record_counts = {table_name: len(records) for table_name, records in records_by_table.items() if records}
    assert record_counts == {"accounts": 1, "users": 1, "auth_sessions": 1}


async def test_archive_omits_unattached_uploads(client, factory, colleague):
    await factory.upload_media(colleague)

    archive = await download_archive(client, colleague)

    assert [name for name in archive.namelist() if name.startswith("files/")] == []


async def test_export_is_audited(client, factory, colleague):
    await download_archive(client, colleague)

    assert await list_audit_actions(factory, colleague) == ["data_exported"]


async def test_archive_holds_a_deleted_message_without_its_text(client, factory, colleague):
    conversation = await create_conversation(client, colleague, await factory.create_user())
    await delete_message(client, colleague, await send_message(client, colleague, conversation))

    [message] = read_records(await download_archive(client, colleague), "messages")

    assert message["text"] is None
