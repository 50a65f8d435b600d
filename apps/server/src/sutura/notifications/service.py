from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.notifications.models import Notification, NotificationKind
from sutura.realtime.events import NotificationNewEvent
from sutura.realtime.publisher import queue_event


async def notify_users(
    db_session: AsyncSession,
    user_ids: Collection[UUID],
    kind: NotificationKind,
    *,
    actor_id: UUID | None,
    target_id: UUID,
) -> None:
    """Notify each user but the actor. A repeat of the same action replaces its earlier notification."""
    recipient_ids = [user_id for user_id in user_ids if user_id != actor_id]
    if not recipient_ids:
        return
    await db_session.execute(
        delete(Notification).where(
            Notification.user_id.in_(recipient_ids),
            Notification.kind == kind,
            Notification.actor_id == actor_id,
            Notification.target_id == target_id,
        )
    )
    db_session.add_all(
        Notification(user_id=user_id, kind=kind, actor_id=actor_id, target_id=target_id)
        for user_id in recipient_ids
    )
    queue_event(db_session, recipient_ids, NotificationNewEvent())
