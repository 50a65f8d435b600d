"""Records pushes in the transaction of the action that causes them. push.tasks delivers them."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, cast, delete, func, literal, or_, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.auth.models import AuthSession
from sutura.database import IdExpression
from sutura.errors import ErrorCode, UnauthorizedError
from sutura.integrations.push import PushKind
from sutura.push.models import DeviceToken, PendingPush
from sutura.push.schemas import DeviceTokenRequest

MESSAGE_PUSH_LIFETIME = timedelta(days=1)

RecipientIds = Collection[UUID] | Select[UUID]


async def save_device_token(
    db_session: AsyncSession, request: DeviceTokenRequest, *, auth_session_id: UUID, endpoint_id: str
) -> None:
    """Give the token to this sign-in. Its previous holder loses it, with the pushes that await delivery."""
    auth_session = await db_session.get(AuthSession, auth_session_id, with_for_update=True)
    if auth_session is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"auth session {auth_session_id} is revoked")
    matches = (DeviceToken.token == request.token, DeviceToken.auth_session_id == auth_session_id)
    await db_session.execute(delete(DeviceToken).where(or_(*matches), ~and_(*matches)))
    await db_session.execute(
        insert(DeviceToken)
        .values(
            user_id=auth_session.user_id,
            auth_session_id=auth_session_id,
            token=request.token,
            platform=request.platform,
            endpoint_id=endpoint_id,
        )
        .on_conflict_do_nothing()
    )


def build_push_insert(
    recipient_ids: RecipientIds,
    kind: PushKind,
    *,
    target_id: IdExpression,
    sender_id: IdExpression | None,
    expires_at: ColumnElement[datetime],
) -> Insert:
    rows = (
        select(
            DeviceToken.id,
            cast(kind, PendingPush.kind.type),
            cast(target_id, Uuid),
            cast(sender_id, Uuid),
            expires_at,
        )
        .where(DeviceToken.user_id.in_(recipient_ids))
        # Skips a token that is being deleted, whose foreign key would otherwise fail the caller's action.
        .with_for_update(read=True, key_share=True, skip_locked=True, of=DeviceToken)
    )
    return insert(PendingPush).from_select(
        ["device_token_id", "kind", "target_id", "sender_id", "expires_at"], rows, include_defaults=False
    )


def build_message_push_insert(
    recipient_ids: RecipientIds, *, sender_id: IdExpression, conversation_id: IdExpression
) -> Insert:
    """Return a statement, which the caller can embed as a CTE to save a round trip."""
    return build_push_insert(
        recipient_ids,
        PushKind.MESSAGE,
        target_id=conversation_id,
        sender_id=sender_id,
        expires_at=func.now() + MESSAGE_PUSH_LIFETIME,
    )


async def record_reminder_pushes(
    db_session: AsyncSession, recipient_ids: RecipientIds, *, session_id: UUID, start_at: datetime
) -> None:
    await db_session.execute(
        build_push_insert(
            recipient_ids,
            PushKind.SESSION_REMINDER,
            target_id=session_id,
            sender_id=None,
            expires_at=literal(start_at),
        )
    )
