"""Relays the users' Redis channels to the sockets of one worker, over one Redis connection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import structlog
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.exceptions import RedisError
from redis.exceptions import TimeoutError as RedisTimeoutError

PING_INTERVAL_SECONDS = 10
PING_TIMEOUT_SECONDS = 10
MAX_QUEUED_PAYLOAD_COUNT = 1000

logger = structlog.get_logger()


class Subscription:
    """The payloads for one socket. Once one may have been lost, the subscription is interrupted for good."""

    def __init__(self) -> None:
        # An empty asyncio.Queue would add 2 KiB to each idle socket.
        self._payloads: list[str] = []
        self._changed = asyncio.Event()
        self.is_interrupted = False
        # Set by Redis's confirmation, or by an interruption.
        self.settled = asyncio.Event()

    def put_payload(self, payload: str) -> None:
        if self.is_interrupted:
            return
        if len(self._payloads) < MAX_QUEUED_PAYLOAD_COUNT:
            self._payloads.append(payload)
            self._changed.set()
        else:
            self.interrupt_delivery()

    def interrupt_delivery(self) -> None:
        self.is_interrupted = True
        self._changed.set()
        self.settled.set()

    async def get_payload(self) -> str | None:
        """Return the next payload, or None at the interruption."""
        while not (self._payloads or self.is_interrupted):
            self._changed.clear()
            await self._changed.wait()
        return self._payloads.pop(0) if self._payloads else None


class EventHub:
    def __init__(self) -> None:
        self._subscriptions_by_channel: dict[str, set[Subscription]] = {}
        self._pubsub: PubSub | None = None
        self._relay_task: asyncio.Task[None] | None = None
        # Keeps the commands that Redis receives in the order of the changes to _subscriptions_by_channel.
        self._command_lock = asyncio.Lock()

    @asynccontextmanager
    async def open_subscription(self, redis: Redis, channel: str) -> AsyncIterator[Subscription]:
        """Yield a subscription that Redis has confirmed, or an interrupted one when Redis is unavailable."""
        subscription = Subscription()
        try:
            await self._add_subscription(redis, channel, subscription)
            await subscription.settled.wait()
            yield subscription
        finally:
            await self._remove_subscription(channel, subscription)

    async def aclose(self) -> None:
        """Interrupt every subscription and disconnect. The next subscription connects again."""
        for subscriptions in self._subscriptions_by_channel.values():
            for subscription in subscriptions:
                subscription.interrupt_delivery()
        self._subscriptions_by_channel = {}
        if self._relay_task and self._relay_task is not asyncio.current_task():
            self._relay_task.cancel()
        pubsub, self._pubsub, self._relay_task = self._pubsub, None, None
        if pubsub:
            await pubsub.aclose()

    @asynccontextmanager
    async def _close_on_failure(self) -> AsyncIterator[None]:
        try:
            yield
        except (RedisError, OSError):
            logger.exception("event_subscription_failed")
            await self.aclose()

    async def _add_subscription(self, redis: Redis, channel: str, subscription: Subscription) -> None:
        async with self._command_lock, self._close_on_failure():
            self._subscriptions_by_channel.setdefault(channel, set()).add(subscription)
            pubsub = self._pubsub = self._pubsub or redis.pubsub()
            await pubsub.subscribe(channel)
            if self._relay_task is None and not subscription.is_interrupted:
                self._relay_task = asyncio.create_task(self._relay_payloads(pubsub))

    async def _remove_subscription(self, channel: str, subscription: Subscription) -> None:
        async with self._command_lock, self._close_on_failure():
            subscriptions = self._subscriptions_by_channel.get(channel)
            if subscriptions is None or self._pubsub is None:
                return
            subscriptions.discard(subscription)
            if not subscriptions:
                del self._subscriptions_by_channel[channel]
                await self._pubsub.unsubscribe(channel)

    async def _relay_payloads(self, pubsub: PubSub) -> None:
        async with self._close_on_failure():
            while True:
                reply = await read_reply(pubsub)
                if reply["type"] not in ("message", "subscribe"):
                    continue
                for subscription in self._subscriptions_by_channel.get(reply["channel"].decode(), ()):
                    if reply["type"] == "message":
                        subscription.put_payload(reply["data"].decode())
                    else:
                        subscription.settled.set()


async def read_reply(pubsub: PubSub) -> dict[str, Any]:
    """Return Redis's next reply. A ping tells an idle connection from one that was silently dropped."""
    reply: dict[str, Any] | None = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
    if reply is None:
        await pubsub.ping()
        reply = await pubsub.get_message(timeout=PING_TIMEOUT_SECONDS)
    if reply is None:
        raise RedisTimeoutError(f"Redis did not answer PING within {PING_TIMEOUT_SECONDS} seconds")
    return reply
