"""The steps that the phone's routes and the browser's cookie routes share."""

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.auth import service, sessions, throttling
from sutura.auth.models import AuthSession, ClientKind
from sutura.auth.schemas import LoginRequest, TokenPairResponse
from sutura.auth.tokens import TokenClaims, TokenKind, create_token_pair, decode_token
from sutura.context import AppContext


async def log_in_user(
    context: AppContext, db_session: AsyncSession, request: LoginRequest, client_kind: ClientKind
) -> TokenPairResponse:
    await context.rate_limiter.enforce_limit(throttling.LOGIN_LIMIT, request.email)
    user = await service.authenticate_user(db_session, context.integrations.mailer, request)
    auth_session = await sessions.create_auth_session(db_session, user, client_kind, request.device_name)
    return create_token_pair(context.settings, auth_session)


async def accept_refresh_token(context: AppContext, refresh_token: str) -> TokenClaims:
    claims = decode_token(context.settings, refresh_token, TokenKind.REFRESH)
    await context.rate_limiter.enforce_limit(throttling.REFRESH_TOKEN_LIMIT, claims.auth_session_id)
    return claims


async def refresh_tokens(
    context: AppContext, db_session: AsyncSession, refresh_token: str
) -> TokenPairResponse:
    claims = await accept_refresh_token(context, refresh_token)
    return create_token_pair(context.settings, await sessions.rotate_refresh_token(db_session, claims))


async def log_out_user(context: AppContext, db_session: AsyncSession, refresh_token: str) -> None:
    claims = await accept_refresh_token(context, refresh_token)
    await sessions.revoke_auth_sessions(db_session, AuthSession.id == claims.auth_session_id)
