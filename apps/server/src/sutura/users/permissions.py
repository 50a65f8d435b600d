from sutura.errors import ErrorCode, ForbiddenError
from sutura.users.models import User


def require_verification(user: User) -> None:
    if not user.is_verified:
        raise ForbiddenError(
            ErrorCode.VERIFICATION_REQUIRED, f"verification must be verified, got {user.verification}"
        )
