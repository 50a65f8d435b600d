from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.database import has_row
from sutura.posts.models import Post
from sutura.posts.visibility import build_post_visibility
from sutura.users.models import User


async def can_view_post_media(db_session: AsyncSession, viewer: User, post_id: UUID) -> bool:
    return await has_row(db_session, Post.id == post_id, build_post_visibility(viewer.id))
