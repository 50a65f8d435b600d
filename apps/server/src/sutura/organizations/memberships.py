"""Every membership change first locks the organization's row, which keeps member_count exact."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.errors import NotFoundError
from sutura.organizations.models import Organization, OrganizationMembership


async def lock_organization(db_session: AsyncSession, organization_id: UUID) -> Organization:
    organization = await db_session.get(
        Organization, organization_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if organization is None:
        raise NotFoundError("organization", organization_id)
    return organization


async def join_organization(
    db_session: AsyncSession, *, organization_id: UUID, user_id: UUID
) -> OrganizationMembership:
    organization = await lock_organization(db_session, organization_id)
    membership = await db_session.get(OrganizationMembership, (user_id, organization_id))
    if membership is None:
        membership = OrganizationMembership(organization_id=organization_id, user_id=user_id)
        db_session.add(membership)
        organization.member_count += 1
    return membership


async def leave_organization(db_session: AsyncSession, *, organization_id: UUID, user_id: UUID) -> None:
    """An admin who leaves is no longer an admin."""
    organization = await lock_organization(db_session, organization_id)
    if membership := await db_session.get(OrganizationMembership, (user_id, organization_id)):
        await db_session.delete(membership)
        organization.member_count -= 1


async def leave_all_organizations(db_session: AsyncSession, user_id: UUID) -> None:
    organization_ids = await db_session.scalars(
        select(OrganizationMembership.organization_id).where(OrganizationMembership.user_id == user_id)
    )
    # Locking in id order keeps two of these transactions from deadlocking.
    for organization_id in sorted(organization_ids):
        await leave_organization(db_session, organization_id=organization_id, user_id=user_id)
