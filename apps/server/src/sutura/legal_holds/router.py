from uuid import UUID

from fastapi import APIRouter, status

from sutura.auth.dependencies import StaffUser
from sutura.context import DatabaseSession
from sutura.legal_holds import service
from sutura.legal_holds.schemas import LegalHoldCreateRequest, LegalHoldResponse
from sutura.pagination import Page, PageQuery

staff_router = APIRouter(prefix="/legal-holds", tags=["legal_holds"])


@staff_router.get("")
async def list_legal_holds(page_request: PageQuery, db_session: DatabaseSession) -> Page[LegalHoldResponse]:
    return await service.list_legal_holds(db_session, page_request)


@staff_router.post("", status_code=status.HTTP_201_CREATED)
async def set_legal_hold(
    body: LegalHoldCreateRequest, current_user: StaffUser, db_session: DatabaseSession
) -> LegalHoldResponse:
    return await service.set_legal_hold(db_session, body, staff_id=current_user.id)


@staff_router.delete("/{legal_hold_id}", status_code=status.HTTP_204_NO_CONTENT)
async def release_legal_hold(
    legal_hold_id: UUID, current_user: StaffUser, db_session: DatabaseSession
) -> None:
    await service.release_legal_hold(db_session, legal_hold_id=legal_hold_id, staff_id=current_user.id)
