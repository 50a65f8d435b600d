from sqlalchemy import delete

from sutura.auth.models import AuthSession, EmailCode
from sutura.clock import get_current_time
from sutura.context import AppContext, open_transaction
from sutura.sweeps import Sweep


async def purge_expired_credentials(context: AppContext) -> None:
    async with open_transaction(context) as db_session:
        await db_session.execute(delete(EmailCode).where(EmailCode.expires_at < get_current_time()))
        await db_session.execute(delete(AuthSession).where(AuthSession.expires_at < get_current_time()))


SWEEPS = [Sweep(purge_expired_credentials, interval_seconds=600)]
