"""Who can be made a group's manager or owner, or an organization's admin."""

from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import has_row
from sutura.errors import ErrorCode, InvalidInputError
from sutura.users.models import User
from sutura.users.visibility import IS_ACTIVE_USER, IS_VERIFIED_USER

IS_APPOINTABLE_USER = and_(IS_ACTIVE_USER, IS_VERIFIED_USER)


async def require_appointable_user(db_session: AsyncSession, user_id: UUID) -> None:
    """Staff are refused, who could otherwise read a private group by assigning it to themselves."""
    if not await has_row(db_session, User.id == user_id, IS_APPOINTABLE_USER, ~User.is_staff):
        raise InvalidInputError(
            ErrorCode.USER_NOT_VERIFIED,
            f"user {user_id} must be an active, verified Provider who is not staff",
        )
