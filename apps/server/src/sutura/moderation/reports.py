from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.clock import get_current_time
from sutura.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from sutura.moderation.members import suspend_user
from sutura.moderation.models import IS_OPEN_REPORT, Report, ReportDecision, ReportTargetType
from sutura.moderation.schemas import ReportCreateRequest
from sutura.moderation.targets import TARGET_MODELS, hide_reported_content, select_reportable_author_ids
from sutura.patient_identifiers.service import require_no_identifiers


async def create_report(db_session: AsyncSession, request: ReportCreateRequest, reporter_id: UUID) -> Report:
    """Create the report, or update the reporter's open report of the same target."""
    result = await db_session.execute(
        select_reportable_author_ids(request.target_type, reporter_id).where(
            TARGET_MODELS[request.target_type].id == request.target_id
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(request.target_type, request.target_id)
    [author_id] = row
    if author_id == reporter_id:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "targetId must not belong to the current user")
    require_no_identifiers({"note": request.note}, is_confirmed=request.confirm_no_identifiers)

    values = request.model_dump(exclude={"confirm_no_identifiers"}, by_alias=False)
    reports = await db_session.scalars(
        insert(Report)
        .values(reporter_id=reporter_id, author_id=author_id, **values)
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.reporter_id],
            index_where=IS_OPEN_REPORT,
            set_={"reason": request.reason, "note": request.note},
        )
        .returning(Report)
    )
    return reports.one()


async def get_report(db_session: AsyncSession, report_id: UUID) -> Report:
    report = await db_session.get(Report, report_id)
    if report is None:
        raise NotFoundError("report", report_id)
    return report


async def close_reports_of_target(db_session: AsyncSession, report: Report, decision: ReportDecision) -> None:
    # Locking in id order keeps two decisions on different reports of one target from deadlocking.
    result = await db_session.scalars(
        select(Report.id)
        .where(Report.target_id == report.target_id, IS_OPEN_REPORT)
        .order_by(Report.id)
        .with_for_update()
    )
    open_ids = result.all()
    if report.id not in open_ids:
        raise ConflictError(ErrorCode.ALREADY_DECIDED, f"report {report.id} is already decided")
    await db_session.execute(
        update(Report).where(Report.id.in_(open_ids)).values(decision=decision, decided_at=get_current_time())
    )


async def decide_report(
    db_session: AsyncSession, decision: ReportDecision, *, report_id: UUID, staff_id: UUID
) -> None:
    """Apply the decision to the target, and close every open report of it."""
    report = await get_report(db_session, report_id)
    has_content = report.target_type != ReportTargetType.USER
    if decision == ReportDecision.HIDE and not has_content:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "decision cannot be hide when targetType is user")
    await close_reports_of_target(db_session, report, decision)

    if decision == ReportDecision.DISMISS:
        record_audit_event(db_session, AuditAction.REPORT_DISMISSED, actor_id=staff_id, target_id=report.id)
        return
    # The author is locked before their content, in the same order as when an account is closed.
    if decision == ReportDecision.SUSPEND:
        if report.author_id is None:
            raise ConflictError(ErrorCode.USER_UNAVAILABLE, f"report {report.id} has no author to suspend")
        await suspend_user(db_session, user_id=report.author_id, staff_id=staff_id)
    if has_content:
        await hide_reported_content(db_session, report)
        record_audit_event(
            db_session, AuditAction.CONTENT_HIDDEN, actor_id=staff_id, target_id=report.target_id
        )
