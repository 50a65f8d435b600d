from sqlalchemy import select

from sutura.account.deletion import PURGE_DELAY
from sutura.account.purge import purge_account
from sutura.clock import get_current_time
from sutura.context import AppContext, open_transaction
from sutura.sweeps import Sweep
from sutura.users.models import User


async def purge_deleted_accounts(context: AppContext) -> None:
    async with open_transaction(context) as db_session:
        user_ids = await db_session.scalars(
            select(User.id).where(User.deletion_requested_at <= get_current_time() - PURGE_DELAY)
        )
    for user_id in user_ids:
        async with open_transaction(context) as db_session:
            await purge_account(db_session, user_id)


SWEEPS = [Sweep(purge_deleted_accounts, interval_seconds=900)]
