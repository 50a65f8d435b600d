from collections import Counter

from sqlalchemy import select

from dev.seed.seeder import Seeder, get_past_time
from sutura.notifications.models import Notification, NotificationKind

UNREAD_AGE_HOURS = 12
REPEAT_INTERVAL_HOURS = 31


async def seed_notifications(seeder: Seeder) -> None:
    """Spread the notifications that the earlier steps caused over time, so that their kinds alternate."""
    repeat_counts: Counter[object] = Counter()
    for notification in await seeder.db_session.scalars(
        select(Notification).order_by(Notification.created_at)
    ):
        group_key = (notification.user_id, notification.kind)
        kind_index = list(NotificationKind).index(notification.kind)
        age_hours = 0.3 + kind_index + repeat_counts[group_key] * REPEAT_INTERVAL_HOURS
        repeat_counts[group_key] += 1
        notification.created_at = get_past_time(hours=age_hours)
        notification.read_at = notification.created_at if age_hours > UNREAD_AGE_HOURS else None
