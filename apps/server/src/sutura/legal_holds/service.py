from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.auth.models import Account
from sutura.cases.models import CaseLog
from sutura.cases.service import delete_cases
from sutura.errors import NotFoundError
from sutura.legal_holds.models import HeldCase, LegalHold
from sutura.legal_holds.schemas import LegalHoldCreateRequest, LegalHoldResponse
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User


def build_legal_hold_response(legal_hold: LegalHold, email: str | None) -> LegalHoldResponse:
    return LegalHoldResponse(
        id=legal_hold.id, email=email, reason=legal_hold.reason, created_at=legal_hold.created_at
    )


async def list_legal_holds(db_session: AsyncSession, page_request: PageRequest) -> Page[LegalHoldResponse]:
    # As an outer join, this lets the planner scan all accounts.
    email = select(Account.email).join_from(User, User.account).where(User.id == LegalHold.user_id)
    return await fetch_page(
        db_session,
        select(LegalHold, email.scalar_subquery()),
        page_request,
        sort_columns=[LegalHold.created_at, LegalHold.id],
        build_item=build_legal_hold_response,
    )


async def set_legal_hold(
    db_session: AsyncSession, request: LegalHoldCreateRequest, *, staff_id: UUID
) -> LegalHoldResponse:
    """Create the hold, or replace the reason of the account's existing one."""
    user_id = await db_session.scalar(
        select(User.id)
        .join(User.account)
        .where(Account.email == request.email)
        .with_for_update(key_share=True)
    )
    if user_id is None:
        raise NotFoundError("account", "with this email")
    legal_holds = await db_session.scalars(
        insert(LegalHold)
        .values(user_id=user_id, reason=request.reason)
        .on_conflict_do_update(index_elements=[LegalHold.user_id], set_={"reason": request.reason})
        .returning(LegalHold)
    )
    record_audit_event(db_session, AuditAction.LEGAL_HOLD_SET, actor_id=staff_id, target_id=user_id)
    return build_legal_hold_response(legal_holds.one(), request.email)


async def release_legal_hold(db_session: AsyncSession, *, legal_hold_id: UUID, staff_id: UUID) -> None:
    """Delete the hold, and the cases that only it was keeping."""
    legal_hold = await db_session.get(LegalHold, legal_hold_id, with_for_update=True)
    if legal_hold is None:
        raise NotFoundError("legal hold", legal_hold_id)
    await delete_cases(
        db_session, CaseLog.id.in_(select(HeldCase.case_id).where(HeldCase.legal_hold_id == legal_hold_id))
    )
    await db_session.delete(legal_hold)
    record_audit_event(
        db_session,
        AuditAction.LEGAL_HOLD_RELEASED,
        actor_id=staff_id,
        target_id=legal_hold.user_id or legal_hold.id,
    )


async def flag_held_cases(db_session: AsyncSession, user_id: UUID) -> bool:
    """Link the user's cases to their legal hold. Return False when there is none."""
    legal_hold_id = await db_session.scalar(
        select(LegalHold.id).where(LegalHold.user_id == user_id).with_for_update()
    )
    if legal_hold_id is None:
        return False
    await db_session.execute(
        insert(HeldCase).from_select(
            [HeldCase.case_id, HeldCase.legal_hold_id],
            select(CaseLog.id, literal(legal_hold_id)).where(CaseLog.owner_id == user_id),
        )
    )
    return True
