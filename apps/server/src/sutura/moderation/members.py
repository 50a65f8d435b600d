from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.models import Account
from sutura.clock import get_current_time
from sutura.errors import ErrorCode, ForbiddenError, NotFoundError
from sutura.live_sessions.rooms import queue_room_access_check
from sutura.moderation.schemas import MemberAccountResponse
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.realtime.publisher import queue_access_check
from sutura.search.matching import fetch_matches, select_matches
from sutura.search.models import SearchTargetType
from sutura.users.models import User


async def list_members(
    db_session: AsyncSession, page_request: PageRequest, *, query: str, is_suspended_only: bool
) -> Page[MemberAccountResponse]:
    """query is a name, a whole email address, or empty for all members in the order of their addresses."""
    statement = select(User).join(User.account).options(contains_eager(User.account))
    if is_suspended_only:
        statement = statement.where(User.suspended_at.is_not(None))
    if "@" in query:
        statement = statement.where(Account.email == query.lower())
    elif query:
        return await fetch_matches(
            db_session,
            select_matches(statement, SearchTargetType.USER, User.id),
            page_request,
            query=query,
            parameters={},
            build_item=MemberAccountResponse.model_validate,
        )
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Account.email],
        is_descending=False,
        build_item=MemberAccountResponse.model_validate,
    )


async def lock_user(db_session: AsyncSession, user_id: UUID) -> User:
    user = await db_session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def suspend_user(db_session: AsyncSession, *, user_id: UUID, staff_id: UUID) -> None:
    """The user's sign-ins are kept, so that their next request is told of the suspension."""
    if user_id == staff_id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, "user_id must differ from the current user's id")
    user = await lock_user(db_session, user_id)
    if user.suspended_at is None:
        user.suspended_at = get_current_time()
        record_audit_event(db_session, AuditAction.USER_SUSPENDED, actor_id=staff_id, target_id=user_id)
        queue_access_check(db_session, [user_id])
        await queue_room_access_check(db_session, [user_id])


async def restore_user(db_session: AsyncSession, *, user_id: UUID, staff_id: UUID) -> None:
    user = await lock_user(db_session, user_id)
    if user.suspended_at is not None:
        user.suspended_at = None
        record_audit_event(db_session, AuditAction.USER_RESTORED, actor_id=staff_id, target_id=user_id)
