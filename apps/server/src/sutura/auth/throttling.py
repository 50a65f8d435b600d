"""Rate limits of the public auth routes. Limits per IP address are high, since a hospital shares one."""

from fastapi import Request

from sutura.context import Context
from sutura.rate_limits import RateLimit

IP_ADDRESS_LIMIT = RateLimit("auth_per_ip_address", max_count=600, window_minutes=10, fails_closed=True)
LOGIN_LIMIT = RateLimit("login_per_email", max_count=10, window_minutes=10, fails_closed=True)
CODE_MAIL_LIMIT = RateLimit("code_mail_per_email", max_count=6, window_minutes=60, fails_closed=True)
CODE_ENTRY_LIMIT = RateLimit("code_entry_per_email", max_count=15, window_minutes=60, fails_closed=True)
REFRESH_TOKEN_LIMIT = RateLimit("refresh_token_per_auth_session", max_count=60, window_minutes=1)


async def limit_ip_address_rate(request: Request, context: Context) -> None:
    await context.rate_limiter.enforce_limit(
        IP_ADDRESS_LIMIT, request.client.host if request.client else None
    )
