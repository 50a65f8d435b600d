from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Label,
    Select,
    and_,
    cast,
    desc,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.case_reviews.models import CaseReview, CaseReviewStatus
from sutura.cases.models import CaseLog, CaseOutcome, CaseRole, SupervisionLevel
from sutura.database import force_custom_plans
from sutura.logbooks.schemas import (
    ConsolidationCounts,
    LogbookOverviewResponse,
    LogbookReportResponse,
    OverviewCounts,
    ReviewerSignOffs,
)
from sutura.users.models import User
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import build_user_visibility

TOP_PROCEDURE_COUNT = 5

SIGN_OFF_JOIN = and_(CaseReview.case_id == CaseLog.id, CaseReview.status == CaseReviewStatus.SIGNED_OFF)
IS_PRIMARY = CaseLog.role == CaseRole.PRIMARY
MONTH = cast(func.date_trunc("month", cast(CaseLog.date, DateTime)), Date).label("month")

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

Conditions = list[ColumnElement[bool]]
CountStatement = Select[*tuple[Any, ...]]


def select_counts(group_label: Label[Any], fields: Collection[str], conditions: Conditions) -> CountStatement:
    return (
        select(group_label, *(COUNTS_BY_FIELD[field].label(field) for field in fields))
        .select_from(CaseLog)
        .outerjoin(CaseReview, SIGN_OFF_JOIN)
        .where(*conditions)
        .group_by(group_label)
    )


def select_procedure_counts(fields: Collection[str], conditions: Conditions) -> CountStatement:
    """Spellings that differ only in letter case are one procedure.

    Grouping by the exact text first runs lower() once per spelling instead of once per case.
    """
    spellings = select_counts(CaseLog.procedure.label("spelling"), fields, conditions).subquery().c
    return select(
        # The C collation sorts capitals first.
        func.min(spellings.spelling.collate("C")).label("procedure"),
        *(cast(func.sum(spellings[field]), Integer).label(field) for field in fields),
    ).group_by(func.lower(spellings.spelling))


async def fetch_records(db_session: AsyncSession, statement: CountStatement) -> list[dict[str, Any]]:
    result = await db_session.execute(statement)
    keys = list(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def sum_counts(records: list[dict[str, Any]], fields: Collection[str]) -> dict[str, int]:
    return {field: sum(record[field] for record in records) for field in fields}


async def get_overview(db_session: AsyncSession, conditions: Conditions) -> LogbookOverviewResponse:
    await force_custom_plans(db_session)
    fields = OverviewCounts.model_fields
    months = await fetch_records(db_session, select_counts(MONTH, fields, conditions).order_by(MONTH))
    top_procedures = await fetch_records(
        db_session,
        select_procedure_counts(["case_count"], conditions)
        .order_by(desc("case_count"), "procedure")
        .limit(TOP_PROCEDURE_COUNT),
    )
    return LogbookOverviewResponse.model_validate(
        {"totals": sum_counts(months, fields), "months": months, "top_procedures": top_procedures}
    )


async def list_sign_offs(
    db_session: AsyncSession, conditions: Conditions, viewer_id: UUID
) -> list[ReviewerSignOffs]:
    rows = await db_session.execute(
        select(USER_SUMMARY, func.count(), func.max(CaseReview.decided_at))
        .select_from(CaseLog)
        .join(CaseReview, SIGN_OFF_JOIN)
        .outerjoin(User, and_(User.id == CaseReview.reviewer_id, build_user_visibility(viewer_id)))
        .where(*conditions)
        .group_by(User.id)
        .order_by(func.count().desc(), User.id)
    )
    return [
        ReviewerSignOffs(reviewer=reviewer, case_count=case_count, last_signed_at=signed_at)
        for reviewer, case_count, signed_at in rows
    ]


async def get_report(
    db_session: AsyncSession, conditions: Conditions, viewer_id: UUID
) -> LogbookReportResponse:
    await force_custom_plans(db_session)
    fields = ConsolidationCounts.model_fields
    rows = await fetch_records(db_session, select_procedure_counts(fields, conditions))
    return LogbookReportResponse.model_validate(
        {
            "totals": sum_counts(rows, fields),
            "rows": sorted(rows, key=lambda row: row["procedure"].casefold()),
            "sign_offs": await list_sign_offs(db_session, conditions, viewer_id),
        }
    )
