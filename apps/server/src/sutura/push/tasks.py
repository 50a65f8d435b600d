from collections.abc import Sequence
from datetime import timedelta
from math import ceil
from uuid import UUID

import structlog
from sqlalchemy import case, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.clock import get_current_time
from sutura.context import AppContext, commit_transaction, open_transaction
from sutura.integrations.push import MAX_BATCH_SIZE, Push, PushKind, PushOutcome
from sutura.push.models import DeviceToken, PendingPush
from sutura.sweeps import Sweep
from sutura.users.models import User
from sutura.users.visibility import IS_ACTIVE_USER, build_user_visibility

# Longer than a request to the relay can take, so that no other sweep claims a push that is being sent.
FIRST_RETRY_DELAY = timedelta(seconds=30)

IS_MESSAGE_PUSH = PendingPush.kind == PushKind.MESSAGE
IS_ENABLED_BY_RECIPIENT = (
    select(User.id)
    .where(
        User.id == DeviceToken.user_id,
        IS_ACTIVE_USER,
        case((IS_MESSAGE_PUSH, User.is_message_push_enabled), else_=User.is_reminder_push_enabled),
    )
    .correlate_except(User)
    .exists()
)
# Selects the arguments of build_push.
SELECT_DELIVERABLE_PUSHES = (
    select(PendingPush, DeviceToken, User.display_name)
    .join_from(PendingPush, DeviceToken)
    .outerjoin(User, User.id == PendingPush.sender_id)
    .where(IS_ENABLED_BY_RECIPIENT, ~IS_MESSAGE_PUSH | build_user_visibility(DeviceToken.user_id))
)

logger = structlog.get_logger()


def build_push_title(pending_push: PendingPush, sender_name: str) -> str:
    if pending_push.kind == PushKind.MESSAGE:
        return f"New message from {sender_name}"
    # A reminder expires when its session starts.
    minute_count = ceil((pending_push.expires_at - get_current_time()) / timedelta(minutes=1))
    return (
        f"Your session starts in {minute_count} minutes" if minute_count > 1 else "Your session is starting"
    )


def build_push(pending_push: PendingPush, device_token: DeviceToken, sender_name: str) -> Push:
    return Push(
        id=pending_push.id,
        endpoint_id=device_token.endpoint_id,
        platform=device_token.platform,
        title=build_push_title(pending_push, sender_name),
        kind=pending_push.kind,
        target_id=pending_push.target_id,
        expires_at=pending_push.expires_at,
    )


async def claim_due_pushes(db_session: AsyncSession) -> list[UUID]:
    """Schedule each push's next attempt before this one, so that a crash is retried like any failure."""
    result = await db_session.scalars(
        select(PendingPush)
        .where(PendingPush.next_attempt_at <= get_current_time())
        .order_by(PendingPush.next_attempt_at)
        .limit(MAX_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    pending_pushes = result.all()
    for pending_push in pending_pushes:
        pending_push.schedule_next_attempt(FIRST_RETRY_DELAY)
    return [pending_push.id for pending_push in pending_pushes]


async def list_deliverable_pushes(db_session: AsyncSession, push_ids: Sequence[UUID]) -> list[Push]:
    rows = await db_session.execute(
        SELECT_DELIVERABLE_PUSHES.where(
            PendingPush.id.in_(push_ids), PendingPush.expires_at > get_current_time()
        )
    )
    return [build_push(*row) for row in rows]


async def apply_outcomes(
    db_session: AsyncSession, claimed_ids: Sequence[UUID], outcomes: dict[UUID, PushOutcome]
) -> None:
    """Keep only the failed pushes. A claimed push without an outcome was not deliverable."""
    failed_ids = {push_id for push_id, outcome in outcomes.items() if outcome == PushOutcome.FAILED}
    unregistered_ids = {
        push_id for push_id, outcome in outcomes.items() if outcome == PushOutcome.UNREGISTERED
    }
    token_ids = select(PendingPush.device_token_id).where(PendingPush.id.in_(unregistered_ids))
    await db_session.execute(delete(DeviceToken).where(DeviceToken.id.in_(token_ids)))
    await db_session.execute(delete(PendingPush).where(PendingPush.id.in_(set(claimed_ids) - failed_ids)))
    if failed_ids:
        logger.warning("pushes_failed", push_count=len(failed_ids))


async def deliver_pending_pushes(context: AppContext) -> None:
    async with open_transaction(context) as db_session:
        while claimed_ids := await claim_due_pushes(db_session):
            pushes = await list_deliverable_pushes(db_session, claimed_ids)
            # Releases the row locks, which would delay a sign-out for as long as the gateway takes.
            await commit_transaction(db_session)
            outcomes = await context.integrations.push_gateway.send_pushes(pushes) if pushes else {}
            await apply_outcomes(db_session, claimed_ids, outcomes)
            await commit_transaction(db_session)
            # During an outage every batch would time out, and keep the worker from the other sweeps.
            if set(outcomes.values()) == {PushOutcome.FAILED}:
                break


SWEEPS = [Sweep(deliver_pending_pushes, interval_seconds=3)]
