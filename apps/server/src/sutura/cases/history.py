"""What the phone derives from the owner's whole logbook."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.cases.models import CaseLog, CaseRole
from sutura.cases.schemas import CaseSuggestionsResponse, CaseSummaryResponse
from sutura.cases.service import get_local_date
from sutura.users.models import User

MAX_PROCEDURE_COUNT = 200
MAX_NAME_COUNT = 30
RECENT_CASE_COUNT = 200

IS_OWN_CASE = CaseLog.owner_id == bindparam("owner_id")
SUGGESTED_COLUMNS = (CaseLog.procedure, CaseLog.supervisor, CaseLog.hospital)
# Counts the values of all three columns in one pass. Each row has one value, and null in the other two.
VALUE_COUNTS = (
    select(*SUGGESTED_COLUMNS, func.count().label("case_count"), func.max(CaseLog.date).label("last_date"))
    .where(IS_OWN_CASE)
    .group_by(func.grouping_sets(*SUGGESTED_COLUMNS))
    .cte()
)
# No covering index has import_key, so reading it for a whole logbook would fetch each case from the table.
RECENT_CASES = (
    select(CaseLog.role, CaseLog.import_key, CaseLog.created_at, CaseLog.date)
    .where(IS_OWN_CASE)
    .order_by(CaseLog.date.desc(), CaseLog.created_at.desc())
    .limit(RECENT_CASE_COUNT)
    .subquery()
)


def select_frequent_values(column: ColumnElement[str], limit: int) -> ColumnElement[list[str]]:
    return func.array(
        select(column)
        .where(column != "")
        .order_by(VALUE_COUNTS.c.case_count.desc(), VALUE_COUNTS.c.last_date.desc())
        .limit(limit)
        .scalar_subquery()
    )


SELECT_SUGGESTIONS = select(
    select_frequent_values(VALUE_COUNTS.c.procedure, MAX_PROCEDURE_COUNT).label("procedures"),
    select_frequent_values(VALUE_COUNTS.c.supervisor, MAX_NAME_COUNT).label("supervisors"),
    select_frequent_values(VALUE_COUNTS.c.hospital, MAX_NAME_COUNT).label("hospitals"),
    select(RECENT_CASES.c.role)
    # An import creates old cases last, so typed cases come first.
    .order_by(
        RECENT_CASES.c.import_key.is_not(None), RECENT_CASES.c.created_at.desc(), RECENT_CASES.c.date.desc()
    )
    .limit(1)
    .label("last_role"),
)


async def get_case_summary(db_session: AsyncSession, owner: User, dashboard_url: str) -> CaseSummaryResponse:
    month_start = get_local_date(owner).replace(day=1)
    result = await db_session.execute(
        select(
            func.count().label("case_count"),
            func.count().filter(CaseLog.date >= month_start).label("current_month_count"),
            func.count().filter(CaseLog.role == CaseRole.PRIMARY).label("primary_count"),
        ).where(CaseLog.owner_id == owner.id)
    )
    return CaseSummaryResponse(**result.mappings().one(), dashboard_url=dashboard_url)


async def get_case_suggestions(db_session: AsyncSession, owner_id: UUID) -> CaseSuggestionsResponse:
    result = await db_session.execute(SELECT_SUGGESTIONS, {"owner_id": owner_id})
    return CaseSuggestionsResponse.model_validate(result.one())
