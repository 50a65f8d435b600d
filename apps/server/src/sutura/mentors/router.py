from fastapi import APIRouter

from sutura.auth.dependencies import CurrentUser
from sutura.context import DatabaseSession
from sutura.mentors import service
from sutura.pagination import Page, PageQuery
from sutura.reference.fields import CountryCode, LanguageCode, Specialty
from sutura.users.schemas import UserDetails

router = APIRouter(tags=["mentors"])


@router.get("/mentors")
async def list_mentors(
    page_request: PageQuery,
    current_user: CurrentUser,
    db_session: DatabaseSession,
    specialty: Specialty | None = None,
    language: LanguageCode | None = None,
    country: CountryCode | None = None,
) -> Page[UserDetails]:
    """List the verified Providers who are open to mentoring, by name."""
    return await service.list_mentors(
        db_session,
        page_request,
        specialty=specialty,
        language=language,
        country=country,
        viewer_id=current_user.id,
    )
