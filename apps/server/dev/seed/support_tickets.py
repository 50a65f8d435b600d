from datetime import timedelta
from uuid import uuid4

from pydantic import BaseModel

from dev.seed.seeder import Seeder, get_past_time, load_seed_data
from sutura.notifications.models import Notification, NotificationKind
from sutura.support.models import SupportTicket, TicketAuthorRole, TicketReply, TicketStatus, TicketType

REPLY_INTERVAL = timedelta(hours=2, minutes=40)


class TicketSeed(BaseModel):
    login: str
    age_hours: float
    type: TicketType
    status: TicketStatus = TicketStatus.OPEN
    message: str
    replies: list[tuple[TicketAuthorRole, str]] = []


def build_ticket(seeder: Seeder, seed: TicketSeed) -> SupportTicket:
    created_at = get_past_time(hours=seed.age_hours)
    return SupportTicket(
        id=uuid4(),
        client_id=uuid4(),
        user_id=seeder.users[seed.login].id,
        type=seed.type,
        status=seed.status,
        message=seed.message,
        created_at=created_at,
        status_changed_at=created_at + REPLY_INTERVAL * len(seed.replies),
        replies=[
            TicketReply(
                client_id=uuid4(), author_role=role, text=text, created_at=created_at + REPLY_INTERVAL * index
            )
            for index, (role, text) in enumerate(seed.replies, start=1)
        ],
    )


async def seed_support_tickets(seeder: Seeder) -> None:
    for ticket_data in load_seed_data("support_tickets")["tickets"]:
        ticket = build_ticket(seeder, TicketSeed.model_validate(ticket_data))
        seeder.db_session.add(ticket)
        if ticket.status == TicketStatus.ANSWERED:
            seeder.db_session.add(
                Notification(
                    user_id=ticket.user_id,
                    kind=NotificationKind.TICKET_ANSWERED,
                    target_id=ticket.id,
                    created_at=ticket.status_changed_at,
                )
            )
