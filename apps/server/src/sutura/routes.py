from fastapi import APIRouter, Depends

from sutura.auth import browser_router as browser_auth
from sutura.auth import router as auth
from sutura.auth.dependencies import get_current_user, limit_write_rate, require_profile, require_staff_user
from sutura.errors import ErrorResponse
from sutura.health import router as health
from sutura.media import router as media
from sutura.posts import comment_router as comments
from sutura.posts import router as posts
from sutura.reference import router as reference
from sutura.users import router as users

# Open to anyone.
public_router = APIRouter()
public_router.include_router(health.router)
public_router.include_router(auth.router)
public_router.include_router(browser_auth.router)

# Open to a signed-in user, also during onboarding.
account_router = APIRouter()
account_router.include_router(users.current_user_router)
account_router.include_router(media.router)
account_router.include_router(reference.router)

member_router = APIRouter(dependencies=[Depends(require_profile)])
member_router.include_router(posts.router)
member_router.include_router(comments.router)
member_router.include_router(users.router)

staff_router = APIRouter(prefix="/staff", dependencies=[Depends(require_staff_user)])

authenticated_router = APIRouter(dependencies=[Depends(get_current_user), Depends(limit_write_rate)])
authenticated_router.include_router(member_router)
authenticated_router.include_router(account_router)
authenticated_router.include_router(staff_router)

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(authenticated_router)
api_router.include_router(public_router)
