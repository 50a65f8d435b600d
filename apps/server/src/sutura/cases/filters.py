from datetime import date
from typing import Annotated, Literal

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, exists, func, or_

from sutura.auth.dependencies import VerifiedProvider
from sutura.case_reviews.models import CaseReview, CaseReviewStatus
from sutura.cases.models import CaseLog, CaseOutcome, CaseRole
from sutura.schemas import UserText

HAS_REVIEW = exists().where(CaseReview.case_id == CaseLog.id).correlate(CaseLog)


async def build_case_conditions(
    current_user: VerifiedProvider,
    q: Annotated[UserText, Query(max_length=100, description="Words of the procedure or the code.")] = "",
    date_from: Annotated[date | None, Query(alias="dateFrom")] = None,
    date_to: Annotated[date | None, Query(alias="dateTo")] = None,
    role: CaseRole | None = None,
    outcome: CaseOutcome | Literal["not_recorded"] | None = None,
    review_status: Annotated[CaseReviewStatus | Literal["none"] | None, Query(alias="reviewStatus")] = None,
) -> list[ColumnElement[bool]]:
    conditions = [CaseLog.owner_id == current_user.id]
    conditions.extend(
        or_(
            func.strpos(CaseLog.lowercase_procedure, func.lower(word)) > 0,
            CaseLog.diagnosis_code.startswith(word.upper(), autoescape=True),
        )
        for word in q.split()
    )
    if date_from:
        conditions.append(CaseLog.date >= date_from)
    if date_to:
        conditions.append(CaseLog.date <= date_to)
    if role:
        conditions.append(CaseLog.role == role)
    if outcome:
        conditions.append(CaseLog.outcome == (None if outcome == "not_recorded" else outcome))
    if review_status == "none":
        conditions.append(~HAS_REVIEW)
    elif review_status:
        conditions.append(HAS_REVIEW.where(CaseReview.status == review_status))
    return conditions


# The conditions that select the current user's own cases under the request's filter parameters.
OwnCaseConditions = Annotated[list[ColumnElement[bool]], Depends(build_case_conditions)]
