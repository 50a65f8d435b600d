"""What staff read of reports. Only get_report_detail returns content, and it leaves an audit event."""

from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.encryption import Cipher
from sutura.moderation.models import IS_OPEN_REPORT, Report, ReportReason
from sutura.moderation.reports import get_report
from sutura.moderation.schemas import ReportDetailResponse, ReporterStatement, ReportStatus, ReportSummary
from sutura.moderation.targets import load_reported_content
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY

MAX_STATEMENT_COUNT = 50
QUEUE_SORT_COLUMNS = (Report.priority, Report.created_at, Report.id)


def build_report_summary(report: Report, author: UserSummary | None) -> ReportSummary:
    summary = ReportSummary.model_validate(report)
    summary.author = author
    return summary


async def count_open_reports(db_session: AsyncSession) -> int:
    return await db_session.scalar(select(func.count()).where(IS_OPEN_REPORT)) or 0


async def list_reports(
    db_session: AsyncSession, page_request: PageRequest, status: ReportStatus, reason: ReportReason | None
) -> Page[ReportSummary]:
    """List open reports by priority, then oldest first, and decided ones latest first."""
    is_open = status == ReportStatus.OPEN
    statement = (
        select(Report, USER_SUMMARY)
        .outerjoin(User, User.id == Report.author_id)
        .where(IS_OPEN_REPORT if is_open else ~IS_OPEN_REPORT)
    )
    if reason:
        statement = statement.where(Report.reason == reason)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=QUEUE_SORT_COLUMNS if is_open else (Report.decided_at, Report.id),
        is_descending=not is_open,
        build_item=build_report_summary,
    )


async def list_statements(db_session: AsyncSession, report: Report) -> list[ReporterStatement]:
    is_open_duplicate = and_(Report.target_id == report.target_id, IS_OPEN_REPORT)
    rows = await db_session.execute(
        select(Report.reason, Report.note, Report.created_at, USER_SUMMARY)
        .join(User, User.id == Report.reporter_id)
        .where(Report.id == report.id if report.decision else is_open_duplicate)
        .order_by(*QUEUE_SORT_COLUMNS)
        .limit(MAX_STATEMENT_COUNT)
    )
    return [
        ReporterStatement(reporter=reporter, reason=reason, note=note, created_at=created_at)
        for reason, note, created_at, reporter in rows
    ]


async def get_report_detail(
    db_session: AsyncSession, cipher: Cipher, *, report_id: UUID, staff_id: UUID
) -> ReportDetailResponse:
    report = await get_report(db_session, report_id)
    author = await db_session.scalar(select(USER_SUMMARY).where(User.id == report.author_id))
    record_audit_event(db_session, AuditAction.REPORT_VIEWED, actor_id=staff_id, target_id=report.id)
    return ReportDetailResponse(
        report=build_report_summary(report, author),
        content=None if report.decision else await load_reported_content(db_session, cipher, report),
        statements=await list_statements(db_session, report),
    )
