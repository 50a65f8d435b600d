from fastapi import APIRouter, Depends

from sutura.account import router as account
from sutura.audit import router as audit
from sutura.auth import browser_router as browser_auth
from sutura.auth import router as auth
from sutura.auth.dependencies import get_current_user, limit_write_rate, require_profile, require_staff_user
from sutura.calendar_events import router as calendar_events
from sutura.case_reviews import router as case_reviews
from sutura.cases import router as cases
from sutura.chat import router as chat
from sutura.errors import ErrorResponse
from sutura.groups import router as groups
from sutura.health import router as health
from sutura.legal_holds import router as legal_holds
from sutura.live_sessions import router as live_sessions
from sutura.logbooks import router as logbooks
from sutura.media import router as media
from sutura.mentors import router as mentors
from sutura.moderation import router as moderation
from sutura.notifications import router as notifications
from sutura.organizations import router as organizations
from sutura.posts import comment_router as comments
from sutura.posts import router as posts
from sutura.push import router as push
from sutura.realtime import router as realtime
from sutura.reference import router as reference
from sutura.search import router as search
from sutura.support import router as support
from sutura.surgical_sessions import router as surgical_sessions
from sutura.users import router as users
from sutura.verification import router as verification

# Open to anyone.
public_router = APIRouter()
public_router.include_router(health.router)
public_router.include_router(account.deletion_router)
public_router.include_router(auth.router)
public_router.include_router(browser_auth.router)
public_router.include_router(realtime.router)
public_router.include_router(live_sessions.webhook_router)

# Open to a signed-in user, also during onboarding.
account_router = APIRouter()
account_router.include_router(users.current_user_router)
account_router.include_router(account.router)
account_router.include_router(media.router)
account_router.include_router(reference.router)
account_router.include_router(verification.router)

member_router = APIRouter(dependencies=[Depends(require_profile)])
member_router.include_router(posts.router)
member_router.include_router(comments.router)
member_router.include_router(users.router)
member_router.include_router(chat.router)
member_router.include_router(search.router)
member_router.include_router(groups.router)
member_router.include_router(organizations.router)
member_router.include_router(mentors.router)
member_router.include_router(support.router)
member_router.include_router(moderation.router)
member_router.include_router(notifications.router)
member_router.include_router(push.router)
member_router.include_router(surgical_sessions.router)
member_router.include_router(calendar_events.router)
member_router.include_router(live_sessions.router)
member_router.include_router(case_reviews.router)
member_router.include_router(logbooks.router)
member_router.include_router(cases.router)

staff_router = APIRouter(prefix="/staff", dependencies=[Depends(require_staff_user)])
staff_router.include_router(groups.staff_router)
staff_router.include_router(organizations.staff_router)
staff_router.include_router(verification.staff_router)
staff_router.include_router(support.staff_router)
staff_router.include_router(moderation.staff_router)
staff_router.include_router(legal_holds.staff_router)
staff_router.include_router(audit.staff_router)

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
