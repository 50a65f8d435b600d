"""Each change of a conversation takes a timestamp under its row lock, so timestamps follow commit order.

A client that has fetched everything up to a timestamp therefore misses nothing by asking for later ones.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, bindparam, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.chat.models import Conversation
from sutura.clock import get_current_time

NEXT_TIMESTAMP = func.greatest(
    bindparam("current_time", type_=DateTime(timezone=True)),
    Conversation.updated_at + timedelta(milliseconds=1),
)


def get_millisecond_time() -> datetime:
    current_time = get_current_time()
    return current_time.replace(microsecond=current_time.microsecond // 1000 * 1000)


async def allocate_timestamp(db_session: AsyncSession, conversation_id: UUID) -> datetime:
    result = await db_session.execute(
        update(Conversation)
        .where(Conversation.id == conversation_id)
        .values(updated_at=NEXT_TIMESTAMP)
        .returning(Conversation.updated_at),
        {"current_time": get_millisecond_time()},
    )
    return result.scalar_one()
