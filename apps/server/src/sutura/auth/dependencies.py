from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sutura.auth.sessions import get_session_user
from sutura.auth.tokens import TokenClaims, TokenKind, decode_token
from sutura.context import Context, DatabaseSession, get_context
from sutura.errors import ErrorCode, ForbiddenError, UnauthorizedError
from sutura.rate_limits import RateLimit
from sutura.users.models import User
from sutura.users.permissions import require_verification

WRITE_LIMIT = RateLimit("write_per_user", max_count=300, window_minutes=1)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_access_claims(credentials: BearerCredentials, context: Context) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "the Authorization header needs a bearer token")
    return decode_token(context.settings, credentials.credentials, TokenKind.ACCESS)


AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


async def get_current_user(
    request: Request, credentials: BearerCredentials, db_session: DatabaseSession
) -> User:
    """Authenticate the request, and count a write against the user's rate limit."""
    # These are calls and not dependencies, since FastAPI traverses a dependency's tree again at each use.
    context = await get_context(request)
    claims = await get_access_claims(credentials, context)
    user = await get_session_user(db_session, claims.auth_session_id)
    if request.method != "GET":
        await context.rate_limiter.enforce_limit(WRITE_LIMIT, user.id)
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_profile(current_user: CurrentUser) -> None:
    if not current_user.display_name:
        raise ForbiddenError(ErrorCode.PROFILE_REQUIRED, "displayName must first be set with PATCH /me")


async def require_verified_provider(current_user: CurrentUser) -> User:
    require_verification(current_user)
    return current_user


async def require_staff_user(current_user: CurrentUser) -> User:
    if not current_user.is_staff:
        raise ForbiddenError(ErrorCode.STAFF_REQUIRED, f"user {current_user.id} is not staff")
    return current_user


VerifiedProvider = Annotated[User, Depends(require_verified_provider)]
StaffUser = Annotated[User, Depends(require_staff_user)]
