from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Label, Uuid, func

from sutura.chat.events import MessageNewEvent, MessageUpdatedEvent
from sutura.chat.models import ConversationMember
from sutura.chat.visibility import select_member_ids
from sutura.context import AppContext
from sutura.database import IdExpression
from sutura.realtime.publisher import publish_payload
from sutura.users.visibility import select_blocked_user_ids


def build_audience_columns(
    conversation_id: IdExpression, sender_id: IdExpression
) -> tuple[Label[Sequence[UUID]], Label[Sequence[UUID]]]:
    """Build the columns that hold publish_message_event's member_ids and blocked_member_ids."""
    member_ids = select_member_ids(conversation_id)
    blocked_member_ids = member_ids.where(ConversationMember.user_id.in_(select_blocked_user_ids(sender_id)))
    return (
        func.array(member_ids.scalar_subquery(), type_=ARRAY(Uuid())).label("member_ids"),
        func.array(blocked_member_ids.scalar_subquery(), type_=ARRAY(Uuid())).label("blocked_member_ids"),
    )


async def publish_message_event(
    context: AppContext,
    *,
    event: MessageNewEvent | MessageUpdatedEvent,
    member_ids: Collection[UUID],
    blocked_member_ids: Collection[UUID],
) -> None:
    """Send event to every member. blocked_member_ids get it with the sender as a former member."""
    await publish_payload(
        context, user_ids=set(member_ids).difference(blocked_member_ids), payload=event.model_dump_json()
    )
    if blocked_member_ids:
        anonymous_event = type(event)(message=event.message.model_copy(update={"sender": None}))
        await publish_payload(context, user_ids=blocked_member_ids, payload=anonymous_event.model_dump_json())
