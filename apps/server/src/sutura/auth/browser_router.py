"""Sign-in for the web app, whose refresh token is a cookie that scripts cannot read."""

from typing import Annotated

from fastapi import APIRouter, Cookie, Depends, Response, status

from sutura.auth import flows, throttling
from sutura.auth.models import ClientKind
from sutura.auth.schemas import AccessTokenResponse, LoginRequest
from sutura.config import API_PATH_PREFIX, Settings
from sutura.context import Context, DatabaseSession

REFRESH_COOKIE_NAME = "sutura_refresh_token"
REFRESH_COOKIE_PATH = f"{API_PATH_PREFIX}/auth/browser"

RefreshCookie = Annotated[str, Cookie(alias=REFRESH_COOKIE_NAME, include_in_schema=False)]

router = APIRouter(prefix="/auth/browser", tags=["auth"])


def set_refresh_cookie(response: Response, settings: Settings, refresh_token: str) -> None:
    response.set_cookie(
        REFRESH_COOKIE_NAME,
        refresh_token,
        path=REFRESH_COOKIE_PATH,
        httponly=True,
        samesite="strict",
        secure=settings.web_app_url.startswith("https://"),
    )


@router.post("/login", dependencies=[Depends(throttling.limit_ip_address_rate)])
async def log_in_browser(
    body: LoginRequest, response: Response, context: Context, db_session: DatabaseSession
) -> AccessTokenResponse:
    tokens = await flows.log_in_user(context, db_session, body, ClientKind.BROWSER)
    set_refresh_cookie(response, context.settings, tokens.refresh_token)
    return AccessTokenResponse(access_token=tokens.access_token)


@router.post("/refresh")
async def refresh_browser_tokens(
    response: Response, context: Context, db_session: DatabaseSession, refresh_token: RefreshCookie = ""
) -> AccessTokenResponse:
    tokens = await flows.refresh_tokens(context, db_session, refresh_token)
    set_refresh_cookie(response, context.settings, tokens.refresh_token)
    return AccessTokenResponse(access_token=tokens.access_token)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out_browser(
    response: Response, context: Context, db_session: DatabaseSession, refresh_token: RefreshCookie = ""
) -> None:
    await flows.log_out_user(context, db_session, refresh_token)
    response.delete_cookie(REFRESH_COOKIE_NAME, path=REFRESH_COOKIE_PATH)
