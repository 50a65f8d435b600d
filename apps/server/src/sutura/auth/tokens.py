from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from sutura.auth.models import AuthSession
from sutura.auth.schemas import TokenPairResponse
from sutura.clock import get_current_time
from sutura.config import Settings
from sutura.errors import ErrorCode, UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SIGNING_ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = auto()
    REFRESH = auto()


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    refresh_generation: int
    expires_at: datetime


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), SIGNING_ALGORITHM)


def encode_token(settings: Settings, auth_session: AuthSession, kind: TokenKind, expires_at: datetime) -> str:
    payload = {
        "aud": kind,
        "sid": str(auth_session.id),
        "gen": auth_session.refresh_generation,
        "exp": expires_at,
    }
    return jwt.encode(payload, load_signing_key(settings.token_secret), SIGNING_ALGORITHM)


@lru_cache(maxsize=1000)
def verify_token(secret: SecretStr, token: str, kind: TokenKind) -> TokenClaims:
    """Cached, since a client repeats its token. A cached result can have expired: use decode_token."""
    try:
        payload = jwt.decode(token, load_signing_key(secret), [SIGNING_ALGORITHM], audience=kind)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"the {kind} token is invalid or expired") from error
    return TokenClaims(
        auth_session_id=UUID(payload["sid"]),
        refresh_generation=payload["gen"],
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def decode_token(settings: Settings, token: str, kind: TokenKind) -> TokenClaims:
    claims = verify_token(settings.token_secret, token, kind)
    if claims.expires_at <= get_current_time():
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"the {kind} token is expired")
    return claims


def create_token_pair(settings: Settings, auth_session: AuthSession) -> TokenPairResponse:
    access_expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    return TokenPairResponse(
        access_token=encode_token(settings, auth_session, TokenKind.ACCESS, access_expires_at),
        refresh_token=encode_token(settings, auth_session, TokenKind.REFRESH, auth_session.expires_at),
    )
