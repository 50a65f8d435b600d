from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

import structlog
from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from redis.asyncio import BlockingConnectionPool, Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from sutura.config import Settings
from sutura.database import create_autocommit_engine, create_database_engine
from sutura.encryption import Cipher
from sutura.integrations.container import Integrations
from sutura.rate_limits import RateLimiter

REDIS_TIMEOUT_SECONDS = 2
CONTEXT_KEY = "context"
AFTER_COMMIT_KEY = "after_commit_callbacks"

logger = structlog.get_logger()


@dataclass(frozen=True)
class AppContext:
    """The resources that one process shares between its requests, sockets or jobs."""

    settings: Settings
    integrations: Integrations
    engine: AsyncEngine
    autocommit_engine: AsyncEngine
    redis: Redis
    cipher: Cipher
    rate_limiter: RateLimiter


@asynccontextmanager
async def open_context(
    settings: Settings, integrations: Integrations, *, is_pooled: bool = True
) -> AsyncIterator[AppContext]:
    engine = create_database_engine(settings, is_pooled=is_pooled)
    autocommit_engine = create_autocommit_engine(settings, is_pooled=is_pooled)
    redis_pool = BlockingConnectionPool.from_url(
        settings.redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS, socket_timeout=REDIS_TIMEOUT_SECONDS
    )
    try:
        yield AppContext(
            settings=settings,
            integrations=integrations,
            engine=engine,
            autocommit_engine=autocommit_engine,
            redis=Redis(connection_pool=redis_pool),
            cipher=Cipher(settings.encryption_keys),
            rate_limiter=RateLimiter(settings, redis_pool),
        )
    finally:
        await redis_pool.aclose()
        await engine.dispose()
        await autocommit_engine.dispose()


def run_after_commit(db_session: AsyncSession, callback: Callable[[AppContext], Awaitable[None]]) -> None:
    """Run callback after the commit. Its failure is logged and does not fail the action."""
    db_session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


async def commit_transaction(db_session: AsyncSession) -> None:
    """Commit, return the connection to the pool, and run the after-commit callbacks.

    open_session calls this. Call it earlier only before a refusal that must leave a record, or before
    slow work without SQL (hashing, file I/O, SMTP), which should not hold a connection.
    """
    await db_session.commit()
    for callback in db_session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            await callback(db_session.info[CONTEXT_KEY])
        except Exception:
            logger.exception("after_commit_callback_failed")


@asynccontextmanager
async def open_session(context: AppContext, engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(engine, expire_on_commit=False, info={CONTEXT_KEY: context}) as db_session:
        yield db_session
        # psycopg discards prepared statements on ROLLBACK, so read-only transactions also end with COMMIT.
        await commit_transaction(db_session)


def open_transaction(context: AppContext) -> AbstractAsyncContextManager[AsyncSession]:
    return open_session(context, context.engine)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_database_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield one transaction, except that a GET commits each statement and so saves two round trips.

    At READ COMMITTED, each statement of a transaction would read a snapshot of its own too. A GET writes at
    most one audit event.
    """
    context = await get_context(request)
    engine = context.autocommit_engine if request.method == "GET" else context.engine
    async with open_session(context, engine) as db_session:
        yield db_session


async def get_transaction_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with open_transaction(context) as db_session:
        yield db_session


# The function scope commits before the response is sent; the default scope answers 200 for a failed commit.
DatabaseSession = Annotated[AsyncSession, Depends(get_database_session, scope="function")]
# For a GET that streams rows or calls force_custom_plans, which both need a transaction.
TransactionSession = Annotated[AsyncSession, Depends(get_transaction_session, scope="function")]
