from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sutura.audit import queries
from sutura.audit.models import AuditAction
from sutura.audit.schemas import AuditEventResponse
from sutura.context import DatabaseSession
from sutura.pagination import Page, PageQuery

staff_router = APIRouter(tags=["audit"])


@staff_router.get("/audit-events")
async def list_audit_events(
    page_request: PageQuery,
    db_session: DatabaseSession,
    action: AuditAction | None = None,
    actor_id: Annotated[UUID | None, Query(alias="actorId")] = None,
) -> Page[AuditEventResponse]:
    return await queries.list_audit_events(db_session, page_request, action=action, actor_id=actor_id)
