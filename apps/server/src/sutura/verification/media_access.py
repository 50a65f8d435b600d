from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.users.models import User


async def can_view_licence_document(db_session: AsyncSession, viewer: User, record_id: UUID) -> bool:
    return False
