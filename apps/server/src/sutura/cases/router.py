from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, status

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.dependencies import CurrentUser, VerifiedProvider
from sutura.cases import diagnosis_codes, history, queries, service
from sutura.cases.filters import OwnCaseConditions
from sutura.cases.schemas import (
    CaseCreateRequest,
    CasePage,
    CaseResponse,
    CaseSort,
    CaseSuggestionsResponse,
    CaseSummaryResponse,
    CaseUpdateRequest,
    DiagnosisCodeResponse,
)
from sutura.context import Context, DatabaseSession
from sutura.pagination import PageQuery
from sutura.schemas import UserText

# A route of one case checks verification after visibility, so everyone without access gets the same 404.
router = APIRouter(tags=["cases"])


@router.get("/cases")
async def list_cases(
    conditions: OwnCaseConditions,
    page_request: PageQuery,
    current_user: VerifiedProvider,
    context: Context,
    db_session: DatabaseSession,
    sort: CaseSort = CaseSort.DATE,
    order: Literal["asc", "desc"] = "desc",
) -> CasePage:
    return await queries.list_cases(
        db_session,
        context.cipher,
        page_request,
        conditions,
        viewer_id=current_user.id,
        sort=sort,
        is_descending=order == "desc",
    )


@router.post("/cases", status_code=status.HTTP_201_CREATED)
async def create_case(
    body: CaseCreateRequest, current_user: VerifiedProvider, context: Context, db_session: DatabaseSession
) -> CaseResponse:
    case_log = await service.create_case(db_session, context.cipher, current_user, body)
    return await queries.get_visible_case(db_session, context.cipher, current_user, case_log.id)


@router.get("/cases/{case_id}")
async def get_case(
    case_id: UUID, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> CaseResponse:
    response = await queries.get_visible_case(db_session, context.cipher, current_user, case_id)
    record_audit_event(db_session, AuditAction.CASE_VIEWED, actor_id=current_user.id, target_id=case_id)
    return response


@router.put("/cases/{case_id}")
async def update_case(
    case_id: UUID,
    body: CaseUpdateRequest,
    current_user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
) -> CaseResponse:
    await service.update_case(db_session, context.cipher, current_user, case_id, body)
    return await queries.get_visible_case(db_session, context.cipher, current_user, case_id)


@router.delete("/cases/{case_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_case(case_id: UUID, current_user: CurrentUser, db_session: DatabaseSession) -> None:
    await service.delete_case(db_session, current_user, case_id)


@router.get("/case-summary")
async def get_case_summary(
    current_user: VerifiedProvider, context: Context, db_session: DatabaseSession
) -> CaseSummaryResponse:
    return await history.get_case_summary(db_session, current_user, context.settings.web_app_url)


@router.get("/case-suggestions")
async def get_case_suggestions(
    current_user: VerifiedProvider, db_session: DatabaseSession
) -> CaseSuggestionsResponse:
    return await history.get_case_suggestions(db_session, current_user.id)


@router.get("/diagnosis-codes")
async def search_diagnosis_codes(
    q: Annotated[UserText, Query(max_length=100)],
    _current_user: VerifiedProvider,
    db_session: DatabaseSession,
) -> list[DiagnosisCodeResponse]:
    codes = await diagnosis_codes.search_diagnosis_codes(db_session, q)
    return [DiagnosisCodeResponse.model_validate(code) for code in codes]
