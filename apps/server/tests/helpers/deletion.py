from sutura.account.tasks import purge_deleted_accounts
from sutura.media.tasks import purge_media_files
from tests.helpers.clock import advance_clock
from tests.helpers.factory import PASSWORD


async def request_deletion(client, user, password=PASSWORD):
    return await client.post("/account/deletion", json={"email": user.account.email, "password": password})


async def delete_and_purge(factory, user, elapsed_days=7):
    (await request_deletion(factory.client, user)).raise_for_status()
    with advance_clock(days=elapsed_days):
        await purge_deleted_accounts(factory.context)
        await purge_media_files(factory.context)
