from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, DateTime, Label, Select, and_, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.case_reviews.models import CaseReview, CaseReviewStatus
from sutura.cases.models import CaseLog, CaseOutcome, CaseRole, SupervisionLevel
from sutura.logbooks.schemas import (
    ConsolidationCounts,
    LogbookOverviewResponse,
    LogbookReportResponse,
    OverviewCounts,
    ReviewerSignOffs,
)
from sutura.schemas import ApiModel
from sutura.users.models import User
from sutura.users.summaries import LOAD_USER_SUMMARY, build_user_summary
from sutura.users.visibility import build_user_visibility

TOP_PROCEDURE_COUNT = 5

SIGN_OFF_JOIN = and_(CaseReview.case_id == CaseLog.id, CaseReview.status == CaseReviewStatus.SIGNED_OFF)
IS_PRIMARY = CaseLog.role == CaseRole.PRIMARY
MONTH = cast(func.date_trunc("month", cast(CaseLog.date, DateTime)), Date).label("month")
# Spellings that differ only in letter case are one procedure.
PROCEDURE_KEY = func.lower(CaseLog.procedure)
# The C collation sorts capitals first.
PROCEDURE_NAME = func.min(CaseLog.procedure.collate("C")).label("procedure")

COUNTS_BY_FIELD: dict[str, ColumnElement[int]] = {
    "case_count": func.count(),
    "complication_count": func.count().filter(CaseLog.outcome == CaseOutcome.COMPLICATION),
    "recorded_outcome_count": func.count(CaseLog.outcome),
    "signed_off_count": func.count(CaseReview.case_id),
    "unrecorded_supervision_count": func.count().filter(IS_PRIMARY, CaseLog.supervision_level.is_(None)),
    **{f"{role}_count": func.count().filter(CaseLog.role == role) for role in CaseRole},
    **{
        f"{level}_count": func.count().filter(IS_PRIMARY, CaseLog.supervision_level == level)
        for level in SupervisionLevel
    },
}


def select_counts(group_label: Label[Any], counts_model: type[ApiModel]) -> Select[*tuple[Any, ...]]:
    counts = [COUNTS_BY_FIELD[field].label(field) for field in counts_model.model_fields]
    return select(group_label, *counts).select_from(CaseLog).outerjoin(CaseReview, SIGN_OFF_JOIN)


def sum_counts(rows: list[Any], counts_model: type[ApiModel]) -> dict[str, int]:
    return {field: sum(getattr(row, field) for row in rows) for field in counts_model.model_fields}


async def get_overview(
    db_session: AsyncSession, conditions: list[ColumnElement[bool]]
) -> LogbookOverviewResponse:
    months = list(
        await db_session.execute(
            select_counts(MONTH, OverviewCounts).where(*conditions).group_by(MONTH).order_by(MONTH)
        )
    )
    top_procedures = await db_session.execute(
        select(PROCEDURE_NAME, func.count().label("case_count"))
        .where(*conditions)
        .group_by(PROCEDURE_KEY)
        .order_by(func.count().desc(), PROCEDURE_KEY)
        .limit(TOP_PROCEDURE_COUNT)
    )
    return LogbookOverviewResponse.model_validate(
        {
            "totals": sum_counts(months, OverviewCounts),
            "months": months,
            "top_procedures": top_procedures.all(),
        }
    )


async def list_sign_offs(
    db_session: AsyncSession, conditions: list[ColumnElement[bool]], viewer_id: UUID
) -> list[ReviewerSignOffs]:
    rows = await db_session.execute(
        select(User, func.count(), func.max(CaseReview.decided_at))
        .select_from(CaseLog)
        .join(CaseReview, SIGN_OFF_JOIN)
        .outerjoin(User, and_(User.id == CaseReview.reviewer_id, build_user_visibility(viewer_id)))
        .options(LOAD_USER_SUMMARY)
        .where(*conditions)
        .group_by(User.id)
        .order_by(func.count().desc(), User.id)
    )
    return [
        ReviewerSignOffs(
            reviewer=build_user_summary(reviewer), case_count=case_count, last_signed_at=signed_at
        )
        for reviewer, case_count, signed_at in rows
    ]


async def get_report(
    db_session: AsyncSession, conditions: list[ColumnElement[bool]], viewer_id: UUID
) -> LogbookReportResponse:
    rows = list(
        await db_session.execute(
            select_counts(PROCEDURE_NAME, ConsolidationCounts)
            .where(*conditions)
            .group_by(PROCEDURE_KEY)
            .order_by(PROCEDURE_KEY)
        )
    )
    sign_offs = await list_sign_offs(db_session, conditions, viewer_id)
    return LogbookReportResponse.model_validate(
        {"totals": sum_counts(rows, ConsolidationCounts), "rows": rows, "sign_offs": sign_offs}
    )
