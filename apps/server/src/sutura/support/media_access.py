from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import has_row
from sutura.support.models import SupportTicket
from sutura.users.models import User


async def can_view_ticket_screenshot(db_session: AsyncSession, viewer: User, ticket_id: UUID) -> bool:
    return viewer.is_staff or await has_row(
        db_session, SupportTicket.id == ticket_id, SupportTicket.user_id == viewer.id
    )
