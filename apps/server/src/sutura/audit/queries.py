from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction, AuditEvent
from sutura.audit.schemas import AuditEventResponse
from sutura.groups.models import Group
from sutura.organizations.models import Organization
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User

# The log stores only ids. Names are looked up on reading, so they disappear with their records.
SELECT_AUDIT_EVENT_ROWS = select(
    AuditEvent,
    select(User.display_name).where(User.id == AuditEvent.actor_id).scalar_subquery(),
    func.coalesce(
        select(User.display_name).where(User.id == AuditEvent.target_id).scalar_subquery(),
        select(Group.name).where(Group.id == AuditEvent.target_id).scalar_subquery(),
        select(Organization.name).where(Organization.id == AuditEvent.target_id).scalar_subquery(),
    ),
)


def build_audit_event_response(
    event: AuditEvent, actor_name: str | None, target_name: str | None
) -> AuditEventResponse:
    response = AuditEventResponse.model_validate(event)
    response.actor_name = actor_name
    response.target_name = target_name
    return response


async def list_audit_events(
    db_session: AsyncSession, page_request: PageRequest, *, action: AuditAction | None, actor_id: UUID | None
) -> Page[AuditEventResponse]:
    statement = SELECT_AUDIT_EVENT_ROWS
    if action:
        statement = statement.where(AuditEvent.action == action)
    if actor_id:
        statement = statement.where(AuditEvent.actor_id == actor_id)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[AuditEvent.created_at, AuditEvent.id],
        build_item=build_audit_event_response,
    )
