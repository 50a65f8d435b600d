from contextlib import suppress

from sqlalchemy import select

from sutura.context import AppContext, open_transaction
from sutura.errors import ServiceUnavailableError
from sutura.live_sessions.models import Room
from sutura.live_sessions.rooms import synchronize_room
from sutura.sweeps import Sweep


async def synchronize_rooms(context: AppContext) -> None:
    """Recover from failed media server requests and lost webhooks. It is idempotent, so it claims no rows."""
    async with open_transaction(context) as db_session:
        session_ids = (await db_session.scalars(select(Room.session_id))).all()
    # The client logs the failure. Stopping at the first one avoids a timeout for each remaining room.
    with suppress(ServiceUnavailableError):
        for session_id in session_ids:
            await synchronize_room(context, session_id)


SWEEPS = [Sweep(synchronize_rooms, interval_seconds=15)]
