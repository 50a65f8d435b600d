from uuid import UUID

from fastapi import APIRouter, status

from sutura.account import security
from sutura.account.schemas import AuthSessionResponse, PasswordChangeRequest
from sutura.auth.dependencies import AccessClaims, CurrentUser
from sutura.context import Context, DatabaseSession
from sutura.pagination import Page, PageQuery

router = APIRouter(prefix="/me", tags=["account"])


@router.put("/password", status_code=status.HTTP_204_NO_CONTENT)
async def change_password(
    body: PasswordChangeRequest,
    current_user: CurrentUser,
    claims: AccessClaims,
    context: Context,
    db_session: DatabaseSession,
) -> None:
    await security.require_password(context, db_session, current_user, body.current_password)
    await security.change_password(
        db_session, current_user, body.new_password, kept_auth_session_id=claims.auth_session_id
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
