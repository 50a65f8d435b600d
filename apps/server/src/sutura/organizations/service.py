"""What staff do with organizations. Each change is audited."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.media.attachments import replace_image
from sutura.media.models import MediaRecordType
from sutura.organizations.memberships import join_organization, lock_organization
from sutura.organizations.models import Organization, OrganizationMembership, OrganizationRole
from sutura.organizations.schemas import OrganizationCreateRequest, OrganizationUpdateRequest
from sutura.search.index import index_name
from sutura.search.models import SearchTargetType
from sutura.users.appointments import require_appointable_user
from sutura.users.models import User
from sutura.users.schemas import UserSummary


async def replace_logo(
    db_session: AsyncSession, organization: Organization, logo_key: UUID | None, *, uploader_id: UUID
) -> None:
    if logo_key != organization.logo_key:
        await replace_image(
            db_session,
            logo_key,
            uploader_id=uploader_id,
            record_type=MediaRecordType.ORGANIZATION,
            record_id=organization.id,
        )
        organization.logo_key = logo_key


async def create_organization(
    db_session: AsyncSession, request: OrganizationCreateRequest, *, staff_id: UUID
) -> Organization:
    organization = Organization(name=request.name, type=request.type, description=request.description)
    db_session.add(organization)
    await db_session.flush()
    await index_name(db_session, SearchTargetType.ORGANIZATION, organization.id, organization.name)
    await replace_logo(db_session, organization, request.logo_key, uploader_id=staff_id)
    record_audit_event(
        db_session, AuditAction.ORGANIZATION_CREATED, actor_id=staff_id, target_id=organization.id
    )
    return organization


async def update_organization(
    db_session: AsyncSession, request: OrganizationUpdateRequest, *, organization_id: UUID, staff_id: UUID
) -> None:
    organization = await lock_organization(db_session, organization_id)
    if "logo_key" in request.model_fields_set:
        await replace_logo(db_session, organization, request.logo_key, uploader_id=staff_id)
    if request.name and request.name != organization.name:
        await index_name(db_session, SearchTargetType.ORGANIZATION, organization_id, request.name)
    for field_name, value in request.model_dump(by_alias=False, exclude_none=True).items():
        setattr(organization, field_name, value)
    record_audit_event(
        db_session, AuditAction.ORGANIZATION_UPDATED, actor_id=staff_id, target_id=organization_id
    )


async def list_admins(db_session: AsyncSession, organization_id: UUID) -> list[UserSummary]:
    admins = await db_session.scalars(
        select(User)
        .join(OrganizationMembership)
        .where(
            OrganizationMembership.organization_id == organization_id,
            OrganizationMembership.role == OrganizationRole.ADMIN,
        )
        .order_by(User.display_name, User.id)
    )
    return [UserSummary.model_validate(admin) for admin in admins]


async def add_admin(
    db_session: AsyncSession, *, organization_id: UUID, user_id: UUID, staff_id: UUID
) -> None:
    await require_appointable_user(db_session, user_id)
    membership = await join_organization(db_session, organization_id=organization_id, user_id=user_id)
    if membership.role != OrganizationRole.ADMIN:
        membership.role = OrganizationRole.ADMIN
        record_audit_event(
            db_session, AuditAction.ORGANIZATION_ADMIN_ADDED, actor_id=staff_id, target_id=user_id
        )


async def remove_admin(
    db_session: AsyncSession, *, organization_id: UUID, user_id: UUID, staff_id: UUID
) -> None:
    """The user stays a member."""
    await lock_organization(db_session, organization_id)
    membership = await db_session.get(OrganizationMembership, (user_id, organization_id))
    if membership and membership.role == OrganizationRole.ADMIN:
        membership.role = OrganizationRole.MEMBER
        record_audit_event(
            db_session, AuditAction.ORGANIZATION_ADMIN_REMOVED, actor_id=staff_id, target_id=user_id
        )
