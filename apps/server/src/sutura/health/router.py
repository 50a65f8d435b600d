from fastapi import APIRouter, status
from sqlalchemy import select

from sutura.context import Context, DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=status.HTTP_204_NO_CONTENT)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=status.HTTP_204_NO_CONTENT)
async def check_readiness(context: Context, db_session: DatabaseSession) -> None:
    """Succeeds while PostgreSQL and Redis answer, and returns 503 otherwise."""
    await db_session.execute(select(1))
    await context.redis.ping()
