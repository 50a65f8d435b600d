from datetime import date
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sutura.audit.models import AuditAction
from sutura.audit.service import record_audit_event
from sutura.case_reviews.service import clear_sign_off
from sutura.cases.models import CaseLog
from sutura.cases.schemas import CaseCreateRequest, CaseFields, CaseUpdateRequest, CaseWriteRequest
from sutura.cases.versions import require_current_version
from sutura.cases.visibility import lock_own_case
from sutura.clock import get_current_time
from sutura.encryption import Cipher
from sutura.errors import ErrorCode, InvalidInputError
from sutura.media.attachments import attach_media, discard_media
from sutura.media.models import MediaRecordType
from sutura.notifications.models import Notification
from sutura.patient_identifiers.service import require_no_identifiers
from sutura.users.models import User

UNENCRYPTED_FIELDS = CaseFields.model_fields.keys() - {"notes"}


def get_local_date(user: User) -> date:
    return get_current_time().astimezone(ZoneInfo(user.timezone)).date()


def get_column_values(fields: CaseFields) -> dict[str, object]:
    """Return the fields that CaseLog stores as they are, by column name."""
    return {name: getattr(fields, name) for name in UNENCRYPTED_FIELDS}


def validate_case(owner: User, request: CaseWriteRequest) -> None:
    today = get_local_date(owner)
    if request.date > today:
        raise InvalidInputError(ErrorCode.CASE_DATE_IN_FUTURE, f"date must be at most {today}")
    require_no_identifiers(
        request.get_free_texts(), is_confirmed=request.confirm_no_identifiers, can_confirm_definite=False
    )


async def replace_media(db_session: AsyncSession, owner: User, case_log: CaseLog, keys: list[UUID]) -> None:
    """Keep the case's files that keys lists, discard its others, and attach the new ones."""
    current_keys = {media_ref.key for media_ref in case_log.media}
    if current_keys.difference(keys):
        await discard_media(db_session, MediaRecordType.CASE_LOG, [case_log.id], kept_keys=keys)
    new_media = await attach_media(
        db_session,
        [key for key in keys if key not in current_keys],
        uploader_id=owner.id,
        record_type=MediaRecordType.CASE_LOG,
        record_id=case_log.id,
    )
    case_log.media = [media_ref for media_ref in case_log.media if media_ref.key in keys] + new_media


async def create_case(
    db_session: AsyncSession, cipher: Cipher, owner: User, request: CaseCreateRequest
) -> CaseLog:
    """Create the case, or return the one that an earlier request with the same client_id created."""
    validate_case(owner, request)
    case_id = uuid4()
    case_log = await db_session.scalar(
        insert(CaseLog)
        .values(
            id=case_id,
            owner_id=owner.id,
            client_id=request.client_id,
            encrypted_notes=cipher.encrypt_text(request.notes, case_id),
            **get_column_values(request),
        )
        .on_conflict_do_nothing()
        .returning(CaseLog)
    )
    if case_log is None:
        existing_cases = await db_session.scalars(
            select(CaseLog).where(CaseLog.owner_id == owner.id, CaseLog.client_id == request.client_id)
        )
        return existing_cases.one()

    await replace_media(db_session, owner, case_log, request.media_keys)
    record_audit_event(db_session, AuditAction.CASE_CREATED, actor_id=owner.id, target_id=case_id)
    return case_log


def has_same_content(cipher: Cipher, case_log: CaseLog, request: CaseWriteRequest) -> bool:
    return (
        all(getattr(case_log, name) == value for name, value in get_column_values(request).items())
        and cipher.decrypt_text(case_log.encrypted_notes, case_log.id) == request.notes
        and {media_ref.key for media_ref in case_log.media} == set(request.media_keys)
    )


async def update_case(
    db_session: AsyncSession, cipher: Cipher, owner: User, case_id: UUID, request: CaseUpdateRequest
) -> None:
    case_log = await lock_own_case(db_session, owner, case_id)
    # A retry after a lost response has an old version too, and is not a conflict.
    if has_same_content(cipher, case_log, request):
        return
    require_current_version(case_log, request.version)
    validate_case(owner, request)

    await replace_media(db_session, owner, case_log, request.media_keys)
    for name, value in get_column_values(request).items():
        setattr(case_log, name, value)
    case_log.encrypted_notes = cipher.encrypt_text(request.notes, case_id)
    case_log.version += 1
    case_log.updated_at = get_current_time()
    await clear_sign_off(db_session, owner, case_id)
    record_audit_event(db_session, AuditAction.CASE_UPDATED, actor_id=owner.id, target_id=case_id)


async def delete_case(db_session: AsyncSession, owner: User, case_id: UUID) -> None:
    await lock_own_case(db_session, owner, case_id)
    await delete_cases(db_session, CaseLog.id == case_id)
    record_audit_event(db_session, AuditAction.CASE_DELETED, actor_id=owner.id, target_id=case_id)


async def delete_cases(db_session: AsyncSession, condition: ColumnElement[bool]) -> int:
    """Delete the matching cases with their files and notifications, and return their count."""
    # The lock keeps a concurrent edit from changing which cases match between the statements.
    case_ids = select(CaseLog.id).where(condition)
    locked_ids = await db_session.scalars(case_ids.with_for_update())
    await discard_media(db_session, MediaRecordType.CASE_LOG, case_ids)
    await db_session.execute(delete(Notification).where(Notification.target_id.in_(case_ids)))
    await db_session.execute(delete(CaseLog).where(condition))
    return len(locked_ids.all())
