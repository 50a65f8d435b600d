from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.clock import get_current_time
from sutura.errors import NotFoundError
from sutura.media.attachments import attach_media, require_images
from sutura.media.models import MediaRecordType
from sutura.notifications.models import NotificationKind
from sutura.notifications.service import notify_users
from sutura.patient_identifiers.service import require_no_identifiers
from sutura.support.models import SupportTicket, TicketAuthorRole, TicketReply, TicketStatus
from sutura.support.schemas import TicketCreateRequest, TicketReplyRequest


async def create_ticket(
    db_session: AsyncSession, request: TicketCreateRequest, user_id: UUID
) -> SupportTicket:
    """Create the ticket, or return the one that an earlier request with the same client_id created."""
    require_no_identifiers({"message": request.message}, is_confirmed=request.confirm_no_identifiers)
    ticket = await db_session.scalar(
        insert(SupportTicket)
        .values(client_id=request.client_id, user_id=user_id, type=request.type, message=request.message)
        .on_conflict_do_nothing()
        .returning(SupportTicket)
    )
    if ticket is None:
        existing_tickets = await db_session.scalars(
            select(SupportTicket).filter_by(user_id=user_id, client_id=request.client_id)
        )
        return existing_tickets.one()

    if request.screenshot_key:
        ticket.media = await attach_media(
            db_session,
            [request.screenshot_key],
            uploader_id=user_id,
            record_type=MediaRecordType.SUPPORT_TICKET,
            record_id=ticket.id,
        )
        require_images(ticket.media)
    return ticket


async def lock_ticket(db_session: AsyncSession, ticket_id: UUID) -> SupportTicket:
    ticket = await db_session.get(SupportTicket, ticket_id, with_for_update=True)
    if ticket is None:
        raise NotFoundError("ticket", ticket_id)
    return ticket


def set_ticket_status(ticket: SupportTicket, status: TicketStatus) -> None:
    if ticket.status != status:
        ticket.status = status
        ticket.status_changed_at = get_current_time()


async def insert_reply(
    db_session: AsyncSession, request: TicketReplyRequest, ticket_id: UUID, author_role: TicketAuthorRole
) -> TicketReply | None:
    """Return None when an earlier request with the same client_id inserted the reply."""
    require_no_identifiers({"text": request.text}, is_confirmed=request.confirm_no_identifiers)
    replies = await db_session.scalars(
        insert(TicketReply)
        .values(client_id=request.client_id, ticket_id=ticket_id, author_role=author_role, text=request.text)
        .on_conflict_do_nothing()
        .returning(TicketReply)
    )
    return replies.one_or_none()


async def add_user_reply(
    db_session: AsyncSession, request: TicketReplyRequest, *, ticket_id: UUID, user_id: UUID
) -> None:
    ticket = await lock_ticket(db_session, ticket_id)
    if ticket.user_id != user_id:
        raise NotFoundError("ticket", ticket_id)
    if await insert_reply(db_session, request, ticket_id, TicketAuthorRole.USER):
        set_ticket_status(ticket, TicketStatus.OPEN)


async def add_staff_reply(
    db_session: AsyncSession, request: TicketReplyRequest, *, ticket_id: UUID, staff_id: UUID
) -> None:
    ticket = await lock_ticket(db_session, ticket_id)
    if await insert_reply(db_session, request, ticket_id, TicketAuthorRole.STAFF):
        set_ticket_status(ticket, TicketStatus.ANSWERED)
        record_audit_event(db_session, AuditAction.TICKET_ANSWERED, actor_id=staff_id, target_id=ticket_id)
        await notify_users(
            db_session, [ticket.user_id], NotificationKind.TICKET_ANSWERED, actor_id=None, target_id=ticket_id
        )


async def close_ticket(db_session: AsyncSession, *, ticket_id: UUID, staff_id: UUID) -> None:
    ticket = await lock_ticket(db_session, ticket_id)
    if ticket.status != TicketStatus.CLOSED:
        set_ticket_status(ticket, TicketStatus.CLOSED)
        record_audit_event(db_session, AuditAction.TICKET_CLOSED, actor_id=staff_id, target_id=ticket_id)
