from typing import Annotated

from fastapi import APIRouter, Query, Response, status

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.dependencies import VerifiedProvider
from sutura.cases.filters import OwnCaseConditions
from sutura.context import Context, TransactionSession
from sutura.downloads import build_download_headers
from sutura.logbooks import export, statistics
from sutura.logbooks.imports import router as imports
from sutura.logbooks.schemas import ExportFormat, LogbookOverviewResponse, LogbookReportResponse
from sutura.rate_limits import RateLimit

EXPORT_LIMIT = RateLimit("logbook_export_per_user", max_count=30, window_minutes=10)

router = APIRouter(prefix="/logbook", tags=["logbooks"])
router.include_router(imports.router)


@router.get("/overview")
async def get_logbook_overview(
    conditions: OwnCaseConditions, db_session: TransactionSession
) -> LogbookOverviewResponse:
    return await statistics.get_overview(db_session, conditions)


@router.get("/report")
async def get_logbook_report(
    conditions: OwnCaseConditions, current_user: VerifiedProvider, db_session: TransactionSession
) -> LogbookReportResponse:
    record_audit_event(db_session, AuditAction.CASES_LISTED, actor_id=current_user.id)
    return await statistics.get_report(db_session, conditions, current_user.id)


@router.get(
    "/export",
    response_class=Response,
    responses={
        status.HTTP_200_OK: {"content": {media_type: {} for media_type in export.MEDIA_TYPES.values()}}
    },
)
async def export_logbook(
    export_format: Annotated[ExportFormat, Query(alias="format")],
    conditions: OwnCaseConditions,
    current_user: VerifiedProvider,
    context: Context,
    db_session: TransactionSession,
) -> Response:
    await context.rate_limiter.enforce_limit(EXPORT_LIMIT, current_user.id)
    return Response(
        await export.export_cases(db_session, context.cipher, current_user, conditions, export_format),
        media_type=export.MEDIA_TYPES[export_format],
        headers=build_download_headers(f"sutura-logbook.{export_format}"),
    )
