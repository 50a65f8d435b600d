from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, CTE, Label, Uuid, func, select

from sutura.chat.events import MessageNewEvent, MessageUpdatedEvent
from sutura.chat.models import ConversationMember
from sutura.context import AppContext
from sutura.database import IdExpression
from sutura.realtime.publisher import publish_payload
from sutura.users.models import User
from sutura.users.visibility import build_user_visibility


def select_audience(conversation_id: IdExpression, sender_id: IdExpression) -> CTE:
    """Select the members. One is reachable unless inactive, or a block stands between them and the sender."""
    return (
        select(
            ConversationMember.user_id,
            ConversationMember.is_muted,
            build_user_visibility(sender_id).label("is_reachable"),
        )
        .join(User)
        .where(ConversationMember.conversation_id == conversation_id)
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
