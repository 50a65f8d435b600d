from fastapi import APIRouter, Depends, status

from sutura.auth import flows, service, throttling
from sutura.auth.models import ClientKind
from sutura.auth.schemas import (
    LoginRequest,
    PasswordResetConfirmRequest,
    PasswordResetRequest,
    RefreshTokenRequest,
    RegistrationConfirmRequest,
    RegistrationRequest,
    TokenPairResponse,
)
from sutura.auth.sessions import create_auth_session
from sutura.auth.tokens import create_token_pair
from sutura.context import Context, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])
ip_address_limit = Depends(throttling.limit_ip_address_rate)


@router.post("/register", status_code=status.HTTP_204_NO_CONTENT, dependencies=[ip_address_limit])
async def start_registration(
    body: RegistrationRequest, context: Context, db_session: DatabaseSession
) -> None:
    await context.rate_limiter.enforce_limit(throttling.CODE_MAIL_LIMIT, body.email)
    await service.start_registration(db_session, context.integrations.mailer, body.email)


@router.post("/register/confirm", status_code=status.HTTP_201_CREATED, dependencies=[ip_address_limit])
async def confirm_registration(
    body: RegistrationConfirmRequest, context: Context, db_session: DatabaseSession
) -> TokenPairResponse:
    await context.rate_limiter.enforce_limit(throttling.CODE_ENTRY_LIMIT, body.email)
    user = await service.confirm_registration(db_session, body)
    auth_session = await create_auth_session(db_session, user, ClientKind.PHONE, body.device_name)
    return create_token_pair(context.settings, auth_session)


@router.post("/login", dependencies=[ip_address_limit])
async def log_in_user(body: LoginRequest, context: Context, db_session: DatabaseSession) -> TokenPairResponse:
    return await flows.log_in_user(context, db_session, body, ClientKind.PHONE)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest, context: Context, db_session: DatabaseSession
) -> TokenPairResponse:
    return await flows.refresh_tokens(context, db_session, body.refresh_token)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out_user(body: RefreshTokenRequest, context: Context, db_session: DatabaseSession) -> None:
    await flows.log_out_user(context, db_session, body.refresh_token)


@router.post("/password-reset", status_code=status.HTTP_204_NO_CONTENT, dependencies=[ip_address_limit])
async def start_password_reset(
    body: PasswordResetRequest, context: Context, db_session: DatabaseSession
) -> None:
    await context.rate_limiter.enforce_limit(throttling.CODE_MAIL_LIMIT, body.email)
    await service.start_password_reset(db_session, context.integrations.mailer, body.email)


@router.post("/password-reset/confirm", dependencies=[ip_address_limit])
async def confirm_password_reset(
    body: PasswordResetConfirmRequest, context: Context, db_session: DatabaseSession
) -> TokenPairResponse:
    await context.rate_limiter.enforce_limit(throttling.CODE_ENTRY_LIMIT, body.email)
    user = await service.confirm_password_reset(db_session, body)
    auth_session = await create_auth_session(db_session, user, ClientKind.PHONE, body.device_name)
    return create_token_pair(context.settings, auth_session)
