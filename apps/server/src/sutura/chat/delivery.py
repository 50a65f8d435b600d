from collections.abc import Collection, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import ARRAY, CTE, ColumnElement, Label, Uuid, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.chat.events import MessageNewEvent, MessageUpdatedEvent
from sutura.chat.models import ConversationMember
from sutura.chat.schemas import MessageResponse
from sutura.context import AppContext, run_after_commit
from sutura.database import IdExpression
from sutura.realtime.publisher import publish_payload
from sutura.users.models import User
from sutura.users.visibility import build_user_visibility


def select_audience(
    conversation_id: IdExpression, sender_id: IdExpression, *conditions: ColumnElement[bool]
) -> CTE:
    """Select the members. One is reachable unless inactive, or a block stands between them and the sender."""
    return (
        select(
            ConversationMember.user_id,
            ConversationMember.is_muted,
            build_user_visibility(sender_id).label("is_reachable"),
        )
        .join(User)
        .where(ConversationMember.conversation_id == conversation_id, *conditions)
        .cte("audience")
    )


def build_audience_columns(audience: CTE) -> tuple[Label[Sequence[UUID]], Label[Sequence[UUID]]]:
    """Build the columns that hold publish_message_event's reachable_ids and unreachable_ids."""
    reachable_ids = select(audience.c.user_id).where(audience.c.is_reachable).scalar_subquery()
    unreachable_ids = select(audience.c.user_id).where(~audience.c.is_reachable).scalar_subquery()
    return (
        func.array(reachable_ids, type_=ARRAY(Uuid())).label("reachable_ids"),
        func.array(unreachable_ids, type_=ARRAY(Uuid())).label("unreachable_ids"),
    )


async def publish_message_event(
    context: AppContext,
    *,
    event: MessageNewEvent | MessageUpdatedEvent,
    reachable_ids: Collection[UUID],
    unreachable_ids: Collection[UUID],
) -> None:
    """Send event to every member. unreachable_ids get it with the sender as a former member."""
    await publish_payload(context, user_ids=reachable_ids, payload=event.model_dump_json())
    if unreachable_ids:
        anonymous_event = type(event)(message=event.message.model_copy(update={"sender": None}))
        await publish_payload(context, user_ids=unreachable_ids, payload=anonymous_event.model_dump_json())


async def queue_message_update(db_session: AsyncSession, message: MessageResponse) -> None:
    """After the commit, send message.updated to the members who joined before the message was sent."""
    audience = select_audience(
        message.conversation_id,
        literal(message.sender_id, Uuid()),
        ConversationMember.joined_at < message.sent_at,
    )
    result = await db_session.execute(select(*build_audience_columns(audience)))
    reachable_ids, unreachable_ids = result.one()
    event = MessageUpdatedEvent(message=message)
    run_after_commit(
        db_session,
        partial(
            publish_message_event, event=event, reachable_ids=reachable_ids, unreachable_ids=unreachable_ids
        ),
    )
