"""A file is served only to someone who can see the record that it is attached to."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sutura.cases.media_access import can_view_case_media
from sutura.chat.media_access import can_view_message_media
from sutura.clock import get_current_time
from sutura.errors import NotFoundError
from sutura.media.models import MediaFile, MediaRecordType
from sutura.moderation.media_access import can_view_reported_media
from sutura.organizations.media_access import can_view_organization_logo
from sutura.posts.media_access import can_view_post_media
from sutura.support.media_access import can_view_ticket_screenshot
from sutura.users.media_access import can_view_user_photo
from sutura.users.models import User
from sutura.verification.media_access import can_view_licence_document

AccessRule = Callable[[AsyncSession, User, UUID], Awaitable[bool]]

# Each rule receives the viewer and the record's id. One rule that passes grants access.
ACCESS_RULES: dict[MediaRecordType, list[AccessRule]] = {
    MediaRecordType.USER: [can_view_user_photo],
    MediaRecordType.POST: [can_view_post_media, can_view_reported_media],
    MediaRecordType.ORGANIZATION: [can_view_organization_logo],
    MediaRecordType.VERIFICATION_REQUEST: [can_view_licence_document],
    MediaRecordType.SUPPORT_TICKET: [can_view_ticket_screenshot],
    MediaRecordType.MESSAGE: [can_view_message_media, can_view_reported_media],
    MediaRecordType.CASE_LOG: [can_view_case_media],
}


async def can_view_media_file(db_session: AsyncSession, viewer: User, media_file: MediaFile) -> bool:
    if media_file.purge_at and media_file.purge_at <= get_current_time():
        return False
    if media_file.record_type is None or media_file.record_id is None:
        return media_file.uploader_id == viewer.id
    for can_view in ACCESS_RULES[media_file.record_type]:
        if await can_view(db_session, viewer, media_file.record_id):
            return True
    return False


async def get_visible_media_file(db_session: AsyncSession, viewer: User, key: UUID) -> MediaFile:
    media_file = await db_session.get(MediaFile, key)
    if media_file is None or not await can_view_media_file(db_session, viewer, media_file):
        raise NotFoundError("media", key)
    return media_file
