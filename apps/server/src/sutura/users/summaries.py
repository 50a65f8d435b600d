from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.orm import Bundle

from sutura.media.urls import build_media_url
from sutura.users.models import User
from sutura.users.schemas import UserSummary
from sutura.users.visibility import IS_VERIFIED_USER

AnyRow = Row[*tuple[Any, ...]]


class UserSummaryBundle(Bundle[UserSummary | None]):
    """Loads a UserSummary without a User entity, or None where an outer join matched no user."""

    def create_row_processor(
        self, query: Select[*tuple[Any, ...]], procs: Sequence[Callable[[AnyRow], Any]], labels: Sequence[str]
    ) -> Callable[[AnyRow], UserSummary | None]:
        def build_summary(row: AnyRow) -> UserSummary | None:
            user_id, display_name, headline, photo_key, is_verified, timezone = [read(row) for read in procs]
            if user_id is None:
                return None
            return UserSummary(
                id=user_id,
                display_name=display_name,
                headline=headline,
                photo_url=build_media_url(photo_key),
                is_verified=is_verified,
                timezone=timezone,
            )

        return build_summary


USER_SUMMARY = UserSummaryBundle(
    "user_summary", User.id, User.display_name, User.headline, User.photo_key, IS_VERIFIED_USER, User.timezone
)
