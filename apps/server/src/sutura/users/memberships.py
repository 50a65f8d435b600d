from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.groups.succession import leave_all_groups, transfer_owned_groups
from sutura.organizations.memberships import leave_all_organizations


async def remove_memberships(db_session: AsyncSession, user_id: UUID) -> None:
    """Transfer the user's groups, and delete every membership. A cascade would leave member_count wrong."""
    await transfer_owned_groups(db_session, user_id)
    await leave_all_groups(db_session, user_id)
    await leave_all_organizations(db_session, user_id)
