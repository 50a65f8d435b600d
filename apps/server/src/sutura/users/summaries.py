from sqlalchemy.orm import load_only

from sutura.users.models import User
from sutura.users.schemas import UserSummary

# A loader option that reads only the columns of a UserSummary.
LOAD_USER_SUMMARY = load_only(
    User.display_name, User.headline, User.photo_key, User.verification, User.timezone, raiseload=True
)


def build_user_summary(user: User | None) -> UserSummary | None:
    return UserSummary.model_validate(user) if user else None
