from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sutura.auth.dependencies import CurrentUser, StaffUser
from sutura.context import Context, DatabaseSession
from sutura.pagination import Page, PageQuery
from sutura.rate_limits import RateLimit
from sutura.support import queries, service
from sutura.support.models import TicketStatus, TicketType
from sutura.support.schemas import (
    StaffTicketResponse,
    TicketCreateRequest,
    TicketQueueSummary,
    TicketReplyRequest,
    TicketResponse,
)

MESSAGE_LIMIT = RateLimit("support_message_per_user", max_count=30, window_minutes=60)

router = APIRouter(prefix="/support-tickets", tags=["support"])
staff_router = APIRouter(prefix="/support-tickets", tags=["support"])


@router.get("")
async def list_tickets(
    page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[TicketResponse]:
    return await queries.list_user_tickets(db_session, page_request, current_user.id)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_ticket(
    body: TicketCreateRequest, current_user: CurrentUser, context: Context, db_session: DatabaseSession
) -> TicketResponse:
    await context.rate_limiter.enforce_limit(MESSAGE_LIMIT, current_user.id)
    ticket = await service.create_ticket(db_session, body, current_user.id)
    return await queries.get_user_ticket(db_session, ticket_id=ticket.id, user_id=current_user.id)


@router.get("/{ticket_id}")
async def get_ticket(
    ticket_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> TicketResponse:
    return await queries.get_user_ticket(db_session, ticket_id=ticket_id, user_id=current_user.id)


@router.post("/{ticket_id}/replies", status_code=HTTPStatus.CREATED)
async def reply_to_ticket(
    ticket_id: UUID,
    body: TicketReplyRequest,
    current_user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
) -> TicketResponse:
    await context.rate_limiter.enforce_limit(MESSAGE_LIMIT, current_user.id)
    await service.add_user_reply(db_session, body, ticket_id=ticket_id, user_id=current_user.id)
    return await queries.get_user_ticket(db_session, ticket_id=ticket_id, user_id=current_user.id)


@staff_router.get("")
async def list_staff_tickets(
    page_request: PageQuery,
    db_session: DatabaseSession,
    status: TicketStatus = TicketStatus.OPEN,
    ticket_type: Annotated[TicketType | None, Query(alias="type")] = None,
) -> Page[StaffTicketResponse]:
    return await queries.list_staff_tickets(db_session, page_request, status, ticket_type)


@staff_router.get("/summary")
async def summarize_ticket_queue(db_session: DatabaseSession) -> TicketQueueSummary:
    return await queries.summarize_queue(db_session)


@staff_router.get("/{ticket_id}")
async def get_staff_ticket(ticket_id: UUID, db_session: DatabaseSession) -> StaffTicketResponse:
    return await queries.get_staff_ticket(db_session, ticket_id)


@staff_router.post("/{ticket_id}/replies", status_code=HTTPStatus.CREATED)
async def answer_ticket(
    ticket_id: UUID, body: TicketReplyRequest, current_user: StaffUser, db_session: DatabaseSession
) -> StaffTicketResponse:
    await service.add_staff_reply(db_session, body, ticket_id=ticket_id, staff_id=current_user.id)
    return await queries.get_staff_ticket(db_session, ticket_id)


@staff_router.post("/{ticket_id}/close")
async def close_ticket(
    ticket_id: UUID, current_user: StaffUser, db_session: DatabaseSession
) -> StaffTicketResponse:
    await service.close_ticket(db_session, ticket_id=ticket_id, staff_id=current_user.id)
    return await queries.get_staff_ticket(db_session, ticket_id)
