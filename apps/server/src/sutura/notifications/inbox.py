from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.database import IdExpression
from sutura.groups.models import Group
from sutura.notifications.models import Notification
from sutura.notifications.schemas import NotificationResponse
from sutura.pagination import Page, PageRequest, fetch_page
from sutura.posts.models import Post
from sutura.posts.visibility import build_post_visibility
from sutura.surgical_sessions.models import SurgicalSession
from sutura.surgical_sessions.visibility import build_session_visibility
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.summaries import USER_SUMMARY
from sutura.users.visibility import VIEWER_ID, build_user_visibility, select_blocked_user_ids

POST_EXCERPT_LENGTH = 120


def build_notification_visibility(viewer_id: IdExpression) -> ColumnElement[bool]:
    return and_(
        Notification.user_id == viewer_id,
        or_(
            Notification.actor_id.is_(None), Notification.actor_id.not_in(select_blocked_user_ids(viewer_id))
        ),
    )


# The viewer may have lost access to the target since they were notified.
TARGET_TITLE = func.coalesce(
    select(Group.name).where(Group.id == Notification.target_id, ~Group.hidden).scalar_subquery(),
    select(SurgicalSession.title)
    .where(SurgicalSession.id == Notification.target_id, build_session_visibility(VIEWER_ID))
    .scalar_subquery(),
    select(func.left(Post.text, POST_EXCERPT_LENGTH))
    .where(Post.id == Notification.target_id, build_post_visibility(VIEWER_ID))
    .scalar_subquery(),
)
# Selects the arguments of build_notification_response.
SELECT_NOTIFICATION_ROWS = (
    select(Notification, USER_SUMMARY, TARGET_TITLE)
    .select_from(Notification)
    .outerjoin(User, and_(User.id == Notification.actor_id, build_user_visibility(VIEWER_ID)))
    .where(build_notification_visibility(VIEWER_ID))
)


def build_notification_response(
    notification: Notification, actor: UserSummary | None, target_title: str | None
) -> NotificationResponse:
    return NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        actor=actor,
        target_id=notification.target_id,
        target_title=target_title,
        is_read=notification.read_at is not None,
        created_at=notification.created_at,
    )


async def list_notifications(
    db_session: AsyncSession, page_request: PageRequest, user_id: UUID
) -> Page[NotificationResponse]:
    return await fetch_page(
        db_session,
        SELECT_NOTIFICATION_ROWS.params(viewer_id=user_id),
        page_request,
        sort_columns=[Notification.created_at, Notification.id],
        build_item=build_notification_response,
    )


async def count_unread_notifications(db_session: AsyncSession, user_id: UUID) -> int:
    statement = select(func.count()).where(
        build_notification_visibility(user_id), Notification.read_at.is_(None)
    )
    return await db_session.scalar(statement) or 0


async def mark_notifications_read(db_session: AsyncSession, *, user_id: UUID, newest_id: UUID) -> None:
    """Leave unread whatever arrived after newest_id, since the user has not seen it."""
    newest_time = select(Notification.created_at).where(Notification.id == newest_id).correlate(None)
    await db_session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.read_at.is_(None),
            Notification.created_at <= newest_time.scalar_subquery(),
        )
        .values(read_at=get_current_time())
    )
