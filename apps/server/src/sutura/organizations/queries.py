"""Reads organizations with the viewer's membership and permissions, in one statement."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sutura.errors import NotFoundError
from sutura.organizations.models import Organization, OrganizationMembership, OrganizationRole
from sutura.organizations.schemas import OrganizationMembershipResponse, OrganizationResponse
from sutura.organizations.visibility import select_administered_organization_ids
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.visibility import VIEWER_ID

ViewerMembership = aliased(OrganizationMembership)
IS_JOINED = ViewerMembership.user_id.is_not(None)
CAN_PUBLISH = Organization.id.in_(select_administered_organization_ids(VIEWER_ID))

ADMIN_IDS = (
    select(func.array_agg(OrganizationMembership.user_id))
    .where(
        OrganizationMembership.organization_id == Organization.id,
        OrganizationMembership.role == OrganizationRole.ADMIN,
    )
    .scalar_subquery()
)

# Selects the arguments of build_organization_response.
SELECT_ORGANIZATION_ROWS = (
    select(Organization, ViewerMembership, ADMIN_IDS.label("admin_ids"), CAN_PUBLISH.label("can_publish"))
    .select_from(Organization)
    .outerjoin(
        ViewerMembership,
        and_(ViewerMembership.organization_id == Organization.id, ViewerMembership.user_id == VIEWER_ID),
    )
)
SELECT_ORGANIZATION_ROW = SELECT_ORGANIZATION_ROWS.where(Organization.id == bindparam("organization_id"))


def build_organization_response(
    organization: Organization,
    membership: OrganizationMembership | None,
    admin_ids: list[UUID] | None,
    can_publish: bool,
) -> OrganizationResponse:
    return OrganizationResponse(
        id=organization.id,
        name=organization.name,
        type=organization.type,
        description=organization.description,
        logo_url=organization.logo_url,
        admin_ids=admin_ids or [],
        member_count=organization.member_count,
        created_at=organization.created_at,
        membership=OrganizationMembershipResponse.model_validate(membership) if membership else None,
        can_publish=can_publish,
    )


async def get_organization(
    db_session: AsyncSession, organization_id: UUID, *, viewer_id: UUID
) -> OrganizationResponse:
    result = await db_session.execute(
        SELECT_ORGANIZATION_ROW, {"organization_id": organization_id, "viewer_id": viewer_id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("organization", organization_id)
    return build_organization_response(*row)


async def list_organizations(
    db_session: AsyncSession, page_request: PageRequest, *conditions: ColumnElement[bool], viewer_id: UUID
) -> Page[OrganizationResponse]:
    return await fetch_page(
        db_session,
        SELECT_ORGANIZATION_ROWS.where(*conditions).params(viewer_id=viewer_id),
        page_request,
        sort_columns=[Organization.name, Organization.id],
        is_descending=False,
        build_item=build_organization_response,
    )


async def list_user_organizations(
    db_session: AsyncSession, page_request: PageRequest, *, user_id: UUID, is_admin_only: bool
) -> Page[OrganizationResponse]:
    condition = CAN_PUBLISH if is_admin_only else IS_JOINED
    return await list_organizations(db_session, page_request, condition, viewer_id=user_id)
