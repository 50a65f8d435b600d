from sutura.notifications.models import Notification


async def list_notification_kinds(factory, user):
    return sorted(row.kind for row in await factory.list_rows(Notification, Notification.user_id == user.id))
