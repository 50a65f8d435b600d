from fastapi import APIRouter, Depends

from sutura.account import router as account
from sutura.audit import router as audit
from sutura.auth import browser_router as browser_auth
from sutura.auth import router as auth
from sutura.auth.dependencies import get_current_user, require_profile, require_staff_user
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
PUBLIC_ROUTERS = [
    health.router,
    account.deletion_router,
    auth.router,
    browser_auth.router,
    realtime.router,
    live_sessions.webhook_router,
]

# Open to a signed-in user, also during onboarding.
ACCOUNT_ROUTERS = [
    users.current_user_router,
    account.router,
    media.router,
    reference.router,
    verification.router,
]

MEMBER_ROUTERS = [
    posts.router,
    comments.router,
    users.router,
    chat.router,
    search.router,
    groups.router,
    organizations.router,
    mentors.router,
    support.router,
    moderation.router,
    notifications.router,
    push.router,
    surgical_sessions.router,
    calendar_events.router,
    live_sessions.router,
    case_reviews.router,
    logbooks.router,
    cases.router,
]

STAFF_ROUTERS = [
    groups.staff_router,
    organizations.staff_router,
    verification.staff_router,
    support.staff_router,
    moderation.staff_router,
    legal_holds.staff_router,
    audit.staff_router,
]

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: route.name,
)

# The routers are siblings because FastAPI traverses all descendants at each level of nesting, per request.
for router in MEMBER_ROUTERS:
    api_router.include_router(router, dependencies=[Depends(require_profile)])
for router in ACCOUNT_ROUTERS:
    api_router.include_router(router, dependencies=[Depends(get_current_user)])
for router in STAFF_ROUTERS:
    api_router.include_router(router, prefix="/staff", dependencies=[Depends(require_staff_user)])
for router in PUBLIC_ROUTERS:
    api_router.include_router(router)
