"""Creates accounts in any state, so that each browser test has its own."""

import secrets
from uuid import UUID

from fastapi import APIRouter

from sutura.auth.hashing import hash_secret
from sutura.auth.models import Account, ClientKind
from sutura.auth.schemas import TokenPairResponse
from sutura.auth.sessions import create_auth_session
from sutura.auth.tokens import create_token_pair
from sutura.context import Context, DatabaseSession
from sutura.schemas import ApiModel
from sutura.users.models import User, UserRole, VerificationStatus
from sutura.users.service import insert_user

router = APIRouter()


class DevAccountRequest(ApiModel):
    display_name: str
    verification: VerificationStatus = VerificationStatus.NONE
    is_staff: bool = False
    timezone: str = "UTC"
    country: str = "MW"


class DevAccountResponse(TokenPairResponse):
    user_id: UUID
    email: str
    password: str


@router.post("/dev/accounts")
async def create_dev_account(
    body: DevAccountRequest, context: Context, db_session: DatabaseSession
) -> DevAccountResponse:
    password = secrets.token_urlsafe()
    account = Account(email=f"{secrets.token_hex(6)}@example.com", password_hash=await hash_secret(password))
    role = UserRole.SUPPORTER if body.verification == VerificationStatus.NONE else UserRole.PROVIDER
    user = User(account=account, role=role, **body.model_dump(by_alias=False))
    await insert_user(db_session, user)
    tokens = create_token_pair(
        context.settings, await create_auth_session(db_session, user, ClientKind.PHONE, "")
    )
    return DevAccountResponse(user_id=user.id, email=account.email, password=password, **tokens.model_dump())
