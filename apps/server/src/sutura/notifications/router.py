from fastapi import APIRouter, status

from sutura.auth.dependencies import CurrentUser
from sutura.context import DatabaseSession
from sutura.notifications import inbox
from sutura.notifications.schemas import (
    NotificationReadRequest,
    NotificationResponse,
    UnreadNotificationCountResponse,
)
from sutura.pagination import Page, PageQuery

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    page_request: PageQuery, current_user: CurrentUser, db_session: DatabaseSession
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(db_session, page_request, current_user.id)


@router.get("/unread-count")
async def count_unread_notifications(
    current_user: CurrentUser, db_session: DatabaseSession
) -> UnreadNotificationCountResponse:
    unread_count = await inbox.count_unread_notifications(db_session, current_user.id)
    return UnreadNotificationCountResponse(unread_count=unread_count)


@router.post("/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notifications_read(
    body: NotificationReadRequest, current_user: CurrentUser, db_session: DatabaseSession
) -> None:
    await inbox.mark_notifications_read(db_session, user_id=current_user.id, newest_id=body.newest_id)
