from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.chat.models import Message
from sutura.chat.visibility import build_message_visibility
from sutura.database import has_row
from sutura.users.models import User


async def can_view_message_media(db_session: AsyncSession, viewer: User, message_id: UUID) -> bool:
    return await has_row(db_session, Message.id == message_id, build_message_visibility(viewer.id))
