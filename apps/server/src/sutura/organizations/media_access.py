from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.users.models import User


async def can_view_organization_logo(db_session: AsyncSession, viewer: User, organization_id: UUID) -> bool:
    """Every signed-in user can see every organization."""
    return True
