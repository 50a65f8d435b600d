from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.case_reviews.models import CaseReview
from sutura.cases.models import CaseLog
from sutura.database import IdExpression
from sutura.errors import NotFoundError
from sutura.users.models import User
from sutura.users.permissions import require_verification
from sutura.users.visibility import IS_VERIFIED_USER, build_user_visibility


def build_review_access(viewer_id: IdExpression) -> ColumnElement[bool]:
    """The review is the viewer's, in a statement that joins CaseReview to its CaseLog.

    The case's owner must be verified, or could not withdraw that access.
    """
    is_owner_visible = exists().where(
        User.id == CaseLog.owner_id, IS_VERIFIED_USER, build_user_visibility(viewer_id)
    )
    return (CaseReview.reviewer_id == viewer_id) & CaseReview.has_access & is_owner_visible.correlate(CaseLog)


def build_reviewer_access(viewer_id: IdExpression) -> ColumnElement[bool]:
    return exists().where(CaseReview.case_id == CaseLog.id, build_review_access(viewer_id)).correlate(CaseLog)


def build_case_visibility(viewer_id: IdExpression) -> ColumnElement[bool]:
    return or_(CaseLog.owner_id == viewer_id, build_reviewer_access(viewer_id))


async def get_accessible_case(
    db_session: AsyncSession, user: User, case_id: UUID, access_condition: ColumnElement[bool]
) -> CaseLog:
    case_log = await db_session.scalar(select(CaseLog).where(CaseLog.id == case_id, access_condition))
    if case_log is None:
        raise NotFoundError("case", case_id)
    require_verification(user)
    return case_log


async def lock_case(
    db_session: AsyncSession, user: User, case_id: UUID, access_condition: ColumnElement[bool]
) -> CaseLog:
    """Lock the case, which orders its edits, review requests, comments and decisions."""
    await db_session.execute(
        select(CaseLog.id).where(CaseLog.id == case_id, access_condition).with_for_update()
    )
    # Only a new statement sees a withdrawal that committed while this transaction waited for the lock.
    return await get_accessible_case(db_session, user, case_id, access_condition)


async def lock_own_case(db_session: AsyncSession, owner: User, case_id: UUID) -> CaseLog:
    return await lock_case(db_session, owner, case_id, CaseLog.owner_id == owner.id)
