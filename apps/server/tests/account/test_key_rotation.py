import dataclasses

import pytest
from sqlalchemy import LargeBinary

from sutura.account.export_archive import export_account
from sutura.context import open_transaction
from sutura.encrypted_columns import ENCRYPTED_COLUMNS
from sutura.encryption import Cipher
from sutura.key_rotation import reencrypt_all_data
from sutura.metadata import load_metadata

NEW_KEY = b"n" * 32


@pytest.fixture
def rotating_context(context):
    return dataclasses.replace(context, cipher=Cipher([NEW_KEY, *context.settings.encryption_keys]))


def test_every_binary_column_is_listed_as_encrypted():
    binary_columns = {
        str(column)
        for table in load_metadata().sorted_tables
        for column in table.columns
        if isinstance(column.type, LargeBinary)
    }

    assert binary_columns == {
        f"{model.__tablename__}.{column.name}" for model, column in ENCRYPTED_COLUMNS.items()
    }


async def test_all_data_is_readable_with_the_new_key_alone(context, rotating_context, filled_user):
    await reencrypt_all_data(rotating_context)

    new_context = dataclasses.replace(context, cipher=Cipher([NEW_KEY]))
    async with open_transaction(new_context) as db_session:
        chunks = await export_account(new_context, db_session, filled_user)
    assert b"%PDF" in b"".join([chunk async for chunk in chunks])


async def test_second_run_rewrites_nothing(rotating_context, filled_user):
    await reencrypt_all_data(rotating_context)

    assert await reencrypt_all_data(rotating_context) == 0
