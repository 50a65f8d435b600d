"""What the phone derives from the owner's whole logbook."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from sutura.cases.models import CaseLog, CaseRole
from sutura.cases.schemas import CaseSuggestionsResponse, CaseSummaryResponse
from sutura.cases.service import get_local_date
from sutura.users.models import User

MAX_PROCEDURE_COUNT = 200
MAX_NAME_COUNT = 30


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


async def list_frequent_values(
    db_session: AsyncSession, owner_id: UUID, column: QueryableAttribute[str], limit: int
) -> list[str]:
    values = await db_session.scalars(
        select(column)
        .where(CaseLog.owner_id == owner_id, column != "")
        .group_by(column)
        .order_by(func.count().desc(), func.max(CaseLog.date).desc())
        .limit(limit)
    )
    return list(values)


async def get_case_suggestions(db_session: AsyncSession, owner_id: UUID) -> CaseSuggestionsResponse:
    return CaseSuggestionsResponse(
        procedures=await list_frequent_values(db_session, owner_id, CaseLog.procedure, MAX_PROCEDURE_COUNT),
        supervisors=await list_frequent_values(db_session, owner_id, CaseLog.supervisor, MAX_NAME_COUNT),
        hospitals=await list_frequent_values(db_session, owner_id, CaseLog.hospital, MAX_NAME_COUNT),
        last_role=await db_session.scalar(
            select(CaseLog.role)
            .where(CaseLog.owner_id == owner_id)
            .order_by(CaseLog.created_at.desc(), CaseLog.date.desc())
            .limit(1)
        ),
    )
