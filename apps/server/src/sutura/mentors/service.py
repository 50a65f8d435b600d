from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.pagination import Page, PageRequest, fetch_page
from sutura.users.models import User
from sutura.users.schemas import UserDetails
from sutura.users.visibility import IS_VERIFIED_USER, build_user_visibility


async def list_mentors(
    db_session: AsyncSession,
    page_request: PageRequest,
    *,
    specialty: str | None,
    language: str | None,
    country: str | None,
    viewer_id: UUID,
) -> Page[UserDetails]:
    statement = select(User).where(
        User.is_open_to_mentoring,
        IS_VERIFIED_USER,
        ~User.is_staff,
        User.id != viewer_id,
        build_user_visibility(viewer_id),
    )
    if specialty:
        statement = statement.where(User.specialty == specialty)
    if language:
        statement = statement.where(User.languages.contains([language]))
    if country:
        statement = statement.where(User.country == country)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[User.display_name, User.id],
        is_descending=False,
        build_item=UserDetails.model_validate,
    )
