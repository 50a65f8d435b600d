from uuid import UUID

from fastapi import APIRouter, Depends, status
from fastapi.responses import StreamingResponse

from sutura.account import inaccessible_content, security
from sutura.account.deletion import request_deletion
from sutura.account.export_archive import export_account
from sutura.account.schemas import AuthSessionResponse, InaccessibleContentResponse, PasswordChangeRequest
from sutura.auth.dependencies import AccessClaims, CurrentUser
from sutura.auth.passwords import replace_password
from sutura.auth.schemas import CredentialsRequest
from sutura.auth.service import verify_credentials
from sutura.auth.throttling import LOGIN_LIMIT, limit_ip_address_rate
from sutura.context import Context, DatabaseSession, TransactionSession
from sutura.downloads import build_download_headers
from sutura.pagination import Page, PageQuery
from sutura.rate_limits import RateLimit

EXPORT_LIMIT = RateLimit("account_export_per_user", max_count=10, window_minutes=60)

router = APIRouter(prefix="/me", tags=["account"])
deletion_router = APIRouter(tags=["account"], dependencies=[Depends(limit_ip_address_rate)])


@router.put("/password", status_code=status.HTTP_204_NO_CONTENT)
async def change_password(
    body: PasswordChangeRequest,
    current_user: CurrentUser,
    claims: AccessClaims,
    context: Context,
    db_session: DatabaseSession,
) -> None:
    await security.require_password(context, db_session, current_user, body.current_password)
    await replace_password(
        db_session,
        current_user,
        body.new_password,
        actor_id=current_user.id,
        kept_auth_session_id=claims.auth_session_id,
    )


@router.get("/auth-sessions")
async def list_auth_sessions(
    page_request: PageQuery, current_user: CurrentUser, claims: AccessClaims, db_session: DatabaseSession
) -> Page[AuthSessionResponse]:
    return await security.list_auth_sessions(
        db_session, page_request, user_id=current_user.id, current_auth_session_id=claims.auth_session_id
    )


@router.delete("/auth-sessions/{auth_session_id}", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_auth_session(
    auth_session_id: UUID, current_user: CurrentUser, db_session: DatabaseSession
) -> None:
    await security.revoke_own_auth_session(
        db_session, auth_session_id=auth_session_id, user_id=current_user.id
    )


@router.get("/inaccessible-content")
async def list_inaccessible_content(
    page_request: PageQuery, current_user: CurrentUser, context: Context, db_session: TransactionSession
) -> Page[InaccessibleContentResponse]:
    """The user's own posts, comments and messages that they can no longer open, newest first."""
    return await inaccessible_content.list_inaccessible_content(
        db_session, context.cipher, page_request, author_id=current_user.id
    )


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={status.HTTP_200_OK: {"content": {"application/zip": {}}}},
)
async def export_account_data(
    current_user: CurrentUser, context: Context, db_session: TransactionSession
) -> StreamingResponse:
    await context.rate_limiter.enforce_limit(EXPORT_LIMIT, current_user.id)
    return StreamingResponse(
        await export_account(context, db_session, current_user),
        media_type="application/zip",
        headers=build_download_headers("sutura-data.zip"),
    )


@deletion_router.post("/account/deletion", status_code=status.HTTP_204_NO_CONTENT)
async def request_account_deletion(
    body: CredentialsRequest, context: Context, db_session: DatabaseSession
) -> None:
    """Takes credentials instead of a token, so that it also serves the public page and suspended users."""
    await context.rate_limiter.enforce_limit(LOGIN_LIMIT, body.email)
    await request_deletion(db_session, await verify_credentials(db_session, body))
