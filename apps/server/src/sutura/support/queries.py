from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from sutura.errors import NotFoundError
from sutura.pagination import Page, PageRequest, SortColumn, fetch_page
from sutura.support.models import SupportTicket, TicketStatus, TicketType
from sutura.support.schemas import StaffTicketResponse, TicketQueueSummary, TicketResponse
from sutura.users.models import User
from sutura.users.visibility import SELECT_DELETED_USER_IDS

SORT_COLUMNS: list[SortColumn] = [SupportTicket.status_changed_at, SupportTicket.id]
UNDELETED_USER = SupportTicket.user.and_(User.deletion_requested_at.is_(None))

SELECT_TICKETS = select(SupportTicket).options(selectinload(SupportTicket.replies))
SELECT_STAFF_TICKETS = SELECT_TICKETS.join(UNDELETED_USER).options(
    contains_eager(SupportTicket.user).joinedload(User.account, innerjoin=True)
)


async def get_user_ticket(db_session: AsyncSession, *, ticket_id: UUID, user_id: UUID) -> TicketResponse:
    ticket = await db_session.scalar(
        SELECT_TICKETS.where(SupportTicket.id == ticket_id, SupportTicket.user_id == user_id)
    )
    if ticket is None:
        raise NotFoundError("ticket", ticket_id)
    return TicketResponse.model_validate(ticket)


async def list_user_tickets(
    db_session: AsyncSession, page_request: PageRequest, user_id: UUID
) -> Page[TicketResponse]:
    return await fetch_page(
        db_session,
        SELECT_TICKETS.where(SupportTicket.user_id == user_id),
        page_request,
        sort_columns=SORT_COLUMNS,
        build_item=TicketResponse.model_validate,
    )


async def get_staff_ticket(db_session: AsyncSession, ticket_id: UUID) -> StaffTicketResponse:
    ticket = await db_session.scalar(SELECT_STAFF_TICKETS.where(SupportTicket.id == ticket_id))
    if ticket is None:
        raise NotFoundError("ticket", ticket_id)
    return StaffTicketResponse.model_validate(ticket)


async def list_staff_tickets(
    db_session: AsyncSession, page_request: PageRequest, status: TicketStatus, ticket_type: TicketType | None
) -> Page[StaffTicketResponse]:
    """List open tickets by their longest wait, and the others by their latest change."""
    statement = SELECT_STAFF_TICKETS.where(SupportTicket.status == status)
    if ticket_type:
        statement = statement.where(SupportTicket.type == ticket_type)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=SORT_COLUMNS,
        is_descending=status != TicketStatus.OPEN,
        build_item=StaffTicketResponse.model_validate,
    )


async def summarize_queue(db_session: AsyncSession) -> TicketQueueSummary:
    result = await db_session.execute(
        select(func.count(), func.min(SupportTicket.status_changed_at)).where(
            SupportTicket.status == TicketStatus.OPEN, SupportTicket.user_id.not_in(SELECT_DELETED_USER_IDS)
        )
    )
    open_count, oldest_opened_at = result.one()
    return TicketQueueSummary(open_count=open_count, oldest_opened_at=oldest_opened_at)
