from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.search.models import SearchTargetType, SearchToken
from sutura.search.normalization import build_name_tokens


async def remove_indexed_name(db_session: AsyncSession, target_id: UUID) -> None:
    await db_session.execute(delete(SearchToken).where(SearchToken.target_id == target_id))


async def index_name(
    db_session: AsyncSession, target_type: SearchTargetType, target_id: UUID, name: str
) -> None:
    await remove_indexed_name(db_session, target_id)
    db_session.add_all(
        SearchToken(target_type=target_type, token=token, target_id=target_id)
        for token in build_name_tokens(name)
    )
