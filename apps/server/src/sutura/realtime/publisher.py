"""Publishes to each user's Redis channel, to which the workers that hold the user's sockets subscribe."""

from collections.abc import Collection
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.config import Settings
from sutura.context import AppContext, run_after_commit
from sutura.schemas import ApiModel

ACCESS_CHECK_PAYLOAD = "check_access"


def get_user_channel(settings: Settings, user_id: UUID) -> str:
    return f"{settings.redis_key_prefix}:user:{user_id}"


async def publish_payload(context: AppContext, *, user_ids: Collection[UUID], payload: str) -> None:
    async with context.redis.pipeline(transaction=False) as pipeline:
        for user_id in user_ids:
            pipeline.publish(get_user_channel(context.settings, user_id), payload)
        await pipeline.execute()


def queue_event(db_session: AsyncSession, user_ids: Collection[UUID], event: ApiModel) -> None:
    """Send event to every open socket of user_ids once the transaction has committed."""
    run_after_commit(db_session, partial(publish_payload, user_ids=user_ids, payload=event.model_dump_json()))


def queue_access_check(db_session: AsyncSession, user_ids: Collection[UUID]) -> None:
    """After the commit, make the sockets of user_ids authenticate again, which closes the revoked ones."""
    run_after_commit(db_session, partial(publish_payload, user_ids=user_ids, payload=ACCESS_CHECK_PAYLOAD))
