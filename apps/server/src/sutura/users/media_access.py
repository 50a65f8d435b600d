from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import has_row
from sutura.users.models import User
from sutura.users.visibility import build_user_visibility


async def can_view_user_photo(db_session: AsyncSession, viewer: User, user_id: UUID) -> bool:
    return viewer.is_staff or await has_row(db_session, User.id == user_id, build_user_visibility(viewer.id))
