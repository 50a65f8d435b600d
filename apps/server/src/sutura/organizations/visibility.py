from uuid import UUID

from sqlalchemy import Select, select

from sutura.database import IdExpression
from sutura.organizations.models import OrganizationMembership, OrganizationRole
from sutura.users.visibility import build_verified_condition


def select_joined_organization_ids(user_id: IdExpression) -> Select[UUID]:
    return (
        select(OrganizationMembership.organization_id)
        .where(OrganizationMembership.user_id == user_id)
        .correlate(None)
    )


def select_administered_organization_ids(user_id: IdExpression) -> Select[UUID]:
    """An admin whose verification was revoked administers nothing."""
    return select_joined_organization_ids(user_id).where(
        OrganizationMembership.role == OrganizationRole.ADMIN, build_verified_condition(user_id)
    )
